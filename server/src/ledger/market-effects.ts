import type { Day, Instant } from "@kotsubu/core/calendar/day";
import { marketClosesAt } from "@kotsubu/core/calendar/hours";
import { sql, type RawBuilder } from "kysely";
import type { Db } from "../db/database";

/**
 * Waits for any fill of this instrument that is being saved, and fails those that are decided but not yet saved, so they
 * are decided again once `trx` has changed the market. Locking in order keeps it from deadlocking with a save.
 */
async function holdBackFills(trx: Db, code: string): Promise<void> {
  await sql`
    update accounts set version = version + 1 where id in (
      select id from accounts where id in (
        select account_id from orders where active and code = ${code}
        union all select account_id from plans where fund_code = ${code} and status <> 'cancelled'
        union all select account_id from holdings where code = ${code} and units > 0
      ) order by id for update
    )`.execute(trx);
}

/**
 * Those of these days whose close or NAV has filled an order, oldest first. A fill during the session used a tick.
 * The answer stays true until `trx` ends.
 */
export async function daysUsedByOrders(trx: Db, code: string, days: Day[]): Promise<Day[]> {
  if (days.length === 0) return [];
  await holdBackFills(trx, code);
  const { rows } = await sql<{ day: Day }>`
    select distinct day from orders
    join unnest(${days}::date[], ${days.map(marketClosesAt)}::bigint[]) as asked (day, closes_at) on pricing_date = day
    where code = ${code} and executed_at >= closes_at order by day`.execute(trx);
  return rows.map(({ day }) => day);
}

/** Whether someone who had this before `day` has traded it since, so that an action on that day comes too late. */
export async function tradedAcross(trx: Db, code: string, day: Day): Promise<boolean> {
  await holdBackFills(trx, code);
  const holding = await trx
    .selectFrom("holdings")
    .select("accountId")
    .where("code", "=", code)
    .where("firstDay", "<", day)
    .where("actionsThrough", ">=", day)
    .limit(1)
    .executeTakeFirst();
  return holding !== undefined;
}

// Raising the version fails any write that was decided on the old prices. Locking in order keeps two wakes from deadlocking.
async function wake(db: Db, which: RawBuilder<unknown>, now: Instant): Promise<void> {
  await sql`
    update accounts set due_at = least(due_at, ${now}), version = version + 1
    where id in (select id from accounts where ${which} order by id for update)`.execute(db);
}

/** Call after new prices are committed. */
export function wakeWaitingAccounts(db: Db, codes: string[], now: Instant): Promise<void> {
  return wake(db, sql`waiting_for is not null and waiting_for ?| ${codes}::text[]`, now);
}

/** Call after a corporate action is committed. */
export function wakeHolders(db: Db, code: string, now: Instant): Promise<void> {
  return wake(db, sql`id in (select account_id from holdings where code = ${code} and units > 0)`, now);
}
