import { advance, scheduleVisit } from "../../src/book/advance";
import { emptyBook, newAccount } from "../../src/book/book";
import { depositCash } from "../../src/book/cash";
import { placeOrder } from "../../src/book/orders";
import { createPlan } from "../../src/book/plans";
import { Calendar } from "../../src/calendar/business";
import { dayOf } from "../../src/calendar/day";
import { fundFill } from "../../src/funds/fill";

export const SEEDED = { seed: 2027, numRuns: 200 };

/** `2027-01-08 10:00` in Japan. */
export const at = (time: string) => Date.parse(`${time.replace(" ", "T")}:00+09:00`);

export const fundTerms = (terms = {}) => ({
  code: "FUND",
  name: "Fund",
  class: "fund" as const,
  unitSize: 1,
  priceLag: 0,
  settlementLag: 2,
  tsumitate: true,
  growth: true,
  closedDays: [],
  retentionPct: 0,
  prospectusVersion: 1,
  ...terms,
});

/** An account with one fund, whose NAV on each business day is the last one given on or before it. */
export function saver({
  now,
  cashYen,
  navs = { [now.slice(0, 10)]: 10_000 },
  terms = {},
  actions = [],
  years = 2,
}) {
  const calendar = new Calendar();
  const listing = { terms: fundTerms(terms), days: [], closes: [], tick: null, actions };
  for (
    let day = calendar.onOrAfter(Object.keys(navs)[0]);
    listing.days.length < years * 250;
    day = calendar.shift(day, 1)
  ) {
    listing.days.push(day);
    listing.closes.push(navs[day] ?? listing.closes.at(-1) ?? Object.values(navs)[0]);
  }
  const market = {
    calendar,
    listings: new Map([["FUND", listing]]),
    fees: undefined,
    fillOf: (order) => fundFill(market.calendar, listing, order.pricingDate),
    newId: (_, sequence) => `id${sequence}`,
  };
  const book = emptyBook(newAccount({ nisaFromYear: 2000, tradesFrom: "2000-01-01" }, at(now)));
  depositCash(book, cashYen);
  const order =
    (side) =>
    (size, account = "taxable") =>
      placeOrder(book, market, { code: "FUND", side, account, acceptProspectus: true, ...size });
  return {
    book,
    market,
    buy: order("buy"),
    sell: order("sell"),
    plan: (choices = {}) =>
      createPlan(book, market, {
        fundCode: "FUND",
        account: "nisa",
        amountYen: 100,
        frequency: "daily",
        acceptProspectus: true,
        ...choices,
      }),
    moveTo(time: string) {
      advance(book, market, at(time));
      scheduleVisit(book, market);
    },
    runDays: () =>
      book.orders.filter(({ origin }) => origin === "plan").map(({ createdAt }) => dayOf(createdAt)),
    noticeKinds: () => book.notices.map(({ notice }) => notice.kind),
  };
}
