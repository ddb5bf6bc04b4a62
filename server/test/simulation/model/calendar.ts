import holidayJp from "@holiday-jp/holiday_jp";

// A day is a count of days since 1970, and a moment is a count of minutes, both on Japan's wall clock.

export const at = (day: number, hour: number, minute = 0) => day * 1440 + hour * 60 + minute;
export const dayAt = (moment: number) => Math.floor(moment / 1440);
export const dayNamed = (text: string) => Date.parse(text) / 86_400_000;

function remembered<Value>(work: (day: number) => Value) {
  const known: Value[] = [];
  return (day: number) => (known[day] ??= work(day));
}

export const nameOf = remembered((day) => new Date(day * 86_400_000).toISOString().slice(0, 10));
export const instantAt = (moment: number) => `${new Date(moment * 60_000).toISOString().slice(0, 19)}+09:00`;
export const yearOf = (day: number) => Number(nameOf(day).slice(0, 4));
export const monthOf = (day: number) => Number(nameOf(day).slice(5, 7));
export const dateOf = (day: number) => Number(nameOf(day).slice(8));
export const weekdayOf = (day: number) => (day + 4) % 7;

export const isBusinessDay = remembered(
  (day) =>
    weekdayOf(day) % 6 !== 0 &&
    !(nameOf(day) in holidayJp.holidays) &&
    !/(12-31|01-0[123])$/.test(nameOf(day)),
);

export function firstDayFrom(day: number, suits: (day: number) => boolean) {
  while (!suits(day)) day++;
  return day;
}

export function businessDaysAfter(day: number, count: number) {
  for (; count > 0; count--) day = firstDayFrom(day + 1, isBusinessDay);
  return day;
}

export const dealsOn = (fund, day: number) => isBusinessDay(day) && !fund.closedDays.has(day);

/** When an order placed now can no longer be cancelled. */
export function acceptanceOf(instrument, now: number) {
  const today = dayAt(now);
  const from = now < at(today, 15, 30) ? today : today + 1;
  const day = firstDayFrom(from, (day) => dealsOn(instrument, day));
  if (instrument.isFund) return at(day, 15, 30);
  if (now >= at(day, 11, 30) && now < at(day, 12, 30)) return at(day, 12, 30);
  return Math.max(now, at(day, 9));
}

export function datesOf(instrument, now: number) {
  const acceptedAt = acceptanceOf(instrument, now);
  const pricedOn = businessDaysAfter(dayAt(acceptedAt), instrument.priceLag);
  return { acceptedAt, pricedOn, settlesOn: businessDaysAfter(pricedOn, instrument.settlementLag) };
}
