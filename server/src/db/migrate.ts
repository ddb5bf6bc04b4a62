import { Migrator, sql } from "kysely";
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

export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, text]) => [
      name,
      { up: async (trx: Db) => void (await sql.raw(text).execute(trx)) },
    ]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
