import { readFileSync } from "node:fs";
import { hasSharedData, sharedFile } from "../server/test/support/shared-data";
import { addWorldFund, newSaver } from "./support/plans";
import { expect, test } from "./support/test";

const calendarDay = (page, name) => page.getByRole("radio", { name, exact: true });

test("every scheduled day says what happened, and opens its order", async ({ server, app, page }) => {
  await addWorldFund(server, {
    navOn: (day) => (day < "2027-01-21" ? 10_000 : 11_000),
    closedDays: ["2027-01-18"],
  });
  const me = await newSaver(server, 10_000, { goal: { name: "A bicycle", targetYen: 1000 } });
  await server.moveClock("2027-01-21T22:00:00+09:00");
  await app.open(me.planPath, { as: me });

  // Five runs priced at 10,000 buy 100 units each, and one at 11,000 buys 91: 591 units, worth ¥650.
  await expect(page.getByTestId("chart-figure")).toHaveText("¥650");
  await expect(page.getByTestId("chart-change")).toContainText("+¥50 (+8.33%)");
  await expect(page.getByTestId("plan-units")).toContainText("591");
  await expect(page.getByTestId("plan-goal")).toContainText(
    "¥600 of ¥1,000 paid inPayments alone reach it on Jan 26, 2027",
  );
  await expect(page.getByTestId("plan-status")).toContainText("¥100 is waiting for its price");
  await app.checkScreen("plan-detail");

  await page.getByRole("slider").press("Home");
  await expect(page.getByTestId("chart-caption")).toContainText("Jan 13, 2027");
  await expect(page.getByTestId("chart-figure")).toHaveText("¥100");

  for (const [day, story] of [
    ["Mon, Jan 11, Closed", "Japan's markets are closed on this day."],
    ["Mon, Jan 18, Skipped", "The fund takes no orders on this day"],
    ["Thu, Jan 21, Ordered", "An order for ¥100 is placed."],
    ["Fri, Jan 22, Scheduled", "An order for ¥100 goes in at 08:00."],
    ["Wed, Jan 20, Bought", "¥100 bought 91 units, at a NAV of ¥11,000."],
  ]) {
    await calendarDay(page, day).click();
    await expect(page.getByTestId("day-story")).toContainText(story);
  }
  await app.checkScreen("plan-calendar");
  await app.button("View order").click();
  await expect(page).toHaveURL(/\/order\//);
});

test("a plan is skipped, paused, resumed, edited and cancelled", async ({ server, app, page }) => {
  await addWorldFund(server);
  const me = await newSaver(server, 100_000);
  await app.open("/plans", { as: me });
  await page.getByTestId("plan-card").click();
  const status = page.getByTestId("plan-status");

  await app.button("Skip next").click();
  await expect(status).toHaveText(/The run on Tue, Jan 12 is skipped.*Next run on Wed, Jan 13/);
  await expect(calendarDay(page, "Tue, Jan 12, Skipped")).toBeVisible();
  await app.button("Undo skip").click();
  await expect(status).toContainText("Next run on Tue, Jan 12");

  await app.button("Pause").click();
  await app.button("Pause plan").click();
  await expect(status).toContainText("Nothing is bought while it is paused");
  expect(await me.plan()).toMatchObject({ status: "paused", nextRun: null });
  await app.button("Resume").click();
  await expect(status).toContainText("Next run on Tue, Jan 12");

  await app.button("Pause").click();
  await page.getByRole("radio", { name: /Until a date/ }).click();
  await app.checkScreen("plan-pause");
  await app.button("Pause plan").click();
  await expect(status).toHaveText(/Paused until Mon, Feb 8.*Next run on Mon, Feb 8/);
  await server.moveClock("2027-02-08T09:00:00+09:00");
  await expect(calendarDay(page, "Fri, Feb 5, Skipped")).toBeVisible();
  await expect(calendarDay(page, "Mon, Feb 8, Ordered")).toBeVisible();

  await app.button("Edit").click();
  await expect(app.button("Review changes")).toBeDisabled();
  await page.getByRole("radio", { name: "Monthly" }).click();
  await app.button("¥5,000").click();
  await app.button("Review changes").click();
  await app.button("Save changes").click();
  await expect(status).toContainText("Next run on Mon, Mar 1¥5,000");
  expect((await me.get("/orders")).items).toMatchObject([{ amountYen: 100 }]);

  await app.button("Cancel plan").click();
  await app.button("Keep plan").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect((await me.plan()).status).toBe("active");
  await app.button("Cancel plan").click();
  await page.getByRole("dialog").getByRole("button", { name: "Cancel plan" }).click();
  await expect(status).toContainText("This plan has ended");
  await expect(app.button("Resume")).toHaveCount(0);
  await app.button("Back").click();
  await expect(app.text("Ended plans")).toBeVisible();
});

test("offline, a plan is shown as last seen and cannot be changed", async ({ server, app, page }) => {
  await addWorldFund(server);
  const me = await newSaver(server, 10_000);
  await app.open(me.planPath, { as: me });
  await app.saved("/plans/:id");
  await app.goOffline();
  await page.reload();
  await expect(page.getByTestId("plan-status")).toContainText("Next run on Tue, Jan 12");
  await expect(app.text(/Last updated/).first()).toBeVisible();
  await expect(app.button("Pause")).toBeDisabled();
  await app.goOnline();
  await page.reload();
  await app.button("Memo").click();
  await expect(page).toHaveURL(/\/compose\?kind=memo&planId=/);
});

test.describe("on real NAVs", () => {
  test.skip(!hasSharedData, "../shared/data is absent");
  test.use({ serverOptions: { now: "2020-01-03T10:00:00+09:00" } });

  test("five years of ¥100 a day in all-country are ¥122,200 paid in, worth ¥211,336", async ({
    server,
    app,
    page,
  }) => {
    test.slow();
    await server.addInstrument("WORLD", { name: "All Country", priceLag: 1, tsumitate: true });
    await server.operator.post(
      "/operator/instruments/WORLD/prices",
      readFileSync(sharedFile("nav/all-country.csv")),
    );
    const me = await newSaver(server, 200_000);
    await server.moveClock("2024-12-30T22:00:00+09:00");

    await app.open("/plans", { as: me });
    await expect(page.getByTestId("plans-value")).toHaveText("¥211,336");
    await page.getByTestId("plan-card").click();
    await expect(page.getByTestId("chart-figure")).toHaveText("¥211,336");
    await expect(app.text("¥122,200 paid in over 1,222 runs")).toBeVisible();
    await expect(page.getByTestId("plan-units")).toContainText("76,333");
    await app.checkScreen("plan-five-years");
  });
});

test("with an expired link a plan can be read, and asks for a re-link before any change", async ({
  server,
  app,
}) => {
  await addWorldFund(server);
  const me = await newSaver(server, 10_000);
  await server.operator.post(`/operator/members/${me.userId}/expire-link`);
  await app.open(me.planPath, { as: me });
  await expect(app.text(/Plans cannot run or be changed until you link again/)).toBeVisible();
  await expect(app.button("Skip next")).toBeDisabled();
  await app.open("/plan/new?code=WORLD", { as: me });
  await expect(app.button("Re-link account")).toBeVisible();
});

test("a plan says what its figures leave out, and selling says that it goes on", async ({
  server,
  app,
  page,
}) => {
  await addWorldFund(server);
  await server.operator.post("/operator/instruments/WORLD/distributions", {
    day: "2027-01-19",
    yenPer10000Units: 500,
  });
  const me = await newSaver(server, 10_000);
  await server.moveClock("2027-01-20T10:00:00+09:00");
  await app.open("/trade/WORLD?side=sell", { as: me });
  await page.getByRole("radio", { name: "All", exact: true }).click();
  await app.button("Review order").click();
  await expect(app.text(/^Selling does not stop your plan/)).toBeVisible();
  await app.checkScreen("sell-with-plan");
  await app.button("Place sell order").click();
  await expect(app.text("Order received")).toBeVisible();

  await server.moveClock("2027-01-22T10:00:00+09:00");
  await app.open(me.planPath, { as: me });
  await expect(page.getByTestId("figures-note")).toContainText(/since sold.*Distributions are not counted/s);
  await app.checkScreen("plan-left-out");
});
