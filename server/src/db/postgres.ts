import pg from "pg";
import type { Database } from "./database";
import { kyselyOver } from "./dialect";
import { keepListening, notifyAll } from "./notifications";

// A lost connection also fails the query in hand, which is where it is reported.
const ignore = (): void => {};

export function openPostgres(connectionString: string, connectionCount: number): Database {
  const config: pg.ClientConfig = {
    connectionString,
    application_name: "kotsubu",
    // Compiling a query costs more than any of ours takes to run.
    options: "-c jit=off -c datestyle=ISO",
    // A server that hangs must not keep accounts locked.
    idle_in_transaction_session_timeout: 60_000,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({ ...config, max: connectionCount, idleTimeoutMillis: 300_000 });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  const db = kyselyOver(async () => {
    const client = await pool.connect();
    return [client, () => client.release()];
  });
  let stopListening: (() => Promise<void>) | undefined;

  return {
    db,
    notify: (text) => notifyAll(db, text),
    async listen(listener) {
      stopListening = await keepListening(config, listener);
    },
    async close() {
      await stopListening?.();
      await pool.end();
    },
  };
}
