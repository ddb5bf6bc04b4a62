import { expect, onTestFinished, test, vi } from "vitest";
import { connectSocket } from "../support/socket";
import { marketServer } from "./support";

async function watcher(server, code, { alertsOn = true, permission = "granted", thresholdPct = 0 } = {}) {
  const member = await server.newMember();
  await member.put(`/favourites/${code}`, { alertsOn });
  await member.post("/push/register", { token: `device-${member.userId}`, permission });
  if (thresholdPct) await member.put("/alerts/settings", { thresholdPct });
  return { ...member, moves: async () => (await member.get("/alerts")).items.map(({ pctMove }) => pctMove) };
}

test("acceptance 6: two moves of +6% in a day send exactly one push", async () => {
  const server = await marketServer();
  const pushes = [];
  server.context.pushSender = { send: async (tokens, alert) => void pushes.push([tokens, alert.code]) };
  await server.addShare("A", { "2027-01-07": 1000 });
  const member = await watcher(server, "A");
  const live = await connectSocket(server.url, member.token);
  await server.tick("A", 1060);
  await server.tick("A", 1060);
  await server.moveClock("2027-01-08T11:00:00+09:00");
  await live.hear("clock.changed");

  const alert = { code: "A", pctMove: 6, tradingDate: "2027-01-08" };
  expect(live.heard.filter(({ type }) => type === "alert")).toMatchObject([alert]);
  expect((await member.get("/alerts")).items).toMatchObject([{ ...alert, userId: member.userId }]);
  expect((await member.get("/inbox")).items).toMatchObject([{ notice: { kind: "price_alert", code: "A" } }]);
  expect(pushes).toEqual([[[`device-${member.userId}`], "A"]]);
});

test("only those with alerts on, permission and a threshold that is reached are told", async () => {
  const server = await marketServer();
  await server.addShare("A");
  const choices = [{}, { thresholdPct: 5.1 }, { alertsOn: false }, { permission: "denied" }, {}, {}];
  const members = [];
  for (const choice of choices) members.push(await watcher(server, "A", choice));
  await members[4].post("/push/register", { token: "another", permission: "denied" });
  await members[5].delete("/favourites/A");
  await server.tick("A", 107.09, 102);
  expect(await members[0].moves()).toEqual([]);
  await server.tick("A", 107.1);
  expect(await Promise.all(members.map(({ moves }) => moves()))).toEqual([[5], [], [], [], [], []]);
});

test("ticks at once alert once, and the next trading day alerts again", async () => {
  const server = await marketServer();
  await server.addShare("A", { "2027-01-07": 1000 });
  const member = await watcher(server, "A");
  await Promise.all(Array.from({ length: 10 }, () => server.tick("A", 900)));
  await server.moveClock("2027-01-12T09:00:00+09:00");
  await server.tick("A", 990);
  expect(await member.moves()).toEqual([10, -10]);
  const { nextCursor } = await member.get("/alerts?limit=1");
  expect(await member.get(`/alerts?limit=1&cursor=${nextCursor}`)).toMatchObject({
    items: [{ pctMove: -10 }],
    nextCursor: null,
  });
});

test("later ticks alert those whom the move reaches only now, or who have changed a setting since", async () => {
  const server = await marketServer();
  await server.addShare("A", { "2027-01-07": 1000 });
  const choices = [
    {},
    { thresholdPct: 7 },
    { thresholdPct: 20 },
    { alertsOn: false },
    { permission: "denied" },
  ];
  const members = [];
  for (const choice of choices) members.push(await watcher(server, "A", choice));
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(Date.now() + 3_600_000);
  await server.tick("A", 1060);
  await server.tick("A", 1080);
  await members[2].put("/alerts/settings", { thresholdPct: 6 });
  await members[3].put("/favourites/A", { alertsOn: true });
  await members[4].post("/push/register", { token: "late", permission: "granted" });
  members.push(await watcher(server, "A"));
  await server.tick("A", 1010);
  vi.setSystemTime(Date.now() + 3_600_000);
  await server.tick("A", 1050);
  vi.setSystemTime(Date.now() + 3_600_000);
  await server.tick("A", 1070);
  expect(await Promise.all(members.map(({ moves }) => moves()))).toEqual([[6], [8], [7], [5], [5], [5]]);
});

test("a split fires none, and a signed-out device gets none", async () => {
  const server = await marketServer();
  await server.addShare("A", { "2027-01-07": 10_385 });
  const member = await watcher(server, "A");
  await server.operator.post("/operator/instruments/A/splits", { day: "2027-01-08", ratio: 5 });
  await server.tick("A", 2073);
  await server.tick("A", 2073, 10_385);
  expect(await member.moves()).toEqual([]);
  await member.post("/auth/sign-out");
  await server.tick("A", 3000);
  expect(await server.context.db.selectFrom("alertEvents").selectAll().execute()).toEqual([]);
});

test("favourites stop at 100 even when starred at once, and a star keeps its switch", async () => {
  const server = await marketServer();
  const codes = Array.from({ length: 110 }, (_, index) => String(1000 + index));
  await server.operator.post(
    "/operator/listings",
    ["code,name", ...codes.map((code) => `${code},Share`)].join("\n"),
  );
  const member = await server.newMember();
  const answers = await Promise.all(
    codes.map((code) => member.send("PUT", `/favourites/${code}`, { alertsOn: true })),
  );
  expect(answers.filter(({ body }) => body.code === "favourites_full")).toHaveLength(10);
  const { items } = await member.get("/favourites");
  expect(items).toHaveLength(100);
  expect(await member.put(`/favourites/${items[0].code}`, {})).toMatchObject({ alertsOn: true });
  expect((await member.send("PUT", "/favourites/none", {})).status).toBe(404);
  expect((await member.send("PUT", "/alerts/settings", { thresholdPct: 0 })).body.code).toBe(
    "threshold_invalid",
  );
  expect(await member.get("/alerts/settings")).toEqual({ thresholdPct: 5, pushGranted: false });
  expect((await (await server.newMember()).get("/favourites")).items).toEqual([]);
});
