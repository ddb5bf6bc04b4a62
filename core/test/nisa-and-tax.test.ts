import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { allowanceOf } from "../src/book/book";
import { recordAllowanceUsed } from "../src/book/cash";
import { remainingAllowanceYen } from "../src/nisa/allowance";
import { firstNisaYear } from "../src/nisa/limits";
import { taxCostYen, taxOnYen } from "../src/tax/withholding";
import { saver, SEEDED } from "./support/books";

describe("NISA", () => {
  test("exactly the remainder passes, open orders count, and the allowance is checked before cash", () => {
    const { book, buy } = saver({ now: "2027-01-08 10:00", cashYen: 1_000 });
    recordAllowanceUsed(book, 2_399_000);
    expect(() => buy({ amountYen: 1_001 }, "nisa")).toThrow("Exceeds NISA allowance");
    buy({ amountYen: 1_000 }, "nisa");
    expect(() => buy({ amountYen: 100 }, "nisa")).toThrow("Exceeds NISA allowance");
    expect(() => buy({ amountYen: 100 })).toThrow("Not enough buying power");
  });

  test("the settlement date decides the year", () => {
    const { book, buy, moveTo } = saver({
      now: "2024-12-23 10:00",
      cashYen: 300,
      terms: { priceLag: 1, settlementLag: 4 },
    });
    buy({ amountYen: 100 }, "nisa");
    moveTo("2024-12-24 10:00");
    buy({ amountYen: 200 }, "nisa");
    expect(book.years).toMatchObject([
      { year: 2024, growthYen: 100 },
      { year: 2025, growthYen: 200 },
    ]);
  });

  test("a plan uses tsumitate and a one-off buy growth, as two holdings", () => {
    const { book, buy, sell, plan, moveTo } = saver({ now: "2027-01-07 10:00", cashYen: 1_000 });
    plan();
    buy({ amountYen: 200 }, "nisa");
    moveTo("2027-01-08 22:00");
    expect(book.holdings).toMatchObject([
      { frame: "growth", units: 200 },
      { frame: "tsumitate", units: 100 },
    ]);
    expect(() => sell({ all: true }, "nisa")).toThrow("both NISA frames");
    expect(sell({ all: true, frame: "tsumitate" }, "nisa").units).toBe(100);
  });

  test("a plan in a fund outside tsumitate uses growth", () => {
    expect(saver({ now: "2027-01-07 10:00", cashYen: 1, terms: { tsumitate: false } }).plan().frame).toBe(
      "growth",
    );
  });

  test("a sale gives its book cost back to the lifetime limit next year, and nothing to the annual one", () => {
    const navs = { "2024-02-01": 10_000, "2029-02-01": 20_000 };
    const { book, buy, sell, moveTo } = saver({
      now: "2024-02-01 10:00",
      cashYen: 12_000_000,
      navs,
      years: 7,
    });
    for (const year of [2024, 2025, 2026, 2027, 2028]) {
      moveTo(`${year}-02-01 10:00`);
      buy({ amountYen: 2_400_000 }, "nisa");
    }
    moveTo("2029-03-01 10:00");
    expect([allowanceOf(book, "growth", "2029-03-01"), allowanceOf(book, "tsumitate", "2029-03-01")]).toEqual(
      [0, 1_200_000],
    );
    sell({ amountYen: 1_000_000 }, "nisa");
    moveTo("2029-04-02 10:00");
    expect(allowanceOf(book, "growth", "2029-04-02")).toBe(0);
    expect(allowanceOf(book, "growth", "2030-01-04")).toBe(500_000);
  });

  test("taking whatever remains never passes a limit, and takes all of one", () => {
    const wishes = fc.array(fc.tuple(fc.nat(4_000_000), fc.nat(4_000_000)), { minLength: 12, maxLength: 25 });
    fc.assert(
      fc.property(wishes, (years) => {
        const used = [];
        const total = (key) => used.reduce((sum, year) => sum + year[key], 0);
        years.forEach(([tsumitate, growth], index) => {
          const year = {
            year: 2024 + index,
            tsumitateYen: 0,
            growthYen: 0,
            tsumitateFreedYen: 0,
            growthFreedYen: 0,
          };
          used.push(year);
          year.tsumitateYen = Math.min(tsumitate, remainingAllowanceYen(used, "tsumitate", year.year));
          year.growthYen = Math.min(growth, remainingAllowanceYen(used, "growth", year.year));
          const rooms = [
            2_400_000 - year.growthYen,
            12_000_000 - total("growthYen"),
            18_000_000 - total("growthYen") - total("tsumitateYen"),
          ];
          expect(Math.min(...rooms, 1_200_000 - year.tsumitateYen)).toBeGreaterThanOrEqual(0);
          if (year.growthYen < growth) expect(rooms).toContain(0);
        });
      }),
      SEEDED,
    );
  });

  test("needs age 18 on 1 January", () => {
    expect(["2008-12-31", "2009-01-01", "2009-01-03"].map(firstNisaYear)).toEqual([2027, 2027, 2028]);
    const { book, buy } = saver({ now: "2027-06-01 10:00", cashYen: 100 });
    book.account.nisaFromYear = 2028;
    expect(() => buy({ amountYen: 100 }, "nisa")).toThrow("not open yet");
  });
});

describe("tax", () => {
  test("a dividend of ¥18,752 pays ¥3,808", () => {
    expect(taxOnYen(18_752)).toBe(3_808);
  });

  test("3,721,147 units of average cost 18,005.20, sold for ¥7,316,147, gain ¥615,849", () => {
    expect(7_316_147 - taxCostYen("fund", { units: 3_721_147, costYen: 6_700_000 }, 3_721_147)).toBe(615_849);
  });

  function gainThenLoss(account, lossOn) {
    const navs = { "2027-02-01": 10_000, "2027-03-01": 11_000, [lossOn]: 9_000 };
    const { buy, sell, moveTo } = saver({ now: "2027-02-01 10:00", cashYen: 200_000, navs });
    buy({ amountYen: 200_000 }, account);
    moveTo("2027-03-01 10:00");
    const gain = sell({ units: 100_000 }, account);
    moveTo(`${lossOn} 10:00`);
    const loss = sell({ all: true }, account);
    moveTo(`${lossOn} 21:00`);
    return [gain, loss].flatMap(({ gainYen, taxYen }) => [gainYen, taxYen]);
  }

  test("a gain of ¥10,000 withholds ¥2,031, and a later loss of ¥10,000 refunds it", () => {
    expect(gainThenLoss("taxable", "2027-04-01")).toEqual([10_000, 2_031, -10_000, -2_031]);
  });

  test("a loss that settles next year refunds nothing", () => {
    expect(gainThenLoss("taxable", "2027-12-29")).toEqual([10_000, 2_031, -10_000, 0]);
  });

  test("NISA pays none", () => {
    expect(gainThenLoss("nisa", "2027-04-01")).toEqual([10_000, 0, -10_000, 0]);
  });
});

test("an order that counts next year, in room that comes back then, takes none of this year's", () => {
  const year = (year, growthYen, growthFreedYen = 0) => ({
    year,
    growthYen,
    growthFreedYen,
    tsumitateYen: 0,
    tsumitateFreedYen: 0,
  });
  const years = [year(2028, 11_000_000), year(2029, 0, 2_000_000)];
  expect(remainingAllowanceYen([...years, year(2030, 2_000_000)], "growth", 2029)).toBe(1_000_000);
  expect(remainingAllowanceYen([...years, year(2030, 2_400_000)], "growth", 2029)).toBe(600_000);
});
