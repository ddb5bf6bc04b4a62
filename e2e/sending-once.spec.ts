import type { Page, Route } from "@playwright/test";
import { PASSWORD } from "../server/test/support/accounts";
import { withRequestId } from "../server/test/support/client";
import { expect, test } from "./support/test";
import { expectText, FUND, keyIn, linkedMember, listFundAndShare, ordersOf, SHARE } from "./support/trading";

test.beforeEach(({ server }) => listFundAndShare(server));

/** Hands the next POST to `path` to `answer`; later ones reach the server as usual. */
async function interceptOnce(page: Page, path: string, answer: (route: Route) => Promise<unknown>) {
  let used = false;
  await page.route(
    (address) => address.pathname === path,
    (route) => {
      if (used || route.request().method() !== "POST") return route.fallback();
      used = true;
      return answer(route);
    },
  );
}

const loseReply = (route: Route) => route.fetch().then(() => route.abort());

async function placeOneShare({ app, page }) {
  await keyIn(page, "1");
  await app.button("Review order").click();
  await app.button("Place buy order").click();
}

test("a timed-out order, retried after a restart, is placed once", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 10_000 });
  // The server takes the order, and its reply never comes.
  await interceptOnce(page, "/orders", (route) => route.fetch());
  await app.open(`/trade/${SHARE}`, { as: member });
  await placeOneShare({ app, page });
  await expect(app.text("We could not confirm this")).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.checkScreen("order-unconfirmed");
  const [placed] = await ordersOf(member);

  await page.goto(`${server.url}/app/trade/${FUND}`);
  await expectText(page, "retry-prompt", "Hikari Motors", "Buy · 1 share · NISA");
  await page.goto(`${server.url}/app/assets`);
  await app.button("Check it").click();
  await app.button("Retry").click();
  await expect(page).toHaveURL(new RegExp(`/order/${placed.id}`));
  expect(await ordersOf(member)).toHaveLength(1);

  await page.goto(`${server.url}/app/trade/${SHARE}`);
  await placeOneShare({ app, page });
  await expect(app.text("Order accepted")).toBeVisible();
  expect(await ordersOf(member)).toHaveLength(2);
});

test("an unconfirmed order outlasts the session, for its own member only", async ({ server, app, page }) => {
  const member = await linkedMember(server, { cashYen: 10_000 });
  const other = await linkedMember(server, { cashYen: 7000 });
  async function signInAs({ loginId }) {
    await app.button("Sign in").click();
    await app.field("Login ID").fill(loginId);
    await app.field("Password").fill(PASSWORD);
    await app.field("Password").press("Enter");
    await expect(app.button("History")).toBeVisible();
  }
  await interceptOnce(page, "/orders", loseReply);
  await app.open(`/trade/${SHARE}`, { as: member });
  await placeOneShare({ app, page });
  await expect(app.button("Retry")).toBeVisible();
  await member.post("/auth/sign-out-everywhere");

  await signInAs(other);
  await expect(app.button("Check it")).toBeHidden();
  await other.post("/auth/sign-out-everywhere");

  await signInAs(member);
  await app.button("Check it").click();
  await app.button("Retry").click();
  await expect(page).toHaveURL(/\/order\//);
  const { token } = await server.visitor.post("/auth/sign-in", {
    loginId: member.loginId,
    password: PASSWORD,
  });
  expect(await ordersOf(server.as(token))).toHaveLength(1);
});

test("a 5xx makes no order, and the retry makes one", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 10_000 });
  await interceptOnce(page, "/orders", (route) => route.fulfill({ status: 502, body: "Bad gateway" }));
  await app.open(`/trade/${SHARE}`, { as: member });
  await placeOneShare({ app, page });
  await expect(app.text("We could not confirm this")).toBeVisible();
  expect(await ordersOf(member)).toEqual([]);

  await page.goto(`${server.url}/app/history`);
  await expect(app.text("No trades yet")).toBeVisible();
  await page.goBack();
  await app.button("Retry").click();
  await expect(app.text("Your first order is in")).toBeVisible();
  expect(await ordersOf(member)).toHaveLength(1);
});

test("a retry that is rate-limited stays unconfirmed, and one that breaks a rule says why", async ({
  server,
  app,
  page,
}) => {
  const member = await server.newMember({ cashYen: 2500 });
  await interceptOnce(page, "/orders", (route) => route.fulfill({ status: 500, body: "" }));
  await app.open(`/trade/${SHARE}`, { as: member });
  await placeOneShare({ app, page });
  await expect(app.button("Retry")).toBeVisible();

  await interceptOnce(page, "/orders", (route) =>
    route.fulfill({ status: 429, json: { code: "too_many_requests" } }),
  );
  await app.button("Retry").click();
  await expectText(page, "retry-prompt", "Too many requests");

  await member.post("/withdrawals", withRequestId({ amountYen: 1, password: "" }));
  await app.button("Retry").click();
  await expect(app.text("Not enough buying power")).toBeVisible();
  await expect(app.button("Retry")).toBeHidden();
  expect(await ordersOf(member)).toEqual([]);
});

test("after a lost reply, History shows the order and not the list from before", async ({
  server,
  app,
  page,
}) => {
  await interceptOnce(page, "/orders", loseReply);
  await app.open("/history", { as: await server.newMember({ cashYen: 10_000 }) });
  await expect(app.text("No trades yet")).toBeVisible();
  await app.button("Back").click();
  await app.tab("Discover").click();
  await page.getByRole("tab", { name: "Shares" }).click();
  await app
    .button(/Hikari Motors/)
    .first()
    .click();
  await app.button("Buy").click();
  await placeOneShare({ app, page });
  await app.button("Look for it in History").click();
  await expectText(page, "order-row", "Hikari Motors", "Accepted");
});

test("giving up on an unconfirmed order warns first", async ({ server, app, page }) => {
  await interceptOnce(page, "/orders", loseReply);
  await app.open(`/trade/${SHARE}`, { as: await server.newMember({ cashYen: 10_000 }) });
  await placeOneShare({ app, page });
  await app.button("Stop trying").click();
  await expectText(page, "retry-prompt", "It may already have gone through");
  await app.button("Stop anyway").click();
  await expect(app.text("Buying power ¥7,500")).toBeVisible();
});

test("offline, an order cannot be sent and is not queued", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 10_000 });
  await app.open(`/trade/${SHARE}`, { as: member });
  await keyIn(page, "1");
  await app.button("Review order").click();
  await app.goOffline();
  await expect(page.getByRole("dialog")).toContainText("You are offline");
  await expect(app.button("Place buy order")).toBeDisabled();
  await app.goOnline();
  await expect(app.button("Place buy order")).toBeEnabled();
  expect(await ordersOf(member)).toEqual([]);
});

test("a deposit whose reply was lost is paid in once", async ({ server, app, page }) => {
  const member = await server.newMember();
  await interceptOnce(page, "/deposits", loseReply);
  await app.open("/deposit?amountYen=3000", { as: member });
  await app.button("Deposit").click();
  await app.button("Retry").click();
  await expect(app.text("¥3,000 deposited")).toBeVisible();
  expect((await member.get("/assets")).buyingPowerYen).toBe(3000);
});

test("a withdrawal needs the right password, never saves it, and is paid out once", async ({
  server,
  app,
  page,
}) => {
  const member = await linkedMember(server, { cashYen: 5000 });
  await app.open("/withdraw", { as: member });
  await keyIn(page, "5001");
  await expect(app.text("Not enough buying power")).toBeVisible();
  await app.button("¥1,000").click();
  await app.checkScreen("withdraw");
  await app.button("Withdraw").click();
  await app.button("Confirm withdrawal").click();
  await expect(app.text("Enter your password")).toBeVisible();
  await app.field("Password").fill("not-the-password");
  await app.button("Confirm withdrawal").click();
  await expect(app.text("The password is not right")).toBeVisible();
  await app.checkScreen("withdraw-password");

  await interceptOnce(page, "/withdrawals", loseReply);
  await app.field("Password").fill(PASSWORD);
  await app.button("Confirm withdrawal").click();
  await expect(app.button("Retry")).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).toContain("unconfirmed.withdrawal");
  expect(stored).not.toContain(PASSWORD);

  await page.reload();
  await app.field("Password").fill("not-the-password");
  await app.button("Retry").click();
  await expect(app.text("The password is not right")).toBeVisible();
  await app.field("Password").fill(PASSWORD);
  await app.button("Retry").click();
  await expect(app.text("¥1,000 withdrawn")).toBeVisible();
  expect((await member.get("/assets")).buyingPowerYen).toBe(4000);
});
