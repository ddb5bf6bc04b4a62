import { sql } from "kysely";
import type { Db } from "./database";
import members from "./migrations/001-members";
import market from "./migrations/002-market";
import money from "./migrations/003-money";
import accounts from "./migrations/004-accounts";
import alerts from "./migrations/005-alerts";
import community from "./migrations/006-community";
import service from "./migrations/007-service";

const MIGRATIONS: Record<string, string> = {
  "001-members": members,
  "002-market": market,
  "003-money": money,
  "004-accounts": accounts,
  "005-alerts": alerts,
  "006-community": community,
  "007-service": service,
};

const MIGRATION_LOCK = 0x6b6f7473;

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

export function refuseNewerRelease(applied: string[], subject: string): void {
  const unknown = applied.find((name) => !MIGRATION_NAMES.includes(name));
  if (unknown)
    throw new Error(
      `${subject} comes from a newer release of Kotsubu (it has ${unknown}). Use that release.`,
    );
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  return (await sql<{ name: string }>`select name from migrations order by name`.execute(db)).rows.map(
    ({ name }) => name,
  );
}

/** Applies those of `names` that are missing. Servers that start together take turns until `trx` ends. */
export async function applyMigrations(trx: Db, names = MIGRATION_NAMES): Promise<void> {
  await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
  await sql`create table if not exists migrations (name text primary key)`.execute(trx);
  const applied = await appliedMigrations(trx);
  refuseNewerRelease(applied, "This database");
  for (const name of names.filter((name) => !applied.includes(name))) {
    await sql.raw(MIGRATIONS[name]!).execute(trx);
    await sql`insert into migrations values (${name})`.execute(trx);
  }
}

export function migrate(db: Db): Promise<void> {
  return db.transaction().execute((trx) => applyMigrations(trx));
}
