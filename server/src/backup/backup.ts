import { existsSync, writeFileSync } from "node:fs";
import { sql } from "kysely";
import type { Db } from "../db/database";
import { withExistingDatabase } from "../db/existing";
import { appliedMigrations } from "../db/migrate";
import { checkedKey } from "../keys/keys";
import type { Settings } from "../settings";
import { storedTables, usedSequences } from "./catalogue";
import { type Entry, keyFileBeside, writeEntries } from "./file";

const ROWS_PER_ENTRY = 2_000;
const FILES_PER_ENTRY = 10;

async function* entriesOf(trx: Db, keyFingerprint: string): AsyncGenerator<Entry> {
  yield { kind: "kotsubu-backup", migrations: await appliedMigrations(trx), keyFingerprint };
  for (const { name, holdsFiles } of await storedTables(trx)) {
    const fetch = sql.raw<{ text: string }>(
      `fetch ${holdsFiles ? FILES_PER_ENTRY : ROWS_PER_ENTRY} from copying`,
    );
    await sql
      .raw(`declare copying no scroll cursor for select row(t.*)::text as text from ${name} t`)
      .execute(trx);
    for (let batch = await fetch.execute(trx); batch.rows.length > 0; batch = await fetch.execute(trx)) {
      yield { kind: "rows", table: name, rows: batch.rows.map(({ text }) => text) };
    }
    await sql`close copying`.execute(trx);
  }
  for (const sequence of await usedSequences(trx)) yield { kind: "sequence", ...sequence };
  yield { kind: "end" };
}

/** Writes the database as it stood at one instant to `file`, and the server's key beside it. */
export async function backUp(settings: Settings, file: string): Promise<void> {
  const taken = [file, keyFileBeside(file)].find((path) => existsSync(path));
  if (taken) throw new Error(`${taken} already exists. Choose another name.`);
  await withExistingDatabase(settings, async (db) => {
    const keys = await db
      .transaction()
      .setIsolationLevel("repeatable read")
      .execute(async (trx) => {
        // Checked in the same snapshot as the rows, in case the key is being rotated.
        const checked = await checkedKey(trx, settings);
        await writeEntries(file, entriesOf(trx, checked.fingerprint));
        return checked;
      });
    writeFileSync(keyFileBeside(file), `${keys.serverKey}\n`, { mode: 0o600, flush: true });
  });
}
