import { afterEach, beforeEach, expect, test } from "vitest";
import { verifyLedger } from "../src/ledger/verify";
import { apply, link, newcomer, PASSWORD } from "./support/accounts";
import { withRequestId } from "./support/client";
import { startTestServer, type TestServer } from "./support/server";

let server: TestServer;
beforeEach(async () => void (server = await startTestServer({ now: "2027-01-12T10:00:00+09:00" })));
afterEach(() => server.stop());

/** Opened in the app, with a daily plan that has bought once and another that is due to resume by itself. */
async function saver() {
  const navs = Object.fromEntries([12, 13, 14, 15, 18, 19, 20].map((day) => [`2027-01-${day}`, 10_000]));
  await server.addInstrument("F", { priceLag: 0 }, navs);
  const member = await newcomer(server);
  await (await apply(server, member)).decide({ status: "approved" });
  await server.moveClock("2027-01-13T10:00:00+09:00");
  await member.post("/deposits", withRequestId({ amountYen: 1_000 }));
  const plan = {
    fundCode: "F",
    amountYen: 100,
    frequency: "daily",
    account: "taxable",
    acceptProspectus: true,
  };
  await member.post("/plans", withRequestId(plan));
  const resting = await member.post("/plans", withRequestId(plan));
  await member.post(`/plans/${resting.id}/pause`, { resumeOn: "2027-01-18" });
  await server.moveClock("2027-01-14T22:00:00+09:00");
  return member;
}

const rowsOf = (table) => server.context.db.selectFrom(table).selectAll().execute();

test("unlinking pauses plans, and linking again finds the money as it was left", async () => {
  const member = await saver();
  expect((await member.delete("/broker/link")).status).toBe("revoked");
  expect((await member.send("GET", "/assets")).body.code).toBe("link_required");
  await server.moveClock("2027-01-20T22:00:00+09:00");

  const ownLogin = { loginId: member.loginId, password: PASSWORD };
  expect((await (await newcomer(server)).send("POST", "/broker/link", ownLogin)).body.code).toBe(
    "link_failed",
  );
  await link(member, ownLogin);
  expect(await member.get("/assets")).toMatchObject({ totalYen: 1_000, buyingPowerYen: 900 });
  expect((await member.get("/plans")).items).toMatchObject([{ status: "paused" }, { status: "paused" }]);
});

test("once nothing would be stranded, deleting an account erases the person, cancels plans and keeps the trade records", async () => {
  const member = await saver();
  await member.put("/favourites/F", { alertsOn: false });
  await member.post("/posts", withRequestId({ kind: "memo", body: "My first ¥100" }));
  expect((await member.send("POST", "/me/delete", { password: "not it" })).body.code).toBe("wrong_password");
  expect((await server.visitor.get("/posts?feed=latest")).items).toHaveLength(1);

  const refusalOfDeleting = async () =>
    (await member.send("POST", "/me/delete", { password: PASSWORD })).body.code;
  expect(await refusalOfDeleting()).toBe("account_not_empty");
  await member.post("/withdrawals", withRequestId({ amountYen: 900, password: PASSWORD }));
  await member.post("/orders", withRequestId({ code: "F", side: "sell", account: "taxable", all: true }));
  expect(await refusalOfDeleting()).toBe("account_not_empty");
  await server.moveClock("2027-01-19T07:00:00+09:00");
  await member.post("/withdrawals", withRequestId({ amountYen: 100, password: PASSWORD }));
  await member.post("/me/delete", { password: PASSWORD });
  await server.moveClock("2027-01-20T22:00:00+09:00");

  expect((await member.send("GET", "/me")).status).toBe(401);
  expect((await server.visitor.get("/posts?feed=latest")).items).toEqual([]);
  expect((await server.visitor.send("GET", `/users/${member.userId}`)).status).toBe(404);
  for (const table of [
    "credentials",
    "knownSources",
    "applications",
    "idPhotos",
    "inbox",
    "favourites",
    "brokerLinks",
  ]) {
    expect(await rowsOf(table), table).toEqual([]);
  }
  expect(await rowsOf("users")).toMatchObject([{ displayName: "", bio: null }]);
  expect(await rowsOf("plans")).toMatchObject([{ status: "cancelled" }, { status: "cancelled" }]);
  expect(await rowsOf("orders")).toMatchObject(Array(2).fill({ state: "executed", units: 100 }));
  expect((await verifyLedger(server.context.db)).problems).toEqual([]);

  const namesake = await newcomer(server, member.loginId);
  expect(
    (await namesake.send("POST", "/broker/link", { loginId: member.loginId, password: PASSWORD })).body.code,
  ).toBe("link_failed");
});
