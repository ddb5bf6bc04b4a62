import { addDays, dayInMonth, laterOf, monthOf, weekdayOf, yearOf, type Day } from "./day";

const MOST_WEEKS = 6;

export function firstOfMonth(day: Day): Day {
  return dayInMonth(yearOf(day), monthOf(day), 1);
}

export function dayWithin(day: Day, min: Day, max: Day): Day {
  return day > max ? max : laterOf(day, min);
}

/** Enough weeks to cover any month, each from its Sunday. */
export function weeksFrom(firstDay: Day): Day[][] {
  const sunday = addDays(firstDay, -weekdayOf(firstDay));
  return Array.from({ length: MOST_WEEKS }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => addDays(sunday, week * 7 + weekday)),
  );
}
