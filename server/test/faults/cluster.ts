import { execFile } from "node:child_process";
import { once } from "node:events";
import { chmodSync, existsSync, readdirSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { onTestFinished, vi } from "vitest";

const INSTALLED = "/usr/lib/postgresql";
const version = existsSync(INSTALLED)
  ? readdirSync(INSTALLED).findLast((name) => existsSync(join(INSTALLED, name, "bin/initdb")))
  : undefined;

export const NO_CLUSTER = version ? "" : `PostgreSQL's programs are not in ${INSTALLED}`;

function runTool(name: string, ...args: string[]) {
  const command = [join(INSTALLED, version!, "bin", name), ...args];
  // PostgreSQL refuses to run as root.
  const [file, ...rest] = process.getuid!() === 0 ? ["runuser", "-u", "postgres", "--", ...command] : command;
  return promisify(execFile)(file, rest, { cwd: "/" });
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** A PostgreSQL of the test's own in `folder`, which it may stop and start. */
export async function clusterIn(folder: string) {
  chmodSync(folder, 0o777);
  const [data, port] = [join(folder, "cluster"), await freePort()];
  await runTool(
    "initdb",
    "-D",
    data,
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-locale",
    "--no-sync",
  );
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => runTool("pg_ctl", "start", "-D", data, "-l", join(folder, "log"), "-o", options);
  /** With no checkpoint, so that the next start recovers from the log. */
  const crash = () => runTool("pg_ctl", "stop", "-D", data, "-m", "immediate");
  onTestFinished(() => crash().catch(() => {}));
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash };
}

/** Keeps the cycle from writing its orders, so that a fault can strike while it holds its accounts. */
export async function stallCycle(databaseUrl: string) {
  const client = new pg.Client(databaseUrl).on("error", () => {});
  await client.connect();
  await client.query("begin; lock table orders in share mode");
  const stalledName = async () => {
    const [, { rows }] = await client.query(`select pg_stat_clear_snapshot();
      select application_name from pg_stat_activity
      where pg_backend_pid() = any(pg_blocking_pids(pid)) and backend_xid is not null`);
    return rows[0]?.application_name;
  };
  return {
    /** The `application_name` of a server whose batch is claimed and not yet written. */
    stalledServer: () => vi.waitUntil(stalledName, { timeout: 60_000 }),
    release: () => client.end(),
  };
}
