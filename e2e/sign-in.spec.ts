import { expect, test } from "./support/test";

const HANA = { loginId: "hana@example.com", password: "small grains add up", displayName: "Hana" };

const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("a first launch shows Welcome, and a visitor may look around", async ({ app, page }) => {
  await app.open("/");
  await expect(app.button("Open account")).toBeVisible();
  await expect(app.text("Practice mode · not real money")).toBeVisible();
  await app.checkScreen("welcome");

  await app.button("Look around first").click();
  await expect(app.tab("Discover")).toHaveAttribute("aria-selected", "true");
  await app.tab("Plans").click();
  await expect(app.button("Link existing account")).toBeVisible();
  await app.tab("Home").click();
  await expect(app.tab("Home")).toHaveAttribute("aria-selected", "true");
  await expect(page).not.toHaveURL(/welcome/);
});

test("sign-up says what is wrong beside each field, then goes on to the application", async ({
  server,
  app,
  page,
}) => {
  await server.visitor.post("/auth/sign-up", HANA);
  await app.open("/");
  await app.button("Open account").click();
  await app.field("Password").fill("short");
  await app.button("Create a login").click();
  await expect(app.field("Display name")).toHaveAccessibleDescription("Enter a name of 1 to 20 characters");
  await expect(app.field("Password")).toHaveAccessibleDescription("Use a password of 8 characters or more");
  await app.checkScreen("sign-up");

  await app.field("Display name").fill("Taro");
  await app.field("Login ID").fill(HANA.loginId);
  await app.field("Password").fill("another long phrase");
  await app.button("Create a login").click();
  await expect(app.field("Login ID")).toHaveAccessibleDescription(/in use/);

  await app.field("Login ID").fill("taro");
  await app.button("Create a login").click();
  await expect(page).toHaveURL(/\/open-account$/);
});

test("a wrong password stays on the form, and the right one lasts through a restart", async ({
  server,
  app,
  page,
}) => {
  await server.visitor.post("/auth/sign-up", HANA);
  await app.open("/");
  await app.button("Sign in").click();
  await app.field("Login ID").fill(HANA.loginId);
  await app.field("Password").fill("not the password");
  await app.button("Sign in").click();
  await expect(app.text("The login ID or password is not right")).toBeVisible();
  await app.checkScreen("sign-in");

  await app.field("Password").fill(HANA.password);
  await app.field("Password").press("Enter");
  await expect(app.tab("Home")).toHaveAttribute("aria-selected", "true");
  await page.reload();
  await expect(app.tab("Home")).toHaveAttribute("aria-selected", "true");
});

test("a 401 wipes the token and the cache, and returns to Welcome", async ({ server, app, page }) => {
  const hana = await server.visitor.post("/auth/sign-up", HANA);
  // With no socket, only the 401 can tell the app.
  await page.routeWebSocket(/\/ws$/, () => {});
  await app.open("/settings", { as: hana });
  await app.saved("/me");
  expect(await storedText(page)).toContain("Hana");
  await Promise.all([page.waitForResponse(/\/me$/), page.reload()]);
  await expect(app.text("Hana")).toBeVisible();

  await server.as(hana.token).post("/auth/sign-out-everywhere");
  await app.button(/Edit profile/).click();
  await app.button("Save").click();
  await expect(app.button("Look around first")).toBeVisible();
  await app.saved("/service");
  expect(await storedText(page)).not.toMatch(new RegExp(`Hana|${hana.token}`));
});

test("signing out elsewhere reaches an idle phone through the socket", async ({ server, app, page }) => {
  const hana = await server.visitor.post("/auth/sign-up", HANA);
  const ready = page.waitForEvent("websocket").then((socket) => {
    expect(socket.url()).not.toContain(hana.token);
    return socket.waitForEvent("framereceived");
  });
  await app.open("/settings", { as: hana });
  await ready;
  await server.as(hana.token).post("/auth/sign-out-everywhere");
  await expect(app.button("Look around first")).toBeVisible();
});

test("a member who opens the sign-in address goes Home", async ({ server, app }) => {
  await app.open("/sign-in", { as: await server.visitor.post("/auth/sign-up", HANA) });
  await expect(app.tab("Home")).toHaveAttribute("aria-selected", "true");
});

test("an unknown address offers the way Home", async ({ server, app }) => {
  await app.open("/no/such/page", { as: await server.visitor.post("/auth/sign-up", HANA) });
  await expect(app.text("This page does not exist")).toBeVisible();
  await app.checkScreen("not-found");
  await app.button("Go to Home").click();
  await expect(app.tab("Home")).toHaveAttribute("aria-selected", "true");
});

test.describe("in the demo", () => {
  test.use({ serverOptions: { demo: true } });

  test("a sample member signs in with one tap", async ({ app }) => {
    await app.open("/");
    await app.button("Sign in").click();
    await app.button(/Long-time saver/).click();
    await expect(app.text("Total assets")).toBeVisible();
  });
});
