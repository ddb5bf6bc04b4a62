import type { Endpoint, Received, Reply } from "@kotsubu/core/api/endpoint";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Member } from "../auth/sessions";

export type Holder = Member & { accountId: number };

interface Callers {
  anyone: Member | null;
  member: Member;
  holder: Holder;
  trader: Holder;
  moderator: Member;
  operator: null;
}

type Call<E extends Endpoint> = Received<E> & {
  member: Callers[E["access"]];
  request: FastifyRequest;
  reply: FastifyReply;
};

declare module "fastify" {
  interface FastifyContextConfig {
    declared?: Endpoint;
  }
}

/** Serves a declared endpoint. Without an operator token, operator routes do not exist. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  declared: E,
  handler: (call: Call<E>) => Promise<Reply<E>> | Reply<E>,
  options: { bodyLimit?: number } = {},
): void {
  const { method, path, access, params, query, body } = declared;
  if (access === "operator" && !app.context.settings.OPERATOR_TOKEN) return;
  app.route({
    ...options,
    method,
    url: path,
    config: { access, declared },
    schema: { ...(params && { params }), ...(query && { querystring: query }), ...(body && { body }) },
    handler: async (request, reply) => {
      const { params, query, body, member } = request;
      return handler({ params, query, body, member, request, reply } as unknown as Call<E>);
    },
  });
}
