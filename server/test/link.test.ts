import { SAMPLE_BROKER_LOGIN } from "@kotsubu/core/api/link";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { answerConsent, brokerLogin, link, newcomer } from "./support/accounts";
import { withRequestId } from "./support/client";
import { startTestServer, type TestServer } from "./support/server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function begun(login?) {
  const member = await newcomer(server);
  const { consentId, consentUrl } = await member.post("/broker/link", login ?? (await brokerLogin(server)));
  return {
    member,
    consentId,
    consentUrl,
    outcome: async () => [
      (await member.get(`/broker/consents/${consentId}`)).status,
      (await member.get("/me")).link?.status,
    ],
  };
}

describe("consent", () => {
  test("links the account with its cash, and not before it is given", async () => {
    const { member, consentId, consentUrl, outcome } = await begun({
      ...(await brokerLogin(server, { cashYen: 10_000 })),
      language: "en",
    });
    expect(await (await fetch(consentUrl)).text()).toContain("This is a practice firm");
    await fetch(`${server.url}/broker/consents/${consentId}/return`);
    expect(await outcome()).toEqual(["waiting", undefined]);
    expect(await (await answerConsent(consentUrl)).text()).toContain("Account linked");
    expect(await outcome()).toEqual(["linked", "active"]);
    expect((await member.get("/assets")).buyingPowerYen).toBe(10_000);
  });

  test("a wrong password and an unknown ID get the same message, which is no 401, ten times", async () => {
    const [member, login] = [await newcomer(server), await brokerLogin(server)];
    const failed = {
      status: 422,
      body: { code: "link_failed", error: "Could not link; check your ID or try later" },
    };
    expect(await member.send("POST", "/broker/link", { ...login, loginId: "unknown" })).toEqual(failed);
    expect(await member.send("POST", "/broker/link", SAMPLE_BROKER_LOGIN)).toEqual(failed);
    for (let tries = 0; tries < 10; tries++) {
      expect(await member.send("POST", "/broker/link", { ...login, password: "wrong" })).toEqual(failed);
    }
    expect((await member.send("POST", "/broker/link", login)).status).toBe(429);
  });

  test("a refusal is final", async () => {
    const { consentUrl, outcome } = await begun();
    await answerConsent(consentUrl, "deny");
    expect((await answerConsent(consentUrl)).status).toBe(404);
    expect(await outcome()).toEqual(["failed", undefined]);
  });

  test("works once: replaying it does not renew an expired link", async () => {
    const { member, consentUrl, outcome } = await begun();
    const returnUrl = (await answerConsent(consentUrl)).url;
    await server.operator.post(`/operator/members/${member.userId}/expire-link`);
    expect((await fetch(consentUrl)).status).toBe(404);
    await answerConsent(consentUrl);
    await fetch(returnUrl);
    expect((await outcome())[1]).toBe("expired");
  });

  test("belongs to the member who began it, whoever brings it back", async () => {
    const [{ consentId, consentUrl, outcome }, other] = [await begun(), await newcomer(server)];
    const returnPath = (await answerConsent(consentUrl, "allow", "manual")).headers.get("location");
    await fetch(server.url + returnPath, { headers: { authorization: `Bearer ${other.token}` } });
    expect((await other.get("/me")).link).toBeNull();
    expect((await other.send("GET", `/broker/consents/${consentId}`)).status).toBe(404);
    expect(await outcome()).toEqual(["linked", "active"]);
  });

  test("expires, and ends with its session", async () => {
    const late = await begun();
    await server.context.db
      .updateTable("consents")
      .set({ expiresAt: Date.now() })
      .where("id", "=", late.consentId)
      .execute();
    await answerConsent(late.consentUrl);
    expect(await late.outcome()).toEqual(["failed", undefined]);

    const gone = await begun();
    await gone.member.post("/auth/sign-out");
    expect((await answerConsent(gone.consentUrl)).status).toBe(404);
  });

  test("two members who allow at once for one account make one link", async () => {
    const login = await brokerLogin(server);
    const rivals = [await begun(login), await begun(login)];
    await Promise.all(rivals.map(({ consentUrl }) => answerConsent(consentUrl)));
    expect((await Promise.all(rivals.map(({ outcome }) => outcome()))).sort()).toEqual([
      ["failed", undefined],
      ["linked", "active"],
    ]);
    expect((await (await newcomer(server)).send("POST", "/broker/link", login)).body.code).toBe(
      "account_taken",
    );
  });
});

test("an expired link answers 409 to trading, still shows the assets, and is renewed by the same login only", async () => {
  const [member, login] = [await newcomer(server), await brokerLogin(server, { cashYen: 500 })];
  const { brokerAccountId } = await link(member, login);
  const deposit = () => member.send("POST", "/deposits", withRequestId({ amountYen: 100 }));
  await server.operator.post(`/operator/members/${member.userId}/expire-link`);

  expect(await deposit()).toEqual({
    status: 409,
    body: { error: "Re-link account", code: "link_expired", status: "expired" },
  });
  expect((await member.get("/assets")).totalYen).toBe(500);
  expect((await member.get("/inbox")).items.map(({ notice }) => notice)).toEqual([{ kind: "link_expired" }]);
  expect((await member.send("POST", "/broker/link", await brokerLogin(server))).body.code).toBe(
    "already_linked",
  );
  expect(await link(member, login)).toMatchObject({ brokerAccountId, status: "active" });
  expect((await deposit()).body.buyingPowerYen).toBe(600);
});

test("outside holdings arrive with the link, count in the total as no gain, and are valued again each day", async () => {
  const holdings = [
    { code: "AAPL", name: "Apple", class: "us_stock", quantity: 2, costYen: 50_000, valueYen: 61_000 },
    { code: "XAU", name: "Gold", class: "metal", quantity: 1.5, costYen: 21_000, valueYen: 30_000 },
  ];
  const member = await newcomer(server);
  await link(member, await brokerLogin(server, { cashYen: 1_000, holdings }));
  const valued = (valuedAt: string) => ({
    totalYen: 92_000,
    dayChangeYen: 0,
    holdings: [
      { class: "us_stock", marketValueYen: 61_000, gainYen: 11_000, viewOnly: true, valuedAt },
      { class: "metal", marketValueYen: 30_000, quantity: 1.5, viewOnly: true, valuedAt },
    ],
  });
  expect(await member.get("/assets")).toMatchObject(valued("2027-01-08T10:00:00+09:00"));
  await server.moveClock("2027-01-12T09:00:00+09:00");
  expect(await member.get("/assets")).toMatchObject(valued("2027-01-12T09:00:00+09:00"));
});
