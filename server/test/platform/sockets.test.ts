import { afterAll, expect, test, vi } from "vitest";
import { MAX_MESSAGES_PER_BEAT } from "../../src/sockets/connection";
import { MAX_MESSAGE_BYTES } from "../../src/sockets/routes";
import { startTestServer } from "../support/server";
import { connectSocket, openSocket } from "../support/socket";
import { serverForTest, signUp } from "./support";

const server = await startTestServer();
afterAll(server.stop);
const { events, db } = server.context;
const [aki, ren] = [await signUp(server, "akiko"), await signUp(server, "renji")];
const signIn = (loginId) =>
  server.visitor.post("/auth/sign-in", { loginId, password: "a long walk by the river" });
const beat = () => server.app.hub.connections.forEach((connection) => connection.beat());

/** Events arrive in order, so whatever precedes this marker is all that there will be. */
async function typesHeardBy(...sockets) {
  await events.publish("everyone", { type: "clock.changed" });
  await Promise.all(sockets.map((live) => live.hear("clock.changed")));
  return sockets.map(({ heard }) => heard.slice(1, -1).map(({ type, code }) => code ?? type));
}

async function roundTrip({ socket }) {
  socket.ping();
  await new Promise((resolve) => socket.once("pong", resolve));
}

test("a member's events reach their sockets alone, and a broadcast can leave members out", async () => {
  const silent = await openSocket(server.url);
  const sockets = await Promise.all(
    [aki.token, aki.token, ren.token, undefined].map((token) => connectSocket(server.url, token)),
  );
  await events.tellMembers([aki.user.id], { type: "account.changed" });
  await events.publish("everyoneBut", { userIds: [aki.user.id], message: { type: "inbox.changed" } });
  expect(await typesHeardBy(...sockets)).toEqual([
    ["account.changed"],
    ["account.changed"],
    ["inbox.changed"],
    ["inbox.changed"],
  ]);
  expect(silent.heard).toEqual([]);
});

test("prices go to those who watch the code, by their latest list", async () => {
  const [watcher, other] = [await connectSocket(server.url), await connectSocket(server.url)];
  watcher.send({ type: "watch", codes: ["7203"] });
  watcher.send({ type: "watch", codes: ["9432"] });
  await roundTrip(watcher);
  await events.publish("everyone", { type: "price", code: "7203" }, { type: "price", code: "9432" });
  expect(await typesHeardBy(watcher, other)).toEqual([["9432"], []]);
});

test("an event far larger than a notification arrives whole", async () => {
  const live = await connectSocket(server.url);
  const message = { type: "post.created", body: "𠮷あa\n".repeat(9000) };
  await events.publish("everyone", message);
  expect(await live.hear("post.created")).toEqual(message);
});

test("a bad token is turned away, and one in the address is ignored", async () => {
  const live = await openSocket(server.url);
  live.send({ type: "hello", token: "guess" });
  expect(await live.closed).toBe(4401);

  const inAddress = await connectSocket(`${server.url}/ws?token=${aki.token}&`);
  await events.tellMembers([aki.user.id], { type: "account.changed" });
  expect(await typesHeardBy(inAddress)).toEqual([[]]);
});

test("signing out closes that token's sockets and no others", async () => {
  const { token } = await signIn("akiko");
  const [leaving, staying] = [
    await connectSocket(server.url, token),
    await connectSocket(server.url, aki.token),
  ];
  await server.as(token).post("/auth/sign-out");
  expect(await leaving.closed).toBe(4401);
  expect(await typesHeardBy(staying)).toEqual([[]]);
});

test("nothing reaches a socket once its token has expired", async () => {
  const live = await connectSocket(server.url, ren.token);
  const { expiresAt } = await db
    .selectFrom("sessions")
    .select("expiresAt")
    .where("userId", "=", ren.user.id)
    .executeTakeFirstOrThrow();
  const later = vi.spyOn(Date, "now").mockReturnValue(expiresAt);
  await events.tellMembers([ren.user.id], { type: "account.changed" });
  expect(await live.closed.finally(() => later.mockRestore())).toBe(4401);
  expect(live.heard).toEqual([{ type: "ready" }]);
});

test.each([
  ["not JSON", "{", 1008],
  ["of an unknown type", '{"type":"buy"}', 1008],
  ["a second hello", '{"type":"hello"}', 1008],
  ["over too many codes", JSON.stringify({ type: "watch", codes: Array(201).fill("7203") }), 1008],
  ["too large", " ".repeat(MAX_MESSAGE_BYTES + 1), 1009],
])("a message that is %s closes the socket", async (_, text, code) => {
  const live = await connectSocket(server.url);
  live.socket.send(text);
  expect(await live.closed).toBe(code);
});

test("a flood of messages drops the socket", async () => {
  const live = await connectSocket(server.url);
  for (let n = 0; n <= 2 * MAX_MESSAGES_PER_BEAT; n++) live.send({ type: "watch", codes: [] });
  expect(await live.closed).toBe(1006);
});

test("the heartbeat drops sockets that do not answer or never say hello", async () => {
  const deaf = await connectSocket(server.url, undefined, { autoPong: false });
  const [mute, healthy] = [await openSocket(server.url), await connectSocket(server.url)];
  const pinged = [mute, healthy].map(({ socket }) => new Promise((resolve) => socket.once("ping", resolve)));
  beat();
  await Promise.all(pinged);
  await Promise.all([mute, healthy].map(roundTrip));
  beat();
  expect([await deaf.closed, await mute.closed]).toEqual([1006, 1006]);
  expect(await typesHeardBy(healthy)).toEqual([[]]);
});

test("a socket that stops reading is dropped, not buffered without end", async () => {
  const own = await serverForTest();
  (await connectSocket(own.url)).socket.pause();
  const message = { type: "post.created", body: "x".repeat(500_000) };
  for (let n = 0; n < 100 && own.app.hub.connections.size > 0; n++)
    await own.context.events.publish("everyone", message);
  await vi.waitFor(() => expect(own.app.hub.connections.size).toBe(0), { timeout: 20_000 });
});

test("when a sign-out cannot be announced, sockets are made to show their tokens again", async () => {
  const own = await serverForTest({ LOG_LEVEL: "silent" });
  const member = await own.newMember();
  const live = await connectSocket(own.url, member.token);
  vi.spyOn(own.context.events.database, "notify").mockRejectedValueOnce(new Error("Out of connections"));
  await member.post("/auth/sign-out");
  expect(await live.closed).toBe(1012);
});

test("a full server asks new sockets to try later", async () => {
  const own = await serverForTest({ MAX_SOCKETS: "1" });
  await connectSocket(own.url);
  expect(await (await openSocket(own.url)).closed).toBe(1013);
});
