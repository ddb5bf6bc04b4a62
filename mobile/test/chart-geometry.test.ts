import { instantOf } from "@kotsubu/core/calendar/day";
import { extremesOf, layOut, nearestIndex } from "@/lib/chart/geometry";
import { marksPath, spansOf } from "@/lib/chart/marks";
import { linePath } from "@/lib/chart/paths";
import { sideBySide } from "@/lib/compare/sideBySide";
import { endingNow, fillsRange, marksOf, openingOf } from "@/lib/instrument/priceHistory";

const BOX = { left: 0, right: 338, top: 0, bottom: 100 };
const on = (day, ...values) => ({ at: instantOf(day, 15, 30), values });
const at = (hour, minute, value = 1) => ({ at: instantOf("2027-01-08", hour, minute), values: [value] });

describe("layout", () => {
  test("days are spaced by time, and the values of every line fill the height", () => {
    const { xs, yOf } = layOut([on("2027-01-08", 10, 0), on("2027-01-12", 30, 5), on("2027-01-13", 40, 9)], {
      ...BOX,
      right: 100,
    });
    expect(xs).toEqual([0, 80, 100]);
    expect([0, 10, 40].map(yOf)).toEqual([100, 75, 0]);
  });

  test("a session spans 9:00 to 15:30 however much of it has passed, with lunch as a sliver", () => {
    const { xs, lunch } = layOut([at(9, 0), at(11, 30), at(12, 30), at(13, 0)], BOX, { session: true });
    expect(xs.map(Math.round)).toEqual([0, 150, 158, 188]);
    expect([lunch.fromX, lunch.toX].map(Math.round)).toEqual([150, 158]);
  });

  test("prices from outside trading hours stay inside the chart", () => {
    expect(layOut([at(8, 0), at(20, 0)], BOX, { session: true }).xs).toEqual([0, 338]);
  });

  test("the previous close is in view even when the whole day traded above it", () => {
    const { yOf } = layOut([at(9, 0, 110), at(10, 0, 120)], BOX, { session: true, opening: 100 });
    expect([100, 110].map(yOf)).toEqual([100, 50]);
  });

  test("one point sits at the right, and a flat line in the middle with no high or low", () => {
    expect(layOut([on("2027-01-08", 7)], BOX).xs).toEqual([338]);
    const flat = [on("2027-01-07", 7), on("2027-01-08", 7)];
    expect(linePath([7, 7], layOut(flat, BOX))).toBe("M0,50L338,50");
    expect(extremesOf(flat)).toBeNull();
    expect(extremesOf([...flat, on("2027-01-12", 9), on("2027-01-13", 3)])).toEqual({ high: 2, low: 3 });
  });

  test.each([
    [-50, 0],
    [4, 0],
    [6, 1],
    [54, 1],
    [56, 2],
    [900, 2],
  ])("a finger at %d picks point %d", (x, index) => {
    expect(nearestIndex([0, 10, 100], x)).toBe(index);
  });
});

describe("a five-year daily saver", () => {
  const points = Array.from({ length: 1222 }, (_, day) => ({
    at: day,
    values: [day === 700 ? 0 : 100 + (day % 7)],
  }));
  const layout = layOut(points, BOX);

  test("the line is thinned to its width and still reaches the crash", () => {
    const corners = linePath(
      points.map(({ values }) => values[0]),
      layout,
    ).split("L");
    expect(corners.length).toBeLessThan(BOX.right);
    expect(corners).toContain("193.8,100");
  });

  test("their buys are one band, broken only where the plan was paused", () => {
    const buys = points.map((_, index) => index).filter((index) => index < 400 || index > 600);
    expect(marksPath(buys, "buy", points, layout, 120)).toBe("M0.0,120H112.0M166.4,120H339.5");
    expect(spansOf([1, 2, 9], 3)).toEqual([
      [1, 2],
      [9, 9],
    ]);
  });

  test("a few sales are pointers, and two that would overlap are drawn once", () => {
    expect(marksPath([100, 101, 900], "sell", points, layout, 0).match(/M/g)).toHaveLength(2);
  });
});

describe("a price history", () => {
  const days = [on("2027-01-06", 100), on("2027-01-07", 110)];
  const tick = (updatedAt) => ({ lastPrice: 120, updatedAt: `2027-01-${updatedAt}:00+09:00` });
  const prices = (points) => points.map(({ values }) => values[0]);

  test("ends on the live price, with one point to a day", () => {
    expect(prices(endingNow(days, "1M", tick("08T10:00")))).toEqual([100, 110, 120]);
    expect(prices(endingNow(days, "1M", tick("07T15:30")))).toEqual([100, 120]);
    expect(prices(endingNow(days, "1M", tick("06T10:00")))).toEqual([100, 110]);
  });

  test("starts a new line when a new session opens", () => {
    expect(prices(endingNow([at(9, 0, 100)], "1D", tick("08T09:01")))).toEqual([100, 120]);
    expect(prices(endingNow([at(9, 0, 100)], "1D", tick("12T09:00")))).toEqual([120]);
  });

  test("measures a day from the previous close, and a longer range from its first price", () => {
    expect([openingOf(days, "1D", 90), openingOf(days, "1M", 90), openingOf(days, "1D", null)]).toEqual([
      90, 100, 100,
    ]);
  });

  test("is only called a year old when it is", () => {
    const starts = ["2026-05-07", "2026-11-02", "2024-12-30"];
    expect(starts.map((day) => fillsRange(day, "1Y", "2027-04-29"))).toEqual([true, false, false]);
  });

  test("marks trades on their own day and leaves off those outside it", () => {
    const trades = ["2027-01-05", "2027-01-07", "2027-01-08"].map((date) => ({ date, side: "buy" }));
    expect(marksOf(days, [...trades, { date: "2027-01-06", side: "sell" }])).toEqual({ buy: [1], sell: [0] });
  });
});

test("compared funds start together on the youngest's first day, and a missing day keeps its last price", () => {
  const history = (prices) =>
    Object.entries(prices).map(([day, price]) => ({ ts: `2027-01-${day}T21:00:00+09:00`, price }));
  const compared = sideBySide([
    history({ 12: 50, 13: 100, 14: 110, 15: 120 }),
    history({ 13: 200, 15: 150 }),
  ]);
  expect(compared.map(({ values }) => values)).toEqual([
    [0, 0],
    [10, 0],
    [20, -25],
  ]);
  expect(compared[0].at).toBe(instantOf("2027-01-13"));
  expect(sideBySide([history({ 12: 50 }), []])).toEqual([]);
});
