import { Calendar } from "../../core/src/calendar/business";
import { addDays } from "../../core/src/calendar/day";
import { withRequestId } from "../../server/test/support/client";
import type { TestServer } from "../../server/test/support/server";

/** An overseas fund, WORLD, priced on every business day between two dates. */
export async function addWorldFund(
  server: TestServer,
  {
    from = "2026-12-01",
    to = "2027-03-31",
    navOn = (() => 10_000) as (day: string) => number,
    ...terms
  } = {},
) {
  const calendar = new Calendar();
  const navs = {};
  for (let day = calendar.onOrAfter(from); day <= to; day = calendar.onOrAfter(addDays(day, 1)))
    navs[day] = navOn(day);
  await server.addInstrument(
    "WORLD",
    { name: "World Shares", priceLag: 1, settlementLag: 4, tsumitate: true, ...terms },
    navs,
  );
}

/** A member with one plan in WORLD: ¥100 a day in NISA, unless told otherwise. */
export async function newSaver(server: TestServer, cashYen: number, choices = {}) {
  const saver = await server.newMember({ cashYen });
  const plan = await saver.post(
    "/plans",
    withRequestId({
      fundCode: "WORLD",
      amountYen: 100,
      frequency: "daily",
      account: "nisa",
      acceptProspectus: true,
      ...choices,
    }),
  );
  return { ...saver, planPath: `/plan/${plan.id}`, plan: () => saver.get(`/plans/${plan.id}`) };
}
