import pg from "pg";
import type { Db, Listener } from "./database";
import { runPrepared } from "./prepared";

const CHANNEL = "kotsubu";
const CHECK_EVERY_MS = 1_000;
// A notification holds under 8,000 bytes, and a character takes up to four.
const PIECES = /.{1,1900}/gsu;

/** The pieces of one transaction arrive together and in order. Each starts with how many are still to come. */
export async function notifyAll(db: Db, text: string): Promise<void> {
  const pieces = text.match(PIECES)!.map((piece, index, all) => `${all.length - 1 - index} ${piece}`);
  await runPrepared(db, `select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) as piece`, [pieces]);
}

async function subscribe(config: pg.ClientConfig, listener: Listener): Promise<pg.Client> {
  const client = new pg.Client({ ...config, query_timeout: 10_000 });
  let text = "";
  // The next check finds a lost connection.
  client.on("error", () => {});
  client.on("notification", ({ payload = "" }) => {
    text += payload.slice(payload.indexOf(" ") + 1);
    if (!payload.startsWith("0 ")) return;
    listener.onMessage(text);
    text = "";
  });
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return client;
  } catch (error) {
    void client.end();
    throw error;
  }
}

/** Listens on a connection of its own, and makes a new one whenever that is lost. Gives a way to stop. */
export async function keepListening(
  config: pg.ClientConfig,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client = await subscribe(config, listener);
  let checking: Promise<void> | undefined;

  async function check(): Promise<void> {
    try {
      await client.query("select");
    } catch {
      void client.end();
      client = await subscribe(config, listener);
      listener.onGap();
    }
  }

  const timer = setInterval(() => {
    checking ??= check()
      .catch(() => {})
      .finally(() => (checking = undefined));
  }, CHECK_EVERY_MS);

  return async () => {
    clearInterval(timer);
    await checking;
    await client.end();
  };
}
