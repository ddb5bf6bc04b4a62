import type { FastifyInstance, FastifyRequest } from "fastify";

const SENSITIVE_CHANGES = /^\/(auth|me\/delete|broker|withdrawals|moderation|operator)\b/;
const SENSITIVE_READS = /^\/operator\/applications\//;

function isSensitive({ method, routeOptions: { url = "" } }: FastifyRequest): boolean {
  return (method === "GET" ? SENSITIVE_READS : SENSITIVE_CHANGES).test(url);
}

/** One log line for each refused caller and each sensitive act: who, what and how it ended, but never what was sent. */
export function auditRequests(app: FastifyInstance): void {
  app.addHook("onResponse", (request, { statusCode: status }, done) => {
    const isRefused = status === 401 || status === 403;
    if (isRefused || (status !== 429 && isSensitive(request))) {
      const { method, routeOptions, member, params } = request;
      // Only a request that passed validation is known to hold nothing but IDs in its path.
      const about = {
        method,
        route: routeOptions.url,
        status,
        userId: member?.id,
        ...(status < 300 && { params }),
      };
      request.log.info(about, isRefused ? "Access refused" : "Sensitive request");
    }
    done();
  });
}
