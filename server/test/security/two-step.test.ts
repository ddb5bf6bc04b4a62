import { URI } from "otpauth";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";
import { readCredentials } from "../../src/auth/credentials";
import { signInWith } from "../../src/auth/sign-in";
import { onPostgres, serverForTest } from "../platform/support";
import { brokerLogin, link, newcomer, PASSWORD } from "../support/accounts";
import { withRequestId } from "../support/client";
import { startTestServer } from "../support/server";
import { codeFrom, turnOnTwoStep } from "../support/two-step";

const server = await startTestServer();
afterAll(server.stop);
beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => void vi.useRealTimers());

const wait = (seconds: number) => vi.setSystemTime(Date.now() + seconds * 1000);
const guarded = async () => turnOnTwoStep(await newcomer(server));
const outcomeOf = async (reply) => (await reply).body.code ?? "ok";
const signIn = ({ loginId }, more = {}, at = server) =>
  outcomeOf(at.visitor.send("POST", "/auth/sign-in", { loginId, password: PASSWORD, ...more }));
const noticesOf = async (member) => (await member.get("/inbox")).items.map(({ notice }) => notice.kind);

test("it takes the password and a code to turn on, and then other devices are signed out", async () => {
  const member = await newcomer(server);
  const send = (step: string, body) => outcomeOf(member.send("POST", `/auth/two-step/${step}`, body));
  expect(await send("key", { password: "not it" })).toBe("wrong_password");
  expect(await send("on", { password: PASSWORD, oneTimeCode: "123456" })).toBe("wrong_code");
  const { key, link } = await member.post("/auth/two-step/key", { password: PASSWORD });
  const { loginId, deviceKey } = member;
  const other = await server.visitor.post("/auth/sign-in", { loginId, deviceKey, password: PASSWORD });

  const oneTimeCode = URI.parse(link).generate();
  expect(await send("on", { password: "not it", oneTimeCode })).toBe("wrong_password");
  expect(await send("on", { password: PASSWORD, oneTimeCode: codeFrom(key, 5) })).toBe("wrong_code");
  expect((await member.get("/me")).twoStep).toBeNull();
  expect(await send("on", { password: PASSWORD, oneTimeCode })).toBe("ok");

  expect((await member.get("/me")).twoStep).toEqual({ recoveryCodesLeft: 8 });
  expect((await server.as(other.token).send("GET", "/me")).status).toBe(401);
  expect(await noticesOf(member)).toEqual(["two_step_on"]);
  expect(await send("key", { password: PASSWORD })).toBe("two_step_already_on");
});

test("sign-in asks for the code only after the right password, and takes each code once", async () => {
  const member = await guarded();
  expect(await signIn(member, { password: "not it" })).toBe("wrong_credentials");
  expect(await signIn(member)).toBe("code_required");
  expect(await signIn(member, { oneTimeCode: codeFrom(member.key) })).toBe("code_used");
  wait(120);
  for (const periods of [-2, 2])
    expect(await signIn(member, { oneTimeCode: codeFrom(member.key, periods) })).toBe("wrong_code");
  const oneTimeCode = codeFrom(member.key);
  expect(await signIn(member, { password: "not it", oneTimeCode })).toBe("wrong_credentials");
  const fullWidth = oneTimeCode.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]);
  expect(await signIn(member, { oneTimeCode: `${fullWidth.slice(0, 3)}　${fullWidth.slice(3)}` })).toBe("ok");
  expect(await signIn(member, { oneTimeCode })).toBe("code_used");
  expect(await signIn(member, { oneTimeCode: codeFrom(member.key, -1) })).toBe("code_used");
});

test.runIf(onPostgres)(
  "a code sent to two servers at once works once; one without the key takes none",
  async () => {
    const member = await guarded();
    const servers = [server, await serverForTest(server.storage)];
    for (const oneTimeCode of [codeFrom(member.key, 1), member.recoveryCodes[0]]) {
      const outcomes = await Promise.all(
        [0, 1, 0, 1].map((n) => signIn(member, { oneTimeCode }, servers[n])),
      );
      expect(outcomes.filter((outcome) => outcome === "ok")).toHaveLength(1);
    }
    const keyless = await serverForTest({ DATABASE_URL: server.storage.DATABASE_URL, LOG_LEVEL: "silent" });
    wait(60);
    expect(await signIn(member, { oneTimeCode: codeFrom(member.key) }, keyless)).toBe("unavailable");
    expect(await signIn(await newcomer(server), {}, keyless)).toBe("ok");
  },
);

test("someone with the password gets ten guesses an hour, and does not lock the owner out", async () => {
  const member = await guarded();
  const outcomes = [];
  for (let tries = 0; tries < 11; tries++)
    outcomes.push(await signIn(member, { oneTimeCode: codeFrom(member.key, 9) }));
  expect(outcomes).toEqual([...Array(10).fill("wrong_code"), "too_many_guesses"]);
  wait(59 * 60);
  expect(await signIn(member, { oneTimeCode: codeFrom(member.key) })).toBe("too_many_guesses");
  expect(await signIn(member, { oneTimeCode: codeFrom(member.key), deviceKey: member.deviceKey })).toBe("ok");
  expect(await signIn(member, { oneTimeCode: member.recoveryCodes[0] })).toBe("ok");
  wait(60);
  expect(await signIn(member, { oneTimeCode: codeFrom(member.key) })).toBe("ok");
});

test("a recovery code works once, for its own member, however it was copied down", async () => {
  const [member, another] = [await guarded(), await guarded()];
  const [oneTimeCode] = member.recoveryCodes;
  expect(await signIn(another, { oneTimeCode })).toBe("wrong_code");
  const copied = oneTimeCode.toLowerCase().replaceAll("-", " ").replaceAll("0", "o").replaceAll("1", "l");
  expect(await signIn(member, { oneTimeCode: copied })).toBe("ok");
  expect(await signIn(member, { oneTimeCode })).toBe("wrong_code");
  expect((await member.get("/me")).twoStep).toEqual({ recoveryCodesLeft: 7 });
});

test("neither the key nor a recovery code can be read from the database", async () => {
  const { userId, key, recoveryCodes } = await guarded();
  const rows = await server.context.db
    .selectFrom("secondSteps")
    .innerJoin("recoveryCodes", "recoveryCodes.userId", "secondSteps.userId")
    .select(["sealedKey", "codeHash"])
    .where("secondSteps.userId", "=", userId)
    .execute();
  expect(rows).toHaveLength(8);
  const stored = rows.map(({ sealedKey, codeHash }) => `${sealedKey}${codeHash}`).join();
  for (const secret of [key, ...recoveryCodes])
    expect(stored).not.toMatch(new RegExp(secret.replaceAll("-", "-?")));
});

test.each([
  ["/withdrawals", withRequestId({ amountYen: 100, password: PASSWORD })],
  ["/auth/password", { currentPassword: PASSWORD, newPassword: "a newer phrase" }],
  ["/auth/two-step/off", { password: PASSWORD }],
  ["/me/delete", { password: PASSWORD }],
])("%s asks for the code as well as the password", async (path, body) => {
  const member = await guarded();
  await link(member, await brokerLogin(server, { cashYen: 100 }));
  const send = (oneTimeCode?: string) => outcomeOf(member.send("POST", path, { ...body, oneTimeCode }));
  expect(await send()).toBe("code_required");
  expect(await send(codeFrom(member.key, 9))).toBe("wrong_code");
  expect(await send(codeFrom(member.key, 1))).toBe("ok");
});

test("turning it off signs other devices out, and the old recovery codes never work again", async () => {
  const member = await guarded();
  const [first, second, third] = member.recoveryCodes;
  const other = await server.visitor.post("/auth/sign-in", {
    loginId: member.loginId,
    password: PASSWORD,
    oneTimeCode: first,
  });
  await member.post("/auth/two-step/off", { password: PASSWORD, oneTimeCode: second });
  expect((await server.as(other.token).send("GET", "/me")).status).toBe(401);
  expect((await noticesOf(member))[0]).toBe("two_step_off");
  expect(await signIn(member)).toBe("ok");
  await turnOnTwoStep(member);
  expect(await signIn(member, { oneTimeCode: third })).toBe("wrong_code");
});

test("a sign-in that began before it was turned on gets no session", async () => {
  const member = await newcomer(server);
  const stored = await readCredentials(server.context.db, "userId", member.userId);
  await turnOnTwoStep(member);
  const attempt = { loginId: member.loginId, password: PASSWORD, stored };
  await expect(signInWith(server.context, attempt, { address: "192.0.2.1" })).rejects.toMatchObject({
    code: "wrong_credentials",
  });
});
