import { existsSync, readFileSync } from "node:fs";
import { sql } from "kysely";
import { openDatabase, type Db } from "../db/database";
import { hasTables } from "../db/existing";
import { applyMigrations, refuseNewerRelease } from "../db/migrate";
import { writeKeyFile } from "../keys/key-file";
import { givenKey, Keys } from "../keys/keys";
import type { Settings } from "../settings";
import { foreignKeys, storedTables } from "./catalogue";
import { checkFile, type Heading, readEntries } from "./file";

function matchingKey(heading: Heading, settings: Settings, keyFile: string): string {
  const inPlace = givenKey(settings);
  if (!inPlace && !existsSync(keyFile))
    throw new Error(`The backup's key is not at ${keyFile}. Name its file with --key, or set SERVER_KEY.`);
  const serverKey = inPlace ?? readFileSync(keyFile, "utf8").trim();
  if (new Keys(serverKey).fingerprint !== heading.keyFingerprint)
    throw new Error(
      `The backup was made with another key than that in ${inPlace ? "DATA_DIR or SERVER_KEY" : keyFile}.`,
    );
  return serverKey;
}

/** Foreign keys and triggers are set aside while rows go in, so their order does not matter. The keys are checked on return. */
async function load(trx: Db, file: string): Promise<void> {
  const tables = await storedTables(trx);
  const references = await foreignKeys(trx);
  const run = (statements: string[]): Promise<unknown> => sql.raw(statements.join(";")).execute(trx);

  await run([
    ...references.map(({ drop }) => drop),
    ...tables.map(({ name }) => `alter table ${name} disable trigger user; truncate ${name}`),
  ]);
  for await (const entry of readEntries(file)) {
    if (entry.kind === "sequence") await sql`select setval(${entry.name}, ${entry.lastValue})`.execute(trx);
    if (entry.kind !== "rows") continue;
    const table = tables.find(({ name }) => name === entry.table);
    if (!table) throw new Error(`The backup has a table that its release does not: ${entry.table}`);
    const [name, columns] = [sql.raw(table.name), sql.raw(table.columns)];
    await sql`
      insert into ${name} (${columns}) overriding system value
      select ${columns} from unnest(${entry.rows}::text[]::${name}[])`.execute(trx);
  }
  await run([
    ...references.map(({ add }) => add),
    ...tables.map(({ name }) => `alter table ${name} enable trigger user`),
  ]);
}

/** Fills an empty database from a backup of this or an earlier release: all of it, or nothing. */
export async function restore(settings: Settings, file: string, keyFile: string): Promise<void> {
  const heading = await checkFile(file);
  refuseNewerRelease(heading.migrations, "This backup");
  const { db, close } = await openDatabase(settings);
  try {
    if (await hasTables(db))
      throw new Error("The database is not empty. Restore into a new DATA_DIR or a new database.");
    const serverKey = matchingKey(heading, settings, keyFile);
    if (!settings.SERVER_KEY) writeKeyFile(settings.DATA_DIR, serverKey);
    await db.transaction().execute(async (trx) => {
      await applyMigrations(trx, heading.migrations);
      await load(trx, file);
      await applyMigrations(trx);
    });
    await sql`analyze`.execute(db);
  } finally {
    await close();
  }
}
