import { readFileSync } from "node:fs";
import { Calendar } from "@kotsubu/core/calendar/business";
import { addDays } from "@kotsubu/core/calendar/day";
import { unitsFor } from "@kotsubu/core/funds/units";
import { describe, expect, it } from "vitest";
import { hasSharedData, sharedFile } from "../support/shared-data";
import { jst, planning, test } from "./support";

const rowsOf = (name) =>
  readFileSync(sharedFile(name), "latin1")
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((row) => row.split(","));
const cases = hasSharedData ? JSON.parse(readFileSync(sharedFile("plan-cases.json"), "utf8")) : [];

describe.skipIf(!hasSharedData)("on publishers' data", () => {
  it("units match every real purchase", () => {
    const rows = rowsOf("fund-purchases.csv");
    expect(rows).toHaveLength(25);
    for (const [, , yen, nav, units] of rows) expect(unitsFor(Number(yen), Number(nav))).toBe(Number(units));
  });

  it("every official holiday since 2000 is closed", () => {
    const days = rowsOf("calendar/holidays.csv")
      .map(([day]) => day.replace(/\/(\d)\b/g, "/0$1").replaceAll("/", "-"))
      .filter((day) => day >= "2000");
    const calendar = new Calendar();
    expect(days.length).toBeGreaterThan(400);
    expect(days.filter((day) => calendar.isOpen(day))).toEqual([]);
  });

  test.for(cases)(
    "a $frequency plan over $file",
    async ({ file, from, to, priceLag, expected, ...choices }, { start }) => {
      const server = await start(`${addDays(from, -1)} 10:00`);
      await server.addInstrument("FUND", { priceLag, tsumitate: true });
      await server.operator.post("/operator/instruments/FUND/prices", readFileSync(sharedFile(file)));
      const me = await server.newMember({ cashYen: 1_000_000 });
      const { id } = await me.post("/plans", planning(choices));
      await server.moveClock(jst(`${to} 22:00`));
      expect(await me.get(`/plans/${id}`)).toMatchObject(expected);
      expect((await me.get(`/plans/${id}/progress`)).at(-1)).toEqual({
        date: to,
        paidInYen: expected.totalInvestedYen,
        valueYen: expected.valueYen,
      });
      expect((await me.get("/assets")).totalYen).toBe(
        1_000_000 - expected.totalInvestedYen + expected.valueYen,
      );
    },
  );
});
