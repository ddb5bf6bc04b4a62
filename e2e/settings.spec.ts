import { expect, expectNothingCutOff, test } from "./support/test";

const HANA = { loginId: "hana", password: "small grains add up", displayName: "Hana" };

test("language, theme and colours apply at once and last through a restart", async ({
  server,
  app,
  page,
}) => {
  await app.open("/settings", { as: await server.visitor.post("/auth/sign-up", HANA) });
  await expect(app.text("Hana")).toBeVisible();
  await app.checkScreen("settings");
  for (const name of ["Dark", "Red and blue", "日本語"]) await page.getByRole("radio", { name }).click();
  await page.reload();
  await expect(page.getByRole("heading", { name: "設定" })).toHaveCSS("color", "rgb(234, 236, 239)");
  await expect(app.text("+1.20%")).toHaveCSS("color", "rgb(255, 102, 112)");
  await expect(page.locator("html")).toHaveAttribute("lang", "ja");
  await app.checkScreen("settings-ja");
});

test("hiding amounts masks the total", async ({ server, app, page }) => {
  await app.open("/settings", { as: await server.newMember({ cashYen: 54_321 }) });
  await page.getByRole("switch", { name: /Hide amounts/ }).click();
  await app.button("Back").click();
  for (const tab of ["Home", "Assets"]) {
    await app.tab(tab).click();
    await expect(app.text("¥••••").first()).toBeVisible();
    expect(await page.content()).not.toContain("54,321");
  }
});

test("a profile edit outlasts a closed sheet, and shows once saved", async ({ server, app, page }) => {
  const hana = await server.visitor.post("/auth/sign-up", HANA);
  await app.open("/settings", { as: hana, textScale: 2 });
  await app.button(/Edit profile/).click();
  await app.field("Display name").fill("こつぶ花子");
  await app.checkScreen("profile-sheet");
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await app.button(/Edit profile/).click();
  await app.button("Save").click();
  await expect(app.text("こつぶ花子")).toBeVisible();
  expect((await server.as(hana.token).get("/me")).user.displayName).toBe("こつぶ花子");
  await page.setViewportSize({ width: 320, height: 568 });
  await expectNothingCutOff(page);
});

test("changing the password needs the current one", async ({ server, app }) => {
  await app.open("/settings", { as: await server.visitor.post("/auth/sign-up", HANA) });
  await app.button("Change password").click();
  await app.field("Current password").fill("a wrong guess");
  await app.field("New password").fill("a brand new phrase");
  await app.dialogButton("Change password").click();
  await expect(app.field("Current password")).toHaveAccessibleDescription("The password is not right");
  await app.checkScreen("password-sheet");

  await app.field("Current password").fill(HANA.password);
  await app.dialogButton("Change password").click();
  await expect(app.text("Password changed")).toBeVisible();
  const signIn = (password) => server.visitor.send("POST", "/auth/sign-in", { loginId: "hana", password });
  expect((await signIn("a brand new phrase")).status).toBe(200);
  expect((await signIn(HANA.password)).status).toBe(401);
});

for (const [action, otherDevice] of [
  ["Sign out", 200],
  ["Sign out everywhere", 401],
] as const) {
  test(`"${action}" revokes this token, and leaves another device with ${otherDevice}`, async ({
    server,
    app,
  }) => {
    const here = await server.visitor.post("/auth/sign-up", HANA);
    const there = await server.visitor.post("/auth/sign-in", { loginId: "hana", password: HANA.password });
    const statusOf = async ({ token }) => (await server.as(token).send("GET", "/me")).status;
    await app.open("/settings", { as: here });
    await app.button(action).click();
    await app.dialogButton(action).click();
    await expect(app.button("Look around first")).toBeVisible();
    await expect.poll(() => statusOf(here)).toBe(401);
    expect(await statusOf(there)).toBe(otherDevice);
  });
}

test("unlinking asks first, then offers to link again", async ({ server, app }) => {
  const member = await server.newMember();
  await app.open("/settings", { as: member });
  await expect(app.text("Linked")).toBeVisible();
  await expect(app.button("Moderator mode")).toHaveCount(0);
  await app.button("Unlink account").click();
  await app.button("Unlink").click();
  await expect(app.button("Link existing account")).toBeVisible();
  expect((await member.send("GET", "/assets")).body.code).toBe("link_required");
});

test("a moderator can open moderator mode", async ({ server, app, page }) => {
  await app.open("/settings", { as: await server.newMember({ role: "moderator" }) });
  await app.button("Moderator mode").click();
  await expect(page).toHaveURL(/\/moderation$/);
});

test("deleting the account needs the password", async ({ server, app }) => {
  await app.open("/settings", { as: await server.visitor.post("/auth/sign-up", HANA) });
  await app.button("Delete my account").click();
  await app.field("Password").fill("a wrong guess");
  await app.button("Delete for good").click();
  await expect(app.text("The password is not right")).toBeVisible();
  await app.checkScreen("delete-sheet");

  await app.field("Password").fill(HANA.password);
  await app.button("Delete for good").click();
  await expect(app.button("Look around first")).toBeVisible();
  expect(
    (await server.visitor.send("POST", "/auth/sign-in", { loginId: "hana", password: HANA.password })).status,
  ).toBe(401);
});
