import { expect, test } from "vitest";
import { instantOf } from "../src/calendar/day";
import { previewOf } from "../src/community/preview";
import { priceLineSince } from "../src/community/price-line";

test("a split does not show as a fall since the trade", () => {
  const listing = {
    terms: { class: "jp_stock" },
    days: ["2027-01-05", "2027-01-06", "2027-01-07"],
    closes: [1010, 1020, 220],
    tick: null,
    actions: [{ kind: "split", day: "2027-01-07", ratio: 5 }],
  };
  // ¥1,000 paid is ¥200 in today's shares, and 220 is 10% above that.
  expect(priceLineSince(listing, "2027-01-05", instantOf("2027-01-07", 16), 1000)).toEqual({
    day: "2027-01-05",
    series: [200, 204, 220],
    changePct: 10,
  });
});

test("a feed's preview keeps short posts whole, and cuts long ones between characters", () => {
  expect(previewOf("あ".repeat(160))).toBeNull();
  expect(previewOf("👨‍👩‍👧".repeat(200))).toBe(`${"👨‍👩‍👧".repeat(160)}…`);
  expect(previewOf(`a${"\n".repeat(500)}b`)).toBe("a…");
});
