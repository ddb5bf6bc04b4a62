import { withRequestId } from "../server/test/support/client";
import { expect, test } from "./support/test";

const isAssets = (address: URL) => address.pathname === "/assets";

test("acceptance 10: offline, Assets shows cached values with their time, and Buy says so, also after a restart", async ({
  server,
  app,
  page,
}) => {
  const member = await server.newMember({ cashYen: 12_345 });
  await app.open("/assets", { as: member });
  await app.saved("/assets");
  await app.goOffline();

  for (const restart of [false, true, true]) {
    if (restart) await page.reload();
    await expect(app.text(/^Last updated \w+ \d+, \d\d:\d\d$/)).toBeVisible();
    await expect(app.text("¥12,345").first()).toBeVisible();
    await app.button("Buy").click({ force: true });
    await expect(page.getByRole("alert").filter({ hasText: "You are offline" })).toBeVisible();
    await expect(page).toHaveURL(/\/assets$/);
  }
  await app.checkScreen("assets-offline");

  await member.post("/deposits", withRequestId({ amountYen: 1000 }));
  await app.goOnline();
  await expect(app.text("¥13,345").first()).toBeVisible();
  await expect(app.text(/Last updated|You are offline/)).toHaveCount(0);
});

test("a slow call shows a skeleton, then times out with a retry", async ({ server, app, page }) => {
  const member = await server.newMember({ cashYen: 12_345 });
  await page.route(isAssets, () => {});
  await app.open("/assets", { as: member });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(app.text("The server took too long to answer; please try again")).toBeVisible({
    timeout: 40_000,
  });
  await app.checkScreen("timed-out");

  await page.unroute(isAssets);
  await app.button("Retry").click();
  await expect(app.text("¥12,345").first()).toBeVisible();
});

test("a dropped socket comes back, and the screen catches up on what it missed", async ({
  server,
  app,
  page,
}) => {
  const member = await server.newMember({ cashYen: 12_345 });
  const sockets = [];
  let muted = false;
  await page.routeWebSocket(/\/ws$/, (socket) => {
    sockets.push(socket);
    socket.connectToServer().onMessage((message) => muted || socket.send(message));
  });
  await app.open("/assets", { as: member });
  await expect(app.text("¥12,345").first()).toBeVisible();

  muted = true;
  await member.post("/deposits", withRequestId({ amountYen: 1000 }));
  await sockets.at(-1).close();
  muted = false;
  await expect(app.text("¥13,345").first()).toBeVisible();
});
