import { brokerLogin, link, newcomer } from "../server/test/support/accounts";
import { expect, test } from "./support/test";

const FAILED = "Could not link; check your ID or try later";

async function enterLogin(app, page, { loginId, password }) {
  await app.field("Brokerage login ID").fill(loginId);
  await page.getByLabel("Brokerage password", { exact: true }).fill(password);
  await app.button("Continue").click();
}

const consentButton = (page, name: string) =>
  page.frameLocator("iframe").getByRole("button", { name, exact: true });

test("a member links an account after a wrong password and a refusal", async ({ server, app, page }) => {
  const login = await brokerLogin(server, { cashYen: 12_345 });
  await app.open("/link", { as: await newcomer(server) });
  await app.button("Continue").click();
  await expect(app.text("Enter your brokerage login ID")).toBeVisible();

  await enterLogin(app, page, { ...login, password: "not the password" });
  await expect(app.text(FAILED)).toBeVisible();
  await app.checkScreen("link-failed");

  await enterLogin(app, page, login);
  await expect(consentButton(page, "Allow")).toBeVisible();
  await app.checkScreen("link-consent");
  await consentButton(page, "Do not allow").click();
  await expect(app.text(FAILED)).toBeVisible();
  await expect(app.field("Brokerage login ID")).toHaveValue(login.loginId);

  await enterLogin(app, page, login);
  await consentButton(page, "Allow").click();
  await expect(app.text("Account linked")).toBeVisible();
  await app.checkScreen("link-done");
  await app.button("Done").click();
  await expect(app.text(/12,345/).first()).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(login.password);
});

test("an expired link swaps trading for a prompt, and re-linking brings it back", async ({
  server,
  app,
  page,
}) => {
  const [member, login] = [await newcomer(server), await brokerLogin(server, { cashYen: 1_000 })];
  await link(member, login);
  await server.addInstrument("F", {}, { "2027-01-07": 10_000 });
  await app.open("/trade/F", { as: member });
  await expect(app.button("00")).toBeVisible();

  await server.operator.post(`/operator/members/${member.userId}/expire-link`);
  await expect(app.button("Re-link account")).toBeVisible();
  await expect(app.button("00")).toBeHidden();
  await app.checkScreen("link-expired");

  await app.button("Re-link account").click();
  await enterLogin(app, page, login);
  await consentButton(page, "Allow").click();
  await app.button("Done").click();
  await expect(app.button("00")).toBeVisible();
});

test("linking is off while offline", async ({ server, app }) => {
  await app.open("/link", { as: await newcomer(server) });
  await expect(app.button("Continue")).toBeEnabled();
  await app.goOffline();
  await expect(app.text("You are offline")).toBeVisible();
  await expect(app.button("Continue")).toBeDisabled();
});

test.describe("in the demo", () => {
  test.use({ serverOptions: { demo: true } });

  test("the sample login links in Japanese", async ({ server, app, page }) => {
    await app.open("/link", { as: await newcomer(server), language: "ja", theme: "dark" });
    await app.button("サンプルを入力する").click();
    await app.checkScreen("link-ja");
    await page.emulateMedia({ colorScheme: "dark" });
    await app.settle();
    await app.button("次へ").click();
    await expect(consentButton(page, "許可する")).toBeVisible();
    await app.checkScreen("link-consent-ja");
    await consentButton(page, "許可する").click();
    await expect(app.text("口座を連携しました")).toBeVisible();
  });
});
