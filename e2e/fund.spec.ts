import { withRequestId } from "../server/test/support/client";
import { dailyPrices } from "./support/prices";
import { expect, test } from "./support/test";

const FUND = {
  name: "World Shares",
  description: "About 2,700 companies in 47 countries.",
  region: "world",
  assetKind: "shares",
  riskLevel: 4,
  trustFeePct: 0.05775,
  tsumitate: true,
  priceLag: 0,
  settlementLag: 3,
  closedDays: ["2027-01-18"],
  prospectus: "This fund follows a world index.",
};

/** ¥10,000 throughout, but for a halving on 15 January 2026 and ¥12,500 from the last day. */
function addFund(server) {
  const navOn = (day) => (day === "2026-01-15" ? 5000 : day >= "2027-01-07" ? 12_500 : 10_000);
  return server.addInstrument("WORLD", FUND, dailyPrices("2025-01-06", "2027-03-31", navOn));
}

test("a fund says what it holds, risks and costs, and has no 1D", async ({ server, app, page }) => {
  await addFund(server);
  await app.open("/instrument/WORLD");
  for (const words of [
    FUND.description,
    "Level 4 of 5",
    "From Jan 14, 2026 to Jan 15, 2026, ¥1,000 would have become ¥500. A larger fall is possible.",
    "¥6 a year on ¥10,000",
    "Jan 18, 2027",
  ])
    await expect(app.text(words)).toBeAttached();
  await expect(page.getByTestId("price-chart").getByRole("radio")).toHaveText(["1M", "3M", "1Y", "5Y"]);
  await app.checkScreen("fund");
  await app.button(/^Prospectus/).click();
  await expect(app.text(FUND.prospectus)).toBeVisible();
  await app.checkScreen("prospectus");
});

test("what-if shows the worst moment beside the end, and starts that plan", async ({ server, app, page }) => {
  await addFund(server);
  await app.open("/instrument/WORLD", { as: await server.newMember({ cashYen: 1000 }) });
  await expect(app.text(/^This fund's history begins on Jan \d, 2025/)).toBeAttached();
  await page.getByRole("radio", { name: "1 year ago" }).click();

  // Four runs at 10,000 (8, 9, 13 and 14 January) buy 400 units and one at 5,000 buys 200: ¥300 for ¥500.
  const moments = page.getByTestId("what-if-moment");
  await expect(moments.first()).toContainText("On Jan 15, 2026, ¥500 paid in was worth ¥300");
  await expect(moments.first()).toContainText("−40.00%");
  const { totalInvestedYen, valueYen } = await server.visitor.get("/instruments/WORLD/whatif?years=1");
  await expect(moments.last()).toContainText(
    `¥${totalInvestedYen.toLocaleString("en")} paid in was worth ¥${valueYen.toLocaleString("en")}`,
  );

  await page.getByRole("radio", { name: "¥10,000 a month" }).click();
  await app.button("Start at ¥10,000 a month").click();
  await expect(page).toHaveURL(/plan\/new\?code=WORLD&amountYen=10000&frequency=monthly$/);
});

test("a saver sees their buys, holding and plan, and chooses what distributions do", async ({
  server,
  app,
  page,
}) => {
  await addFund(server);
  const me = await server.newMember({ cashYen: 10_000 });
  await me.post(
    "/plans",
    withRequestId({
      fundCode: "WORLD",
      amountYen: 100,
      frequency: "daily",
      account: "nisa",
      acceptProspectus: true,
    }),
  );
  await server.moveClock("2027-02-09T22:00:00+09:00");
  await app.open("/instrument/WORLD", { as: me });

  // 21 business days from 12 January, less the fund's closed day, at 80 units each.
  await expect(app.text("1,600 units")).toBeAttached();
  await expect(page.getByTestId("holding-value")).toContainText("¥2,000");
  await expect(page.getByTestId("price-chart").getByTestId("chart-legend")).toHaveText(
    "You boughtYour average cost ¥12,500",
  );
  await page.getByTestId("price-chart").getByRole("slider").press("End");
  await expect(app.text("Feb 9, 2027 · you bought")).toBeVisible();

  const reinvests = async () => (await me.get("/assets")).holdings[0].reinvest;
  const before = await reinvests();
  await page.getByRole("switch", { name: /^Reinvest/ }).click();
  await expect.poll(reinvests).toBe(!before);
  await app.checkScreen("fund-held");
});
