import { withRequestId } from "../server/test/support/client";
import { addWorldFund, newSaver } from "./support/plans";
import { expect, expectNothingCutOff, test } from "./support/test";

test("Home's total equals Assets', and a deposit is not the day's gain", async ({ server, app, page }) => {
  await addWorldFund(server, { navOn: (day) => (day < "2027-01-15" ? 10_000 : 11_000) });
  const me = await newSaver(server, 10_000, { amountYen: 1000 });
  await server.moveClock("2027-01-15T22:00:00+09:00");
  await app.open("/", { as: me });

  // 2,000 units bought at 10,000 rise by ¥200; the 909 bought today are worth what they cost.
  const total = page.getByTestId("chart-figure");
  const change = page.getByTestId("chart-change");
  await expect(total).toHaveText("¥10,200");
  await expect(change).toContainText("+¥200");
  await expect(app.text("Change today")).toBeVisible();
  await expect(page.getByTestId("next-run")).toContainText("Mon, Jan 18World Shares¥1,000");
  await app.checkScreen("home");

  await app.button("Deposit").click();
  await app.button("¥10,000").click();
  await app.button("Deposit").click();
  await expect(total).toHaveText("¥20,200");
  await expect(change).toContainText("+¥200");

  await server.moveClock("2027-01-16T12:00:00+09:00");
  await expect(app.text("Change on Fri, Jan 15")).toBeVisible();
  await app.button("Hide amounts").click();
  await expect(page.getByTestId("home")).not.toContainText(/20,200|1,000|¥200/);
  await app.button("Show amounts").click();

  await app.tab("Assets").click();
  await expect(page.getByTestId("total-assets")).toHaveText("¥20,200");
});

test("Home shows a visitor, a member without an account and an empty account what to do next", async ({
  server,
  app,
}) => {
  await addWorldFund(server);
  await app.open("/discover");
  await app.tab("Home").click();
  await expect(app.button("Open account")).toBeVisible();
  await expect(app.button("Sign in")).toBeVisible();
  await expect(app.text("Popular funds")).toBeVisible();
  await app.checkScreen("home-visitor");

  const member = await server.visitor.post("/auth/sign-up", {
    loginId: "hanako",
    password: "grains of rice 2027",
    displayName: "Hanako",
  });
  await app.open("/", { as: member });
  await expect(app.button("Link existing account")).toBeVisible();
  await app.button("Inbox").click();
  await expect(app.text("Nothing new")).toBeVisible();

  await app.open("/", { as: await server.newMember() });
  await expect(app.button(/Add some cash/)).toBeVisible();
  await expect(app.text("Star a stock to track it")).toBeVisible();
  await expect(app.text(/Practice mode/)).toBeVisible();
  await expect(app.button("Jump ahead in time")).toHaveCount(0);
  await app.checkScreen("home-empty");
});

test("a fill and a follower ring the bell, and each notice opens its subject", async ({
  server,
  app,
  page,
}) => {
  await addWorldFund(server);
  const [me, friend] = [await server.newMember({ cashYen: 1000 }), await server.newMember()];
  const purchase = { code: "WORLD", side: "buy", account: "nisa", amountYen: 500, acceptProspectus: true };
  const order = await me.post("/orders", withRequestId(purchase));
  await app.open("/", { as: me });
  await server.moveClock("2027-01-12T22:00:00+09:00");
  await expect(app.button("Inbox, 1 unread")).toBeVisible();
  await friend.put(`/follows/${me.userId}`);
  await app.button("Inbox, 2 unread").click();

  await app.button(/Bought for ¥500/).click();
  await expect(page).toHaveURL(new RegExp(`/order/${order.id}`));
  await page.goBack();
  await app.button(/followed you/).click();
  await expect(page).toHaveURL(new RegExp(`/profile/${friend.userId}`));
  expect((await me.get("/inbox")).unreadCount).toBe(0);
});

for (const language of ["en", "ja"] as const) {
  test(`nothing is cut off at 320 wide with 200% text, ¥1,234,567,890 and a long name (${language})`, async ({
    server,
    app,
    page,
  }) => {
    const name =
      "グローバル・サステナブル・インフラストラクチャー株式インデックスファンド（為替ヘッジなし・年２回決算型）";
    await addWorldFund(server, { name, navOn: (day) => (day < "2027-01-14" ? 10_000 : 19_000) });
    const goal = { name: "W".repeat(30), targetYen: 9_876_543_210 };
    const me = await newSaver(server, 1_234_567_890, { amountYen: 1_234_567_890, account: "taxable", goal });
    await server.moveClock("2027-01-15T22:00:00+09:00");
    await page.setViewportSize({ width: 320, height: 568 });
    for (const [path, lastToLoad] of [
      ["/", "cash-warning"],
      ["/plans", "milestone"],
      [me.planPath, "day-story"],
      [`${me.planPath}/edit`, "forecast"],
      ["/plan/new?code=WORLD&amountYen=1234567890", "forecast"],
      ["/inbox", "notice"],
    ]) {
      await app.open(path, { as: me, language, textScale: 2 });
      await expect(page.getByTestId(lastToLoad).first()).toBeAttached();
      await app.settle();
      await expectNothingCutOff(page);
    }
  });
}

test.describe("in the demo", () => {
  test.use({ serverOptions: { demo: true } });

  test("jumping a month ahead runs a plan", async ({ server, app, page }) => {
    test.slow();
    const [fund] = (await server.visitor.get("/instruments?class=fund&nisa=tsumitate")).items;
    const me = await newSaver(server, 10_000, { fundCode: fund.code });
    await app.open("/plans", { as: me });
    await app.button("Jump ahead in time").click();
    const invested = page.getByTestId("jump-invested");
    await expect(invested).toHaveText("¥0");
    await app.button("+1 month").click();
    await expect(invested).not.toHaveText("¥0", { timeout: 60_000 });
    await expect(app.button("+1 day")).toBeEnabled();
    await expect(invested).toHaveText(`¥${(await me.plan()).totalInvestedYen.toLocaleString("en")}`);
    await app.checkScreen("time-jump");
  });
});
