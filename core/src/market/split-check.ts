import { addDays, type Day } from "../calendar/day";
import type { Listing } from "./listing";
import { indexBefore } from "./prices";

/** Spans the longest holidays. Over a wider gap a price can move as far as a split would take it. */
const LONGEST_GAP_DAYS = 14;

interface DayClose {
  day: Day;
  price: number;
}

/**
 * The closes on either side of a split, if they do not show it. Prices as traded fall by about the ratio and adjusted
 * ones not at all, so the line is drawn halfway, at the ratio's square root.
 */
export function closesWithoutSplit(
  { days, closes }: Pick<Listing, "days" | "closes">,
  { day, ratio }: { day: Day; ratio: number },
): { before: DayClose; after: DayClose } | null {
  const index = indexBefore(days, day);
  if (index < 0 || index + 1 === days.length) return null;
  const before = { day: days[index]!, price: closes[index]! };
  const after = { day: days[index + 1]!, price: closes[index + 1]! };
  const areClose = after.day <= addDays(before.day, LONGEST_GAP_DAYS);
  return areClose && before.price < after.price * Math.sqrt(ratio) ? { before, after } : null;
}
