import { sql } from "kysely";
import { expect } from "vitest";
import { cycleStatus } from "../../src/cycle/status";
import { verifyLedger } from "../../src/ledger/verify";
import { withRequestId } from "../support/client";
import { flatPrices } from "../support/prices";
import { buying, jst, planning, selling, test } from "./support";

async function withFund(
  start,
  member = { cashYen: 10_000 },
  navs = flatPrices("2027-01-04", "2027-03-31", 10_000),
) {
  const server = await start("2027-01-08 10:00");
  await server.addInstrument("FUND", { tsumitate: true }, navs);
  return { server, me: await server.newMember(member) };
}

const statusesOf = (answers) => answers.map(({ status }) => status).sort();

test("an order goes from pending to accepted to executed", async ({ start }) => {
  const { server, me } = await withFund(
    start,
    { cashYen: 100 },
    { "2027-01-07": 30_000, "2027-01-08": 30_834 },
  );
  const { id, ...placed } = await me.post("/orders", buying("FUND", { amountYen: 100 }, "nisa"));
  expect(placed).toMatchObject({
    status: "pending",
    units: null,
    pricingDate: "2027-01-08",
    commissionYen: 0,
  });
  expect(await me.get("/assets")).toMatchObject({ totalYen: 100, buyingPowerYen: 0, heldYen: 100 });
  await server.moveClock(jst("2027-01-08 15:30"));
  expect(await me.get(`/orders/${id}`)).toMatchObject({ status: "accepted", isFirst: true });
  expect((await me.get("/quote/FUND")).lastPrice).toBe(30_000);
  await server.moveClock(jst("2027-01-08 21:00"));
  expect(await me.get(`/orders/${id}`)).toMatchObject({ status: "executed", units: 33, fillPrice: 30_834 });
  expect((await me.get("/assets")).holdings).toMatchObject([
    { code: "FUND", quantity: 33, account: "nisa", marketValueYen: 102 },
  ]);
});

test("with no NAV for its date an order waits, visibly, and fills when that NAV comes", async ({ start }) => {
  const { server, me } = await withFund(
    start,
    { cashYen: 1_000 },
    { "2027-01-07": 10_000, "2027-01-12": 50_000 },
  );
  const { id } = await me.post("/orders", buying("FUND", { amountYen: 1_000 }));
  await server.moveClock(jst("2027-01-13 10:00"));
  expect(await me.get(`/orders/${id}`)).toMatchObject({ status: "accepted", waitingForPrice: true });
  expect(await cycleStatus(server.context)).toEqual({ lagMs: 0, ordersWaitingForNav: 1 });
  await server.operator.post("/operator/instruments/FUND/prices", "date,nav\n2027-01-08,20000");
  expect(await me.get(`/orders/${id}`)).toMatchObject({ status: "executed", units: 500 });
});

test("acceptance 4: a NISA buy past the allowance makes no order", async ({ start }) => {
  const { me } = await withFund(start, { cashYen: 10_000, nisaUsedYen: 2_399_000 });
  expect(await me.send("POST", "/orders", buying("FUND", { amountYen: 2_000 }, "nisa"))).toEqual({
    status: 422,
    body: { error: "Exceeds NISA allowance", code: "exceeds_nisa" },
  });
  expect((await me.get("/orders")).items).toEqual([]);
  const { id } = await me.post("/orders", buying("FUND", { amountYen: 1_000 }, "nisa"));
  await me.post(`/orders/${id}/cancel`);
  expect((await me.get("/assets")).nisa).toContainEqual(
    expect.objectContaining({ frame: "growth", usedYen: 2_399_000 }),
  );
});

test("twenty simultaneous buys against cash for ten make ten orders", async ({ start }) => {
  const { me } = await withFund(start, { cashYen: 1_000 });
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => me.send("POST", "/orders", buying("FUND", { amountYen: 100 }))),
  );
  expect(statusesOf(answers)).toEqual([...Array(10).fill(200), ...Array(10).fill(422)]);
  expect((await me.get("/orders")).items).toHaveLength(10);
});

test("one request ID sent twenty times acts once, and with another body is refused", async ({ start }) => {
  const { me } = await withFund(start);
  const requests = {
    "/orders": buying("FUND", { amountYen: 100 }),
    "/plans": planning(),
    "/deposits": withRequestId({ amountYen: 500 }),
    "/withdrawals": withRequestId({ amountYen: 200, password: "" }),
  };
  for (const [path, body] of Object.entries(requests)) {
    const replies = await Promise.all(Array.from({ length: 20 }, () => me.post(path, body)));
    expect(replies).toEqual(Array(20).fill(replies[0]));
    expect((await me.send("POST", path, { ...body, amountYen: 101 })).status).toBe(409);
  }
  expect((await me.get("/plans")).items).toHaveLength(1);
  expect((await me.get("/assets")).buyingPowerYen).toBe(10_000 - 100 + 500 - 200);
  expect((await me.get("/transfers?limit=2")).items).toMatchObject([
    { kind: "withdrawal", amountYen: 200 },
    { kind: "deposit", amountYen: 500 },
  ]);
});

test("bad amounts, dates and state changes get a clear message and change nothing", async ({ start }) => {
  const { me } = await withFund(start);
  const ended = await me.post("/plans", planning());
  await me.post(`/plans/${ended.id}/cancel`);
  const live = await me.post("/plans", planning());
  const snapshot = () => Promise.all(["/assets", "/plans", "/orders"].map((path) => me.get(path)));
  const before = await snapshot();
  const amounts = [
    [0, "below_minimum"],
    [-100, "below_minimum"],
    [99, "below_minimum"],
    [100.5, "amount_not_whole"],
    [1e15, "amount_too_large"],
  ];
  const cases = [
    ...amounts.flatMap(([amountYen, code]) => [
      ["POST /orders", buying("FUND", { amountYen }), code],
      ["POST /orders", selling("FUND", { amountYen }), code],
      ["POST /plans", planning({ amountYen }), code],
      [`PATCH /plans/${live.id}`, { amountYen }, code],
    ]),
    ["POST /orders", buying("FUND", { quantity: 1 }), "size_invalid"],
    ["POST /orders", buying("FUND", { amountYen: 100, all: true }), "size_invalid"],
    ["POST /orders", selling("FUND", { units: 1e300 }), "amount_too_large"],
    ["POST /orders", selling("FUND", { all: true }), "exceeds_holding"],
    ["POST /plans", planning({ startDate: "2027-01-08" }), "plan_start_too_early"],
    ["POST /plans", planning({ startDate: "2199-01-08" }), "plan_date_too_late"],
    ["POST /plans", planning({ frequency: "monthly", dayOfMonth: 32 }), "plan_day_invalid"],
    ["POST /plans", planning({ bonus: { months: [13], amountYen: 100 } }), "plan_bonus_invalid"],
    ["POST /plans", planning({ goal: { name: " ", targetYen: 100 } }), "goal_invalid"],
    [`POST /plans/${ended.id}/resume`, undefined, "plan_cancelled"],
    [`POST /plans/${live.id}/pause`, { resumeOn: "2027-01-08" }, "plan_pause_too_short"],
    ["POST /deposits", withRequestId({ amountYen: 0 }), "amount_not_positive"],
    ["POST /deposits", withRequestId({ amountYen: 1e15 }), "amount_too_large"],
    ["POST /withdrawals", withRequestId({ amountYen: 10_001, password: "" }), "insufficient_cash"],
  ];
  for (const [line, body, code] of cases) {
    expect(await me.send(...line.split(" "), body), line).toMatchObject({ status: 422, body: { code } });
  }
  expect(await snapshot()).toEqual(before);
});

test("the history keeps the most that was paid in, so a withdrawal inflates no percentage", async ({
  start,
}) => {
  const { server, me } = await withFund(start);
  await server.moveClock(jst("2027-01-13 10:00"));
  await me.post("/withdrawals", withRequestId({ amountYen: 9_900, password: "" }));
  const after = { totalYen: 100, paidInYen: 100, peakPaidInYen: 10_000 };
  expect((await me.get("/assets/history?range=1M")).slice(-2)).toEqual([
    { date: "2027-01-12", totalYen: 10_000, paidInYen: 10_000 },
    { date: "2027-01-13", ...after },
  ]);
  await server.moveClock(jst("2027-03-15 10:00"));
  expect((await me.get("/assets/history?range=1M"))[0]).toMatchObject(after);
});

test("a deposit is never a gain: ¥100, plus ¥9,900, closing at ¥9,950, is −¥50 and −0.5%", async ({
  start,
}) => {
  const { server, me } = await withFund(
    start,
    { cashYen: 100 },
    { "2027-01-08": 10_000, "2027-01-12": 5_000 },
  );
  await me.post("/orders", buying("FUND", { amountYen: 100 }));
  await server.moveClock(jst("2027-01-12 10:00"));
  await me.post("/deposits", withRequestId({ amountYen: 9_900 }));
  expect(await me.get("/assets")).toMatchObject({ totalYen: 10_000, dayChangeYen: 0 });
  await server.moveClock(jst("2027-01-12 21:00"));
  expect(await me.get("/assets")).toMatchObject({ totalYen: 9_950, dayChangeYen: -50, dayChangePct: -0.5 });
  await server.moveClock(jst("2027-01-14 10:00"));
  expect(await me.get("/assets/history?range=1M")).toEqual([
    { date: "2027-01-08", totalYen: 100, paidInYen: 100 },
    ...["12", "13", "14"].map((day) => ({ date: `2027-01-${day}`, totalYen: 9_950, paidInYen: 10_000 })),
  ]);
});

test("acceptance 3: a daily ¥100 NISA plan is active from the next business day, and each day has its record", async ({
  start,
}) => {
  const { server, me } = await withFund(start, { cashYen: 250 });
  await server.addInstrument("FUND", { tsumitate: true, closedDays: ["2027-01-13"] });
  const plan = await me.post("/plans", planning());
  expect(plan).toMatchObject({ status: "active", nextRun: "2027-01-12", frame: "tsumitate" });
  await server.moveClock(jst("2027-01-15 22:00"));
  expect(await me.get(`/plans/${plan.id}`)).toMatchObject({
    status: "active",
    warning: "insufficient_cash",
    runCount: 2,
  });
  await me.post("/deposits", withRequestId({ amountYen: 50 }));
  await server.moveClock(jst("2027-01-18 08:00"));

  const first = await me.get(`/plans/${plan.id}/runs?limit=3`);
  const second = await me.get(`/plans/${plan.id}/runs?limit=3&cursor=${first.nextCursor}`);
  expect(
    [...first.items, ...second.items].map(({ date, outcome, reason }) => [date.slice(8), outcome, reason]),
  ).toEqual([
    ["18", "ordered", null],
    ["15", "failed", "insufficient_cash"],
    ["14", "bought", null],
    ["13", "skipped", "fund_closed"],
    ["12", "bought", null],
  ]);
  expect(second.nextCursor).toBeNull();
  const month = await me.get(`/plans/${plan.id}/calendar?day=2027-01-31`);
  expect([month.runs.length, month.coming.length, month.holidays]).toEqual([
    5,
    9,
    ["2027-01-01", "2027-01-11"],
  ]);
  expect((await me.get("/orders?from=2027-01-14&to=2027-01-14")).items).toMatchObject([
    { pricingDate: "2027-01-14" },
  ]);
  expect((await me.get("/inbox")).items.map(({ notice }) => notice.kind)).toEqual([
    "run_failed",
    "order_executed",
  ]);
});

test("the look-ahead counts proceeds on their way, and matches what then happens", async ({ start }) => {
  const { server, me } = await withFund(start, { cashYen: 1_500 });
  await me.post("/orders", buying("FUND", { amountYen: 1_000 }));
  await server.moveClock(jst("2027-01-12 10:00"));
  await me.post("/orders", selling("FUND", { all: true }));
  const plan = await me.post("/plans", planning());
  const { cash } = await me.get("/plans/outlook");
  expect(cash).toMatchObject({ runsOutOn: "2027-02-03", isSoon: false });
  await server.moveClock(jst("2027-02-03 08:00"));
  const { items } = await me.get(`/plans/${plan.id}/runs`);
  expect(items.filter(({ outcome }) => outcome === "failed")).toMatchObject([{ date: "2027-02-03" }]);
});

test("the ledger cannot be changed, and verify finds a balance that strays from it", async ({ start }) => {
  const { server, me } = await withFund(start);
  const { db } = server.context;
  await me.post("/plans", planning());
  await server.moveClock(jst("2027-01-13 22:00"));
  await expect(sql`update ledger set yen = 0`.execute(db)).rejects.toThrow("append-only");
  await expect(sql`delete from ledger`.execute(db)).rejects.toThrow("append-only");
  const figures = [
    "accounts cash_yen",
    "holdings units",
    "holdings cost_yen",
    "account_years tsumitate_yen",
    "plans run_count",
  ];
  for (const [table, column] of figures.map((figure) => figure.split(" "))) {
    await sql.raw(`update ${table} set ${column} = ${column} + 1`).execute(db);
    expect((await verifyLedger(db)).problems, column).toHaveLength(1);
    await sql.raw(`update ${table} set ${column} = ${column} - 1`).execute(db);
  }
});

test("one account's broken data holds up nobody else's plan", async ({ start }) => {
  const { server, me } = await withFund(start);
  const other = await server.newMember({ cashYen: 1_000 });
  const [broken, sound] = [await other.post("/plans", planning()), await me.post("/plans", planning())];
  const { db, log } = server.context;
  log.level = "silent";
  await sql`update plans set fund_code = 'GONE' where id = ${broken.id}`.execute(db);
  await server.moveClock(jst("2027-01-12 22:00"));
  expect((await me.get(`/plans/${sound.id}/runs`)).items).toMatchObject([{ outcome: "bought" }]);
  await sql`update plans set fund_code = 'FUND'`.execute(db);
  await server.moveClock(jst("2027-01-13 07:00"));
  expect((await other.get(`/plans/${broken.id}/runs`)).items).toMatchObject([
    { date: "2027-01-12", outcome: "bought" },
  ]);
});
