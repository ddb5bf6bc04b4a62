import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { MAX_FILE_BYTES } from "../market/files/table";

const CAUSES: Record<string, string> = {
  ENOENT: "there is no such file",
  EISDIR: "it is a folder",
  EACCES: "permission is denied",
};

export async function readInputFile(path: string): Promise<Buffer> {
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot read ${path}: ${CAUSES[error.code ?? ""] ?? error.message}`);
    },
  );
  if (bytes.length > MAX_FILE_BYTES) throw new Error(`Cannot read ${path}: it is over 8 MB`);
  return bytes;
}
