import { addWorldFund, newSaver } from "./support/plans";
import { expect, test } from "./support/test";

test("running out of cash is warned of, explained, and mended with one tap", async ({
  server,
  app,
  page,
}) => {
  await addWorldFund(server);
  // ¥500 covers the runs of 12, 13, 14, 15 and 18 January.
  const me = await newSaver(server, 500);
  await app.open("/plans", { as: me });
  const warning = page.getByTestId("cash-warning").filter({ visible: true });
  await expect(app.text("Cash runs out on Tue, Jan 19")).toBeVisible();
  await expect(warning).toHaveCount(0);

  await server.moveClock("2027-01-14T09:00:00+09:00");
  await expect(warning).toContainText("Cash runs out on Tue, Jan 19");

  await server.moveClock("2027-01-20T09:00:00+09:00");
  await expect(page.getByTestId("plan-card")).toHaveText(/Active.*The last run failed.*not enough cash/s);
  await app.checkScreen("plans-failed");

  await app.tab("Home").click();
  await expect(page.getByTestId("plan-failures")).toContainText("There was not enough cash");
  await app.button("Inbox, 3 unread").click();
  await expect(page.getByTestId("notice")).toHaveText([
    /A plan run failed.*New/s,
    /Cash runs out on Tue, Jan 19.*New/s,
    /Bought for ¥100.*New/s,
  ]);
  await app.checkScreen("inbox");
  await page.getByTestId("notice").first().click();
  await expect(page.getByTestId("day-story")).toContainText("No money was taken");

  // 21 January to 20 February has 21 business days.
  await app.button("Deposit ¥2,100").dblclick();
  await expect(page.getByTestId("plan-failure")).toContainText("You have enough cash for the next run.");
  await expect(warning).toHaveCount(0);
  expect((await me.get("/assets")).buyingPowerYen).toBe(2100);

  await server.moveClock("2027-01-22T22:00:00+09:00");
  await expect(page.getByTestId("plan-failure")).toHaveCount(0);
  await expect(page.getByTestId("calendar-tally")).toHaveText(/Bought 6Ordered 1.*Failed 2/);
  await app.button("Back").click();
  await app.button("Back").click();
  await expect(app.button("Inbox")).toBeVisible();
});

test.describe("in December 2024", () => {
  test.use({ serverOptions: { now: "2024-12-13T10:00:00+09:00" } });
  test.beforeEach(({ server }) => addWorldFund(server, { from: "2024-12-02", to: "2025-01-31" }));

  test("the run that first uses next year's NISA is foretold, and then explained", async ({
    server,
    app,
    page,
  }) => {
    const me = await newSaver(server, 100_000);
    await app.open("/plans", { as: me });
    await expect(app.text("Runs from Tue, Dec 24 use 2025's NISA")).toBeVisible();
    await expect(app.text(/NISA counts a purchase when it settles/)).toBeVisible();
    await page.getByTestId("plan-card").click();
    const story = page.getByTestId("day-story");
    await page.getByRole("radio", { name: "Tue, Dec 24, Scheduled" }).click();
    await expect(story).toContainText("It settles in the new year, so it uses your 2025 NISA allowance.");
    await page.getByRole("radio", { name: "Mon, Dec 23, Scheduled" }).click();
    await expect(story).not.toContainText("2025");
    await app.button("Back").click();

    await server.moveClock("2024-12-25T22:00:00+09:00");
    await expect(app.text("Runs now use 2025's NISA")).toBeVisible();
    await page.getByTestId("plan-card").click();
    await page.getByRole("radio", { name: "Tue, Dec 24, Bought" }).click();
    await expect(story).toContainText("It settles in the new year, so it uses your 2025 NISA allowance.");
    await page.getByRole("radio", { name: "Mon, Dec 23, Bought" }).click();
    await expect(story).toContainText("Mon, Dec 23");
    await expect(story).not.toContainText("2025");
  });

  test("a frame that would fill early offers the amount that fills it exactly", async ({
    server,
    app,
    page,
  }) => {
    // Six runs, 16 to 23 December, settle in 2024. At ¥300,000 only four fit in ¥1,200,000.
    const me = await newSaver(server, 5_000_000, { amountYen: 300_000 });
    await app.open("/plans", { as: me });
    await expect(app.text("NISA tsumitate fills on Fri, Dec 20")).toBeVisible();
    await app.text(/¥200,000 every business day in World Shares would fill it/).scrollIntoViewIfNeeded();
    await app.checkScreen("plans-look-ahead");
    await app.button("Review this amount").click();
    await app.button("Review changes").click();
    await app.button("Save changes").click();
    await expect(page.getByTestId("plan-card")).toContainText("¥200,000 every business day");

    await server.moveClock("2024-12-23T09:00:00+09:00");
    expect((await me.get("/assets")).nisa).toContainEqual(
      expect.objectContaining({ frame: "tsumitate", year: 2024, usedYen: 1_200_000 }),
    );
    expect((await me.plan()).warning).toBeNull();
  });
});
