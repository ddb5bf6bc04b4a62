import type { Fill } from "@kotsubu/core/book/book";
import { type Day } from "@kotsubu/core/calendar/day";
import { marketClosesAt } from "@kotsubu/core/calendar/hours";
import { fundFill } from "@kotsubu/core/funds/fill";
import type { Listing } from "@kotsubu/core/market/listing";
import { indexBefore } from "@kotsubu/core/market/prices";
import type { Dealing } from "../firm/dealing";

const STANDARD_FEE = { percent: 0.11, minimumYen: 55 };

function firstCloseFrom({ days, closes }: Listing, day: Day): Fill | null {
  const index = indexBefore(days, day) + 1;
  return index < days.length ? { price: closes[index]!, at: marketClosesAt(days[index]!) } : null;
}

/** Practice money comes from no bank and goes to none. */
async function needsNoBank(): Promise<void> {}

export const PRACTICE_DEALING: Dealing = {
  fees: {
    buyBelowUnit: { percent: 0, minimumYen: 0 },
    sellBelowUnit: { percent: 0.55, minimumYen: 52 },
    standard: STANDARD_FEE,
  },
  fillOf(order, listing, calendar, nextTick) {
    if (listing.terms.class === "fund") return fundFill(calendar, listing, order.pricingDate);
    const close = firstCloseFrom(listing, order.pricingDate);
    return nextTick && nextTick.at <= (close?.at ?? Infinity) ? nextTick : close;
  },
  collect: needsNoBank,
  payOut: needsNoBank,
};
