import type { ErrorBody } from "@kotsubu/core/refusal";
import { readSettings } from "../settings";

const PATIENCE_MS = 120_000;

/** Gives a function that calls an operator route of a running server. */
export function operatorOf<Reply>(
  server?: string,
): (method: string, path: string, body: Buffer | object) => Promise<Reply> {
  const { HOST, PORT, OPERATOR_TOKEN, TLS_CERT_FILE } = readSettings(process.env);
  if (!OPERATOR_TOKEN) throw new Error("Set OPERATOR_TOKEN to the token that the server was started with");
  const address =
    server?.replace(/\/+$/, "") ??
    `${TLS_CERT_FILE ? "https" : "http"}://${HOST.includes(":") ? `[${HOST}]` : HOST}:${PORT}`;
  return async (method, path, body) => {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(address + path, {
      method,
      headers: {
        authorization: `Bearer ${OPERATOR_TOKEN}`,
        "content-type": isFile ? "text/csv" : "application/json",
      },
      body: isFile ? body : JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(PATIENCE_MS),
    }).catch(() => {
      throw new Error(`No server answered at ${address}. Start it, or give its address with --server.`);
    });
    const reply = await response.json().catch(() => ({ error: `${address} is not a Kotsubu server` }));
    const { error, code } = reply as Partial<ErrorBody>;
    if (code === "signed_out" || code === "not_found")
      throw new Error("The server was not started with this OPERATOR_TOKEN");
    if (code === "unknown_instrument") throw new Error(`${error}. Give --name to add it.`);
    if (error) throw new Error(error);
    return reply as Reply;
  };
}
