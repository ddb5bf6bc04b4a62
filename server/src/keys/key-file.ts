import { randomUUID } from "node:crypto";
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { syncPath } from "../disk";

export function keyFileIn(dataDir: string): string {
  return join(dataDir, "server.key");
}

export function readKeyFile(dataDir: string): string | undefined {
  const file = keyFileIn(dataDir);
  return existsSync(file) ? readFileSync(file, "utf8").trim() : undefined;
}

/** Never replaces a key: of several servers starting at once, the first one's stands. */
export function writeKeyFile(dataDir: string, serverKey: string): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const draft = join(dataDir, `${randomUUID()}.draft`);
  try {
    writeFileSync(draft, `${serverKey}\n`, { mode: 0o600, flush: true });
    linkSync(draft, keyFileIn(dataDir));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EEXIST") throw error;
  } finally {
    rmSync(draft, { force: true });
  }
  syncPath(dataDir);
}
