import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { verifyLedger } from "../../src/ledger/verify";
import { createServer } from "../../src/server";
import { readSettings } from "../../src/settings";
import { clientFor, withRequestId } from "../support/client";
import { launch } from "../support/program";
import { newStorage, startTestServer } from "../support/server";
import { marketServer } from "./support";

async function signIn(client, kind) {
  const { loginId, password } = (await client.visitor.get("/demo/members")).find(
    (sample) => sample.kind === kind,
  );
  return client.as((await client.visitor.post("/auth/sign-in", { loginId, password })).token);
}

describe("the demo", () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ demo: true });
  });
  afterAll(() => server.stop());

  test("has 24 funds and 80 shares with five years of practice prices and today's session", async () => {
    const { items } = await server.visitor.get("/instruments?limit=200");
    expect([items.filter(({ fund }) => fund).length, items.length]).toEqual([24, 104]);
    expect(items.filter(({ practice, lastPrice, nameEn }) => !(practice && lastPrice > 0 && nameEn))).toEqual(
      [],
    );
    expect(items.filter(({ lastPrice }) => lastPrice < 500).length).toBeGreaterThan(5);
    expect(new Set(items.map(({ fund }) => fund?.riskLevel))).toEqual(new Set([undefined, 1, 2, 3, 4, 5]));
    expect((await server.visitor.get("/instruments/KT-WORLD/prices?range=5Y"))[0].ts).toMatch(/^2022-01-11/);
    const session = await server.visitor.get("/instruments/7203/prices?range=1D");
    expect([session[0].ts, session.at(-1).ts]).toEqual([
      "2027-01-08T09:00:00+09:00",
      "2027-01-08T10:00:00+09:00",
    ]);
  });

  test("its saver has plans, dividends and every class of holding, and its moderator a queue", async () => {
    const saver = await signIn(server, "saver");
    const plans = (await saver.get("/plans")).items;
    expect(plans.map(({ warning }) => warning)).toEqual([null, null, null, null]);
    expect(Math.max(...plans.map(({ runCount }) => runCount))).toBeGreaterThan(1100);
    expect(new Set((await saver.get("/assets")).holdings.map((holding) => holding.class)).size).toBe(6);
    expect((await saver.get("/dividends")).items.length).toBeGreaterThan(10);
    expect((await (await signIn(server, "moderator")).get("/moderation/queue")).items).not.toEqual([]);
  });

  test("its live ticks fill a share order", async () => {
    const member = await server.newMember({ cashYen: 1000 });
    const { id } = await member.post(
      "/orders",
      withRequestId({ code: "9432", side: "buy", quantity: 1, account: "nisa" }),
    );
    await server.moveClock("2027-01-08T10:00:10+09:00");
    const { lastPrice } = await member.get("/instruments/9432");
    expect(await member.get(`/orders/${id}`)).toMatchObject({ status: "executed", fillPrice: lastPrice });
  });

  test("a member can jump ahead and watch a plan run", async () => {
    const beginner = await signIn(server, "beginner");
    const runCount = async () => (await beginner.get("/plans")).items[0].runCount;
    const before = await runCount();
    expect(await beginner.post("/demo/jump", { span: "day" })).toEqual({ now: "2027-01-12T10:00:10+09:00" });
    expect(await runCount()).toBe(before + 1);
    await beginner.post("/demo/jump", { span: "month" });
    expect(await beginner.post("/demo/jump", { span: "year" })).toEqual({ now: "2028-02-12T10:00:10+09:00" });
    expect(await runCount()).toBeGreaterThan(before + 255);
    expect((await beginner.get("/instruments/KT-EMBOND")).payouts).toHaveLength(12);
    expect((await verifyLedger(server.context.db)).problems).toEqual([]);
    expect((await server.visitor.send("POST", "/demo/jump", { span: "day" })).status).toBe(401);
  });
});

test("`serve` has none of it, and the demo refuses a database that is in use", async () => {
  const server = await marketServer();
  expect(await server.codesOf("")).toEqual([]);
  expect((await server.visitor.send("GET", "/demo/members")).status).toBe(404);
  expect((await (await server.newMember()).send("POST", "/demo/jump", { span: "day" })).status).toBe(404);

  const storage = await newStorage();
  onTestFinished(() => storage.remove());
  const settings = readSettings({ ...storage.environment, LOG_LEVEL: "silent" });
  const app = await createServer(settings);
  await app.context.db.insertInto("users").values({ displayName: "Member", createdAt: 0 }).execute();
  await app.close();
  await expect(createServer(settings, true)).rejects.toThrow(/a database of its own/);
});

test("a first start that is killed is made again by the next", { timeout: 400_000 }, async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "kotsubu-demo-"));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const printed = (run, pattern) =>
    vi.waitUntil(
      () => {
        if (run.child.exitCode !== null) throw new Error(run.output.slice(-2000));
        return pattern.exec(run.output);
      },
      { timeout: 180_000, interval: 10 },
    );

  const first = launch(["demo"], { DATA_DIR, PORT: "0", LOG_LEVEL: "info" });
  await printed(first, /Making the demo's prices/);
  first.child.kill("SIGKILL");
  await first.ended;

  const second = launch(["demo"], { DATA_DIR, PORT: "0" });
  const [, url] = await printed(second, /ready at (\S+)\/app\//);
  expect(second.output).toContain("cut short");
  expect((await (await signIn(clientFor(url), "saver")).get("/plans")).items).toHaveLength(4);
});
