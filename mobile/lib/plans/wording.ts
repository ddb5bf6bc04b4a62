import type { Plan, PlanChoices } from "@kotsubu/core/api/plans";
import { type Day, yearOf } from "@kotsubu/core/calendar/day";
import { useService } from "@/lib/api/useService";
import { useDates } from "@/lib/i18n/dates";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { usePlanStrings } from "./strings";

/** The day of the month that stands for its end. */
export const MONTH_END = 31;

/** Units give an amount away as surely as yen do. */
export const HIDDEN_UNITS = "••••";

type Weekday = 1 | 2 | 3 | 4 | 5;
type Schedule = Pick<PlanChoices, "frequency" | "dayOfMonth" | "dayOfWeek">;

interface PlanWording {
  fundName: (plan: Plan) => string;
  /** `every business day`, `毎月25日` */
  rhythm: (schedule: Schedule) => string;
  /** `¥100 every business day` */
  terms: (schedule: Schedule, amount: string) => string;
  /** With its weekday within this year, and with its year otherwise. */
  runDay: (day: Day) => string;
}

export function usePlanWording(): PlanWording {
  const t = usePlanStrings();
  const dates = useDates();
  const nameOf = useInstrumentName();
  const { today } = useService();

  function rhythm({ frequency, dayOfMonth, dayOfWeek }: Schedule): string {
    if (frequency === "daily") return t("rhythm.daily");
    if (frequency === "weekly") return t("rhythm.weekly", { weekday: t(`weekday.${dayOfWeek as Weekday}`) });
    return dayOfMonth === MONTH_END ? t("rhythm.monthEnd") : t("rhythm.monthly", { day: dayOfMonth ?? 1 });
  }

  return {
    fundName: (plan) => nameOf({ name: plan.fundName, nameEn: plan.fundNameEn }),
    rhythm,
    terms: (schedule, amount) => t("terms", { amount, rhythm: rhythm(schedule) }),
    runDay: (day) => (yearOf(day) === yearOf(today) ? dates.weekdayAndDay(day) : dates.day(day)),
  };
}
