import { advance } from "@kotsubu/core/book/advance";
import { expect } from "vitest";
import { loadBooks } from "../../src/ledger/load";
import { saveBooks } from "../../src/ledger/save";
import { isStaleWrite } from "../../src/ledger/save-sql";
import { buying, jst, planning, test } from "./support";

/** Does what another server does at `time`, all but its write. Gives that write, which says whether it was turned down. */
async function decideElsewhere({ context }, time: string) {
  const { db } = context;
  const now = Date.parse(jst(time));
  const { id: accountId } = await db.selectFrom("accounts").select("id").executeTakeFirstOrThrow();
  const { loaded, market } = await loadBooks(context, db, [{ accountId, now, whole: true }]);
  advance(loaded[0].book, market, now);
  return () => saveBooks(db, loaded).then(() => false, isStaleWrite);
}

const CORRECTIONS = {
  file: ({ operator }) => operator.post("/operator/instruments/FUND/prices", "date,nav\n2027-01-12,20000"),
  tick: ({ operator }) => operator.post("/practice/prices", { code: "FUND", price: 20_000 }),
};

for (const [way, correct] of Object.entries(CORRECTIONS)) {
  test(`a NAV corrected by ${way} stops a fill that was decided on the old one`, async ({ start }) => {
    const server = await start("2027-01-12 10:00");
    await server.addInstrument("FUND", {}, { "2027-01-08": 10_000, "2027-01-12": 10_000 });
    const me = await server.newMember({ cashYen: 1_000 });
    const { id } = await me.post("/orders", buying("FUND", { amountYen: 1_000 }));
    const isTurnedDown = await decideElsewhere(server, "2027-01-12 21:00");
    await correct(server);
    expect(await isTurnedDown()).toBe(true);
    await server.moveClock(jst("2027-01-12 21:00"));
    expect(await me.get(`/orders/${id}`)).toMatchObject({ fillPrice: 20_000, units: 500 });
  });
}

test("it also stops a plan's run that is placed and filled in one visit", async ({ start }) => {
  const server = await start("2027-01-08 10:00");
  await server.addInstrument("FUND", { tsumitate: true }, { "2027-01-08": 10_000, "2027-01-12": 10_000 });
  const me = await server.newMember({ cashYen: 1_000 });
  const { id } = await me.post("/plans", planning());
  const isTurnedDown = await decideElsewhere(server, "2027-01-12 21:00");
  await CORRECTIONS.file(server);
  expect(await isTurnedDown()).toBe(true);
  await server.moveClock(jst("2027-01-12 21:00"));
  expect(await me.get(`/plans/${id}`)).toMatchObject({ units: 50 });
});

test("a late distribution stops a first purchase that was decided without it", async ({ start }) => {
  const server = await start("2027-01-12 10:00");
  await server.addInstrument("FUND", {}, { "2027-01-08": 10_000, "2027-01-12": 10_000 });
  const me = await server.newMember({ cashYen: 1_000 });
  await me.post("/orders", buying("FUND", { amountYen: 1_000 }));
  const isTurnedDown = await decideElsewhere(server, "2027-01-12 21:00");
  const distribution = { day: "2027-01-12", yenPer10000Units: 100 };
  await server.operator.post("/operator/instruments/FUND/distributions", distribution);
  expect(await isTurnedDown()).toBe(true);
});
