import { Calendar } from "../../core/src/calendar/business";
import { addDays } from "../../core/src/calendar/day";

/** A price for each business day from `from` to `to`, for `server.addInstrument`. */
export function dailyPrices(from: string, to: string, priceOn: (day: string, index: number) => number) {
  const calendar = new Calendar();
  const days = [];
  for (let day = from; day <= to; day = addDays(day, 1)) if (calendar.isOpen(day)) days.push(day);
  return Object.fromEntries(days.map((day, index) => [day, priceOn(day, index)]));
}

/** Lists a share whose last close, on the day before the test server's first, is `close`. */
export function addShare(server, code: string, name: string, close: number, terms = {}) {
  const closes = { "2027-01-06": close, "2027-01-07": close };
  return server.addInstrument(code, { name, class: "jp_stock", unitSize: 100, ...terms }, closes);
}

export function sendPrice(server, code: string, price: number) {
  return server.operator.post("/practice/prices", { code, price });
}
