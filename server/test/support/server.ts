import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { createServer } from "../../src/server";
import { readSettings } from "../../src/settings";
import { clientFor, OPERATOR_TOKEN } from "./client";
import { copyEmptyDatabase } from "./embedded-template";
import { checkReplies } from "./replies";

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for a new, empty store: a database of its own under TEST_DATABASE_URL, or else the embedded one. */
export async function newStorage({ embedded = !process.env.TEST_DATABASE_URL } = {}) {
  const environment: Record<string, string> = { DATA_DIR: mkdtempSync(join(tmpdir(), "kotsubu-test-")) };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  if (!embedded) {
    await administer(`create database ${name}`);
    environment.DATABASE_URL = new URL(name, process.env.TEST_DATABASE_URL).href;
  } else {
    await copyEmptyDatabase(environment.DATA_DIR);
  }
  return {
    environment,
    async remove() {
      rmSync(environment.DATA_DIR, { recursive: true });
      if (environment.DATABASE_URL) await administer(`drop database ${name} with (force)`);
    },
  };
}

/** The real server on a free loopback port, with its clock stopped at `now`. */
export async function startTestServer({
  now = "2027-01-08T10:00:00+09:00",
  demo = false,
  environment = {},
} = {}) {
  const storage = await newStorage();
  const settings = readSettings({
    ...storage.environment,
    OPERATOR_TOKEN,
    PRACTICE_NOW: now,
    LOG_LEVEL: "error",
    ...environment,
  });
  const app = await createServer(settings, demo);
  checkReplies(app);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  return {
    ...clientFor(url),
    app,
    /** Another server given these as its `environment` shares this one's PostgreSQL database. */
    storage: storage.environment,
    context: app.context,
    async stop() {
      await app.close();
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
