import {
  type Day,
  dayOf,
  dayOfMonthOf,
  type Instant,
  isoOf,
  monthOf,
  weekdayOf,
  yearOf,
} from "@kotsubu/core/calendar/day";
import { type Language, useLanguage } from "./language";

/** A day, an ISO instant from the server, or epoch milliseconds. All are shown in Japan's time. */
export type Moment = Day | Instant;

export interface DateFormats {
  /** `Jan 6, 2027`, `2027年1月6日` */
  day: (moment: Moment) => string;
  /** `Jan 6`, `1月6日` */
  shortDay: (moment: Moment) => string;
  /** `Wed, Jan 6`, `1月6日(水)` */
  weekdayAndDay: (moment: Moment) => string;
  /** `Jan 2027`, `2027年1月` */
  month: (moment: Moment) => string;
  /** `09:05` */
  time: (moment: Moment) => string;
  /** `Jan 6, 09:05`, `1月6日 09:05` */
  dayAndTime: (moment: Moment) => string;
  /** 0 is Sunday. */
  weekdayName: (weekday: number) => string;
  /** 1 is January. */
  monthName: (month: number) => string;
}

const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const WEEKDAYS = { en: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"], ja: [..."日月火水木金土"] };

function epochOf(moment: Moment): Instant {
  if (typeof moment === "number") return moment;
  return Date.parse(moment.includes("T") ? moment : `${moment}T00:00:00+09:00`);
}

// Written out by hand because Hermes's Intl differs between phones.
function formatsFor(language: Language): DateFormats {
  const japanese = language === "ja";
  const dayAt = (moment: Moment): Day => dayOf(epochOf(moment));
  const year = (moment: Moment): number => yearOf(dayAt(moment));
  const weekdayName = (weekday: number): string => WEEKDAYS[language][weekday] ?? "";
  const monthName = (month: number): string => (japanese ? `${month}月` : (MONTHS[month - 1] ?? ""));
  const time = (moment: Moment): string => isoOf(epochOf(moment)).slice(11, 16);
  const shortDay = (moment: Moment): string => {
    const day = dayAt(moment);
    return monthName(monthOf(day)) + (japanese ? `${dayOfMonthOf(day)}日` : ` ${dayOfMonthOf(day)}`);
  };
  return {
    weekdayName,
    monthName,
    time,
    shortDay,
    day: (moment) =>
      japanese ? `${year(moment)}年${shortDay(moment)}` : `${shortDay(moment)}, ${year(moment)}`,
    weekdayAndDay: (moment) => {
      const weekday = weekdayName(weekdayOf(dayAt(moment)));
      return japanese ? `${shortDay(moment)}(${weekday})` : `${weekday}, ${shortDay(moment)}`;
    },
    month: (moment) => {
      const name = monthName(monthOf(dayAt(moment)));
      return japanese ? `${year(moment)}年${name}` : `${name} ${year(moment)}`;
    },
    dayAndTime: (moment) => `${shortDay(moment)}${japanese ? "" : ","} ${time(moment)}`,
  };
}

export const DATE_FORMATS = { en: formatsFor("en"), ja: formatsFor("ja") };

export function useDates(): DateFormats {
  return DATE_FORMATS[useLanguage()];
}
