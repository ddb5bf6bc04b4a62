import { withRequestId } from "../server/test/support/client";
import { expect, test } from "./support/test";
import { buy, FUND, inFront, listFundAndShare, SHARE, tick } from "./support/trading";

test.beforeEach(({ server }) => listFundAndShare(server));

test("trades are filtered by Japan days and open their detail", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 10_000 });
  await server.moveClock("2027-01-31T23:59:00+09:00");
  await buy(member, { code: FUND, amountYen: 111 });
  // Still 31 January in UTC, and on the test's phone.
  await server.moveClock("2027-02-01T00:01:00+09:00");
  await buy(member, { code: FUND, amountYen: 222 });
  await app.open("/history", { as: member });
  const rows = inFront(page, "order-row");
  await expect(rows).toHaveText([/Feb 1, 2027.*¥222/, /Jan 31, 2027.*¥111/]);
  await app.checkScreen("history");

  await page.getByRole("radio", { name: "This month" }).click();
  await expect(rows).toHaveText([/¥222/]);
  await page.getByRole("radio", { name: "Last year" }).click();
  await expect(app.text("Nothing in this period")).toBeVisible();
  await page.getByRole("radio", { name: "Choose dates" }).click();
  await app.button(/^To\b/).click();
  await app.settle();
  await app.button("Previous month").click();
  await page.getByRole("dialog").getByText("31", { exact: true }).click();
  await expect(rows).toHaveText([/¥111/]);

  await rows.click();
  await app.button("Cancel order").click();
  await app.button("Yes, cancel it").click();
  await expect(app.text("Order cancelled")).toBeVisible();
  await app.button("Back").click();
  await expect(rows).toHaveText([/¥111.*Cancelled/]);
});

test("a long history loads page after page", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 100_000 });
  for (let amountYen = 101; amountYen <= 160; amountYen++) await buy(member, { code: FUND, amountYen });
  await app.open("/history", { as: member });
  await inFront(page, "order-row").filter({ hasText: "¥160" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(inFront(page, "order-row").filter({ hasText: "¥101" })).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

test("a dividend shows its gross, tax and net", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 10_000 });
  await app.open("/history?tab=dividends", { as: member });
  await expect(app.text("No dividends yet")).toBeVisible();
  await buy(member, { code: SHARE, quantity: 2 });
  await tick(server, 2500);
  const dividend = { recordDate: "2027-01-29", payDate: "2027-02-15", yenPerShare: 500 };
  await server.operator.post(`/operator/instruments/${SHARE}/dividends`, dividend);
  await server.moveClock("2027-02-16T10:00:00+09:00");

  await app.button(/Hikari Motors.*\+¥797/s).click();
  await expect(page.getByRole("dialog")).toContainText(
    /Feb 15, 2027.*¥1,0002 shares × ¥500.*−¥203Received¥797/,
  );
  await app.checkScreen("dividend");
});

test("a distribution's notice opens it, with the part that only returned principal", async ({
  server,
  app,
  page,
}) => {
  await server.addInstrument("INCOME", { name: "Income Fund" }, { "2027-01-08": 10_000, "2027-01-20": 9900 });
  const member = await server.newMember({ cashYen: 10_000 });
  await buy(member, { code: "INCOME", amountYen: 10_000 });
  await server.operator.post("/operator/instruments/INCOME/distributions", {
    day: "2027-01-20",
    yenPer10000Units: 300,
  });
  await server.moveClock("2027-01-28T10:00:00+09:00");

  await app.open("/inbox", { as: member });
  // The NAV ends ¥100 below what was paid, so only ¥200 of the ¥300 is taxed.
  await app.button(/¥260 paid to you/).click();
  await expect(page.getByRole("dialog")).toContainText(
    /Distribution.*Income Fund.*¥30010,000 units × ¥300 ÷ 10,000Of which principal returned¥100.*−¥40Reinvested¥260/,
  );
  await app.dialogButton("Close").click();
  await expect(app.button(/Income Fund.*¥300 less ¥40 tax/s)).toBeVisible();
});

test("deposits and withdrawals are listed", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 10_000 });
  await member.post("/withdrawals", withRequestId({ amountYen: 4000, password: "" }));
  await app.open("/history", { as: member });
  await page.getByRole("radio", { name: "Cash" }).click();
  await expect(inFront(page, "transfer-row")).toHaveText([
    "WithdrawalJan 8, 2027¥4,000",
    "DepositJan 8, 2027+¥10,000",
  ]);
  await app.checkScreen("history-cash");
});

test("someone else's order is not found", async ({ server, app, page }) => {
  const order = await buy(await server.newMember({ cashYen: 1000 }), { code: FUND, amountYen: 100 });
  await app.open(`/order/${order.id}`, { as: await server.newMember() });
  await expect(app.text("Not found")).toBeVisible();
  await expect(inFront(page, "timeline")).toBeHidden();
});
