import { brokerLogin, link, newcomer, PASSWORD } from "../server/test/support/accounts";
import { codeFrom, turnOnTwoStep } from "../server/test/support/two-step";
import { expect, test } from "./support/test";

test("two-step sign-in is set up, asked for, and turned off with a recovery code", async ({
  server,
  app,
  page,
}) => {
  await app.open("/settings", { as: await newcomer(server, "hana") });
  await app.button(/Two-step sign-in/).click();
  await app.field("Password").fill(PASSWORD);
  await app.button("Next").click();
  const key = (await page.getByTestId("secret").innerText()).replaceAll(" ", "");
  await app.checkScreen("two-step-key");
  await app.field("Authenticator code").fill(codeFrom(key));
  await app.button("Turn on").click();
  await expect(app.text("Save your recovery codes")).toBeVisible();
  const [recoveryCode] = (await page.getByTestId("secret").innerText()).split("\n");
  await app.button("I have saved them").click();
  await expect(app.button(/Two-step sign-in/)).toContainText("On");

  await app.open("/sign-in");
  await app.field("Login ID").fill("hana");
  await app.field("Password").fill(PASSWORD);
  await app.button("Sign in").click();
  await expect(app.field("Authenticator code")).toBeFocused();
  await app.field("Authenticator code").fill(codeFrom(key, 9));
  await app.button("Sign in").click();
  await expect(app.field("Authenticator code")).toHaveAccessibleDescription("The code is not right");
  await app.field("Authenticator code").fill(codeFrom(key, 1));
  await app.button("Sign in").click();
  await app.button(/^Inbox/).click();
  await app.button(/New sign-in: Web browser/).click();
  await app.button(/^Other device/).click();
  await app.dialogButton("Sign out").click();
  await expect(app.button(/^Other device/)).toHaveCount(0);

  await page.goto(`${server.url}/app/two-step`);
  await app.button("Turn off").click();
  await app.field("Password").fill(PASSWORD);
  await app.button("Use a recovery code").click();
  await app.field("Recovery code").fill(recoveryCode);
  await app.dialogButton("Turn off").click();
  await expect(app.text("Set up two-step sign-in")).toBeVisible();
});

test("a withdrawal whose reply was lost is paid once, though its code is spent", async ({
  server,
  app,
  page,
}) => {
  const member = await turnOnTwoStep(await newcomer(server));
  await link(member, await brokerLogin(server, { cashYen: 1000 }));
  await app.open("/withdraw", { as: member });
  await app.button("5").click();
  await app.button("Withdraw").click();
  await page.route("**/withdrawals", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const oneTimeCode = codeFrom(member.key, 1);
  await app.field("Password").fill(PASSWORD);
  await app.field("Authenticator code").fill(oneTimeCode);
  await app.field("Authenticator code").press("Enter");
  await app.button("Retry").click();
  await expect(app.text("This code has been used; wait for the next one")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("oneTimeCode");
  await app.button("Use a recovery code").click();
  await app.field("Recovery code").fill(member.recoveryCodes[0]);
  await app.button("Retry").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect((await member.get("/assets")).buyingPowerYen).toBe(995);
});

test("a forgotten password is replaced with the operator's code", async ({ server, app }) => {
  const { loginId } = await newcomer(server);
  const { resetCode } = await server.operator.post("/operator/access/reset-code", { member: loginId });
  await app.open("/sign-in");
  await app.button("I forgot my password").click();
  await app.field("Reset code").fill(resetCode);
  await app.field("New password").fill("iloveyou");
  await app.button("Set password and sign in").click();
  await expect(app.field("New password")).toHaveAccessibleDescription(/too easy to guess/);
  await app.field("New password").fill("a newer phrase");
  await app.button("Set password and sign in").click();
  await expect(app.button(/^Inbox/)).toBeVisible();
  await server.visitor.post("/auth/sign-in", { loginId, password: "a newer phrase" });
});
