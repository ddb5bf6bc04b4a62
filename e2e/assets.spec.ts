import { withRequestId } from "../server/test/support/client";
import { expect, test } from "./support/test";
import {
  buy,
  expectText,
  FUND,
  inFront,
  linkedMember,
  listFundAndShare,
  SHARE,
  tick,
} from "./support/trading";

const OUTSIDE = [
  { code: "ACME", name: "Acme Corp", class: "us_stock", quantity: 2, costYen: 40_000, valueYen: 50_000 },
  { code: "XAU", name: "Gold", class: "metal", quantity: 1.5, costYen: 32_000, valueYen: 30_000 },
];

test("acceptance 11: a US share and gold appear under their classes and in the total", async ({
  server,
  app,
  page,
}) => {
  await app.open("/assets", { as: await linkedMember(server, { cashYen: 20_000, holdings: OUTSIDE }) });
  await expectText(
    page,
    "class-us_stock",
    "US stocks",
    "Acme Corp",
    "2 shares",
    "¥50,000",
    "+¥10,000 (+25.00%)",
  );
  await expectText(page, "class-metal", "Precious metals", "Gold", "1.5 g", "−¥2,000", "valued Jan 8, 10:00");
  await expect(inFront(page, "total-assets")).toHaveText("¥100,000");
  await expectText(page, "allocation", "US stocks50.0%", "Precious metals30.0%", "Cash20.0%");
});

test("Assets shows six classes, holds, proceeds on their way and NISA", async ({ server, app, page }) => {
  await listFundAndShare(server, { "2027-01-12": 30_834 });
  const holdings = [
    ...OUTSIDE,
    { code: "0700", name: "Pearl River", class: "cn_stock", quantity: 10, costYen: 9000, valueYen: 8000 },
    {
      code: "JGB",
      name: "Ten-year bond",
      class: "bond",
      quantity: 10_000,
      costYen: 10_000,
      valueYen: 10_000,
    },
  ];
  const member = await linkedMember(server, { cashYen: 50_000, holdings });
  await buy(member, { code: FUND, amountYen: 20_000, account: "nisa" });
  await buy(member, { code: SHARE, quantity: 3, account: "nisa" });
  await tick(server, 2500);
  await server.moveClock("2027-01-20T10:00:00+09:00");
  await member.post("/orders", withRequestId({ code: SHARE, side: "sell", account: "nisa", quantity: 1 }));
  await tick(server, 2600);
  await buy(member, { code: FUND, amountYen: 300 });

  await page.setViewportSize({ width: 390, height: 1900 });
  await app.open("/assets", { as: member });
  for (const assetClass of ["jp_stock", "fund", "us_stock", "cn_stock", "bond", "metal"]) {
    await expect(inFront(page, `class-${assetClass}`)).toBeVisible();
  }
  await expectText(page, "class-jp_stock", "2 shares · NISA growth", "¥5,200", "+¥200");
  await expectText(page, "cash", "¥22,200", "Set aside for orders¥300", "Proceeds on their way¥2,548");
  await expectText(page, "order-row", "All-World Index", "Pending");
  await expect(app.text("¥27,500 used of ¥2,400,000")).toBeVisible();
  await expect(app.text("¥2,372,500 left")).toBeVisible();
  await expect(app.text("¥2,500 from this year's sales comes back next year.")).toBeVisible();
  await app.checkScreen("assets");

  await app.button("Hide amounts").click();
  await expect(inFront(page, "total-assets")).toHaveText("¥••••");
  // Only the limits that are the same for everyone are left.
  const figures = (await page.getByRole("main").innerText()).match(/¥[\d,]+/g);
  expect(figures).toEqual(["¥1,200,000", "¥2,400,000", "¥18,000,000"]);
});

test("an empty account says how to start, and shows a deposit once it is made", async ({
  server,
  app,
  page,
}) => {
  await app.open("/assets", { as: await server.newMember() });
  await expect(app.text("Your first share can cost a few hundred yen")).toBeVisible();
  await app.checkScreen("assets-empty");
  await app.button("Deposit").click();
  await app.button("¥5,000").click();
  await app.checkScreen("deposit");
  await app.button("Deposit").click();
  await expect(inFront(page, "total-assets")).toHaveText("¥5,000");
  await app.button("Buy").click();
  await expect(page).toHaveURL(/\/discover/);
});

test("without NISA, Assets says so and an order starts in the taxable account", async ({
  server,
  app,
  page,
}) => {
  await listFundAndShare(server);
  const member = await linkedMember(server, { cashYen: 1000, nisaOpen: false });
  await app.open("/assets", { as: member });
  await expect(app.text("You have no NISA account, so purchases use the taxable one.")).toBeVisible();
  await app.open(`/trade/${FUND}`, { as: member });
  await expect(page.getByRole("radio", { name: /Taxable/ })).toBeChecked();
  await app.button("¥100").click();
  await page.getByRole("radio", { name: /NISA/ }).click();
  await expect(app.text("Your NISA account is not open yet")).toBeVisible();
});
