import { withRequestId } from "../server/test/support/client";
import { expect, test } from "./support/test";
import { buy, expectText, FUND, inFront, keyIn, listFundAndShare, ordersOf } from "./support/trading";

test("acceptance 2: 99 yen keeps the button off and shows the minimum", async ({ server, app, page }) => {
  await listFundAndShare(server);
  await app.open(`/trade/${FUND}`, { as: await server.newMember({ cashYen: 10_000 }) });
  await keyIn(page, "99");
  await expect(inFront(page, "amount")).toHaveText("¥99");
  await expect(app.text("Minimum 100 yen")).toBeVisible();
  await expect(app.button("Review order")).toBeDisabled();

  await app.button("¥100").click();
  await expect(app.text("Minimum 100 yen")).toBeHidden();
  await expect(app.button("Review order")).toBeEnabled();
});

test("acceptance 4: a fund purchase over the NISA allowance makes no order", async ({
  server,
  app,
  page,
}) => {
  await listFundAndShare(server);
  const member = await server.newMember({ cashYen: 10_000, nisaUsedYen: 2_399_000 });
  await app.open(`/trade/${FUND}`, { as: member });
  await keyIn(page, "2000");
  await expect(app.text("Exceeds NISA allowance")).toBeVisible();
  await expect(app.button("Review order")).toBeDisabled();
  await app.checkScreen("fund-over-nisa");
  expect(await ordersOf(member)).toEqual([]);

  await app.button("Most that fits: ¥1,000").click();
  await app.button("Review order").click();
  await expectText(page, "account", "NISA growth, 2027", "¥0 of this frame will be left.");
});

test("a first ¥100 purchase is followed from the keypad to its receipt", async ({ server, app, page }) => {
  await listFundAndShare(server);
  const member = await server.newMember({ cashYen: 10_000 });
  await app.open(`/trade/${FUND}`, { as: member });
  await app.button("¥100").click();
  await expectText(page, "estimate", "About 33 units · Purchase fee ¥0");
  await app.checkScreen("fund-entry");

  await app.button("Review order").click();
  await expectText(
    page,
    "key-dates",
    "Cancel untilJan 8, 15:30",
    "Priced onTue, Jan 12",
    "Settles onMon, Jan 18",
  );
  await expect(app.button("Place buy order")).toBeDisabled();
  await app.settle();
  await app.button("Read it").click();
  await expect(page.getByRole("heading", { name: "Prospectus" })).toBeVisible();
  await app.settle();
  await page.keyboard.press("Escape");
  await page.getByRole("checkbox", { name: "I have read the prospectus" }).click();
  await app.checkScreen("fund-confirm");
  await app.button("Place buy order").dblclick();

  await expect(app.text("Your first order is in")).toBeVisible();
  await app.checkScreen("fund-placed");
  expect(await ordersOf(member)).toMatchObject([{ amountYen: 100, frame: "growth", status: "pending" }]);

  await server.moveClock("2027-01-13T09:00:00+09:00");
  await expect(app.text("Waiting for the NAV")).toBeVisible();
  await expect(app.button("Cancel order")).toBeHidden();
  await app.checkScreen("fund-waiting");

  await server.operator.post(`/operator/instruments/${FUND}/prices`, "date,nav\n2027-01-12,25000");
  await expect(app.text("Your first purchase is done")).toBeVisible();
  await expectText(page, "receipt", "40 units", "¥100 ÷ ¥25,000 × 10,000", "Total paid¥100");
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.button("Copy order number").click();
  const [{ id }] = await ordersOf(member);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(id);
  await app.checkScreen("fund-receipt");
  await app.button(/Write a memo/).click();
  await expect(page).toHaveURL(new RegExp(`/compose\\?kind=memo&tradeId=${id}`));
});

test("cancelling a pending order frees its cash", async ({ server, app }) => {
  await listFundAndShare(server);
  const member = await server.newMember({ cashYen: 1000 });
  const order = await buy(member, { code: FUND, amountYen: 300 });
  await app.open(`/order/${order.id}`, { as: member, language: "ja" });
  await app.button("注文を取り消す").click();
  await app.button("はい、取り消します").click();
  await expect(app.text("注文を取り消しました")).toBeVisible();
  await expect(app.button("はい、取り消します")).toBeHidden();
  await app.checkScreen("fund-cancelled");
  expect((await member.get("/assets")).buyingPowerYen).toBe(1000);
});

test("a cancellation that comes after the cut-off says so", async ({ server, app }) => {
  await listFundAndShare(server);
  const member = await server.newMember({ cashYen: 1000 });
  const order = await buy(member, { code: FUND, amountYen: 300 });
  await app.open(`/order/${order.id}`, { as: member });
  await app.button("Cancel order").click();
  await server.moveClock("2027-01-08T15:30:00+09:00");
  await app.button("Yes, cancel it").click();
  await expect(app.text("Only a pending order can be cancelled")).toBeVisible();
  expect(await ordersOf(member)).toMatchObject([{ status: "accepted" }]);
});

test("a sale shows its tax, by amount, by units and in full", async ({ server, app, page }) => {
  await listFundAndShare(server, { "2027-01-12": 10_000, "2027-01-19": 20_000 });
  const member = await server.newMember({ cashYen: 10_000 });
  await buy(member, { code: FUND, amountYen: 10_000 });
  await server.moveClock("2027-01-20T10:00:00+09:00");
  await app.open(`/trade/${FUND}?side=sell`, { as: member });

  await expectText(page, "estimate", "Up to about ¥20,000");
  await keyIn(page, "20001");
  await expect(app.text("That is more than you hold in this account")).toBeVisible();
  await page.getByRole("radio", { name: "Units", exact: true }).click();
  await keyIn(page, "5000");
  // 5,000 units bring ¥10,000, half of it gain: ¥765 + ¥250 of tax.
  await expectText(page, "estimate", "You receive about ¥8,985");

  await page.getByRole("radio", { name: "All", exact: true }).click();
  await expect(inFront(page, "amount")).toHaveText("10,000 units");
  await app.checkScreen("fund-sell");
  await app.button("Review order").click();
  await expectText(page, "tax", "−¥2,031", "¥10,000");
  await expectText(page, "total", "¥17,969");
  await app.checkScreen("fund-sell-confirm");
  await app.button("Place sell order").click();
  await expect(app.text("Order received")).toBeVisible();
  expect((await ordersOf(member))[0]).toMatchObject({ side: "sell", units: 10_000 });

  await app.open(`/trade/${FUND}?side=sell`, { as: member });
  await expect(app.text("You have none of this to sell")).toBeVisible();
});

test("a fund held in both NISA frames is sold from the chosen one", async ({ server, app, page }) => {
  await listFundAndShare(server, { "2027-01-12": 10_000, "2027-01-13": 10_000 });
  const member = await server.newMember({ cashYen: 10_000 });
  await buy(member, { code: FUND, amountYen: 1000, account: "nisa" });
  const plan = { fundCode: FUND, amountYen: 500, frequency: "monthly", dayOfMonth: 12, account: "nisa" };
  await member.post("/plans", withRequestId({ ...plan, acceptProspectus: true }));
  await server.moveClock("2027-01-20T10:00:00+09:00");
  await app.open(`/trade/${FUND}?side=sell`, { as: member });
  await page.getByRole("radio", { name: "All", exact: true }).click();
  await page.getByRole("radio", { name: /NISA growth/ }).click();
  await expect(inFront(page, "amount")).toHaveText("1,000 units");
  await page.getByRole("radio", { name: /NISA tsumitate/ }).click();
  await app.button("Review order").click();
  await app.button("Place sell order").click();
  await expect(app.text("Order received")).toBeVisible();
  expect((await ordersOf(member))[0]).toMatchObject({
    side: "sell",
    frame: "tsumitate",
    units: 500,
    taxYen: 0,
  });
});

test.describe("in late December", () => {
  test.use({ serverOptions: { now: "2024-12-23T10:00:00+09:00" } });

  test("the confirm sheet says when an order uses next year's NISA", async ({ server, app, page }) => {
    await server.addInstrument(FUND, { priceLag: 1, settlementLag: 4 }, { "2024-12-20": 27_000 });
    await app.open(`/trade/${FUND}`, {
      as: await server.newMember({ cashYen: 10_000, nisaUsedYen: 400_000 }),
    });
    await app.button("¥1,000").click();
    await app.button("Review order").click();
    await expectText(page, "account", "NISA growth, 2024", "¥1,999,000");
    await expect(inFront(page, "account")).not.toContainText("not this year's");

    await server.moveClock("2024-12-24T10:00:00+09:00");
    await expectText(
      page,
      "account",
      "It settles on Jan 6, 2025, so it uses your 2025 allowance, not this year's.",
      "¥2,399,000",
    );
    await app.checkScreen("fund-year-end");
  });
});

test("a holding worth under ¥100 is sold in full, less its retention fee", async ({ server, app, page }) => {
  await server.addInstrument(FUND, { retentionPct: 2 }, { "2027-01-08": 10_000, "2027-01-19": 5000 });
  const member = await server.newMember({ cashYen: 100 });
  await buy(member, { code: FUND, amountYen: 100 });
  await server.moveClock("2027-01-20T10:00:00+09:00");
  await app.open(`/trade/${FUND}?side=sell`, { as: member });
  await expectText(page, "estimate", "Under ¥100 is left, so choose All");
  await page.getByRole("radio", { name: "All", exact: true }).click();
  await app.button("Review order").click();
  await expectText(page, "fee", "Retention fee−¥1");
  await expectText(page, "total", "¥49");
});

test("a sale at a loss refunds tax that was withheld earlier in the year", async ({ server, app, page }) => {
  await server.addInstrument(
    FUND,
    {},
    { "2027-01-08": 10_000, "2027-01-19": 20_000, "2027-01-26": 6000, "2027-01-27": 6000 },
  );
  const member = await server.newMember({ cashYen: 10_000 });
  await buy(member, { code: FUND, amountYen: 10_000 });
  await server.moveClock("2027-01-19T10:00:00+09:00");
  await buy(member, { side: "sell", code: FUND, units: 5000 });
  await server.moveClock("2027-01-27T10:00:00+09:00");

  // The year's gain falls from ¥5,000 to ¥3,000, and its tax from ¥1,015 to ¥609.
  await app.open(`/trade/${FUND}?side=sell`, { as: member });
  await page.getByRole("radio", { name: "All", exact: true }).click();
  await expectText(page, "estimate", "You receive about ¥3,406");
  await expect(app.text(/with a tax refund of ¥406/)).toBeVisible();
  await app.button("Review order").click();
  await app.button("Place sell order").click();
  await expect(app.text("Order received")).toBeVisible();
  await server.moveClock("2027-01-28T10:00:00+09:00");
  await expect(app.text("Sale complete")).toBeVisible();
  await expectText(page, "tax", "Tax refund", "¥406", "−¥2,000");
  await expectText(page, "total", "¥3,406");
});
