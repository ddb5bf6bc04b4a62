import { expect } from "vitest";
import { buying, jst, selling, test } from "./support";

async function withShare(start, { price = 2_500, now = "2027-01-08 10:00", ...member }) {
  const server = await start(now);
  await server.addInstrument("130A", { class: "jp_stock", unitSize: 100 }, { "2027-01-07": price });
  const me = await server.newMember({ cashYen: 10_000, ...member });
  const tick = (next) => server.operator.post("/practice/prices", { code: "130A", price: next });
  async function trade(body, at) {
    const { id } = await me.post("/orders", body);
    await tick(at);
    return me.get(`/orders/${id}`);
  }
  return { server, me, tick, trade };
}

test("acceptance 1: two shares at ¥2,500 cost ¥5,000 with no commission, and fill at the next price", async ({
  start,
}) => {
  const { me, tick } = await withShare(start, {});
  await tick(2_500);
  expect(await me.get("/quote/130A?side=buy&quantity=2")).toMatchObject({
    lastPrice: 2_500,
    commissionYen: 0,
    estimateYen: 5_000,
    buyingPowerYen: 10_000,
  });
  const order = await me.post("/orders", buying("130A", { quantity: 2 }));
  expect(order).toMatchObject({ status: "accepted", quantity: 2, settlementDate: "2027-01-13" });
  expect((await me.send("POST", `/orders/${order.id}/cancel`)).body.code).toBe("not_cancellable");
  await tick(2_510.5);
  expect(await me.get(`/orders/${order.id}`)).toMatchObject({
    status: "executed",
    fillPrice: 2_510.5,
    totalYen: 5_021,
  });
  expect(await me.get("/assets")).toMatchObject({ totalYen: 10_000, buyingPowerYen: 4_979 });
});

test("the quote gives the practice firm's fees", async ({ start }) => {
  const { server, tick } = await withShare(start, {});
  const fees = [
    [300, "buy", 99, 0],
    [300, "buy", 100, 55],
    [2_500, "buy", 100, 275],
    [300, "sell", 1, 52],
    [2_500, "sell", 99, 1_361],
    [2_500, "sell", 100, 275],
    [30, "sell", 1, 30],
  ];
  for (const [price, side, quantity, commissionYen] of fees) {
    await tick(price);
    expect(await server.visitor.get(`/quote/130A?side=${side}&quantity=${quantity}`)).toMatchObject({
      commissionYen,
    });
  }
  expect((await server.visitor.send("GET", "/quote/130A?quantity=1.5")).body.code).toBe("quantity_invalid");
});

test("out of hours an order is pending, ignores earlier ticks, and fills after the open", async ({
  start,
}) => {
  const { server, me, tick } = await withShare(start, { now: "2027-01-08 11:45" });
  const order = await me.post("/orders", buying("130A", { quantity: 1 }));
  expect(order).toMatchObject({ status: "pending", acceptedAt: jst("2027-01-08 12:30") });
  await tick(2_000);
  await server.moveClock(jst("2027-01-08 12:30"));
  expect((await me.get(`/orders/${order.id}`)).status).toBe("accepted");
  await tick(2_400);
  expect(await me.get(`/orders/${order.id}`)).toMatchObject({ status: "executed", fillPrice: 2_400 });
});

test("a fill that would overdraw cash or allowance is rejected, and all is released", async ({ start }) => {
  const { me, trade } = await withShare(start, { nisaUsedYen: 2_395_000 });
  expect(await trade(buying("130A", { quantity: 2 }, "nisa"), 2_501)).toMatchObject({
    status: "rejected",
    reason: "exceeds_nisa",
  });
  expect(await trade(buying("130A", { quantity: 3 }), 3_334)).toMatchObject({
    status: "rejected",
    reason: "insufficient_cash",
  });
  const assets = await me.get("/assets");
  expect(assets).toMatchObject({ buyingPowerYen: 10_000, holdings: [] });
  expect(assets.nisa[1]).toMatchObject({ frame: "growth", usedYen: 2_395_000 });
});

test("commission counts in NISA's refusal but not in its usage", async ({ start }) => {
  const { me, trade } = await withShare(start, { price: 50, nisaUsedYen: 2_400_000 - 5_104 });
  expect((await me.send("POST", "/orders", buying("130A", { quantity: 101 }, "nisa"))).body.code).toBe(
    "exceeds_nisa",
  );
  expect(await trade(buying("130A", { quantity: 100 }, "nisa"), 50)).toMatchObject({ totalYen: 5_055 });
  expect((await me.get("/assets")).nisa[1].remainingYen).toBe(104);
});

test("a taxable sale counts fees in its cost and rounds the average up", async ({ start }) => {
  const { me, trade } = await withShare(start, { price: 1_000, cashYen: 200_000 });
  await trade(buying("130A", { quantity: 100 }), 1_000);
  // ¥100,110 is ¥1,002 a share. ¥15,000 less ¥82 and ¥10,020 gains ¥4,898, taxed 750 + 244.
  expect(await trade(selling("130A", { quantity: 10 }), 1_500)).toMatchObject({
    gainYen: 4_898,
    taxYen: 994,
    totalYen: 13_924,
  });
  expect(await me.get("/assets")).toMatchObject({
    incomingYen: 13_924,
    holdings: [{ quantity: 90, costYen: 90_099 }],
  });
});

test("a split multiplies shares, an open sale's too, and moves no value", async ({ start }) => {
  const { server, me, tick, trade } = await withShare(start, { price: 1_000 });
  await trade(buying("130A", { quantity: 3 }), 1_000);
  await server.operator.post("/operator/instruments/130A/splits", { day: "2027-01-12", ratio: 3 });
  await server.moveClock(jst("2027-01-08 16:00"));
  const sale = await me.post("/orders", selling("130A", { quantity: 1 }));
  await server.moveClock(jst("2027-01-12 08:00"));
  expect(await me.get("/assets")).toMatchObject({
    totalYen: 10_000,
    dayChangeYen: 0,
    holdings: [{ quantity: 9, avgCost: 333.33, marketValueYen: 3_000 }],
  });
  await server.moveClock(jst("2027-01-12 09:00"));
  await tick(334);
  expect(await me.get(`/orders/${sale.id}`)).toMatchObject({
    status: "executed",
    quantity: 3,
    grossYen: 1_002,
  });
});

test("a dividend goes to those whose shares have settled by the record date", async ({ start }) => {
  const { server, me, trade } = await withShare(start, { price: 100 });
  const dividend = { recordDate: "2027-01-13", payDate: "2027-03-01", yenPerShare: 2_344 };
  await server.operator.post("/operator/instruments/130A/dividends", dividend);
  await trade(buying("130A", { quantity: 8 }), 100);
  await trade(buying("130A", { quantity: 1 }, "nisa"), 100);
  await server.moveClock(jst("2027-01-12 10:00"));
  await trade(buying("130A", { quantity: 5 }, "nisa"), 100);
  await trade(selling("130A", { all: true }), 100);
  await server.moveClock(jst("2027-02-28 23:59"));
  expect((await me.get("/dividends")).items).toEqual([]);
  await server.moveClock(jst("2027-03-01 00:00"));
  const first = await me.get("/dividends?limit=1&from=2027-03-01&to=2027-03-01");
  const second = await me.get(`/dividends?limit=1&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toMatchObject([
    { account: "nisa", quantity: 1, grossYen: 2_344, taxYen: 0, amountYen: 2_344 },
    { account: "taxable", quantity: 8, grossYen: 18_752, taxYen: 3_808, amountYen: 14_944 },
  ]);
  expect((await me.get("/assets")).buyingPowerYen).toBe(10_000 - 1_400 + 748 + 2_344 + 14_944);
});
