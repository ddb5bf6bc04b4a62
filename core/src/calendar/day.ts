import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { lightFormat } from "date-fns/lightFormat";
import { setDate } from "date-fns/setDate";

/** A date in Japan, as `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** Milliseconds since the epoch. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
// Japan has no summer time, so a fixed offset is exact and needs no Intl.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

// Reading and writing dates is the slowest part of a plan's run, and few distinct days are ever asked for.
const daysByNumber = new Map<number, Day>();
const midnights = new Map<Day, Instant>();
const wholeMinutes = new Map<number, string>();

export function dayOf(instant: Instant): Day {
  const dayNumber = Math.floor((instant + JAPAN_OFFSET_MS) / DAY_MS);
  let day = daysByNumber.get(dayNumber);
  if (day === undefined) {
    day = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
    daysByNumber.set(dayNumber, day);
  }
  return day;
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function monthOf(day: Day): number {
  return Number(day.slice(5, 7));
}

export function dayOfMonthOf(day: Day): number {
  return Number(day.slice(8, 10));
}

/** The instant at which Japan's clocks show this time on this day. */
export function instantOf(day: Day, hour = 0, minute = 0): Instant {
  let midnight = midnights.get(day);
  if (midnight === undefined) {
    midnight = Date.UTC(yearOf(day), monthOf(day) - 1, dayOfMonthOf(day)) - JAPAN_OFFSET_MS;
    midnights.set(day, midnight);
  }
  return midnight + hour * HOUR_MS + minute * MINUTE_MS;
}

/** `2025-01-06T09:00:00+09:00`, with milliseconds only when there are any. */
export function isoOf(instant: Instant): string {
  const day = dayOf(instant);
  const sinceMidnightMs = instant - instantOf(day);
  // Charts ask for thousands of days at the same few times.
  let time = wholeMinutes.get(sinceMidnightMs);
  if (time === undefined) {
    time = new Date(sinceMidnightMs)
      .toISOString()
      .slice(10)
      .replace(/(\.000)?Z$/, "+09:00");
    if (sinceMidnightMs % MINUTE_MS === 0) wholeMinutes.set(sinceMidnightMs, time);
  }
  return day + time;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(instantOf(day) + JAPAN_OFFSET_MS).getUTCDay();
}

export function isWeekend(day: Day): boolean {
  return weekdayOf(day) % 6 === 0;
}

export function addDays(day: Day, count: number): Day {
  return dayOf(instantOf(day) + count * DAY_MS);
}

/** A month past 12 rolls into later years. A day that the month lacks becomes its last day. */
export function dayInMonth(year: number, month: number, dayOfMonth: number): Day {
  // date-fns counts in the machine's zone. Made and read there, at noon, a date is the same in any.
  const first = new Date(year, month - 1, 1, 12);
  return lightFormat(setDate(first, Math.min(dayOfMonth, getDaysInMonth(first))), "yyyy-MM-dd");
}

export function addMonths(day: Day, count: number): Day {
  return dayInMonth(yearOf(day), monthOf(day) + count, dayOfMonthOf(day));
}

export function laterOf(first: Day, second: Day): Day {
  return first > second ? first : second;
}
