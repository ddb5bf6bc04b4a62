import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { newcomer, PASSWORD } from "./support/accounts";
import { startTestServer, type TestServer } from "./support/server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const signUp = (body: object) =>
  server.visitor.send("POST", "/auth/sign-up", {
    loginId: randomUUID(),
    password: PASSWORD,
    displayName: "A",
    ...body,
  });
const statusOfMe = async (token: string) => (await server.as(token).send("GET", "/me")).status;

async function signIn(payload: object, remoteAddress = "127.0.0.1") {
  const reply = await server.app.inject({ method: "POST", url: "/auth/sign-in", payload, remoteAddress });
  return { status: reply.statusCode, body: reply.json() };
}

describe("signing up", () => {
  test("three dozen ordinary logins in a burst from one address all work", async () => {
    const ids = ["a", "hana.k+nisa@example.com", "はなこ", ...Array.from({ length: 33 }, () => randomUUID())];
    const replies = await Promise.all(ids.map((loginId) => signUp({ loginId, password: "maple123" })));
    expect(replies.map(({ status }) => status)).toEqual(ids.map(() => 200));
  });

  test("an ID and a password are the same in either width, and the ID in any case", async () => {
    const { body } = await signUp({ loginId: "Taro@Example.com", password: "Maple-2027" });
    const again = await signIn({
      loginId: " ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ　",
      password: "Ｍａｐｌｅ－２０２７",
    });
    expect(again.body.user).toEqual(body.user);
    expect((await signIn({ loginId: "taro@example.com", password: "maple-2027" })).status).toBe(401);
  });

  test("of five who take one ID at once, one gets it and the rest leave nothing behind", async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map(() => signUp({ loginId: "wanted", displayName: "Rival" })),
    );
    expect(replies.filter(({ body }) => body.code === "login_id_taken")).toHaveLength(4);
    expect(
      await server.context.db.selectFrom("users").select("id").where("displayName", "=", "Rival").execute(),
    ).toHaveLength(1);
  });

  test.each([
    [{ loginId: " 　" }, "login_id_invalid"],
    [{ password: "short12" }, "password_too_short"],
    [{ password: "ab".repeat(65) }, "password_too_long"],
    [{ password: "12345678" }, "password_guessable"],
    [{ password: "password123" }, "password_guessable"],
    [{ password: "Ｓｕｎｓｈｉｎｅ１" }, "password_guessable"],
    [{ password: "Kotsubu2027!" }, "password_guessable"],
    [{ loginId: "samesame1", password: "SameSame1" }, "password_guessable"],
    [{ displayName: "\u200b" }, "display_name_invalid"],
    [{ displayName: "𠮷".repeat(21) }, "display_name_invalid"],
  ])("%j is refused", async (body, code) =>
    expect(await signUp(body)).toMatchObject({ status: 422, body: { code } }),
  );

  test("nobody can choose to be a moderator", async () => {
    expect((await signUp({ role: "moderator" })).body.user.role).toBe("user");
  });

  test("only hashes of the password and token are stored", async () => {
    const { userId, token } = await newcomer(server);
    const stored = await server.context.db
      .selectFrom("credentials")
      .innerJoin("sessions", "sessions.userId", "credentials.userId")
      .selectAll()
      .where("sessions.userId", "=", userId)
      .executeTakeFirstOrThrow();
    expect(stored.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(JSON.stringify(stored)).not.toContain(token);
  });
});

describe("guessing", () => {
  async function guess(loginId: string, address: string, times: number) {
    const replies = await Promise.all(
      Array.from({ length: times }, () => signIn({ loginId, password: "a wrong guess" }, address)),
    );
    return replies.map(({ body }) => body.code).sort();
  }

  test("a burst gets ten tries, at an ID that exists or not", async () => {
    const expected = [...Array(5).fill("too_many_guesses"), ...Array(10).fill("wrong_credentials")];
    expect(await guess((await newcomer(server)).loginId, "192.0.2.1", 15)).toEqual(expected);
    expect(await guess("nobody-has-this", "192.0.2.1", 15)).toEqual(expected);
  });

  test("a burst of right passwords is not guessing", async () => {
    const { loginId } = await newcomer(server);
    const replies = await Promise.all(
      Array.from({ length: 24 }, () => signIn({ loginId, password: PASSWORD })),
    );
    expect(replies.map(({ status }) => status)).toEqual(Array(24).fill(200));
  });

  test("one stranger does not lock the owner out of a new phone", async () => {
    const { loginId } = await newcomer(server);
    await guess(loginId, "192.0.2.2", 80);
    expect((await signIn({ loginId, password: PASSWORD }, "192.0.2.2")).status).toBe(429);
    expect((await signIn({ loginId, password: PASSWORD }, "198.51.100.1")).status).toBe(200);
  });

  test("many strangers are stopped together, while the owner's phone and address still work", async () => {
    const { loginId, deviceKey } = await newcomer(server);
    for (const last of [10, 11, 12, 13, 14]) await guess(loginId, `192.0.2.${last}`, 10);
    expect(await guess(loginId, "192.0.2.15", 1)).toEqual(["too_many_guesses"]);
    expect((await signIn({ loginId, password: PASSWORD, deviceKey: "made up" }, "192.0.2.10")).status).toBe(
      429,
    );
    expect((await signIn({ loginId, password: PASSWORD, deviceKey }, "192.0.2.10")).status).toBe(200);
    expect((await signIn({ loginId, password: PASSWORD })).status).toBe(200);
  });

  test("a stolen token gets ten tries at the password, and none is a 401", async () => {
    const member = await newcomer(server);
    const statuses = [];
    for (let tries = 0; tries < 11; tries++)
      statuses.push((await member.send("POST", "/me/delete", { password: "guess" })).status);
    expect(statuses).toEqual([...Array(10).fill(422), 429]);
  });
});

describe("tokens", () => {
  async function onTwoPhones() {
    const first = await newcomer(server);
    return { first, second: (await signIn({ loginId: first.loginId, password: PASSWORD })).body.token };
  }

  test("signing out ends one session, and tells every server", async () => {
    const { first, second } = await onTwoPhones();
    const told = vi.fn();
    server.context.events.on("signedOut", told);
    await first.post("/auth/sign-out");
    expect([await statusOfMe(first.token), await statusOfMe(second)]).toEqual([401, 200]);
    await vi.waitFor(() =>
      expect(told).toHaveBeenCalledWith({ userId: first.userId, tokenHash: expect.any(String) }),
    );
  });

  test("signing out everywhere ends all", async () => {
    const { first, second } = await onTwoPhones();
    await first.post("/auth/sign-out-everywhere");
    expect([await statusOfMe(first.token), await statusOfMe(second)]).toEqual([401, 401]);
  });

  test("a new password ends the other sessions and the old password", async () => {
    const { first, second } = await onTwoPhones();
    const change = (currentPassword: string) =>
      first.send("POST", "/auth/password", { currentPassword, newPassword: "a newer phrase" });
    expect((await change("not it")).body.code).toBe("wrong_password");
    const weak = { currentPassword: PASSWORD, newPassword: "1qaz2wsx" };
    expect((await first.send("POST", "/auth/password", weak)).body.code).toBe("password_guessable");
    await change(PASSWORD);
    expect([await statusOfMe(first.token), await statusOfMe(second)]).toEqual([200, 401]);
    expect((await signIn({ loginId: first.loginId, password: PASSWORD })).status).toBe(401);
    expect((await signIn({ loginId: first.loginId, password: "a newer phrase" })).status).toBe(200);
  });

  test("whoever keeps signing in with the old password during a change is left with no session", async () => {
    const member = await newcomer(server);
    async function keepSigningIn(address: string) {
      const tokens = [];
      for (let tries = 0; tries < 40; tries++) {
        const { body } = await signIn({ loginId: member.loginId, password: PASSWORD }, address);
        if (!body.token) break;
        tokens.push(body.token);
      }
      return tokens;
    }
    const thieves = Promise.all(["192.0.2.20", "192.0.2.21", "192.0.2.22"].map(keepSigningIn));
    await member.post("/auth/password", { currentPassword: PASSWORD, newPassword: "a newer phrase" });
    expect(await Promise.all((await thieves).flat().map(statusOfMe))).not.toContain(200);
  });

  test("a token expires by the real clock, not the market's", async () => {
    const { token, userId } = await newcomer(server);
    await server.moveClock("2028-01-04T10:00:00+09:00");
    expect(await statusOfMe(token)).toBe(200);
    await server.context.db
      .updateTable("sessions")
      .set({ expiresAt: Date.now() })
      .where("userId", "=", userId)
      .execute();
    expect(await statusOfMe(token)).toBe(401);
  });
});

test("a profile edit changes only what it names, and a blank bio is none", async () => {
  const member = await newcomer(server);
  await member.patch("/me", { bio: " 毎日100円 " });
  await member.patch("/me", { displayName: " こつこつ\n" });
  expect((await member.get("/me")).user).toMatchObject({ displayName: "こつこつ", bio: "毎日100円" });
  expect((await member.send("PATCH", "/me", { bio: "あ".repeat(161) })).body.code).toBe("bio_too_long");
  expect((await member.send("PATCH", "/me", { bio: "Add me on LINE for guaranteed profit" })).body.code).toBe(
    "profile_unsafe",
  );
  expect((await member.patch("/me", { bio: "　" })).bio).toBeNull();
});
