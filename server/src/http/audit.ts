import type { RefusalCode } from "@kotsubu/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { networkOf } from "../limits/network";

declare module "fastify" {
  interface FastifyRequest {
    /** The member whom a visitor's or operator's request is about, as when signing in. */
    subjectId: string | undefined;
    refusalCode: RefusalCode | undefined;
  }
}

const SENSITIVE_CHANGES = /^\/(auth|me\/delete|broker|withdrawals|moderation|operator)\b/;
const SENSITIVE_READS = /^\/operator\/applications\//;

function isSensitive({ method, routeOptions: { url = "" } }: FastifyRequest): boolean {
  return (method === "GET" ? SENSITIVE_READS : SENSITIVE_CHANGES).test(url);
}

/** One log line for each refused caller and each sensitive act: who, what and how it ended, but never what was sent. */
export function auditRequests(app: FastifyInstance): void {
  app.decorateRequest("subjectId", undefined).decorateRequest("refusalCode", undefined);
  app.addHook("onResponse", (request, { statusCode: status }, done) => {
    const isRefused = status === 401 || status === 403;
    // A flood must not fill the log too.
    if (isRefused || (request.refusalCode !== "too_many_requests" && isSensitive(request))) {
      const { method, routeOptions, member, params } = request;
      // Only a request that passed validation is known to hold nothing but IDs in its path.
      const about = {
        method,
        route: routeOptions.url,
        status,
        outcome: request.refusalCode ?? "ok",
        userId: request.subjectId ?? member?.id,
        network: app.context.keys.tagOf(networkOf(request.ip)),
        ...(status < 300 && { params }),
      };
      request.log.info(about, isRefused ? "Access refused" : "Sensitive request");
    }
    done();
  });
}
