import { expect, test } from "vitest";
import { marketClosesAt } from "../src/calendar/hours";
import { saver } from "./support/books";

/** Takes a day's price away, and gives a way to bring it back. */
function withhold({ market }, day: string) {
  const { days, closes } = market.listings.get("FUND");
  const index = days.indexOf(day);
  const [close] = closes.splice(index, 1);
  days.splice(index, 1);
  return () => {
    days.splice(index, 0, day);
    closes.splice(index, 0, close);
  };
}

const paying = () =>
  saver({
    now: "2027-01-12 10:00",
    cashYen: 100_000,
    actions: [{ kind: "distribution", day: "2027-01-14", yenPerBasis: 100 }],
  });

test.each([
  ["buy", 15_000],
  ["sell", 5_000],
])("a %s whose NAV comes after the next distribution still counts for it", (side, units) => {
  const account = paying();
  account.buy({ amountYen: 10_000 });
  const bringNav = withhold(account, "2027-01-13");
  account.moveTo("2027-01-13 10:00");
  account[side]({ amountYen: 5_000 });
  account.moveTo("2027-01-18 10:00");
  expect(account.book.account.waitingFor).toEqual(["FUND"]);
  bringNav();
  account.moveTo("2027-01-18 10:00");
  expect(account.book.dividends.map(({ quantity }) => quantity)).toEqual([units]);
});

test("a first purchase keeps its distribution when a later one has its NAV sooner", () => {
  const account = paying();
  const bringNav = withhold(account, "2027-01-12");
  account.buy({ amountYen: 10_000 });
  account.moveTo("2027-01-15 10:00");
  account.buy({ amountYen: 5_000 });
  account.moveTo("2027-01-18 10:00");
  bringNav();
  account.moveTo("2027-01-18 10:00");
  expect(account.book.dividends.map(({ quantity }) => quantity)).toEqual([10_000]);
});

test("a distribution dated on a closed day takes the next NAV, and holds up no order", () => {
  const actions = [{ kind: "distribution", day: "2027-01-16", yenPerBasis: 100 }];
  const account = saver({ now: "2027-01-12 10:00", cashYen: 100_000, actions });
  account.buy({ amountYen: 10_000 });
  account.moveTo("2027-01-18 10:00");
  const later = account.buy({ amountYen: 5_000 });
  account.moveTo("2027-01-18 21:00");
  expect(later.state).toBe("executed");
  expect(account.book.dividends).toMatchObject([{ quantity: 10_000, paidOn: "2027-01-18" }]);
});

test("a close that comes after a split does not sell twice the shares at the old price", () => {
  const account = saver({
    now: "2027-01-12 16:00",
    cashYen: 100_000,
    terms: { class: "jp_stock", unitSize: 100 },
    navs: { "2027-01-12": 1_000, "2027-01-15": 500 },
    actions: [{ kind: "split", day: "2027-01-15", ratio: 2 }],
  });
  const free = { percent: 0, minimumYen: 0 };
  account.market.fees = { buyBelowUnit: free, sellBelowUnit: free, standard: free };
  account.market.fillOf = ({ pricingDate }, { days, closes }) => {
    const index = days.findIndex((day) => day >= pricingDate);
    return { price: closes[index], at: marketClosesAt(days[index]) };
  };
  account.buy({ quantity: 10 });
  const bringClose = withhold(account, "2027-01-14");
  account.moveTo("2027-01-14 10:00");
  const sale = account.sell({ all: true });
  account.moveTo("2027-01-15 08:00");
  bringClose();
  account.moveTo("2027-01-15 16:00");
  expect(sale).toMatchObject({ units: 20, fillPrice: 500, grossYen: 10_000 });
});
