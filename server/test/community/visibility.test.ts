import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { withRequestId } from "../support/client";
import { startTestServer, type TestServer } from "../support/server";
import { connectSocket } from "../support/socket";
import { newMembers, refusalOf, reply, report, write } from "./support";

const LURE = "DM me for guaranteed profits";

let server: TestServer;
let moderator;
beforeAll(async () => {
  server = await startTestServer();
  await server.addInstrument("FUND", {}, { "2027-01-07": 10_000 });
  moderator = await server.newMember({ role: "moderator" });
});
afterAll(() => server.stop());

let sceneCount = 0;

/** A viewer and an author who follow each other. The author has asked a question and answered the viewer's. */
async function stage() {
  const [viewer, author, bystander] = await newMembers(server, 3);
  const secret = `secret${sceneCount++}x`;
  await viewer.put(`/follows/${author.userId}`);
  await author.put(`/follows/${viewer.userId}`);
  const own = await write(viewer, "My question", { kind: "question" });
  const post = await write(author, secret, { kind: "question", code: "FUND" });
  const answer = await reply(author, own, secret);
  const underPost = await reply(bystander, post, "Under it");
  await viewer.put(`/posts/${own.id}/best-answer`, { replyId: answer.id });
  await author.put(`/posts/${own.id}/like`);
  return { viewer, author, bystander, secret, own, post, answer, underPost, both: [post, answer] };
}

/** Each place where the author's words, or a trace of them, can reach the viewer. */
async function placesThatShow({ viewer, author, bystander, secret, own, post, answer, underPost, both }) {
  const get = async (path) => (await viewer.send("GET", path)).body;
  const holds = async (path, text = secret) => JSON.stringify(await get(path)).includes(text);
  const allows = async (method, path, body?) => (await viewer.send(method, path, body)).status === 200;
  const question = await get(`/posts/${own.id}`);
  const inbox = await get("/inbox");
  const places = {
    latest: await holds("/posts"),
    following: await holds("/posts?feed=following"),
    questions: await holds("/posts?feed=questions"),
    instrument: await holds("/posts?code=FUND"),
    search: await holds(`/posts?q=${secret}`),
    replies: await holds(`/posts/${own.id}/replies`),
    replyCount: question.replyCount > 0,
    bestAnswer: question.bestAnswerId !== null,
    inbox: JSON.stringify(inbox).includes(secret),
    unreadCount: inbox.unreadCount > inbox.items.filter(({ notice }) => notice.kind === "followed").length,
    profilePosts: await holds(`/users/${author.userId}/posts`),
    postCount: (await get(`/users/${author.userId}`)).postCount > 0,
    postById: await holds(`/posts/${post.id}`),
    replyById: await holds(`/posts/${answer.id}`),
    repliesUnder: await holds(`/posts/${post.id}/replies`, "Under it"),
    replyUnderById: await holds(`/posts/${underPost.id}`, "Under it"),
    like: await allows("PUT", `/posts/${post.id}/like`),
    unlike: await allows("DELETE", `/posts/${post.id}/like`),
    report: await allows("POST", `/posts/${post.id}/reports`, { reason: "spam" }),
    reply: await allows("POST", `/posts/${post.id}/replies`, withRequestId({ body: "Hi" })),
    profile: await allows("GET", `/users/${author.userId}`),
    followerList: await holds(`/users/${viewer.userId}/followers`, author.userId),
    followerCount: (await get(`/users/${viewer.userId}`)).followerCount > 0,
    followNotice: inbox.items.some(({ notice }) => notice.kind === "followed"),
    likeCount: question.likeCount > 0,
  };

  const live = await connectSocket(server.url, viewer.token);
  for (const { id } of both) await author.send("PATCH", `/posts/${id}`, { body: `${secret} again` });
  await bystander.send("PATCH", `/posts/${underPost.id}`, { body: "Under it again" });
  const heard = await heardUpToNow(live, bystander);
  const socket = [...both, underPost].some(({ id }) => heard.includes(id));
  return Object.entries({ ...places, socket }).flatMap(([place, shows]) => (shows ? place : []));
}

/** Messages arrive in order, so all that was sent before a marker post has come when the marker does. */
async function heardUpToNow(live, writer) {
  const marker = await write(writer, "Marker");
  await vi.waitUntil(() => live.heard.some(({ id }) => id === marker.id), { timeout: 20_000 });
  live.socket.close();
  return JSON.stringify(live.heard);
}

const UNASKED =
  "latest following questions instrument search replies replyCount bestAnswer inbox unreadCount".split(" ");
const ASKED_FOR =
  "profilePosts postCount postById replyById repliesUnder replyUnderById like unlike report reply".split(" ");
const MEMBER = ["profile", "followerList", "followerCount", "followNotice", "likeCount"];

const forBoth = (act) => (scene) => Promise.all(scene.both.map((post) => act(scene, post)));

describe("the author's post and reply reach the viewer only where they belong", () => {
  test.each([
    ["visible", async () => {}, [...UNASKED, ...ASKED_FOR, ...MEMBER, "socket"]],
    [
      "hidden by reports",
      forBoth(async (_, post) =>
        Promise.all((await newMembers(server, 3)).map((member) => report(member, post))),
      ),
      MEMBER,
    ],
    ["hidden by a moderator", forBoth((_, { id }) => moderator.post(`/moderation/posts/${id}/hide`)), MEMBER],
    [
      "held",
      forBoth(({ author, secret }, { id }) => author.patch(`/posts/${id}`, { body: `${secret} ${LURE}` })),
      MEMBER,
    ],
    ["deleted", forBoth(({ author }, { id }) => author.delete(`/posts/${id}`)), MEMBER],
    [
      "private",
      async (scene) => {
        await forBoth(({ author }, { id }) => author.delete(`/posts/${id}`))(scene);
        scene.post = await write(scene.author, scene.secret, { kind: "memo", private: true, code: "FUND" });
        scene.both = [scene.post];
      },
      MEMBER,
    ],
    ["blocked by the viewer", ({ viewer, author }) => viewer.put(`/blocks/${author.userId}`), []],
    ["blocking the viewer", ({ viewer, author }) => author.put(`/blocks/${viewer.userId}`), []],
    ["suspended", ({ author }) => moderator.post(`/moderation/users/${author.userId}/suspend`), []],
    ["account deleted", ({ author }) => author.post("/me/delete", { password: "" }), []],
    [
      "muted",
      ({ viewer, author }) => viewer.put(`/mutes/${author.userId}`),
      [...ASKED_FOR, ...MEMBER.filter((place) => place !== "followNotice"), "socket"],
    ],
  ])("%s", async (_, change, places) => {
    const scene = await stage();
    await change(scene);
    expect(await placesThatShow(scene)).toEqual(places);
  });
});

test.each([
  ["an ordinary post", true, {}],
  ["a held post", false, { body: LURE }],
  ["a private memo", false, { kind: "memo", private: true }],
  [
    "a post by one whom the viewer blocked",
    false,
    {},
    (viewer, author) => viewer.put(`/blocks/${author.userId}`),
  ],
  [
    "a post by one who blocked the viewer",
    false,
    {},
    (viewer, author) => author.put(`/blocks/${viewer.userId}`),
  ],
  [
    "a post by one whom the viewer muted",
    false,
    {},
    (viewer, author) => viewer.put(`/mutes/${author.userId}`),
  ],
])("%s is announced on the socket: %s", async (_, announced, fields, prepare?) => {
  const [viewer, author, bystander] = await newMembers(server, 3);
  await prepare?.(viewer, author);
  const live = await connectSocket(server.url, viewer.token);
  const post = await write(author, "Words", fields);
  const heard = await heardUpToNow(live, bystander);
  expect([heard.includes(post.id), heard.includes(post.body)]).toEqual([announced, false]);
});

test("nobody attaches another's trade or plan, changes another's post, or moderates without the role", async () => {
  const owner = await server.newMember({ cashYen: 10_000 });
  const other = await server.newMember();
  const purchase = { amountYen: 100, account: "taxable", acceptProspectus: true };
  const order = await owner.post("/orders", withRequestId({ ...purchase, code: "FUND", side: "buy" }));
  const plan = await owner.post(
    "/plans",
    withRequestId({ ...purchase, fundCode: "FUND", frequency: "daily" }),
  );
  const { id } = await write(owner, "Mine");
  const memo = await write(owner, "Private", { kind: "memo", private: true });
  const attempts = [
    [other, "POST", "/posts", "404", withRequestId({ kind: "memo", body: "x", tradeId: order.id })],
    [other, "POST", "/posts", "404", withRequestId({ kind: "memo", body: "x", planId: plan.id })],
    [other, "GET", `/posts/preview?tradeId=${order.id}`, "404"],
    [other, "PATCH", `/posts/${id}`, "404", { body: "Theirs" }],
    [other, "DELETE", `/posts/${id}`, "404"],
    [moderator, "PATCH", `/posts/${id}`, "404", { body: "Theirs" }],
    [moderator, "GET", `/posts/${memo.id}`, "404"],
    [moderator, "POST", `/moderation/posts/${memo.id}/hide`, "404"],
    ...["queue", "profiles", "log"].map((list) => [other, "GET", `/moderation/${list}`, "403"]),
    ...["hide", "restore"].map((act) => [owner, "POST", `/moderation/posts/${id}/${act}`, "403"]),
    ...["hide", "restore", "suspend", "reinstate"].map((act) => [
      other,
      "POST",
      `/moderation/users/${owner.userId}/${act}`,
      "403",
    ]),
  ];
  for (const [member, method, path, status, body] of attempts) {
    expect((await refusalOf(member, method, path, body)).slice(0, 3), `${method} ${path}`).toBe(status);
  }
  expect(await other.get(`/posts/${id}`)).toMatchObject({ body: "Mine", status: "visible" });
});
