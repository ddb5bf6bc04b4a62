import holidayJp from "@holiday-jp/holiday_jp";
import { addDays, isWeekend, type Day } from "./day";

function isBankDay(day: Day): boolean {
  const monthAndDay = day.slice(5);
  const isYearEnd = monthAndDay === "12-31" || monthAndDay <= "01-03";
  return !isWeekend(day) && !isYearEnd && !(day in holidayJp.holidays);
}

/** Japan's business days, less any closures: the operator's for the market, or a fund's own. */
export class Calendar {
  private readonly closures: ReadonlySet<Day>;
  private readonly following = new Map<Day, Day>();

  constructor(closures: Iterable<Day> = []) {
    this.closures = new Set(closures);
  }

  without(closedDays: readonly Day[]): Calendar {
    return closedDays.length === 0 ? this : new Calendar([...this.closures, ...closedDays]);
  }

  isOpen(day: Day): boolean {
    return this.onOrAfter(day) === day;
  }

  onOrAfter(day: Day): Day {
    let open = this.following.get(day);
    if (open === undefined) {
      open = day;
      while (!isBankDay(open) || this.closures.has(open)) open = addDays(open, 1);
      this.following.set(day, open);
    }
    return open;
  }

  onOrBefore(day: Day): Day {
    let open = day;
    while (!this.isOpen(open)) open = addDays(open, -1);
    return open;
  }

  /** The open day `count` open days later, or earlier if `count` is negative. */
  shift(day: Day, count: number): Day {
    let reached = day;
    for (let step = 0; step < count; step++) reached = this.onOrAfter(addDays(reached, 1));
    for (let step = 0; step > count; step--) reached = this.onOrBefore(addDays(reached, -1));
    return reached;
  }
}
