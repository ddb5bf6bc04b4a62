import { addWorldFund } from "./support/plans";
import { expect, test } from "./support/test";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const runDates = (page) =>
  page.getByRole("listitem").evaluateAll((items) => items.map((item) => item.ariaLabel));

async function confirm({ app, page }) {
  await app.button("Review plan").click();
  await page.getByRole("checkbox", { name: /prospectus/ }).click();
  await app.button("Confirm plan").click();
  await expect(app.text("Your plan is set")).toBeVisible();
}

test.beforeEach(({ server }) => addWorldFund(server, { from: "2025-12-01" }));

test("acceptance 3: a daily ¥100 NISA plan takes four taps and is active from the next business day", async ({
  server,
  app,
  page,
}) => {
  const me = await server.newMember({ cashYen: 10_000 });
  await app.open("/instrument/WORLD", { as: me });
  await page.evaluate(() =>
    addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true),
  );

  await app.button("Start a plan").first().click();
  // Made on Friday 8 January; Monday the 11th is Coming of Age Day.
  await expect.poll(() => runDates(page)).toEqual([12, 13, 14, 15, 18].map((day) => `Jan ${day}, 2027`));
  await expect(app.text("Uses NISA tsumitate. ¥1,200,000 is left for 2027.")).toBeVisible();
  await app.checkScreen("plan-new");
  await app.button("Review plan").click();
  await expect(app.button("Confirm plan")).toBeDisabled();
  await app.checkScreen("plan-confirm");
  await page.getByRole("checkbox", { name: /prospectus/ }).click();
  await app.button("Confirm plan").click();

  await expect(app.text("Your plan is set")).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(4);
  await app.checkScreen("plan-set");
  await app.button("Back").click();
  await expect(page.getByTestId("plan-card")).toHaveText(
    /¥100 every business day.*ActiveNISA tsumitateNext runTue, Jan 12Total invested¥0Runs0/,
  );
  expect((await me.get("/plans")).items).toMatchObject([
    { status: "active", account: "nisa", nextRun: "2027-01-12" },
  ]);
});

test("with no plans, the tab leads through a choice of fund to a weekly plan with a start date", async ({
  server,
  app,
  page,
}) => {
  const me = await server.newMember({ cashYen: 100 });
  await app.open("/plans", { as: me });
  await expect(app.text("A little, every day")).toBeVisible();
  await app.checkScreen("plans-empty");
  await app.button("Start a plan").click();
  await app.button(/World Shares/).click();

  await radio(page, "Weekly").click();
  await radio(page, "Thu").click();
  await app.button("¥500").click();
  await page.getByRole("radio", { name: /Taxable/ }).click();
  await app.button(/As soon as possible/).click();
  await expect(radio(page, "Jan 8, 2027")).toBeDisabled();
  await app.button("Next month").click();
  await radio(page, "Feb 1, 2027").click();

  // Thursday 11 February is a holiday, so that run moves to the Friday.
  await expect
    .poll(() => runDates(page))
    .toEqual(["Feb 4", "Feb 12", "Feb 18", "Feb 25", "Mar 4"].map((day) => `${day}, 2027`));
  await expect(app.text(/You have ¥100, and Thu, Feb 4 needs ¥500/)).toBeVisible();
  await app.checkScreen("plan-weekly");
  await confirm({ app, page });
  expect((await me.get("/plans")).items).toMatchObject([
    { frequency: "weekly", dayOfWeek: 4, amountYen: 500, account: "taxable", nextRun: "2027-02-04" },
  ]);
});

test.describe("in January 2026", () => {
  test.use({ serverOptions: { now: "2026-01-09T10:00:00+09:00" } });

  test("a month-end plan takes a goal, bonus months, a step-up and overflow, typed as people type", async ({
    server,
    app,
    page,
  }) => {
    const me = await server.newMember({ cashYen: 100_000 });
    await app.open("/plan/new?code=WORLD", { as: me });
    await radio(page, "Monthly").click();
    await app.button("¥10,000").click();
    await app.button(/Day of the month/).click();
    await app.checkScreen("plan-day-of-month");
    await radio(page, "Month end").click();
    await expect
      .poll(() => runDates(page))
      .toEqual(["Feb 2", "Mar 2", "Mar 31", "Apr 30", "Jun 1"].map((day) => `${day}, 2026`));
    await expect(page.getByTestId("yearly-cost")).toHaveText("¥120,000");

    await app.button(/More options/).click();
    for (const name of [/^Goal/, /^Bonus months/, /^Yearly step-up/])
      await page.getByRole("switch", { name }).click();
    await app.field("Goal name").fill("沖縄旅行");
    await app.field("Goal amount (yen)").fill("9万");
    await app.field("Extra amount (yen)").fill("３０，０００円");
    await app.field("Increase each year (yen)").fill("1,000");
    await page.getByRole("radio", { name: /Use NISA growth/ }).click();

    // 12 × 10,000 + 2 × 30,000. June's run is the sixth: 6 × 10,000 + 30,000 meets the goal.
    await expect(page.getByTestId("yearly-cost")).toHaveText("¥180,000");
    await expect(page.getByTestId("monthly-cost")).toHaveText("¥15,000");
    await expect(app.text("Payments alone reach it on Jun 30, 2026.")).toBeVisible();
    await app.checkScreen("plan-options");
    await confirm({ app, page });
    await expect(page.getByTestId("plan-goal")).toContainText("沖縄旅行¥0 of ¥90,000 paid in");
    expect((await me.get("/plans")).items).toMatchObject([
      {
        dayOfMonth: 31,
        bonus: { months: [6, 12], amountYen: 30_000 },
        stepUpYen: 1000,
        overflow: "growth",
        goal: { name: "沖縄旅行", targetYen: 90_000 },
      },
    ]);
  });
});

test("bad amounts say why, make no plan, and are not lost without a question", async ({
  server,
  app,
  page,
}) => {
  const me = await server.newMember({ cashYen: 10_000 });
  await app.open("/instrument/WORLD", { as: me });
  await app.button("Start a plan").first().click();

  async function keyIn(digits: string) {
    await app.button("Other").click();
    await app.button(/^Delete/).click({ delay: 700 });
    for (const digit of digits) await app.button(digit).click();
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  for (const [digits, message] of [
    ["99", "Minimum 100 yen"],
    ["0", "Minimum 100 yen"],
    ["1200001", "Exceeds NISA allowance"],
  ]) {
    await keyIn(digits);
    await expect(app.text(message).last()).toBeVisible();
    await expect(app.button("Review plan")).toBeDisabled();
  }
  await keyIn("300");

  await app.button(/More options/).click();
  await page.getByRole("switch", { name: /^Goal/ }).click();
  await app.field("Goal name").fill("A bicycle");
  for (const [typed, message] of [
    ["100.5", "Enter a whole number of yen"],
    ["99", "Minimum 100 yen"],
    ["1000000000000000", "The most at one time is 10,000,000,000 yen"],
  ]) {
    await app.field("Goal amount (yen)").fill(typed);
    await app.button("Review plan").click();
    await expect(app.text(message)).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }

  await app.button("Back").click();
  await app.button("Keep editing").click();
  await expect(app.field("Goal name")).toHaveValue("A bicycle");
  await app.button("Back").click();
  await app.button("Discard").click();
  await expect(page).toHaveURL(/instrument\/WORLD/);
  expect((await me.get("/plans")).items).toEqual([]);
});

test("a start date that has passed while the form was open is refused", async ({ server, app, page }) => {
  await app.open("/plan/new?code=WORLD", { as: await server.newMember({ cashYen: 10_000 }) });
  await app.button(/As soon as possible/).click();
  await radio(page, "Jan 12, 2027").click();
  await server.moveClock("2027-01-13T10:00:00+09:00");
  await expect(app.text("A plan can start tomorrow at the earliest")).toBeVisible();
  await expect(app.button("Review plan")).toBeDisabled();
  await app.button("Start as soon as possible").click();
  await expect(app.button("Review plan")).toBeEnabled();
});

test("a plan whose reply was lost is made once, even across a restart", async ({ server, app, page }) => {
  const me = await server.newMember({ cashYen: 10_000 });
  await app.open("/plan/new?code=WORLD", { as: me });
  await app.button("Review plan").click();
  await page.getByRole("checkbox", { name: /prospectus/ }).click();
  await page.route(`${server.url}/plans`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.button("Confirm plan").click();
  await expect(app.text("We could not confirm this")).toBeVisible();

  await page.reload();
  await app.button("Retry").click();
  await expect(app.text("Your plan is set")).toBeVisible();
  expect((await me.get("/plans")).items).toHaveLength(1);
});

test("set-up warns of an amount that would fill the frame, until an overflow is chosen", async ({
  server,
  app,
  page,
}) => {
  await app.open("/plan/new?code=WORLD&amountYen=300000", {
    as: await server.newMember({ cashYen: 5_000_000 }),
  });
  // Four runs, 12 to 15 January, use all of ¥1,200,000.
  const warning = app.text("NISA tsumitate would fill on Mon, Jan 18");
  await expect(warning).toBeVisible();
  await app.button(/More options/).click();
  await page.getByRole("radio", { name: /Use the taxable account/ }).click();
  await expect(warning).toHaveCount(0);
});
