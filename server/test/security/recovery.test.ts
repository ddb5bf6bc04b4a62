import { MINUTE_MS } from "@kotsubu/core/calendar/day";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { newcomer, PASSWORD } from "../support/accounts";
import { OPERATOR_TOKEN } from "../support/client";
import { runCommand } from "../support/program";
import { startTestServer } from "../support/server";
import { codeFrom, turnOnTwoStep } from "../support/two-step";

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => void vi.useRealTimers());

const NEW_PASSWORD = "a newer phrase";
const issue = async ({ loginId }) =>
  (await server.operator.post("/operator/access/reset-code", { member: loginId })).resetCode;
const reset = async (resetCode: string, more = {}) =>
  (
    await server.visitor.send("POST", "/auth/password-reset", {
      resetCode,
      newPassword: NEW_PASSWORD,
      ...more,
    })
  ).body;
const signIn = async ({ loginId }, password: string) =>
  (await server.visitor.send("POST", "/auth/sign-in", { loginId, password })).status;
const statusOfMe = async ({ token }) => (await server.as(token).send("GET", "/me")).status;
const command = (...args: string[]) =>
  runCommand(["member", ...args, "--server", server.url], { OPERATOR_TOKEN });

test("the operator's code lets the member choose a password, and ends every earlier session", async () => {
  const member = await newcomer(server);
  const [resetCode] = (await command("reset-code", member.loginId)).output.split(" ");
  expect(await statusOfMe(member)).toBe(200);
  expect(await signIn(member, resetCode)).toBe(401);
  expect((await reset(resetCode, { newPassword: "iloveyou" })).code).toBe("password_guessable");

  const entered = await reset(resetCode.toLowerCase());
  expect(entered.user.id).toBe(member.userId);
  expect((await server.as(entered.token).get("/inbox")).items[0].notice.kind).toBe("password_changed");
  expect(await statusOfMe(member)).toBe(401);
  expect([await signIn(member, PASSWORD), await signIn(member, NEW_PASSWORD)]).toEqual([401, 200]);
  expect((await reset(resetCode)).code).toBe("wrong_reset_code");
});

test("of four who use one code at once, one gets in", async () => {
  const resetCode = await issue(await newcomer(server));
  const replies = await Promise.all([1, 2, 3, 4].map(() => reset(resetCode)));
  expect(replies.filter(({ token }) => token)).toHaveLength(1);
});

test("a code dies with a newer code, a new password, or after ten minutes", async () => {
  const member = await newcomer(server);
  const [first, second] = [await issue(member), await issue(member)];
  expect((await reset(first)).code).toBe("wrong_reset_code");
  await member.post("/auth/password", { currentPassword: PASSWORD, newPassword: "remembered at last" });
  expect((await reset(second)).code).toBe("wrong_reset_code");
  const third = await issue(member);
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 10 * MINUTE_MS });
  expect((await reset(third)).code).toBe("wrong_reset_code");
});

test("a reset does not get round the second step, or turn it off", async () => {
  const member = await turnOnTwoStep(await newcomer(server));
  const resetCode = await issue(member);
  expect((await reset(resetCode)).code).toBe("code_required");
  expect((await reset(resetCode, { oneTimeCode: codeFrom(member.key, 9) })).code).toBe("wrong_code");
  const { token } = await reset(resetCode, { oneTimeCode: codeFrom(member.key, 1) });
  expect((await server.as(token).get("/me")).twoStep).not.toBeNull();
});

test("the operator can remove a lost second step, and sign a member out", async () => {
  const [lost, robbed] = [await turnOnTwoStep(await newcomer(server)), await newcomer(server)];
  expect(await command("remove-two-step", lost.loginId)).toMatchObject({ code: 0 });
  expect(await command("sign-out", robbed.userId)).toMatchObject({ code: 0 });
  expect([await statusOfMe(lost), await statusOfMe(robbed), await signIn(lost, PASSWORD)]).toEqual([
    401, 401, 200,
  ]);
  expect(await command("sign-out", "nobody")).toMatchObject({ code: 1 });
});

test("taking another member's ID as a login ID does not win their reset code", async () => {
  const { loginId } = await newcomer(server, (await newcomer(server)).userId);
  await expect(issue({ loginId })).rejects.toThrow("member_ambiguous");
});
