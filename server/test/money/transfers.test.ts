import { Refusal } from "@kotsubu/core/refusal";
import { expect, onTestFinished, vi } from "vitest";
import { runCycle } from "../../src/cycle/run";
import { withRequestId } from "../support/client";
import { test } from "./support";

/** Stands in for the firm's bank. `failNext` cuts a call off, as a crash would, before or after the money moves. */
async function withBank(start) {
  const server = await start("2027-01-08 10:00");
  const me = await server.newMember({ cashYen: 1_000 });
  server.context.log.level = "silent";
  const bank = { moved: new Map(), callCount: 0, failNext: undefined };
  const moving =
    (sign) =>
    async ({ requestId, amountYen }) => {
      const { failNext } = bank;
      bank.failNext = undefined;
      bank.callCount++;
      if (failNext === "refusing") throw new Refusal("insufficient_cash");
      if (failNext !== "before") bank.moved.set(requestId, sign * amountYen);
      if (failNext) throw new Error("The line went dead");
    };
  const spies = [
    vi.spyOn(server.context.dealing, "collect").mockImplementation(moving(1)),
    vi.spyOn(server.context.dealing, "payOut").mockImplementation(moving(-1)),
  ];
  onTestFinished(() => {
    spies.forEach((spy) => spy.mockRestore());
    vi.useRealTimers();
  });
  return {
    me,
    bank,
    standing: async () => [(await me.get("/assets")).buyingPowerYen, ...bank.moved.values()],
    async waitAnHour() {
      vi.setSystemTime(Date.now() + 3_600_000);
      await Promise.all([runCycle(server.context), runCycle({ ...server.context })]);
    },
  };
}

test("the cycle pays a withdrawal that was debited and never paid, once", async ({ start }) => {
  const { me, bank, standing, waitAnHour } = await withBank(start);
  const request = withRequestId({ amountYen: 300, password: "" });
  bank.failNext = "before";
  const first = await me.send("POST", "/withdrawals", request);
  expect(await standing()).toEqual([700]);
  await waitAnHour();
  expect(await standing()).toEqual([700, -300]);
  expect(first).toMatchObject({ status: 200, body: { buyingPowerYen: 700 } });
  expect(await me.send("POST", "/withdrawals", request)).toEqual(first);
  await waitAnHour();
  expect(bank.callCount).toBe(2);
});

test("the cycle credits a deposit that was collected and never credited, once", async ({ start }) => {
  const { me, bank, standing, waitAnHour } = await withBank(start);
  const request = withRequestId({ amountYen: 500 });
  bank.failNext = "after";
  expect((await me.send("POST", "/deposits", request)).status).toBe(500);
  expect(await standing()).toEqual([1_000, 500]);
  expect((await me.send("POST", "/deposits", { ...request, amountYen: 900 })).status).toBe(409);
  await waitAnHour();
  expect(await standing()).toEqual([1_500, 500]);
  expect(await me.post("/deposits", request)).toEqual({ amountYen: 500, buyingPowerYen: 1_500 });
  await waitAnHour();
  expect(bank.callCount).toBe(2);
});

test("transfers that went through or were refused leave the cycle nothing to do", async ({ start }) => {
  const { me, bank, standing, waitAnHour } = await withBank(start);
  await me.post("/deposits", withRequestId({ amountYen: 500 }));
  await me.post("/withdrawals", withRequestId({ amountYen: 200, password: "" }));
  await me.send("POST", "/withdrawals", withRequestId({ amountYen: 9_000, password: "" }));
  bank.failNext = "refusing";
  expect((await me.send("POST", "/deposits", withRequestId({ amountYen: 700 }))).status).toBe(422);
  await waitAnHour();
  expect(await standing()).toEqual([1_300, 500, -200]);
  expect(bank.callCount).toBe(3);
});
