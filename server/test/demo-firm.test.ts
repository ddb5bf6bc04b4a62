import { SAMPLE_BROKER_LOGIN } from "@kotsubu/core/api/link";
import { afterAll, beforeAll, expect, test } from "vitest";
import { runCycle } from "../src/cycle/run";
import { apply, link, newcomer } from "./support/accounts";
import { startTestServer, type TestServer } from "./support/server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ demo: true })), 180_000);
afterAll(() => server.stop());

test("the practice firm reviews and approves within a minute, even with the market's clock stopped", async () => {
  const member = await newcomer(server);
  const { id } = await apply(server, member);
  const statuses = [];
  for (const waitedMs of [0, 16_000, 40_000]) {
    await server.context.db
      .updateTable("applications")
      .set({ receivedAt: Date.now() - waitedMs })
      .where("id", "=", id)
      .execute();
    await runCycle(server.context);
    statuses.push((await member.get("/application/status")).application.status);
  }
  expect(statuses).toEqual(["submitted", "under_review", "approved"]);
});

test("the sample login gives each member an account of their own, and the same one again", async () => {
  const [first, second] = [await newcomer(server), await newcomer(server)];
  const { brokerAccountId } = await link(first, SAMPLE_BROKER_LOGIN);
  expect((await link(second, SAMPLE_BROKER_LOGIN)).brokerAccountId).not.toBe(brokerAccountId);
  await first.delete("/broker/link");
  expect((await link(first, SAMPLE_BROKER_LOGIN)).brokerAccountId).toBe(brokerAccountId);
  const { buyingPowerYen, holdings } = await first.get("/assets");
  expect(buyingPowerYen).toBe(100_000);
  expect(new Set(holdings.map((holding) => holding.class))).toEqual(
    new Set(["us_stock", "cn_stock", "bond", "metal"]),
  );
});
