import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyError, FastifyInstance } from "fastify";

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal("too_large");
  if (error.statusCode && error.statusCode < 500) return new Refusal("malformed", { detail: error.message });
  return new Refusal("server_fault");
}

export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (refusal.status >= 500) request.log.error(error);
    return reply.status(refusal.status).send(refusal.body);
  });
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found");
  });
}
