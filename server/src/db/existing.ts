import { existsSync } from "node:fs";
import { sql } from "kysely";
import type { Settings } from "../settings";
import { openDatabase, type Db } from "./database";
import { databaseFolderIn } from "./embedded/folder";
import { appliedMigrations, refuseNewerRelease } from "./migrate";

export async function hasTables(db: Db): Promise<boolean> {
  const { rows } = await sql`select from pg_tables where schemaname = current_schema() limit 1`.execute(db);
  return rows.length > 0;
}

/** For commands that work on a server's data. A wrong setting must not make a new, empty database and pass. */
export async function withExistingDatabase<Result>(
  settings: Settings,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const place = settings.DATABASE_URL ? "at DATABASE_URL" : `in ${settings.DATA_DIR}`;
  const absent = new Error(`There is no Kotsubu database ${place}. Give this command the server's settings.`);
  if (!settings.DATABASE_URL && !existsSync(databaseFolderIn(settings.DATA_DIR))) throw absent;
  const { db, close } = await openDatabase(settings);
  try {
    if (!(await hasTables(db))) throw absent;
    refuseNewerRelease(await appliedMigrations(db), "This database");
    return await work(db);
  } finally {
    await close();
  }
}
