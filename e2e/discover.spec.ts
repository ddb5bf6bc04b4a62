import { addShare, dailyPrices, sendPrice } from "./support/prices";
import { expect, expectNothingCutOff, test } from "./support/test";

const LONGEST_LISTED_NAME =
  "ＮＥＸＴ　ＦＵＮＤＳ　新興国債券・Ｊ．Ｐ．モルガン・エマージング・マーケット・ボンド・インデックス・プラス（為替ヘッジなし）連動型上場投信";

/** The list recycles its rows, so their order on screen is not their order in the page. */
function listedCodes(page) {
  return page.locator("[data-testid^=instrument-]").evaluateAll((rows) =>
    rows
      .filter((row) => row.checkVisibility() && !row.closest("[aria-hidden=true]"))
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((row) => row.dataset.testid.replace("instrument-", "")),
  );
}

async function addShares(server) {
  await addShare(server, "9201", "日本航空", 2600, { categories: ["travel"] });
  await addShare(server, "9603", "エイチ・アイ・エス", 480, { categories: ["travel", "services"] });
  await addShare(server, "7974", "任天堂", 9000, { categories: ["games"] });
  await addShare(server, "7203", "トヨタ自動車", 900, { categories: ["cars"] });
}

async function addFunds(server) {
  const navs = (from, growth) =>
    dailyPrices(from, "2027-01-07", (day) => (day === "2027-01-07" ? 10_000 + growth : 10_000));
  const shares = { assetKind: "shares", riskLevel: 4 };
  await server.addInstrument(
    "WORLD",
    { ...shares, name: "World", region: "world", tsumitate: true, trustFeePct: 0.05775 },
    navs("2025-06-02", 1200),
  );
  await server.addInstrument(
    "US",
    { ...shares, name: "America", region: "us", trustFeePct: 0.8 },
    navs("2026-11-02", -500),
  );
  await server.addInstrument(
    "BOND",
    { name: "Bonds", region: "japan", assetKind: "bonds", riskLevel: 1, trustFeePct: 0.132 },
    navs("2025-06-02", 10),
  );
  await server.addInstrument(
    "GOLD",
    { name: "Bullion", assetKind: "gold", riskLevel: 3, trustFeePct: 0.4 },
    navs("2025-06-02", 0),
  );
}

test("acceptance 7: Travel lists only shares tagged travel", async ({ server, app, page }) => {
  await addShares(server);
  await app.open("/discover");
  await app.tab("Shares").click();
  await expect.poll(() => listedCodes(page)).toHaveLength(4);
  await page.getByRole("radio", { name: "Travel" }).click();
  await expect.poll(async () => (await listedCodes(page)).sort()).toEqual(["9201", "9603"]);
  await app.checkScreen("discover-travel");

  await page.getByRole("checkbox", { name: "Under ¥500" }).click();
  await expect.poll(() => listedCodes(page)).toEqual(["9603"]);
  await page.getByRole("radio", { name: "Games & Entertainment" }).click();
  await app.button("Clear filters").click();
  await expect.poll(() => listedCodes(page)).toHaveLength(4);
});

test("rankings follow real moves, and an empty one says so", async ({ server, app, page }) => {
  await addShares(server);
  for (const [code, price] of [
    ["9201", 2626],
    ["7203", 990],
    ["7974", 8000],
  ] as const)
    await sendPrice(server, code, price);
  await app.open("/discover?tab=shares");
  await page.getByRole("radio", { name: "Risers" }).click();
  await expect.poll(() => listedCodes(page)).toEqual(["7203", "9201"]);
  await page.getByRole("radio", { name: "Most bought" }).click();
  await expect(app.text("This ranking is empty for now")).toBeVisible();
});

test("search leaves composing text alone, and finds a share from the Funds tab", async ({
  server,
  app,
  page,
}) => {
  await addShares(server);
  await addFunds(server);
  await app.open("/discover");
  const field = page.getByRole("searchbox");
  await field.focus();
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    keyboard.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose("とよ");
  await expect(app.text("No funds match, but these shares do")).toBeVisible();
  await compose("とよた");
  await keyboard.send("Input.insertText", { text: "トヨタ" });
  await expect(field).toHaveValue("トヨタ");

  await app.tab("Shares 1").click();
  await expect.poll(() => listedCodes(page)).toEqual(["7203"]);
  await field.fill("x".repeat(500));
  await expect(app.text("Nothing matches")).toBeVisible();
});

test("the list pages to its end", async ({ server, app, page }) => {
  for (let number = 1; number <= 65; number++)
    await addShare(server, `${1000 + number}`, `Share ${number}`, number);
  await app.open("/discover?tab=shares");
  await page.getByRole("radio", { name: "Lowest price" }).click();
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.text("Share 65")).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("funds are sorted and filtered", async ({ server, app, page }) => {
  await addFunds(server);
  await app.open("/discover");
  await page.getByRole("radio", { name: "Lowest fee" }).click();
  await expect.poll(() => listedCodes(page)).toEqual(["WORLD", "BOND", "GOLD", "US"]);
  await app.button("Filters").click();
  await page.getByRole("radio", { name: "Up to 0.2%" }).click();
  await expect(app.button("Show 2 funds")).toBeVisible();
  await app.checkScreen("fund-filters");
  await page.getByRole("radio", { name: "Tsumitate frame" }).click();
  await app.button("Show 1 fund").click();
  await expect(app.button("Filters · 2")).toBeVisible();
  await expect.poll(() => listedCodes(page)).toEqual(["WORLD"]);
});

test("up to three funds are compared from the first day that they share", async ({ server, app, page }) => {
  await addFunds(server);
  await app.open("/discover");
  await app.button("Compare").click();
  for (const name of [/^World/, /^America/, /^Bonds/, /^Bullion/])
    await page.getByRole("checkbox", { name }).click();
  await expect(app.text("Three at most; take one off first")).toBeVisible();
  await app.button("Compare 3 funds").click();

  const chart = page.getByTestId("compare-chart");
  await expect(chart.getByTestId("chart-dates")).toHaveText("Nov 2, 2026Jan 7, 2027");
  await expect(chart.getByRole("slider")).toHaveAttribute(
    "aria-valuetext",
    "Jan 7, 2027 · World +12.00% · America −5.00% · Bonds +0.10%",
  );
  const patterns = await chart
    .locator("[data-testid^=chart-line-]")
    .evaluateAll((lines) => lines.map((line) => line.getAttribute("stroke-dasharray")));
  expect(new Set(patterns).size).toBe(3);
  await app.checkScreen("compare");
});

test("a visitor who taps Buy is invited to get an account", async ({ server, app }) => {
  await addShares(server);
  await app.open("/discover?tab=shares");
  await app.button(/^任天堂/).click();
  await app.button("Buy").click();
  await expect(app.button("Open account")).toBeVisible();
  await expect(app.button("Link existing account")).toBeVisible();
});

for (const language of ["en", "ja"] as const) {
  test(`nothing is cut off at 320 wide and 200% text with the longest listed name (${language})`, async ({
    server,
    app,
    page,
  }) => {
    await addShare(server, "2519", LONGEST_LISTED_NAME, 1_234_567.5);
    await addFunds(server);
    const me = await server.newMember({ cashYen: 1_234_567_890 });
    await me.put("/favourites/2519", {});
    await page.setViewportSize({ width: 320, height: 568 });
    for (const path of [
      "/discover?tab=shares",
      "/instrument/2519",
      "/instrument/WORLD",
      "/favourites",
      "/alerts",
      "/compare?codes=WORLD,US",
    ]) {
      await app.open(path, { as: me, language, textScale: 2 });
      await expect(app.text(path.includes("WORLD") ? "World" : /モルガン/).first()).toBeAttached();
      if (path === "/instrument/WORLD") await expect(page.getByTestId("what-if-moment")).toHaveCount(2);
      await app.settle();
      await expectNothingCutOff(page);
    }
  });
}

test("the list keeps its tab, and its size while another screen covers it", async ({ server, app, page }) => {
  for (let code = 1001; code <= 1030; code++) await addShare(server, String(code), `Company ${code}`, 300);
  await app.open("/discover?tab=shares", { as: await server.newMember() });
  const firstRow = app.button(/Company 1001/);
  await expect(firstRow).toBeVisible();
  await app.tab("Home").click();
  await app.button("Settings").click();
  await expect(page.getByRole("radio", { name: "English" })).toBeVisible();
  expect(await page.getByTestId("instrument-1001").evaluate((row) => row.clientHeight)).toBeGreaterThan(0);
  await expect(page.getByTestId("instrument-1001")).toBeHidden();
  await app.button("Back").click();
  await app.tab("Discover").click();
  await expect(firstRow).toBeVisible();
});
