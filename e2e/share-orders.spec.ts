import { expect, test } from "./support/test";
import { buy, expectText, inFront, keyIn, listFundAndShare, ordersOf, SHARE, tick } from "./support/trading";

test.beforeEach(({ server }) => listFundAndShare(server));

test("acceptance 1: two shares at ¥2,500 cost ¥5,000 with no commission", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 10_000 });
  await app.open(`/trade/${SHARE}`, { as: member });
  await expect(app.text("Enter the number of shares")).toBeVisible();
  await keyIn(page, "2");
  await expectText(page, "estimate", "Estimated cost ¥5,000 · Commission ¥0");
  await app.checkScreen("share-entry");

  await app.button("Review order").click();
  await expectText(page, "fee", "Commission¥0", "Selling this later would cost about ¥52");
  await expectText(page, "total", "¥5,000");
  await app.checkScreen("share-confirm");
  await app.button("Place buy order").click();
  await expect(app.text("Accepted")).toBeVisible();
  expect(await ordersOf(member)).toMatchObject([{ quantity: 2, commissionYen: 0, status: "accepted" }]);

  await tick(server, 2510);
  await expectText(page, "receipt", "2 shares × ¥2,510", "Total paid¥5,020");
  await app.checkScreen("share-receipt");
});

test("acceptance 4: a share purchase over the NISA allowance makes no order", async ({
  server,
  app,
  page,
}) => {
  await tick(server, 2000);
  const member = await server.newMember({ cashYen: 10_000, nisaUsedYen: 2_399_000 });
  await app.open(`/trade/${SHARE}`, { as: member });
  await keyIn(page, "1");
  await expect(app.text("Exceeds NISA allowance")).toBeVisible();
  await expect(app.button("Review order")).toBeDisabled();
  expect(await ordersOf(member)).toEqual([]);

  await app.button("Use taxable").click();
  await expect(app.button("Review order")).toBeEnabled();
});

test("the estimate follows the live price, and a full unit shows its commission", async ({
  server,
  app,
  page,
}) => {
  await app.open(`/trade/${SHARE}`, { as: await server.newMember({ cashYen: 1_000_000 }) });
  await keyIn(page, "100");
  await expectText(page, "estimate", "Estimated cost ¥250,275 · Commission ¥275");
  await tick(server, 3000);
  await expectText(page, "estimate", "Estimated cost ¥300,330 · Commission ¥330");
});

test("short of cash, the shortfall is deposited and the order is still there", async ({
  server,
  app,
  page,
}) => {
  const member = await server.newMember({ cashYen: 1000 });
  await app.open(`/trade/${SHARE}`, { as: member });
  await keyIn(page, "2");
  await expect(app.text("Not enough buying power")).toBeVisible();
  await app.button("Deposit ¥4,000").click();
  await expect(app.text("This is practice money. Nothing leaves your bank.")).toBeVisible();
  await app.button("Deposit").click();
  await expect(app.button("Review order")).toBeEnabled();
  await expect(inFront(page, "amount")).toHaveText("2 shares");
});

test("an order after the close waits for the open, and is rejected if the price outruns the cash", async ({
  server,
  app,
  page,
}) => {
  await server.moveClock("2027-01-08T18:00:00+09:00");
  await app.open(`/trade/${SHARE}`, { as: await server.newMember({ cashYen: 2500 }) });
  await expect(app.text("The market is closed. This goes to market on Jan 12, 09:00.")).toBeVisible();
  await app.button("Max").click();
  await expect(inFront(page, "amount")).toHaveText("1 share");
  await app.button("Review order").click();
  await app.button("Place buy order").click();
  await expect(app.button("Cancel order")).toBeVisible();

  await server.moveClock("2027-01-12T09:00:00+09:00");
  await tick(server, 2600);
  await expect(app.text("Order not filled")).toBeVisible();
  await expect(app.text(/Not enough buying power/)).toBeVisible();
  await app.checkScreen("share-rejected");
});

test("selling a share shows the commission and the tax", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 10_000 });
  await buy(member, { code: SHARE, quantity: 2 });
  await tick(server, 2500);
  await tick(server, 3552);
  await app.open(`/trade/${SHARE}?side=sell`, { as: member });
  await keyIn(page, "1");
  await app.button("Review order").click();
  // ¥3,552 less ¥52 and a cost of ¥2,500 is a gain of ¥1,000.
  await expectText(page, "fee", "−¥52");
  await expectText(page, "tax", "−¥203");
  await app.button("Place sell order").click();
  await expect(app.text("Order accepted")).toBeVisible();
  await tick(server, 3552);
  await expect(app.text("¥3,297 joins your buying power on Wed, Jan 13.")).toBeVisible();
});
