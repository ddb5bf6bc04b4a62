import fc from "fast-check";
import { expect, test } from "vitest";
import { movementBetween, worthAfterMove } from "../src/market/movement";
import { keptIndexes } from "../src/market/thinning";

test("thinning keeps both ends, the peak and the trough, in order and within the count", () => {
  const series = fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 1, maxLength: 600, size: "max" });
  fc.assert(
    fc.property(series, fc.integer({ min: 4, max: 80 }), (values, maxCount) => {
      const kept = keptIndexes(values, maxCount);
      const keptValues = kept.map((index) => values[index]);
      expect(kept.length).toBeLessThanOrEqual(maxCount);
      expect(kept).toEqual([...new Set(kept)].sort((first, second) => first - second));
      expect([kept[0], kept.at(-1)]).toEqual([0, values.length - 1]);
      expect([Math.min(...keptValues), Math.max(...keptValues)]).toEqual([
        Math.min(...values),
        Math.max(...values),
      ]);
    }),
    { seed: 4 },
  );
});

test("a one-day crash survives thinning even when it is not the lowest point", () => {
  const rising = Array.from({ length: 1222 }, (_, day) => (day === 1111 ? 10_500 : 10_000 + day));
  expect(keptIndexes(rising, 60)).toContain(1111);
});

test("a move is exact in yen: 102 to 107.1 is ¥5.1 and 5%", () => {
  expect(movementBetween(102, 107.1)).toEqual({ change: 5.1, changePct: 5 });
});

test.each([
  [2500, 2800, 1120],
  [2000, 2001, 1001],
  [3, 1, 333],
])("¥1,000 put in at %d is, at %d, worth %d", (from, to, worthYen) => {
  expect(worthAfterMove(1000, from, to)).toBe(worthYen);
});
