import { sql } from "kysely";
import type { Db } from "../db/database";
import { withExistingDatabase } from "../db/existing";
import { applyMigrations } from "../db/migrate";
import type { Settings } from "../settings";
import { NEXT_KEY_FILE, readKeyFile, writeKeyFile } from "./key-file";
import { checkedKey, Keys, newServerKey } from "./keys";
import { seal, unseal } from "./seal";
import { SEALED } from "./sealed";

// A row may hold a photo.
const ROWS_AT_A_TIME = 20;

/** A running server would go on sealing with the old key. One that starts now waits for the migration lock. */
async function refuseRunningServers(trx: Db): Promise<void> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = 'kotsubu' and pid <> pg_backend_pid()`.execute(
    trx,
  );
  if (rows.length > 0) throw new Error("Stop every server on this database first. Nothing was changed.");
}

async function reseal(trx: Db, from: Keys, to: Keys): Promise<number> {
  let count = 0;
  for (const place of Object.values(SEALED)) {
    const [table, column, boundTo] = [sql.table(place.table), sql.ref(place.column), sql.ref(place.boundTo)];
    const [oldKey, newKey] = [from.for(place.purpose), to.for(place.purpose)];
    const fetch = sql.raw<{ id: string; sealed: Buffer }>(`fetch ${ROWS_AT_A_TIME} from resealing`);
    await sql`
      declare resealing no scroll cursor for
      select ${boundTo} as id, ${column} as sealed from ${table} where ${column} is not null`.execute(trx);
    for (let batch = await fetch.execute(trx); batch.rows.length > 0; batch = await fetch.execute(trx)) {
      for (const { id, sealed } of batch.rows) {
        const resealed = seal(newKey, id, unseal(oldKey, id, sealed));
        await sql`update ${table} set ${column} = ${resealed} where ${boundTo} = ${id}`.execute(trx);
      }
      count += batch.rows.length;
    }
    await sql`close resealing`.execute(trx);
  }
  return count;
}

/** The new key is safe on disk, or in the operator's hands, before anything is sealed with it. */
function nextKey({ SERVER_KEY, DATA_DIR }: Settings, chosenKey: string | undefined): string {
  if (Boolean(SERVER_KEY) !== Boolean(chosenKey))
    throw new Error("Set both SERVER_KEY and NEW_SERVER_KEY, or neither if the key is a file in DATA_DIR.");
  if (chosenKey) return chosenKey;
  writeKeyFile(DATA_DIR, newServerKey(), NEXT_KEY_FILE);
  return readKeyFile(DATA_DIR, NEXT_KEY_FILE)!;
}

/** Moves the database to a new key in one transaction, and gives the number of values sealed afresh. */
export function rotateKey(settings: Settings, chosenKey?: string): Promise<number> {
  return withExistingDatabase(settings, async (db) => {
    const count = await db.transaction().execute(async (trx) => {
      await applyMigrations(trx);
      await refuseRunningServers(trx);
      const from = await checkedKey(trx, settings);
      const to = new Keys(nextKey(settings, chosenKey));
      if (to.fingerprint === from.fingerprint) throw new Error("The new key is the same as the old one.");
      await trx.updateTable("serverKey").set({ fingerprint: to.fingerprint }).execute();
      return reseal(trx, from, to);
    });
    // The check moves the new key's file into place, as any later start would.
    if (!chosenKey) await checkedKey(db, settings);
    return count;
  });
}
