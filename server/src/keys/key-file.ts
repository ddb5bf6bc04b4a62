import { randomUUID } from "node:crypto";
import { existsSync, linkSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { syncPath } from "../disk";

const KEY_FILE = "server.key";
/** Where a new key waits while the database is moved to it. */
export const NEXT_KEY_FILE = "server.key.next";

export function keyFileIn(dataDir: string): string {
  return join(dataDir, KEY_FILE);
}

export function readKeyFile(dataDir: string, name = KEY_FILE): string | undefined {
  const file = join(dataDir, name);
  return existsSync(file) ? readFileSync(file, "utf8").trim() : undefined;
}

/** Never replaces a key: of several servers starting at once, the first one's stands. */
export function writeKeyFile(dataDir: string, serverKey: string, name = KEY_FILE): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const draft = join(dataDir, `${randomUUID()}.draft`);
  try {
    writeFileSync(draft, `${serverKey}\n`, { mode: 0o600, flush: true });
    linkSync(draft, join(dataDir, name));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EEXIST") throw error;
  } finally {
    rmSync(draft, { force: true });
  }
  syncPath(dataDir);
}

export function adoptNextKeyFile(dataDir: string): void {
  renameSync(join(dataDir, NEXT_KEY_FILE), keyFileIn(dataDir));
  syncPath(dataDir);
}
