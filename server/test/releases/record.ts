// Stores this release's data set, once: npm run record-release
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import manifest from "../../../package.json" with { type: "json" };
import { backUp } from "../../src/backup/backup";
import { ENGINE_VERSION } from "../../src/db/embedded/folder";
import { readSettings } from "../../src/settings";
import { apply, brokerLogin, link, newcomer } from "../support/accounts";
import { withRequestId } from "../support/client";
import { newStorage, startTestServer } from "../support/server";
import { flatPrices } from "../support/prices";
import { turnOnTwoStep } from "../support/two-step";

const storage = await newStorage({ embedded: true });
const server = await startTestServer({ now: "2026-12-01T10:00:00+09:00", environment: storage.environment });
const { operator } = server;
const tick = (price) => operator.post("/practice/prices", { code: "130A", price });

const navs = {
  ...flatPrices("2026-11-30", "2026-12-14", 12_345),
  ...flatPrices("2026-12-15", "2027-03-31", 12_100),
};
await server.addInstrument(
  "FUND",
  { tsumitate: true, priceLag: 1, settlementLag: 4, closedDays: ["2026-12-25"] },
  navs,
);
await server.addInstrument("130A", { class: "jp_stock" }, { "2026-11-30": 1_000 });
await operator.post("/operator/instruments/FUND/distributions", { day: "2026-12-15", yenPer10000Units: 300 });
await operator.post("/operator/instruments/130A/splits", { day: "2026-12-10", ratio: 2 });
for (const [recordDate, payDate] of [
  ["2026-12-08", "2026-12-22"],
  ["2026-12-30", "2027-02-01"],
]) {
  await operator.post("/operator/instruments/130A/dividends", { recordDate, payDate, yenPerShare: 12.5 });
}

const me = await newcomer(server, "sample-saver");
const gold = { code: "GOLD", name: "金", class: "metal", quantity: 1.5, costYen: 20_000, valueYen: 24_000 };
await link(me, await brokerLogin(server, { cashYen: 500_000, holdings: [gold] }));
const order = (draft) =>
  me.post("/orders", withRequestId({ account: "taxable", side: "buy", acceptProspectus: true, ...draft }));
const goal = { name: "𠮷野への旅", targetYen: 100_000 };
const plan = await me.post(
  "/plans",
  withRequestId({
    fundCode: "FUND",
    amountYen: 100,
    frequency: "daily",
    account: "nisa",
    goal,
    acceptProspectus: true,
  }),
);
await order({ code: "FUND", amountYen: 50_000 });
const trade = await order({ code: "130A", quantity: 10 });
await me.put("/favourites/130A", { alertsOn: true });
await me.post("/push/register", { token: "sample-device", permission: "granted" });
await tick(1_060);

const other = await turnOnTwoStep(await newcomer(server, "sample-applicant"));
const application = await apply(server, other);
const post = await me.post(
  "/posts",
  withRequestId({ kind: "question", body: "はじめての1株です", tradeId: trade.id }),
);
await me.post("/posts", withRequestId({ kind: "memo", body: "A private note", private: true }));
await other.post(`/posts/${post.id}/replies`, withRequestId({ body: "私も1株から始めました" }));
await other.put(`/posts/${post.id}/like`);
await other.put(`/follows/${me.userId}`);
await other.post(`/posts/${post.id}/reports`, { reason: "other" });

await server.moveClock("2027-01-08T10:00:00+09:00");
await order({ code: "130A", side: "sell", quantity: 4 });
await tick(700);
await order({ code: "FUND", side: "sell", units: 1_000 });

const paths = [
  ...[
    "/me",
    "/assets",
    "/assets/history",
    "/orders",
    "/dividends",
    "/transfers",
    "/plans",
    `/plans/${plan.id}/runs`,
  ],
  ...[
    "/favourites",
    "/alerts",
    "/inbox",
    `/users/${me.userId}`,
    `/users/${me.userId}/posts`,
    `/posts/${post.id}/replies`,
  ],
];
const replies = Object.fromEntries(await Promise.all(paths.map(async (path) => [path, await me.get(path)])));
const facts = {
  engine: ENGINE_VERSION,
  loginId: me.loginId,
  twoStep: { loginId: other.loginId, key: other.key, recoveryCode: other.recoveryCodes[0] },
  planId: plan.id,
  applicationId: application.id,
  replies,
};
await server.stop();

const file = join(import.meta.dirname, "stored", manifest.version);
await backUp(readSettings(storage.environment), `${file}.backup`);
writeFileSync(`${file}.json`, JSON.stringify(facts), { flag: "wx" });
await storage.remove();
