import { expect, test } from "./support/test";
import { FUND, keyIn, listFundAndShare, ordersOf } from "./support/trading";

async function review({ server, app, page }) {
  await listFundAndShare(server);
  const member = await server.newMember({ cashYen: 10_000 });
  await app.open(`/trade/${FUND}`, { as: member });
  await keyIn(page, "100");
  await app.button("Review order").click();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("checkbox").click();
  await app.settle();
  return { member, sheet, title: sheet.getByRole("heading").first() };
}

test("a sheet follows a drag, comes back from a short one, and presses nothing under it", async ({
  server,
  app,
  page,
}) => {
  const { member, sheet, title } = await review({ server, app, page });
  const titleY = async () => (await title.boundingBox()).y;
  const restingY = await titleY();
  const confirm = await sheet.getByRole("button").last().boundingBox();

  await page.mouse.move(200, confirm.y + 5);
  await page.mouse.down();
  await page.mouse.move(200, confirm.y + 45, { steps: 5 });
  await expect.poll(titleY).toBe(restingY + 30);
  await page.mouse.up();
  await expect.poll(titleY).toBe(restingY);

  await page.mouse.move(200, restingY);
  await page.mouse.down();
  await page.mouse.move(200, restingY + 150, { steps: 5 });
  await page.mouse.up();
  await expect(sheet).toHaveCount(0);
  expect(await ordersOf(member)).toEqual([]);
});

test.describe("on a short touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 480 } });

  test("a long sheet scrolls to its top before a drag closes it", async ({ server, app, page }) => {
    const { sheet, title } = await review({ server, app, page });
    const devtools = await page.context().newCDPSession(page);
    async function dragDown() {
      for (let step = 0; step <= 10; step++) {
        const touchPoints = [{ x: 200, y: 100 + step * 35 }];
        await devtools.send("Input.dispatchTouchEvent", {
          type: step ? "touchMove" : "touchStart",
          touchPoints,
        });
      }
      await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
      await app.settle();
    }

    await expect(title).not.toBeInViewport();
    await dragDown();
    await expect(title).toBeInViewport();
    await dragDown();
    await expect(sheet).toHaveCount(0);
  });
});
