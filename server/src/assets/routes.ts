import * as api from "@kotsubu/core/api/assets";
import { DONE } from "@kotsubu/core/api/common";
import { viewHistory } from "@kotsubu/core/assets/history";
import { viewAssets } from "@kotsubu/core/assets/view";
import { chooseReinvestment } from "@kotsubu/core/book/actions";
import { todayOf } from "@kotsubu/core/book/book";
import type { SnapshotRecord } from "@kotsubu/core/book/records";
import { dayOf, type Day } from "@kotsubu/core/calendar/day";
import { rangeStart } from "@kotsubu/core/calendar/range";
import type { FastifyInstance } from "fastify";
import { runPrepared } from "../db/prepared";
import { route } from "../http/route";
import { changeAccount, readAccount } from "../ledger/change";

const SNAPSHOTS_SQL = `
  select json_agg(r order by date) as snapshots from (
    select date, total_yen as "totalYen", paid_in_yen as "paidInYen" from snapshots
    where account_id = $1 and date >= $2 order by date desc limit $3
  ) r`;

const PEAK_SQL =
  "select coalesce(max(paid_in_yen), 0) as yen from snapshots where account_id = $1 and date < $2";

// The day's change is measured from one of the last two snapshots.
const RECENT_SNAPSHOTS = 2;

export function assetRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock } = context;

  /** Read after the book, since the cycle may save some of the book's own snapshots in between. */
  async function snapshotsFrom(
    accountId: number,
    unsaved: SnapshotRecord[],
    from: Day,
    limit: number | null,
  ): Promise<SnapshotRecord[]> {
    const [row] = await runPrepared<{ snapshots: SnapshotRecord[] | null }>(db, SNAPSHOTS_SQL, [
      accountId,
      from,
      limit,
    ]);
    const stored = row!.snapshots ?? [];
    const lastStored = stored.at(-1)?.date ?? "";
    return stored.concat(unsaved.filter(({ date }) => date >= from && date > lastStored));
  }

  async function peakPaidInBefore(accountId: number, unsaved: SnapshotRecord[], day: Day): Promise<number> {
    const [stored] = await runPrepared<{ yen: number }>(db, PEAK_SQL, [accountId, day]);
    return unsaved.reduce(
      (peak, { date, paidInYen }) => (date < day ? Math.max(peak, paidInYen) : peak),
      stored!.yen,
    );
  }

  route(app, api.getAssets, async ({ member }) => {
    const { book, market } = await readAccount(context, member.accountId);
    const recent = await snapshotsFrom(member.accountId, book.snapshots, "1900-01-01", RECENT_SNAPSHOTS);
    return viewAssets(book, market, recent, member.id);
  });

  route(app, api.getAssetHistory, async ({ query, member }) => {
    const { book, market } = await readAccount(context, member.accountId);
    const from = rangeStart(query.range, todayOf(book));
    const [snapshots, earlierPeakYen] = await Promise.all([
      snapshotsFrom(member.accountId, book.snapshots, from, null),
      peakPaidInBefore(member.accountId, book.snapshots, from),
    ]);
    return viewHistory(book, market, snapshots, earlierPeakYen);
  });

  route(app, api.listOwnTrades, async ({ params, query, member }) => {
    const [row] = await runPrepared<{ trades: { date: Day; side: "buy" | "sell" }[] | null }>(
      db,
      `select json_agg(r order by date, side) as trades from (
         select distinct pricing_date as date, side from orders
         where account_id = $1 and code = $2 and state = 'executed' and pricing_date >= $3
       ) r`,
      // A day's chart may show an earlier session, so it gets the month's trades.
      [
        member.accountId,
        params.code,
        rangeStart(query.range === "1D" ? "1M" : query.range, dayOf(clock.now())),
      ],
    );
    return row!.trades ?? [];
  });

  route(app, api.setReinvestment, async ({ params, body, member }) => {
    await changeAccount(context, member.accountId, {}, (book) =>
      chooseReinvestment(book, params.code, body.reinvest),
    );
    return DONE;
  });
}
