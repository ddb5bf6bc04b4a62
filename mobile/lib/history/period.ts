import { type Day, dayInMonth, yearOf } from "@kotsubu/core/calendar/day";
import { firstOfMonth } from "@kotsubu/core/calendar/month";

export const PERIOD_NAMES = ["all", "thisMonth", "thisYear", "lastYear", "chosen"] as const;

/** Japan days, both included. A missing end is open. */
export interface Period {
  name: (typeof PERIOD_NAMES)[number];
  from?: Day;
  to?: Day;
}

export const ALL_TIME: Period = { name: "all" };

export function periodNamed(name: Period["name"], today: Day): Period {
  const year = yearOf(today);
  if (name === "thisMonth") return { name, from: firstOfMonth(today) };
  if (name === "thisYear") return { name, from: dayInMonth(year, 1, 1) };
  if (name === "lastYear")
    return { name, from: dayInMonth(year - 1, 1, 1), to: dayInMonth(year - 1, 12, 31) };
  return { name };
}
