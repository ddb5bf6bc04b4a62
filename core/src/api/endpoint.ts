import type { z } from "zod";

/**
 * Who may call a route.
 * - `anyone`: visitors too; a token, if sent, must be good.
 * - `holder`: a member with a linked account, even if the link has expired.
 * - `trader`: a member whose link is active.
 */
export type Access = "anyone" | "member" | "holder" | "trader" | "moderator" | "operator";

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** For a route that takes a file in place of JSON. */
  bodyType?: "text/csv" | "multipart/form-data";
  response: z.ZodType;
  /** For a route that does not answer in JSON. */
  responseType?: "text/html" | "text/plain" | "image/jpeg";
}

type Part = "params" | "query" | "body";

/** What a caller sends. */
export type Sent<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler gets, once validated. */
export type Received<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type Reply<E extends Endpoint> = z.output<E["response"]>;

/** Declares a route once, for the server, the phone and the OpenAPI page. */
export function endpoint<const E extends Endpoint>(declared: E): E {
  return declared;
}
