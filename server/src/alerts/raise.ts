import type { AlertNotice } from "@kotsubu/core/api/favourites";
import type { AlertMessage } from "@kotsubu/core/api/market";
import { dayOf, type Day, type Instant } from "@kotsubu/core/calendar/day";
import { highestThresholdReached } from "@kotsubu/core/market/alerts";
import { priceNow } from "@kotsubu/core/market/change";
import type { Listing } from "@kotsubu/core/market/listing";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { InstrumentRow } from "../market/tables";
import { pushToDevices } from "./push";
import { noteSweep, sweepOf, type Sweep } from "./sweeps";

interface Move {
  notice: AlertNotice;
  reachedPct: number;
}

function moveOf(listing: Listing<InstrumentRow>, now: Instant): Move[] {
  const { lastPrice, prevClose, changePct } = priceNow(listing, now);
  if (lastPrice === null || prevClose === null || changePct === null) return [];
  const { code, name, nameEn } = listing.terms;
  const notice = { kind: "price_alert", code, name, nameEn, pctMove: changePct } as const;
  return [{ notice, reachedPct: highestThresholdReached(lastPrice, prevClose) }];
}

/** The key of `alert_events` makes an alert once a day, and one statement keeps it and its notice together. */
async function recordAlerts(
  db: Db,
  moves: (Move & Sweep)[],
  tradingDate: Day,
  now: Instant,
): Promise<{ code: string; userIds: string[] }[]> {
  const { rows } = await sql<{ code: string; userIds: string[] }>`
    with moves as (
      select notice, notice->>'code' as code, (notice->>'pctMove')::float8 as pct_move, "reachedPct" as reached_pct,
        "sweptPct" as swept_pct, "armedSince" as armed_since
      from jsonb_to_recordset(${JSON.stringify(moves)}::jsonb)
        as given (notice jsonb, "reachedPct" numeric, "sweptPct" numeric, "armedSince" bigint)
    ), recorded as (
      insert into alert_events (user_id, trading_date, code, pct_move, sent_at)
      select f.user_id, ${tradingDate}::date, m.code, m.pct_move, ${now}::bigint
      from moves m, lateral (
        select user_id, code from favourites
        where code = m.code and alerts_on and threshold_pct <= m.reached_pct and threshold_pct > m.swept_pct
        union all
        select user_id, code from favourites
        where code = m.code and alerts_on and threshold_pct <= least(m.reached_pct, m.swept_pct) and armed_at >= m.armed_since
      ) f
      where exists (select from push_devices d where d.user_id = f.user_id)
        and not exists (
          select from alert_events e where e.user_id = f.user_id and e.trading_date = ${tradingDate} and e.code = f.code
        )
      order by f.user_id, m.code
      on conflict do nothing
      returning user_id, code
    ), noticed as (
      insert into inbox (user_id, notice, created_at)
      select user_id, notice, ${now}::bigint from recorded join moves using (code)
    )
    select code, json_agg(user_id) as user_ids from recorded group by code`.execute(db);
  return rows;
}

/** Tells each watcher whose threshold these instruments' latest prices reach. */
export async function raiseAlerts(
  context: Context,
  listings: Listing<InstrumentRow>[],
  now: Instant,
): Promise<void> {
  const { db, events, market, log } = context;
  const moves = listings.flatMap((listing) => moveOf(listing, now)).filter((move) => move.reachedPct > 0);
  if (moves.length === 0) return;
  const tradingDate = market.calendar.onOrBefore(dayOf(now));
  const swept = moves.map((move) => ({ ...move, ...sweepOf(context, move.notice.code, tradingDate) }));
  const alerted = await recordAlerts(db, swept, tradingDate, now);
  for (const { notice, reachedPct, sweptPct, armedSince } of swept) {
    noteSweep(context, notice.code, { tradingDate, sweptPct: Math.max(sweptPct, reachedPct), armedSince });
  }
  for (const { code, userIds } of alerted) {
    const { name, nameEn, pctMove } = moves.find(({ notice }) => notice.code === code)!.notice;
    const alert: AlertMessage = { type: "alert", code, name, nameEn, pctMove, tradingDate };
    await events.tellMembers(userIds, alert);
    await events.tellMembers(userIds, { type: "inbox.changed" });
    // Apple and Google can be slow, and the feed must not wait for them.
    pushToDevices(context, userIds, alert).catch((error) => log.error(error, "Pushes were not sent"));
  }
}
