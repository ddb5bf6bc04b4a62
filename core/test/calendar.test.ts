import { describe, expect, test } from "vitest";
import { Calendar } from "../src/calendar/business";
import { addDays, addMonths, dayOf, instantOf, isoOf } from "../src/calendar/day";
import { nextTradingInstant } from "../src/calendar/hours";
import { orderDates } from "../src/orders/dates";
import { at, fundTerms } from "./support/books";

const calendar = new Calendar();

test("the day turns at midnight in Japan", () => {
  expect(dayOf(Date.parse("2027-01-07T14:59:59.999Z"))).toBe("2027-01-07");
  expect(dayOf(Date.parse("2027-01-07T15:00:00Z"))).toBe("2027-01-08");
  expect(isoOf(instantOf("2027-01-08", 15, 30))).toBe("2027-01-08T15:30:00+09:00");
});

test("a day that the month lacks becomes its last", () => {
  expect(addMonths("2024-01-31", 1)).toBe("2024-02-29");
  expect(addMonths("2024-02-29", -12)).toBe("2023-02-28");
});

test("2027 has 244 business days", () => {
  const days = Array.from({ length: 365 }, (_, index) => addDays("2027-01-01", index));
  expect(days.filter((day) => calendar.isOpen(day))).toHaveLength(244);
});

test("the year's end and an operator's closure are closed", () => {
  expect(calendar.shift("2024-12-30", 1)).toBe("2025-01-06");
  expect(new Calendar(["2020-10-01"]).shift("2020-10-02", -1)).toBe("2020-09-30");
});

test.each([
  ["2027-01-08 08:59", "2027-01-08 09:00"],
  ["2027-01-08 10:15", "2027-01-08 10:15"],
  ["2027-01-08 11:30", "2027-01-08 12:30"],
  ["2027-01-08 15:29", "2027-01-08 15:29"],
  ["2027-01-08 15:30", "2027-01-12 09:00"],
  ["2027-01-10 10:00", "2027-01-12 09:00"],
])("a share order at %s goes to market at %s", (placed, accepted) => {
  expect(nextTradingInstant(calendar, at(placed))).toBe(at(accepted));
});

describe("a fund with lags of 1 and 4", () => {
  const terms = fundTerms({ priceLag: 1, settlementLag: 4 });

  test("closed on 25 and 26 December 2024 and ordered on the 25th", () => {
    const closed = { ...terms, closedDays: ["2024-12-25", "2024-12-26"] };
    expect(orderDates(calendar, closed, at("2024-12-25 10:00"))).toEqual({
      acceptedAt: at("2024-12-27 15:30"),
      pricingDate: "2024-12-30",
      settlementDate: "2025-01-09",
    });
  });

  test.each([
    ["2024-12-23 10:00", "2024-12-30"],
    ["2024-12-23 15:29", "2024-12-30"],
    ["2024-12-23 15:30", "2025-01-06"],
    ["2024-12-24 10:00", "2025-01-06"],
  ])("ordered at %s settles on %s", (placed, settlementDate) => {
    expect(orderDates(calendar, terms, at(placed))).toMatchObject({ settlementDate });
  });
});
