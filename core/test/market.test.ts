import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays, instantOf } from "../src/calendar/day";
import { highestThresholdReached, thresholdRefusal } from "../src/market/alerts";
import { priceNow } from "../src/market/change";
import { fundRecordOf, trustFeeYenPer10000 } from "../src/market/fund-record";
import { matcherFor, searchKeyOf } from "../src/market/search";
import { seriesSince } from "../src/market/series";

function listingOf(assetClass, closes, more = {}) {
  return {
    terms: { class: assetClass },
    days: Object.keys(closes),
    closes: Object.values(closes),
    tick: null,
    actions: [],
    ...more,
  };
}

describe("the price now", () => {
  const closes = { "2021-09-27": 10_000, "2021-09-28": 10_385, "2021-09-29": 2073 };
  const actions = [{ kind: "split", day: "2021-09-29", ratio: 5 }];

  test("a close counts from 15:30 and a NAV from 21:00", () => {
    const at = (assetClass, hour, minute) =>
      priceNow(listingOf(assetClass, closes), instantOf("2021-09-28", hour, minute));
    expect(at("jp_stock", 15, 29)).toMatchObject({ lastPrice: 10_000, prevClose: null, change: null });
    expect(at("jp_stock", 15, 30)).toMatchObject({
      lastPrice: 10_385,
      prevClose: 10_000,
      change: 385,
      changePct: 3.85,
    });
    expect(at("fund", 20, 59).lastPrice).toBe(10_000);
    expect(at("fund", 21, 0).lastPrice).toBe(10_385);
  });

  test("a split divides the price, the previous close and the chart", () => {
    const toyota = listingOf("jp_stock", closes, { actions });
    expect(priceNow(toyota, instantOf("2021-09-29", 8))).toMatchObject({ lastPrice: 2077, prevClose: 2000 });
    expect(priceNow(toyota, instantOf("2021-09-29", 16))).toMatchObject({
      lastPrice: 2073,
      prevClose: 2077,
      change: -4,
    });
    expect(seriesSince(toyota, "2021-09-01", instantOf("2021-09-29", 16)).prices).toEqual([2000, 2077, 2073]);
  });

  test.each([10_385, 2077])("on the day of a split, a feed's previous close of %d is 2,077", (prevClose) => {
    const at = instantOf("2021-09-29", 9);
    const toyota = listingOf("jp_stock", closes, { actions, tick: { id: 1, at, price: 2052, prevClose } });
    expect(priceNow(toyota, at).prevClose).toBe(2077);
  });
});

describe("an alert's test", () => {
  test.each([
    [107.1, 102, 5],
    [107.09, 102, 4.9],
    [96.9, 102, 5],
    [102, 102, 0],
  ])("%d after %d reaches %d%%", (lastPrice, prevClose, reached) => {
    expect(highestThresholdReached(lastPrice, prevClose)).toBe(reached);
  });

  test("agrees with the inequality in whole numbers", () => {
    const tenths = fc.integer({ min: 1, max: 3000 });
    fc.assert(
      fc.property(tenths, tenths, fc.integer({ min: 1, max: 500 }), (last, previous, threshold) => {
        const fires = Math.abs(last - previous) * 1000 >= threshold * previous;
        expect(highestThresholdReached(last / 10, previous / 10) >= threshold / 10).toBe(fires);
      }),
      { seed: 7, numRuns: 3000 },
    );
  });

  test("thresholds run from 0.1 to 50 in tenths", () => {
    expect([0.1, 0.3, 5, 50].map(thresholdRefusal)).toEqual([null, null, null, null]);
    for (const bad of [0, -5, 0.05, 2.55, 50.1, NaN, Infinity])
      expect(thresholdRefusal(bad)).toBe("threshold_invalid");
  });
});

describe("a fund's record", () => {
  const now = instantOf("2025-12-31");

  test("the worst fall runs from a peak to the lowest point after it", () => {
    const navs = {
      "2024-01-04": 9000,
      "2024-02-01": 12_000,
      "2024-03-01": 9000,
      "2025-04-01": 13_500,
      "2026-01-05": 100,
    };
    expect(fundRecordOf(listingOf("fund", navs), now)).toEqual({
      worstFall: { pct: -25, from: "2024-02-01", to: "2024-03-01" },
      return1yPct: 50,
      riskLevel: null,
    });
  });

  test("a distribution is no fall", () => {
    const actions = [{ kind: "distribution", day: "2025-02-03", yenPerBasis: 2000 }];
    const fund = listingOf("fund", { "2025-01-06": 10_000, "2025-02-03": 8000 }, { actions });
    expect(fundRecordOf(fund, now).worstFall).toBeNull();
  });

  // A daily swing of 1% is 15.7% a year.
  test.each([
    [10, 1],
    [50, 2],
    [80, 3],
    [100, 4],
    [200, 5],
  ])("a daily swing of %d on 10,000 is risk level %d", (swing, level) => {
    const navs = Array.from({ length: 100 }, (_, day) => [
      addDays("2025-01-01", day),
      10_000 + (day % 2) * swing,
    ]);
    expect(fundRecordOf(listingOf("fund", Object.fromEntries(navs)), now).riskLevel).toBe(level);
  });

  test("the trust fee on ¥10,000 is rounded up", () => {
    expect([0.05775, 0.07, 1.1, 0].map(trustFeeYenPer10000)).toEqual([6, 7, 110, 0]);
  });
});

describe("search", () => {
  const toyota = searchKeyOf(["7203", "トヨタ自動車"]);

  test.each(["とよた", "ﾄﾖﾀ", "７２０３", "TOYOTA", "自動車　トヨタ"])("%s finds Toyota", (typed) => {
    expect(matcherFor(typed)(toyota)).toBeGreaterThan(0);
  });

  test.each(["%", "_", "ホンダ", "03トヨタ", "トヨタ 銀行"])("%s does not", (typed) => {
    expect(matcherFor(typed)(toyota)).toBe(0);
  });

  test("small kana and long marks do not matter", () => {
    expect(matcherFor("キャノン")(searchKeyOf(["キヤノン"]))).toBe(3);
    expect(matcherFor("おーるかんとり")(searchKeyOf(["オール・カントリー"]))).toBe(3);
  });
});
