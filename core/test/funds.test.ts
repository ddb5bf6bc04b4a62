import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { chooseReinvestment } from "../src/book/actions";
import { buyingPowerOf } from "../src/book/book";
import { cancelOrder, ticketFor } from "../src/book/orders";
import { totalAssetsYen } from "../src/book/valuation";
import { Calendar } from "../src/calendar/business";
import { splitDistribution } from "../src/funds/principal";
import { fundValueYen, unitsFor } from "../src/funds/units";
import { multiplyDivide } from "../src/money/exact";
import { mostThatFits } from "../src/orders/estimate";
import { at, saver, SEEDED } from "./support/books";

test.each([
  [100, 30_834, 33],
  [50_000, 23_326, 21_436],
  [50_000, 20_349, 24_571],
  [726, 6_863, 1_058],
])("¥%i at %i buys %i units", (yen, nav, units) => {
  expect(unitsFor(yen, nav)).toBe(units);
});

test("units bought are worth what was paid, and at most one is added", () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 1e10 }), fc.integer({ min: 100, max: 500_000 }), (yen, nav) => {
      const units = unitsFor(yen, nav);
      expect(fundValueYen(units, nav)).toBeGreaterThanOrEqual(yen);
      expect([0, 1]).toContain(units - Number((BigInt(yen) * 10_000n) / BigInt(nav)));
    }),
    SEEDED,
  );
});

test("products past 2^53 stay exact", () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.integer({ min: 0, max: 1e8 }), (first, second) => {
      const product = BigInt(first) * BigInt(second);
      expect(multiplyDivide(first, second, 1e8, "nearest")).toBe(
        Number((product + 50_000_000n) / 100_000_000n),
      );
      expect(multiplyDivide(first, second, 1e8, "up")).toBe(Number((product + 99_999_999n) / 100_000_000n));
    }),
    SEEDED,
  );
});

describe("an order", () => {
  const start = () =>
    saver({ now: "2027-01-08 10:00", cashYen: 10_000, navs: { "2027-01-07": 10_000, "2027-01-08": 12_500 } });

  test("changes no total until it is priced, at 21:00", () => {
    const { book, market, buy, moveTo } = start();
    const order = buy({ amountYen: 1_000 });
    moveTo("2027-01-08 20:59");
    expect([order.state, buyingPowerOf(book), totalAssetsYen(book, market, book.account.through)]).toEqual([
      "open",
      9_000,
      10_000,
    ]);
    moveTo("2027-01-08 21:00");
    expect(order).toMatchObject({ state: "executed", fillPrice: 12_500, units: 800 });
  });

  test("can be cancelled until 15:30", () => {
    const { book, buy, moveTo } = start();
    const [first, second] = [buy({ amountYen: 100 }, "nisa"), buy({ amountYen: 200 }, "nisa")];
    moveTo("2027-01-08 15:29");
    cancelOrder(book, first.id);
    moveTo("2027-01-08 15:30");
    expect(() => cancelOrder(book, second.id)).toThrow("Only a pending order");
    expect([book.account.heldYen, book.years[0].growthYen]).toEqual([200, 200]);
  });

  test("is priced on the next business day if the market is closed after it was placed", () => {
    const { market, buy, moveTo } = start();
    const order = buy({ amountYen: 1_000 });
    market.calendar = new Calendar(["2027-01-08"]);
    moveTo("2027-01-12 21:00");
    expect(order).toMatchObject({
      state: "executed",
      pricingDate: "2027-01-12",
      settlementDate: "2027-01-14",
    });
  });

  test("needs the prospectus acknowledged once per version", () => {
    const { market, buy } = start();
    const unread = { amountYen: 100, acceptProspectus: false };
    expect(() => buy(unread)).toThrow("prospectus");
    buy({ amountYen: 100 });
    expect(buy(unread).state).toBe("open");
    market.listings.get("FUND").terms.prospectusVersion = 2;
    expect(() => buy(unread)).toThrow("prospectus");
  });
});

describe("selling", () => {
  function holder(terms = {}) {
    const held = saver({
      now: "2027-01-05 10:00",
      cashYen: 1_000,
      terms,
      navs: { "2027-01-05": 10_000, "2027-01-08": 500 },
    });
    held.buy({ amountYen: 1_000 }, "nisa");
    held.moveTo("2027-01-06 10:00");
    return held;
  }

  test("proceeds count at once, less the retention fee, and can be spent from the settlement date", () => {
    const { book, sell, moveTo } = holder({ retentionPct: 0.3 });
    const order = sell({ amountYen: 700 }, "nisa");
    moveTo("2027-01-07 23:59");
    expect(order).toMatchObject({ units: 700, commissionYen: 2, taxYen: 0 });
    expect([book.account.incomingYen, buyingPowerOf(book)]).toEqual([698, 0]);
    moveTo("2027-01-08 00:00");
    expect([book.account.incomingYen, buyingPowerOf(book)]).toEqual([0, 698]);
  });

  test("open sells count against what is held", () => {
    const { book, market, sell } = holder();
    sell({ units: 600 }, "nisa");
    expect(() => sell({ units: 401 }, "nisa")).toThrow("more than you hold");
    expect(() => sell({ units: 1 }, "taxable")).toThrow("more than you hold");
    expect(mostThatFits(ticketFor(book, market, "FUND"), { side: "sell", account: "nisa" })).toBe(400);
  });

  test("all works below ¥100 and leaves no cost behind", () => {
    const { book, sell, moveTo } = holder();
    moveTo("2027-01-12 10:00");
    expect(() => sell({ amountYen: 50 }, "nisa")).toThrow("Minimum 100 yen");
    const order = sell({ all: true }, "nisa");
    moveTo("2027-01-12 21:00");
    expect(order.grossYen).toBe(50);
    expect(book.holdings[0]).toMatchObject({ units: 0, costYen: 0 });
  });

  test("an amount that a fall has put out of reach sells what there is", () => {
    const { sell, moveTo } = holder();
    moveTo("2027-01-08 10:00");
    const order = sell({ amountYen: 900 }, "nisa");
    moveTo("2027-01-08 21:00");
    expect(order).toMatchObject({ units: 1_000, grossYen: 50 });
  });
});

describe("distributions", () => {
  const paying = (yenPerBasis) => [{ kind: "distribution", day: "2027-01-08", yenPerBasis }];

  test("principal 10,500 and NAV 10,800, paying 600, is 300 ordinary and 300 special", () => {
    expect(splitDistribution(10_500, 10_200, 600)).toEqual({ special: 300, principalAfter: 10_200 });
    const navs = { "2027-01-05": 10_500, "2027-01-07": 10_800, "2027-01-08": 10_200 };
    const { book, buy, moveTo } = saver({
      now: "2027-01-05 10:00",
      cashYen: 10_500,
      navs,
      actions: paying(600),
    });
    buy({ amountYen: 10_500 });
    moveTo("2027-01-06 10:00");
    chooseReinvestment(book, "FUND", false);
    moveTo("2027-01-08 21:00");
    // Tax on the ordinary ¥300 is 45 + 15.
    expect(book.dividends).toMatchObject([{ grossYen: 600, specialYen: 300, taxYen: 60, reinvested: false }]);
    expect(book.account.cashYen).toBe(540);
    expect(book.holdings[0]).toMatchObject({ units: 10_000, principal: 10_200, costYen: 10_200 });
  });

  test("80,717 units paid 90, in NISA, at 6,863 reinvest ¥726 as 1,058 units", () => {
    const navs = { "2027-01-05": 5_000, "2027-01-08": 6_863 };
    const { book, buy, sell, moveTo } = saver({
      now: "2027-01-05 10:00",
      cashYen: 50_000,
      navs,
      actions: paying(90),
    });
    buy({ amountYen: 50_000 }, "nisa");
    moveTo("2027-01-06 10:00");
    sell({ units: 100_000 - 80_717 }, "nisa");
    moveTo("2027-01-08 21:00");
    expect(book.orders.at(-1)).toMatchObject({
      origin: "reinvestment",
      frame: "growth",
      amountYen: 726,
      units: 1_058,
    });
    expect(book.years[0].growthYen).toBe(50_726);
  });

  test("with no allowance left, reinvestment buys taxable and is not itself paid on", () => {
    const { book, buy, moveTo } = saver({
      now: "2027-01-05 10:00",
      cashYen: 2_410_000,
      actions: paying(100),
    });
    buy({ amountYen: 2_400_000 }, "nisa");
    buy({ amountYen: 10_000 });
    moveTo("2027-01-12 21:00");
    expect(book.dividends.map(({ frame, grossYen }) => [frame, grossYen])).toEqual([
      ["taxable", 100],
      ["growth", 24_000],
    ]);
    expect(book.holdings.map(({ frame, units }) => [frame, units])).toEqual([
      ["growth", 2_400_000],
      ["taxable", 10_000 + 80 + 24_000],
    ]);
  });

  test("units priced on the day itself get none", () => {
    const { book, buy, moveTo } = saver({ now: "2027-01-08 10:00", cashYen: 10_000, actions: paying(100) });
    buy({ amountYen: 10_000 });
    moveTo("2027-01-13 21:00");
    expect(book.dividends).toEqual([]);
    expect(book.account.through).toBe(at("2027-01-13 21:00"));
  });
});
