import type { Day, Instant } from "@kotsubu/core/calendar/day";
import type { CorporateAction } from "@kotsubu/core/market/listing";
import { sql } from "kysely";
import type { Db } from "../db/database";

// These write inside `changeMarket`, and check nothing.

export interface Close {
  code: string;
  day: Day;
  price: number;
}

export async function writeCloses(trx: Db, closes: Close[]): Promise<void> {
  await sql`
    insert into daily_prices (code, day, price)
    select * from unnest(
      ${closes.map(({ code }) => code)}::text[],
      ${closes.map(({ day }) => day)}::date[],
      ${closes.map(({ price }) => price)}::numeric[]
    )
    on conflict (code, day) do update set price = excluded.price`.execute(trx);
}

export async function writeActions(
  trx: Db,
  actions: { code: string; action: CorporateAction }[],
): Promise<void> {
  await sql`
    insert into corporate_actions (code, day, kind, action)
    select code, (action->>'day')::date, action->>'kind', action
    from jsonb_to_recordset(${JSON.stringify(actions)}::jsonb) as given (code text, action jsonb)
    on conflict (code, day, kind) do update set action = excluded.action`.execute(trx);
}

/** Makes every server read these instruments' prices and actions again. */
export async function markHistoryChanged(trx: Db, version: number, codes: string[]): Promise<void> {
  await trx
    .updateTable("instruments")
    .set({ version, historyVersion: version })
    .where("code", "in", codes)
    .execute();
}

export async function writePastTicks(
  trx: Db,
  ticks: { code: string; at: Instant; price: number }[],
): Promise<void> {
  await sql`
    insert into ticks (code, at, price)
    select * from jsonb_to_recordset(${JSON.stringify(ticks)}::jsonb) as given (code text, at bigint, price numeric)
  `.execute(trx);
}
