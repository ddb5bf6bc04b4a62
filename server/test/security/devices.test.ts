import { hash } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@kotsubu/core/calendar/day";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { serverForTest } from "../platform/support";
import { newcomer, PASSWORD } from "../support/accounts";
import { startTestServer } from "../support/server";

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => void vi.useRealTimers());

const signIn = ({ loginId }, more = {}) =>
  server.visitor.post("/auth/sign-in", { loginId, password: PASSWORD, ...more });
const statusOfMe = async ({ token }) => (await server.as(token).send("GET", "/me")).status;
const sessionOf = ({ userId }) =>
  server.context.db.selectFrom("sessions").selectAll().where("userId", "=", userId).executeTakeFirst();

test("the list shows each device, and one of them can be signed out", async () => {
  const member = await newcomer(server);
  const [phone, browser] = [await signIn(member, { device: "ios" }), await signIn(member, { device: "web" })];
  const first = await member.get("/auth/sessions?limit=2");
  const second = await member.get(`/auth/sessions?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toMatchObject([
    { device: "web", current: false },
    { device: "ios", current: false },
    { device: null, current: true },
  ]);
  await member.delete(`/auth/sessions/${first.items[1].id}`);
  expect(await Promise.all([member, phone, browser].map(statusOfMe))).toEqual([200, 401, 200]);
});

test("the inbox hears of a new device and a new password, but not of a device that has been here", async () => {
  const member = await newcomer(server);
  await signIn(member, { deviceKey: member.deviceKey });
  await signIn(member, { device: "android", deviceKey: (await newcomer(server)).deviceKey });
  await member.post("/auth/password", { currentPassword: PASSWORD, newPassword: "a newer phrase" });
  expect((await member.get("/inbox")).items.map(({ notice }) => notice)).toEqual([
    { kind: "password_changed" },
    { kind: "new_sign_in", device: "android" },
  ]);
});

test("a session ends after 14 idle days, and after 30 however much it is used", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const start = Date.now();
  const [idle, busy] = [await newcomer(server), await newcomer(server)];
  async function useOnDay(day: number) {
    vi.setSystemTime(start + day * DAY_MS);
    expect(await statusOfMe(busy)).toBe(200);
    // Waiting moves a fake clock on.
    await vi.waitFor(async () => expect((await sessionOf(busy)).usedAt).toBe(start + day * DAY_MS));
  }
  await useOnDay(13);
  vi.setSystemTime(start + 14 * DAY_MS);
  expect(await statusOfMe(idle)).toBe(401);
  await useOnDay(26);
  await useOnDay(29);
  vi.setSystemTime(start + 30 * DAY_MS);
  expect(await statusOfMe(busy)).toBe(401);
});

test("requests within the hour write nothing to the session", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const member = await newcomer(server);
  const before = await sessionOf(member);
  vi.setSystemTime(Date.now() + HOUR_MS - 1);
  for (let count = 0; count < 3; count++) await member.get("/me");
  expect(await sessionOf(member)).toEqual(before);
});

test("what is kept of an address differs from one server key to another", async () => {
  async function keptBy(one) {
    const { userId, deviceKey } = await newcomer(one);
    const sources = await one.context.db
      .selectFrom("knownSources")
      .selectAll()
      .where("userId", "=", userId)
      .execute();
    return sources
      .map(({ sourceHash }) => sourceHash)
      .filter((kept) => kept !== hash("sha256", `device ${deviceKey}`));
  }
  const kept = await keptBy(server);
  expect(kept).toHaveLength(1);
  expect(await keptBy(server)).toEqual(kept);
  expect(await keptBy(await serverForTest())).not.toEqual(kept);
});
