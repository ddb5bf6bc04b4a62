import { expect, test } from "./support/test";
import { buy, FUND, inFront, keyIn, listFundAndShare } from "./support/trading";

test("the keypad takes taps, hardware keys and pasted amounts", async ({ server, app, page }) => {
  const paste = (text: string) =>
    page.evaluate((pasted) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData("text", pasted);
      document.body.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true }));
    }, text);
  const amount = inFront(page, "amount");
  await app.open("/deposit", { as: await server.newMember() });

  await keyIn(page, "03");
  await app.button("00").click();
  await expect(amount).toHaveText("¥300");
  await app.button("Delete").click();
  await expect(amount).toHaveText("¥30");
  await app.button("Delete").click({ delay: 900 });
  await expect(amount).toHaveText("¥0");

  await app.button("5").dblclick();
  await expect(amount).toHaveText("¥55");
  expect(await page.evaluate(() => getSelection().toString())).toBe("");

  await app.button("¥1,000").click();
  await page.keyboard.type("1,200.5");
  await expect(amount).toHaveText("¥1,200");
  await expect(app.text("Enter a whole number")).toBeVisible();

  await paste("１万５，０００円");
  await expect(amount).toHaveText("¥15,000");
  await paste("100.5");
  await expect(app.text("That is not a whole amount, so it was not pasted")).toBeVisible();
  await expect(amount).toHaveText("¥15,000");

  await page.keyboard.press("Delete");
  await page.keyboard.type("1000000000000000");
  await expect(app.text("The most at one time is 10,000,000,000 yen")).toBeVisible();
  await expect(app.button("Deposit")).toBeDisabled();
  await app.checkScreen("deposit-too-much");
});

test("an explainer works with the member's figures, and keys do not reach the pad behind it", async ({
  server,
  app,
  page,
}) => {
  await listFundAndShare(server);
  await app.open(`/trade/${FUND}`, { as: await server.newMember({ cashYen: 10_000, nisaUsedYen: 400_000 }) });
  await app.button("About: NAV").click();
  await expect(app.text("At a NAV of ¥30,834, ¥100 buys about 33 units.")).toBeVisible();
  await page.keyboard.type("5");
  await app.checkScreen("explain-nav");
  await app.button("Got it").click();
  await expect(inFront(page, "amount")).toHaveText("¥0");
  await app.button("About: NISA frames").click();
  await expect(app.text("¥2,000,000 is left in your 2027 growth frame.")).toBeVisible();
});

test("a visitor is invited to open an account instead", async ({ server, app }) => {
  await listFundAndShare(server);
  await app.open(`/trade/${FUND}`);
  await expect(app.button("Open account")).toBeVisible();
  await expect(app.button("Review order")).toBeHidden();
});

for (const language of ["en", "ja"] as const) {
  test(`¥1,234,567,890 and a long name fit at 200% text (${language})`, async ({ server, app, page }) => {
    const name =
      "グローバル・サステナブル・インフラストラクチャー株式インデックスファンド（為替ヘッジなし・年１回決算型）";
    await server.addInstrument(FUND, { name }, { "2027-01-07": 30_834, "2027-01-08": 30_834 });
    const member = await server.newMember({ cashYen: 2_469_135_780 });
    const order = await buy(member, { code: FUND, amountYen: 1_234_567_890 });
    await server.moveClock("2027-01-12T10:00:00+09:00");
    const reader = { as: member, language, textScale: 2 };

    await app.open(`/trade/${FUND}`, reader);
    await page.getByRole("radio").last().click();
    await page.keyboard.type("1234567890");
    await expect(inFront(page, "amount")).toHaveText("¥1,234,567,890");
    await app.checkScreen(`large-entry-${language}`);
    await app.button(/Review order|注文内容を確認する/).click();
    await expect(inFront(page, "total")).toContainText("¥1,234,567,890");
    await app.checkScreen(`large-confirm-${language}`);

    for (const [path, testId] of [
      [`/order/${order.id}`, "receipt"],
      ["/assets", "class-fund"],
      ["/history", "order-row"],
    ]) {
      await app.open(path, reader);
      await expect(inFront(page, testId)).toContainText("¥1,234,567,89");
      await app.checkScreen(`large-${testId}-${language}`);
    }
  });
}
