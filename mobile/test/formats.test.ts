import { DATE_FORMATS } from "@/lib/i18n/dates";
import { numberText, percentText, signedPercentText, signedYenText, yenText } from "@/lib/i18n/numbers";

test.each([
  [yenText(1_234_567_890), "¥1,234,567,890"],
  [yenText(2500.5), "¥2,500.5"],
  [yenText(107.1 - 102), "¥5.1"],
  [yenText(-50), "−¥50"],
  [signedYenText(200), "+¥200"],
  [signedYenText(-0), "¥0"],
  [signedPercentText(-0.5), "−0.50%"],
  [signedPercentText(-0.001), "0.00%"],
  [signedPercentText(1234.5, 1), "+1,234.5%"],
  [percentText(0.05775), "0.05775%"],
  [numberText(100), "100"],
])("writes %s as %s", (written, expected) => expect(written).toBe(expected));

test("an instant is shown in Japan's time, across a year's end", () => {
  const instant = "2026-12-31T15:05:00Z";
  expect(DATE_FORMATS.en.dayAndTime(instant)).toBe("Jan 1, 00:05");
  expect(DATE_FORMATS.ja.day(Date.parse(instant))).toBe("2027年1月1日");
});

test("a day is shown as it is written", () => {
  expect(DATE_FORMATS.en.weekdayAndDay("2027-01-12")).toBe("Tue, Jan 12");
  expect(DATE_FORMATS.ja.weekdayAndDay("2027-01-12")).toBe("1月12日(火)");
});
