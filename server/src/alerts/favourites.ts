import { DEFAULT_THRESHOLD_PCT, MAX_FAVOURITES } from "@kotsubu/core/api/favourites";
import type { Instant } from "@kotsubu/core/calendar/day";
import { thresholdRefusal } from "@kotsubu/core/market/alerts";
import { Refusal } from "@kotsubu/core/refusal";
import { sql } from "kysely";
import type { Db } from "../db/database";
import type { AlertTables } from "./tables";

/** Writing the member's settings row locks it, so their changes take turns. Gives the threshold in force. */
async function lockSettings(trx: Db, userId: string, newThresholdPct?: number): Promise<number> {
  const { thresholdPct } = await trx
    .insertInto("alertSettings")
    .values({ userId, thresholdPct: newThresholdPct ?? DEFAULT_THRESHOLD_PCT })
    .onConflict((conflict) =>
      conflict
        .column("userId")
        .doUpdateSet({ thresholdPct: newThresholdPct ?? sql`alert_settings.threshold_pct` }),
    )
    .returning("thresholdPct")
    .executeTakeFirstOrThrow();
  return thresholdPct;
}

export function saveFavourite(
  db: Db,
  { userId, code, alertsOn }: { userId: string; code: string; alertsOn?: boolean },
  now: Instant,
): Promise<{ code: string; alertsOn: boolean; addedAt: Instant }> {
  return db.transaction().execute(async (trx) => {
    const thresholdPct = await lockSettings(trx, userId);
    const others = await trx
      .selectFrom("favourites")
      .select("code")
      .where("userId", "=", userId)
      .where("code", "!=", code)
      .execute();
    if (others.length >= MAX_FAVOURITES) throw new Refusal("favourites_full");
    const armedAt = Date.now();
    return trx
      .insertInto("favourites")
      .values({ userId, code, alertsOn, thresholdPct, addedAt: now, armedAt })
      .onConflict((conflict) =>
        conflict
          .columns(["userId", "code"])
          .doUpdateSet({ alertsOn: alertsOn ?? sql`favourites.alerts_on`, armedAt }),
      )
      .returning(["code", "alertsOn", "addedAt"])
      .executeTakeFirstOrThrow();
  });
}

export async function saveThreshold(db: Db, userId: string, thresholdPct: number): Promise<void> {
  const refusal = thresholdRefusal(thresholdPct);
  if (refusal) throw new Refusal(refusal);
  await db.transaction().execute(async (trx) => {
    await lockSettings(trx, userId, thresholdPct);
    await trx
      .updateTable("favourites")
      .set({ thresholdPct, armedAt: Date.now() })
      .where("userId", "=", userId)
      .execute();
  });
}

export function saveDevice(db: Db, device: AlertTables["pushDevices"]): Promise<void> {
  const { sessionHash, userId, token } = device;
  return db.transaction().execute(async (trx) => {
    const known = await trx
      .updateTable("pushDevices")
      .set({ token })
      .where("sessionHash", "=", sessionHash)
      .returning("userId")
      .execute();
    if (known.length > 0) return;
    await trx
      .insertInto("pushDevices")
      .values(device)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx.updateTable("favourites").set({ armedAt: Date.now() }).where("userId", "=", userId).execute();
  });
}

/** For a member who deletes their account. */
export async function eraseFavouritesAndAlerts(trx: Db, userId: string): Promise<void> {
  for (const table of ["alertSettings", "favourites", "pushDevices", "alertEvents"] as const) {
    await trx.deleteFrom(table).where("userId", "=", userId).execute();
  }
}
