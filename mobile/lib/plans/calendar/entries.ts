import type { Reply } from "@kotsubu/core/api/endpoint";
import type { getPlanCalendar, PlanRun, RunReason } from "@kotsubu/core/api/plans";
import type { Day } from "@kotsubu/core/calendar/day";

export const MARKS = ["bought", "ordered", "coming", "skipped", "failed", "holiday"] as const;
export type MarkKind = (typeof MARKS)[number];

/** What one day of the calendar says. Only a day that has passed has a `run`. */
export interface DayEntry {
  date: Day;
  mark: MarkKind;
  reason: RunReason | null;
  amountYen: number;
  nisaYear?: number | null;
  run?: PlanRun;
}

/** One entry to a day, oldest first. A run's own record outranks the schedule, and both outrank a closure. */
export function entriesOf(
  { runs, coming, holidays }: Reply<typeof getPlanCalendar>,
  startDate: Day,
): DayEntry[] {
  const byDay = new Map<Day, DayEntry>();
  for (const date of holidays.filter((day) => day >= startDate))
    byDay.set(date, { date, mark: "holiday", reason: "market_closed", amountYen: 0 });
  for (const { skipReason, ...turn } of coming)
    byDay.set(turn.date, { ...turn, mark: skipReason ? "skipped" : "coming", reason: skipReason });
  for (const run of runs) byDay.set(run.date, { ...run, mark: run.outcome, run });
  return [...byDay.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** The day to explain before any is tapped: the latest run, or else the first to come. */
export function entryToOpen(entries: DayEntry[]): DayEntry | undefined {
  return entries.filter(({ run }) => run).at(-1) ?? entries.find(({ mark }) => mark !== "holiday");
}
