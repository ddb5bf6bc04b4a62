import { dayOf, type Instant, MINUTE_MS } from "@kotsubu/core/calendar/day";
import { lunchEndsAt, lunchStartsAt, marketClosesAt, marketOpensAt } from "@kotsubu/core/calendar/hours";

/** One moment of a chart, with a value for each of its lines. */
export interface ChartPoint {
  at: Instant;
  values: readonly number[];
}

/** The room that the lines may use. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Layout {
  box: Box;
  xs: number[];
  yOf: (value: number) => number;
  /** Where the lunch break is drawn, on a chart of one session. */
  lunch: { fromX: number; toX: number } | null;
}

// Nothing trades in the lunch hour, so it is drawn as a sliver.
const LUNCH_DRAWN_MS = 8 * MINUTE_MS;

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** How far through the session of `sessionAt` an instant is, from 0 to 1. */
function sessionProgress(sessionAt: Instant): (at: Instant) => number {
  const day = dayOf(sessionAt);
  const opens = marketOpensAt(day);
  const lunchStarts = lunchStartsAt(day);
  const lunchMs = lunchEndsAt(day) - lunchStarts;
  const closes = marketClosesAt(day);
  const drawnMs = (at: Instant): number =>
    clamp(at, opens, closes) - opens - clamp(at - lunchStarts, 0, lunchMs) * (1 - LUNCH_DRAWN_MS / lunchMs);
  return (at) => drawnMs(at) / drawnMs(closes);
}

/** Maps the span of `values` onto the box's height. A flat line runs through the middle. */
export function verticalScale(values: Iterable<number>, box: Box): (value: number) => number {
  let least = Infinity;
  let most = -Infinity;
  for (const value of values) {
    if (value < least) least = value;
    if (value > most) most = value;
  }
  const middle = (box.top + box.bottom) / 2;
  if (most > least)
    return (value) => box.bottom - ((value - least) / (most - least)) * (box.bottom - box.top);
  return (value) => (value > most ? -Infinity : value < least ? Infinity : middle);
}

/** Places points by their time, so that a gap in a history shows as one. */
export function layOut(
  points: readonly ChartPoint[],
  box: Box,
  { session = false, opening }: { session?: boolean; opening?: number } = {},
): Layout {
  const firstAt = points[0]?.at ?? 0;
  const lastAt = points.at(-1)?.at ?? 0;
  const progress = session
    ? sessionProgress(lastAt)
    : (at: Instant): number => (lastAt > firstAt ? (at - firstAt) / (lastAt - firstAt) : 1);
  const xOf = (at: Instant): number => box.left + progress(at) * (box.right - box.left);
  const values = opening === undefined ? [] : [opening];
  for (const point of points) for (const value of point.values) values.push(value);
  const day = dayOf(lastAt);
  return {
    box,
    xs: points.map(({ at }) => xOf(at)),
    yOf: verticalScale(values, box),
    lunch: session ? { fromX: xOf(lunchStartsAt(day)), toX: xOf(lunchEndsAt(day)) } : null,
  };
}

/** The position of the entry of an ascending list that is closest to `target`; the later one in a tie. */
export function nearestIndex(ascending: readonly number[], target: number): number {
  let low = 0;
  let high = ascending.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >>> 1;
    if (target < (ascending[middle - 1]! + ascending[middle]!) / 2) high = middle - 1;
    else low = middle;
  }
  return low;
}

/** The positions of the first line's highest and lowest values, or null if it is flat. */
export function extremesOf(points: readonly ChartPoint[]): { high: number; low: number } | null {
  let high = 0;
  let low = 0;
  points.forEach(({ values }, index) => {
    if (values[0]! > points[high]!.values[0]!) high = index;
    if (values[0]! < points[low]!.values[0]!) low = index;
  });
  return high === low ? null : { high, low };
}
