import { closeSync, openSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";

/** Gives a way to unlock. The operating system holds the lock, so it ends with the process however that ends. */
export function lockFolder(folder: string): () => void {
  const descriptor = openSync(join(folder, "database.lock"), "a");
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new Error(`Another Kotsubu is using ${folder}. Stop it first, or set DATA_DIR to another folder.`);
}
