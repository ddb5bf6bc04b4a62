import type { Fill } from "../book/book";
import type { Calendar } from "../calendar/business";
import type { Day } from "../calendar/day";
import { navKnownAt } from "../calendar/hours";
import type { Listing } from "../market/listing";
import { closeOn } from "../market/prices";

/** The NAV of the pricing date and no other, unless the market has since been closed on that day. */
export function fundFill(calendar: Calendar, listing: Listing, pricingDate: Day): Fill | null {
  const day = calendar.onOrAfter(pricingDate);
  const price = closeOn(listing, day);
  return price === null ? null : { price, at: navKnownAt(day) };
}
