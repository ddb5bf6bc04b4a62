import { createReadStream, createWriteStream, renameSync, rmSync } from "node:fs";
import { dirname } from "node:path";
import { pipeline as connect } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { z } from "zod";
import { syncPath } from "../disk";

const EntrySchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("kotsubu-backup"),
    migrations: z.array(z.string()),
    keyFingerprint: z.string(),
  }),
  // Each row is in PostgreSQL's own text form, which keeps every type exactly.
  z.object({ kind: z.literal("rows"), table: z.string(), rows: z.array(z.string()) }),
  z.object({ kind: z.literal("sequence"), name: z.string(), lastValue: z.string() }),
  z.object({ kind: z.literal("end") }),
]);

/** A backup is gzipped lines of JSON, one entry on each. */
export type Entry = z.infer<typeof EntrySchema>;
export type Heading = Extract<Entry, { kind: "kotsubu-backup" }>;

export function keyFileBeside(file: string): string {
  return `${file}.key`;
}

/** The file gets its name only once it is whole and on the disk. */
export async function writeEntries(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const draft = `${file}.draft`;
  try {
    await pipeline(
      async function* () {
        for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
      },
      createGzip({ level: 3 }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    renameSync(draft, file);
    syncPath(dirname(file));
  } finally {
    rmSync(draft, { force: true });
  }
}

export async function* readEntries(file: string): AsyncGenerator<Entry> {
  // A failure of either stream ends the loop below with its error. `compose` can lose one that comes at the file's end.
  const unzipped = connect(createReadStream(file), createGunzip(), () => undefined).setEncoding("utf8");
  let begun = "";
  for await (const text of unzipped) {
    const [first, ...others] = String(text).split("\n");
    const lines = [begun + first, ...others];
    begun = lines.pop()!;
    for (const line of lines) yield EntrySchema.parse(JSON.parse(line));
  }
}

/** Reads the whole file, which checks gzip's checksum, and gives its first entry. */
export async function checkFile(file: string): Promise<Heading> {
  const damaged = `${file} is damaged, or is not a Kotsubu backup. Nothing was restored.`;
  let first: Entry | undefined;
  let last: Entry | undefined;
  try {
    for await (last of readEntries(file)) first ??= last;
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : new Error(damaged, { cause: error });
  }
  if (first?.kind !== "kotsubu-backup" || last?.kind !== "end") throw new Error(damaged);
  return first;
}
