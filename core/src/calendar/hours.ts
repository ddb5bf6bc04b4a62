import type { Calendar } from "./business";
import { dayOf, instantOf, type Day, type Instant } from "./day";

export const planRunAt = (day: Day): Instant => instantOf(day, 8);
export const marketOpensAt = (day: Day): Instant => instantOf(day, 9);
export const lunchStartsAt = (day: Day): Instant => instantOf(day, 11, 30);
export const lunchEndsAt = (day: Day): Instant => instantOf(day, 12, 30);
/** The close of the share market, and the cut-off for fund orders. */
export const marketClosesAt = (day: Day): Instant => instantOf(day, 15, 30);
export const navKnownAt = (day: Day): Instant => instantOf(day, 21);

/** `now` itself during a session, and otherwise the start of the next one. */
export function nextTradingInstant(calendar: Calendar, now: Instant): Instant {
  const today = dayOf(now);
  if (!calendar.isOpen(today) || now >= marketClosesAt(today)) return marketOpensAt(calendar.shift(today, 1));
  return Math.max(now, now < lunchStartsAt(today) ? marketOpensAt(today) : lunchEndsAt(today));
}
