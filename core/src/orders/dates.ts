import type { Calendar } from "../calendar/business";
import { dayOf, yearOf, type Day, type Instant } from "../calendar/day";
import { marketClosesAt, nextTradingInstant, planRunAt } from "../calendar/hours";
import type { Terms } from "../market/listing";

const SHARE_SETTLEMENT_LAG = 2;

export interface OrderDates {
  acceptedAt: Instant;
  pricingDate: Day;
  settlementDate: Day;
}

const dealingCalendars = new WeakMap<Calendar, WeakMap<Terms, Calendar>>();

/** The days on which a fund takes orders. Kept, since a calendar remembers the days it has worked out. */
export function dealingCalendar(calendar: Calendar, terms: Terms): Calendar {
  if (terms.closedDays.length === 0) return calendar;
  const byFund = dealingCalendars.get(calendar) ?? new WeakMap<Terms, Calendar>();
  const dealing = byFund.get(terms) ?? calendar.without(terms.closedDays);
  dealingCalendars.set(calendar, byFund.set(terms, dealing));
  return dealing;
}

export function settlementDateOf(calendar: Calendar, terms: Terms, pricingDate: Day): Day {
  return calendar.shift(pricingDate, terms.class === "fund" ? terms.settlementLag : SHARE_SETTLEMENT_LAG);
}

function fundAcceptedAt(dealing: Calendar, now: Instant): Instant {
  const today = dayOf(now);
  return marketClosesAt(now < marketClosesAt(today) ? dealing.onOrAfter(today) : dealing.shift(today, 1));
}

export function orderDates(calendar: Calendar, terms: Terms, now: Instant): OrderDates {
  const isFund = terms.class === "fund";
  const acceptedAt = isFund
    ? fundAcceptedAt(dealingCalendar(calendar, terms), now)
    : nextTradingInstant(calendar, now);
  const pricingDate = calendar.shift(dayOf(acceptedAt), isFund ? terms.priceLag : 0);
  return { acceptedAt, pricingDate, settlementDate: settlementDateOf(calendar, terms, pricingDate) };
}

/** The year whose NISA allowance a plan's run on this day would use. */
export function nisaYearOfRun(calendar: Calendar, terms: Terms, runDay: Day): number {
  return yearOf(orderDates(calendar, terms, planRunAt(runDay)).settlementDate);
}
