import { hash, timingSafeEqual } from "node:crypto";
import type { Access, Endpoint, Received, Reply } from "@kotsubu/core/api/endpoint";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { memberWithToken, type Member } from "../auth/sessions";
import type { Context } from "../context";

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
  interface FastifyRequest {
    member: Member | null;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
}

async function admit(context: Context, access: Access, request: FastifyRequest): Promise<Member | null> {
  const token = request.headers.authorization?.replace(/^Bearer /i, "");
  if (access === "operator") {
    const digests = [token ?? "", context.settings.OPERATOR_TOKEN!].map((text) =>
      hash("sha256", text, "buffer"),
    );
    if (!timingSafeEqual(digests[0]!, digests[1]!)) throw new Refusal("signed_out");
    return null;
  }
  if (token === undefined && access === "anyone") return null;
  const member = token && (await memberWithToken(context.db, token));
  if (!member) throw new Refusal("signed_out");
  if (access === "moderator" && member.role !== "moderator") throw new Refusal("forbidden");
  if ((access === "holder" || access === "trader") && member.accountId === null)
    throw new Refusal("link_required");
  if (access === "trader" && member.linkStatus === "expired") throw new Refusal("link_expired");
  return member;
}

/** Serves a declared endpoint. Without an operator token, operator routes do not exist. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  declared: E,
  handler: (call: Call<E>) => Promise<Reply<E>> | Reply<E>,
  options: { bodyLimit?: number } = {},
): void {
  const { method, path, access, summary, params, query, body, response } = declared;
  if (access === "operator" && !app.context.settings.OPERATOR_TOKEN) return;
  app.route({
    ...options,
    method,
    url: path,
    config: { access },
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: response },
    },
    onRequest: async (request) => {
      request.member = await admit(app.context, access, request);
    },
    handler: async (request, reply) => {
      const { params, query, body, member } = request;
      return handler({ params, query, body, member, request, reply } as unknown as Call<E>);
    },
  });
}
