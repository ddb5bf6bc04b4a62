import { afterAll, beforeAll, expect, test } from "vitest";
import { withRequestId } from "../support/client";
import { startTestServer, type TestServer } from "../support/server";
import { write } from "./support";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: "2027-01-12T10:00:00+09:00" });
  const navs = {
    "2027-01-07": 8000,
    "2027-01-08": 9000,
    "2027-01-12": 10_000,
    "2027-01-13": 11_000,
    "2027-01-14": 99,
  };
  await server.addInstrument("FUND", { priceLag: 0 }, navs);
  await server.addInstrument("OTHER");
});
afterAll(() => server.stop());

test("cards come from the author's records, keep amounts private, and show no price from the future", async () => {
  const me = await server.newMember({ cashYen: 100_000 });
  const terms = { account: "taxable", acceptProspectus: true };
  const buy = () =>
    me.post("/orders", withRequestId({ ...terms, code: "FUND", side: "buy", amountYen: 4321 }));
  const [order, cancelled] = [await buy(), await buy()];
  await me.post(`/orders/${cancelled.id}/cancel`);
  const plan = await me.post(
    "/plans",
    withRequestId({ ...terms, fundCode: "FUND", frequency: "daily", amountYen: 765 }),
  );
  const memo = (fields) => write(me, "Note", { kind: "memo", ...fields });
  const cardOf = async ({ id }) => (await server.visitor.get(`/posts/${id}`)).attachment;

  await expect(memo({ tradeId: cancelled.id })).rejects.toThrow("trade_not_made");
  await expect(memo({ tradeId: order.id, code: "OTHER" })).rejects.toThrow("tag_mismatch");
  await expect(memo({ tradeId: order.id, planId: plan.id })).rejects.toThrow("one_attachment");
  const trade = await memo({ tradeId: order.id, attachment: { fillPrice: 1 } });
  expect(trade).toMatchObject({
    code: "FUND",
    tradeId: order.id,
    attachment: { state: "open", fillPrice: null },
  });
  const move = await memo({ code: "FUND", move: "1D" });

  await server.moveClock("2027-01-13T22:00:00+09:00");
  expect(await cardOf(trade)).toEqual({
    type: "trade",
    side: "buy",
    state: "executed",
    day: "2027-01-12",
    fillPrice: 10_000,
    series: [10_000, 11_000],
    changePct: 10,
    amounts: null,
  });
  expect(await cardOf(move)).toMatchObject({ series: [8000, 9000], changePct: 12.5, lastDay: "2027-01-08" });
  expect(await cardOf(await memo({ planId: plan.id }))).toMatchObject({ runCount: 1, amounts: null });
  expect((await cardOf(await memo({ planId: plan.id, showAmounts: true }))).amounts).toEqual({
    amountYen: 765,
    totalInvestedYen: 765,
  });
  await me.patch(`/posts/${trade.id}`, { showAmounts: true });
  expect((await cardOf(trade)).amounts).toEqual({ units: 4321, yen: 4321 });
});
