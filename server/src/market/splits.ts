import type { Day } from "@kotsubu/core/calendar/day";
import { closesWithoutSplit } from "@kotsubu/core/market/split-check";
import type { Db } from "../db/database";
import { readHistories } from "./store";

interface Mismatch {
  splitDay: Day;
  closeDays: Day[];
  cause: string;
}

/** The splits that the stored closes do not show, which would divide earlier prices twice. Call it after writing either. */
export async function splitsNotInPrices(trx: Db, code: string): Promise<Mismatch[]> {
  const [history] = await readHistories(trx, [code]);
  return history!.actions.flatMap((split) => {
    if (split.kind !== "split") return [];
    const closes = closesWithoutSplit(history!, split);
    if (!closes) return [];
    const { before, after } = closes;
    const cause =
      `the close goes from ${before.price} on ${before.day} to ${after.price} on ${after.day}, which does not show ` +
      `the ${split.ratio}-for-1 split of ${split.day}. Either the prices are already adjusted for it and would be ` +
      "divided twice, or its day or ratio is wrong. A split needs the prices as traded";
    return [{ splitDay: split.day, closeDays: [before.day, after.day], cause }];
  });
}
