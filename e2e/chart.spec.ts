import { readFileSync } from "node:fs";
import { withRequestId } from "../server/test/support/client";
import { hasSharedData, sharedFile } from "../server/test/support/shared-data";
import { addShare, dailyPrices, sendPrice } from "./support/prices";
import { expect, test } from "./support/test";

const SHARE = { name: "Sakura Rail", class: "jp_stock", unitSize: 100 };
const LANDMARKS = {
  "2022-01-11": 1000,
  "2026-01-08": 2500,
  "2026-12-08": 2000,
  "2026-12-15": 3100,
  "2027-01-07": 2750,
};

async function addRailway(server) {
  const closes = dailyPrices(
    "2021-06-01",
    "2027-01-07",
    (day, index) => LANDMARKS[day] ?? 2400 + (index % 40) * 5,
  );
  await server.addInstrument("9001", SHARE, closes);
  await sendPrice(server, "9001", 2800);
}

function chartOn(page) {
  const chart = page.getByTestId("price-chart");
  return {
    slider: chart.getByRole("slider"),
    figure: chart.getByTestId("chart-figure"),
    change: chart.getByTestId("chart-change"),
    caption: chart.getByTestId("chart-caption"),
    dates: chart.getByTestId("chart-dates"),
    line: chart.getByTestId("chart-line-0"),
    legend: chart.getByTestId("chart-legend"),
    sentence: page.getByTestId("plain-sentence"),
    show: (range: string) => chart.getByRole("radio", { name: range }).click(),
  };
}

test("acceptance 5: each range redraws the chart with its own dates", async ({ server, app, page }) => {
  await addRailway(server);
  await app.open("/instrument/9001");
  const chart = chartOn(page);
  const lines = new Set();
  for (const [range, dates] of Object.entries({
    "1D": "Jan 8, 09:00Lunch break15:30",
    "1M": "Dec 8, 2026Jan 8, 2027",
    "3M": "Oct 8, 2026Jan 8, 2027",
    "5Y": "Jan 11, 2022Jan 8, 2027",
    "1Y": "Jan 8, 2026Jan 8, 2027",
  })) {
    await chart.show(range);
    await expect(chart.dates).toHaveText(dates);
    lines.add(await chart.line.getAttribute("d"));
  }
  expect(lines.size).toBe(5);
  await expect(chart.sentence).toHaveText("¥1,000 a year ago would be ¥1,120");
  await expect(page.getByText("High ¥3,100")).toBeVisible();
  await expect(page.getByText("Low ¥2,000")).toBeVisible();
  await app.checkScreen("share");
});

test("scrubbing rewrites the hero by pointer and by keyboard, and the chart holds still", async ({
  server,
  app,
  page,
}) => {
  await addRailway(server);
  await app.open("/instrument/9001");
  const chart = chartOn(page);
  await chart.show("1M");
  await expect(chart.change).toContainText("+¥800 (+40.00%)");
  const box = await chart.slider.boundingBox();

  await page.mouse.move(box.x + 300, box.y + 100);
  await page.mouse.down();
  // 15 December is 7 days into a chart of 31.
  await page.mouse.move(box.x + (370 * 7) / 31, box.y + 100, { steps: 20 });
  await expect(chart.figure).toHaveText("¥3,100");
  await expect(chart.change).toContainText("+¥1,100 (+55.00%)");
  await expect(chart.caption).toHaveText("Dec 15, 2026");
  expect(await chart.slider.boundingBox()).toEqual(box);
  await page.mouse.up();
  await expect(chart.figure).toHaveText("¥2,800");

  await chart.slider.press("ArrowLeft");
  await expect(chart.slider).toHaveAttribute("aria-valuetext", "¥2,750 · Jan 7, 2027");
  await chart.slider.press("Home");
  await expect(chart.figure).toHaveText("¥2,000");
  await chart.slider.press("Escape");
  await expect(chart.figure).toHaveText("¥2,800");
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 640 } });

  test("a sideways drag scrubs, and an upward one scrolls the page", async ({ server, app, page }) => {
    await addRailway(server);
    await app.open("/instrument/9001");
    const chart = chartOn(page);
    await chart.show("1M");
    await expect(app.text("Previous close")).toBeAttached();
    await expect(page.getByText("High ¥3,100", { exact: true })).toBeVisible();
    const { y } = await chart.slider.boundingBox();
    const devtools = await page.context().newCDPSession(page);
    async function drag(stepX: number, stepY: number) {
      for (let step = 0; step <= 10; step++) {
        const touchPoints = [{ x: 302 + step * stepX, y: y + 160 + step * stepY }];
        await devtools.send("Input.dispatchTouchEvent", {
          type: step === 0 ? "touchStart" : "touchMove",
          touchPoints,
        });
      }
    }

    await drag(-30, 0);
    await expect(chart.figure).toHaveText("¥2,000");
    await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await drag(0, -15);
    await expect.poll(async () => (await chart.slider.boundingBox()).y).toBeLessThan(y - 50);
    await expect(chart.figure).toHaveText("¥2,800");
  });
});

test("a share shows the same live price and change on every screen", async ({ server, app, page }) => {
  await addShare(server, "9001", "Sakura Rail", 102);
  const me = await server.newMember();
  await me.put("/favourites/9001", {});
  await app.open("/discover?tab=shares", { as: me });
  const row = page.getByTestId("instrument-9001").filter({ visible: true }).last();
  await expect(row).toContainText("¥102");
  await row.click();
  const chart = chartOn(page);
  await expect(chart.caption).toContainText("Market open");

  // Sent until it shows, since the first may go out before the socket has asked for this code.
  await expect(async () => {
    await sendPrice(server, "9001", 107.1);
    await expect(chart.figure).toHaveText("¥107.1", { timeout: 1000 });
  }).toPass();
  await expect(chart.change).toContainText("+¥5.1 (+5.00%)Today");
  await chart.show("1M");
  await expect(chart.caption).toHaveText("Jan 8 · +¥5.1 (+5.00%) on the day");

  const figures = /¥107\.1.*\+5\.00%/;
  await app.button("Back").click();
  await expect(row).toContainText(figures);
  await app.tab("Home").click();
  await expect(app.button(/^Sakura Rail/)).toContainText(figures);
  await app.button("All charts").click();
  await page.getByRole("radio", { name: "1D" }).click();
  await expect(page.getByTestId("favourite-9001")).toContainText(figures);
});

test("a closed day, a short flat history, no price and an unknown code each say what they are", async ({
  server,
  app,
  page,
}) => {
  await addShare(server, "130A", "Newcomer", 300);
  await server.addInstrument("131A", SHARE);
  await server.moveClock("2027-01-09T12:00:00+09:00");
  await app.open("/instrument/130A");
  const chart = chartOn(page);
  await expect(chart.caption).toHaveText("Market closed · opens Tue, Jan 12 at 09:00");
  await expect(chart.change).toContainText("Thu, Jan 7");
  await chart.show("5Y");
  await expect(chart.sentence).toHaveText("¥1,000 on Jan 6, 2027 would be ¥1,000");
  await expect(chart.line).toHaveAttribute("d", "M0,120L370,120");

  await app.open("/instrument/131A");
  await expect(app.text("No price yet")).toBeVisible();
  await app.open("/instrument/0000");
  await expect(app.text("No share or fund has the code 0000")).toBeVisible();
});

test("a chart that has been seen stays after a restart offline", async ({ server, app, page }) => {
  await addRailway(server);
  await app.open("/instrument/9001");
  await app.saved("/instruments/:code/prices");
  await app.saved("/instruments/:code");
  await app.goOffline();
  await page.reload();
  await expect(app.text(/^Last updated/)).toBeVisible();
  await expect(chartOn(page).figure).toHaveText("¥2,800");
  await expect(chartOn(page).slider).toBeVisible();
});

test.describe("on Toyota's real prices", () => {
  test.skip(!hasSharedData, "../shared/data is absent");
  test.use({ serverOptions: { now: "2021-09-27T10:00:00+09:00" } });

  test("a share held through the split of 2021-09-29 shows no 80% fall", async ({ server, app, page }) => {
    await server.addInstrument("7203", { ...SHARE, name: "トヨタ自動車" });
    await server.operator.post("/operator/instruments/7203/splits", { day: "2021-09-29", ratio: 5 });
    await server.operator.post(
      "/operator/instruments/7203/prices",
      readFileSync(sharedFile("prices/7203-unadjusted.csv")),
    );
    const me = await server.newMember({ cashYen: 20_000 });
    await me.post("/orders", withRequestId({ code: "7203", side: "buy", account: "taxable", quantity: 1 }));
    await server.moveClock("2021-09-29T16:00:00+09:00");

    await app.open("/instrument/7203", { as: me });
    const chart = chartOn(page);
    // It closed at 2,073, after 10,385 ÷ 5 = 2,077. The buy was at 10,330, which is 2,066 a share now.
    await expect(chart.change).toContainText("−¥4 (−0.19%)");
    await chart.show("1M");
    await expect(page.getByText("High ¥2,077", { exact: true })).toBeVisible();
    await expect(chart.legend).toHaveText("You boughtYour average cost ¥2,066");
    await expect(app.text("5 shares")).toBeAttached();
    await expect(page.getByTestId("holding-gain")).toContainText("+¥35 (+0.34%)");
    await app.checkScreen("toyota");
  });
});
