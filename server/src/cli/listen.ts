import type { FastifyInstance } from "fastify";
import { isLoopback } from "../settings";

const SHUTDOWN_PATIENCE_MS = 20_000;

/** Listens and gives the address. On SIGINT or SIGTERM, work in hand finishes before the database closes. */
export async function listenUntilStopped(app: FastifyInstance): Promise<string> {
  const { HOST: host, PORT: port, TLS_CERT_FILE, TRUSTED_PROXY } = app.context.settings;
  if (!isLoopback(host) && !TLS_CERT_FILE && !TRUSTED_PROXY)
    app.log.warn("Serving plain HTTP to the network. For real members, set TLS_CERT_FILE or TRUSTED_PROXY.");
  let stopping = false;

  function stop(): void {
    // npm passes Ctrl+C on, so the same signal can come twice.
    if (stopping) return;
    stopping = true;
    app.log.info("Stopping");
    setTimeout(() => {
      app.log.error("Work in hand did not finish in time; it resumes at the next start");
      process.exit(1);
    }, SHUTDOWN_PATIENCE_MS).unref();
    void app.close().then(() => process.exit(0));
  }

  process.on("SIGINT", stop).on("SIGTERM", stop);
  return app.listen({ host, port, backlog: 4096 }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  });
}
