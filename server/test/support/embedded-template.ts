import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import { createFolder, ENGINE_VERSION } from "../../src/db/embedded/folder";

const cache = join(import.meta.dirname, "../../../node_modules/.cache/kotsubu");
const template = join(cache, `empty-database-${ENGINE_VERSION}`);

/** Making an embedded database takes seconds, and copying an empty one does not. */
export async function copyEmptyDatabase(dataDir: string) {
  if (!existsSync(template)) {
    mkdirSync(cache, { recursive: true });
    const workshop = mkdtempSync(join(cache, "making-"));
    await createFolder(join(workshop, "database"));
    try {
      renameSync(join(workshop, "database"), template);
    } catch (error) {
      // Another test file may have finished first.
      if (!existsSync(template)) throw error;
    }
    rmSync(workshop, { recursive: true });
  }
  cpSync(template, join(dataDir, "database"), { recursive: true });
}
