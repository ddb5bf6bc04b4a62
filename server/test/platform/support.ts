import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { createServer } from "../../src/server";
import { readSettings } from "../../src/settings";
import { newStorage, startTestServer } from "../support/server";

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

// What these make is cleared away when the test ends.

export async function storageForTest(options = {}) {
  const storage = await newStorage(options);
  onTestFinished(storage.remove);
  return storage.environment;
}

export function folderForTest() {
  const folder = mkdtempSync(join(tmpdir(), "kotsubu-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export async function serverForTest(environment = {}) {
  const server = await startTestServer({ environment });
  onTestFinished(server.stop);
  return server;
}

/** A server on the given storage that does not listen. */
export async function appForTest(environment) {
  const app = await createServer(readSettings({ LOG_LEVEL: "silent", ...environment }));
  onTestFinished(() => app.close());
  return app;
}

export const signUp = (server, loginId: string, password = "a long walk by the river") =>
  server.visitor.post("/auth/sign-up", { loginId, password, displayName: loginId.slice(0, 20) });
