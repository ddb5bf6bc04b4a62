import { existsSync } from "node:fs";
import { join } from "node:path";

const folder = join(import.meta.dirname, "../../../../shared/data");

export const hasSharedData = existsSync(folder);
export const sharedFile = (name: string) => join(folder, name);

if (!hasSharedData) console.warn("Skipping the tests on publishers' files: ../shared/data is absent.");
