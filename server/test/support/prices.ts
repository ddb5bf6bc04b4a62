import { Calendar } from "@kotsubu/core/calendar/business";

/** The same price on each business day of a span. */
export function flatPrices(from: string, to: string, price: number) {
  const calendar = new Calendar();
  const prices = {};
  for (let day = calendar.onOrAfter(from); day <= to; day = calendar.shift(day, 1)) prices[day] = price;
  return prices;
}
