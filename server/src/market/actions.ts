import { isDeepStrictEqual } from "node:util";
import type { Calendar } from "@kotsubu/core/calendar/business";
import { dayOf, type Day } from "@kotsubu/core/calendar/day";
import type { CorporateAction } from "@kotsubu/core/market/listing";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { tradedAcross, wakeHolders } from "../ledger/market-effects";
import { markHistoryChanged, writeActions } from "./history";
import { refuseChange } from "./instruments";
import { splitsNotInPrices } from "./splits";
import { changeMarket } from "./store";

/** Shares settle in two business days, so one bought the day before the record date is too late. */
export function exDateOf(calendar: Calendar, recordDate: Day): Day {
  return calendar.shift(calendar.onOrBefore(recordDate), -1);
}

/** Those of `actions` that are not yet recorded. `refuse` is called for one that comes too late to apply. */
export async function unrecordedActions<Action extends CorporateAction>(
  trx: Db,
  { code, actions, today }: { code: string; actions: Action[]; today: Day },
  refuse: (cause: string, action: Action) => never,
): Promise<Action[]> {
  const stored = await trx.selectFrom("corporateActions").selectAll().where("code", "=", code).execute();
  const unrecorded: Action[] = [];
  for (const action of actions) {
    const { day, kind } = action;
    const earlier = stored.find((row) => row.day === day && row.kind === kind);
    if (isDeepStrictEqual(earlier?.action, action)) continue;
    if (earlier && day <= today) refuse(`another ${kind} already took effect on ${day}`, action);
    if (day <= today && (await tradedAcross(trx, code, day))) {
      refuse(
        `the ${kind} of ${day} comes too late, since members have traded ${code} across that day`,
        action,
      );
    }
    unrecorded.push(action);
  }
  return unrecorded;
}

/** Recording the same action again changes nothing, and one still to come can be corrected. */
export async function recordAction(
  { db, market, clock }: Context,
  code: string,
  action: CorporateAction,
): Promise<void> {
  const { terms } = await market.listing(db, code);
  if (terms.class !== (action.kind === "distribution" ? "fund" : "jp_stock")) {
    refuseChange(`${code} is a ${terms.class}, which has no ${action.kind}`);
  }
  const now = clock.now();
  await changeMarket(db, async (trx, version) => {
    const unrecorded = await unrecordedActions(
      trx,
      { code, actions: [action], today: dayOf(now) },
      refuseChange,
    );
    if (unrecorded.length === 0) return;
    await writeActions(trx, [{ code, action }]);
    if (action.kind === "split") {
      for (const { splitDay, cause } of await splitsNotInPrices(trx, code))
        if (splitDay === action.day) refuseChange(cause);
    }
    await markHistoryChanged(trx, version, [code]);
  });
  await wakeHolders(db, code, now);
}
