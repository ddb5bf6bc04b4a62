import type { ImportReport } from "@kotsubu/core/api/market-operator";
import { dayOf } from "@kotsubu/core/calendar/day";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { daysUsedByOrders, wakeHolders, wakeWaitingAccounts } from "../ledger/market-effects";
import { unrecordedActions } from "./actions";
import { distributionsIn, readPriceFile, type PricedDay } from "./files/price-file";
import { refuseLine } from "./files/table";
import { markHistoryChanged, writeActions, writeCloses } from "./history";
import { splitsNotInPrices } from "./splits";
import { changeMarket } from "./store";
import { announcePrices } from "./ticks";

async function compareWithStored(
  trx: Db,
  code: string,
  rows: PricedDay[],
): Promise<{ added: PricedDay[]; changed: PricedDay[] }> {
  const closes = await trx
    .selectFrom("dailyPrices")
    .select(["day", "price"])
    .where("code", "=", code)
    .execute();
  const stored = new Map(closes.map(({ day, price }) => [day, price]));
  const changed = rows.filter(({ day, price }) => (stored.get(day) ?? price) !== price);
  const used = new Set(
    await daysUsedByOrders(
      trx,
      code,
      changed.map(({ day }) => day),
    ),
  );
  for (const { line, day, price } of changed) {
    if (used.has(day))
      refuseLine(line, `orders were filled at ${stored.get(day)} on ${day}, so it cannot become ${price}`);
  }
  return { added: rows.filter(({ day }) => !stored.has(day)), changed };
}

async function refuseAdjustedPrices(trx: Db, code: string, written: PricedDay[]): Promise<void> {
  for (const { closeDays, cause } of await splitsNotInPrices(trx, code)) {
    const row = written.find(({ day }) => closeDays.includes(day));
    if (row) refuseLine(row.line, cause);
  }
}

/** Takes the whole file or none of it. */
export async function importPriceFile(
  context: Context,
  code: string,
  bytes: Uint8Array,
): Promise<ImportReport> {
  const { db, market, clock } = context;
  const { terms } = await market.listing(db, code);
  const { rows, skipped } = readPriceFile(bytes, terms.class);
  const now = clock.now();
  const report = await changeMarket(db, async (trx, version) => {
    const { added, changed } = await compareWithStored(trx, code, rows);
    const paid = await unrecordedActions(
      trx,
      { code, actions: distributionsIn(rows), today: dayOf(now) },
      (cause, action) => refuseLine(rows.find(({ day }) => day === action.day)!.line, cause),
    );
    const written = [...added, ...changed];
    const closes = written.map(({ day, price }) => ({ code, day, price }));
    if (closes.length + paid.length > 0) {
      await writeCloses(trx, closes);
      if (terms.class !== "fund") await refuseAdjustedPrices(trx, code, written);
      await writeActions(
        trx,
        paid.map((action) => ({ code, action })),
      );
      await markHistoryChanged(trx, version, [code]);
    }
    const unchanged = rows.length - closes.length;
    return { added: added.length, changed: changed.length, unchanged, skipped, distributions: paid.length };
  });
  // Even a repeat wakes them, in case the server stopped just after storing the first.
  await wakeWaitingAccounts(db, [code], now);
  if (distributionsIn(rows).length > 0) await wakeHolders(db, code, now);
  await announcePrices(context, [await market.listing(db, code)], now);
  return report;
}
