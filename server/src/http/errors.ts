import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { DatabaseUnavailable } from "../db/dialect";

const DETAILS: Record<string, string> = {
  FST_ERR_BAD_URL: "the address is not properly encoded",
  FST_ERR_CTP_INVALID_MEDIA_TYPE: "this route does not read that Content-Type; most take application/json",
};

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return new Refusal("unavailable");
  if (error.statusCode === 413 || error.statusCode === 414) return new Refusal("too_large");
  if (error.statusCode && error.statusCode < 500)
    return new Refusal("malformed", { detail: DETAILS[error.code] ?? error.message });
  return new Refusal("server_fault");
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, values, body } = refusalFor(error);
  request.refusalCode = body.code;
  const { method, routeOptions, member } = request;
  if (status >= 500)
    request.log.error({ method, route: routeOptions.url, userId: member?.id, err: error }, "Request failed");
  if (values?.retryAfterSeconds) reply.header("retry-after", values.retryAfterSeconds);
  reply.status(status).type("application/json").send(body);
}

/** For what never became a request: broken HTTP, or an address and headers past the limit. */
export function answerUnreadable(error: NodeJS.ErrnoException, socket: Socket): void {
  const { status, body } =
    error.code === "HPE_HEADER_OVERFLOW"
      ? new Refusal("too_large")
      : new Refusal("malformed", { detail: "it did not arrive as whole HTTP" });
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\ncontent-type: application/json\r\nconnection: close`;
  if (socket.writable) socket.write(`${head}\r\n\r\n${JSON.stringify(body)}`);
  socket.destroy();
}
