import { afterAll, beforeAll, expect, test } from "vitest";
import { withRequestId } from "../support/client";
import { startTestServer, type TestServer } from "../support/server";
import { connectSocket } from "../support/socket";
import { idsOf, newMembers, noticesOf, refusalOf, reply, report, write } from "./support";

const LURE = "必ず儲かる方法を教えます。LINE追加してね";

let server: TestServer;
let moderator;
beforeAll(async () => {
  server = await startTestServer();
  moderator = await server.newMember({ role: "moderator" });
});
afterAll(() => server.stop());

const queued = async ({ id }, list = "queue") =>
  (await moderator.get(`/moderation/${list}`)).items.find((item) => item.id === id);
const isListed = async ({ id }) => idsOf(await server.visitor.get("/posts")).includes(id);
const rule = ({ id }, action: string, body?: object) =>
  moderator.post(`/moderation/posts/${id}/${action}`, body);

test("acceptance 9: three different members' reports hide a post and queue it", async () => {
  const [author, first, second, third] = await newMembers(server, 4);
  const post = await write(author, "Rude words");
  const live = await connectSocket(server.url);
  await expect(report(author, post)).rejects.toThrow("report_own");
  for (const reporter of [first, first, first, second]) await report(reporter, post);
  expect(await isListed(post)).toBe(true);

  await report(third, post, "abuse");
  await report(third, post, "abuse");
  expect(await isListed(post)).toBe(false);
  expect(await live.hear("post.hidden")).toMatchObject({ id: post.id });
  expect(await queued(post)).toMatchObject({
    status: "hidden",
    reportCount: 3,
    reports: [{ reason: "spam" }, { reason: "spam" }, { reason: "abuse" }],
  });
  expect(await noticesOf(author)).toEqual([{ kind: "post_hidden", postId: post.id, excerpt: "Rude words" }]);
});

test("reports that arrive together hide the post, once", async () => {
  const [author, ...reporters] = await newMembers(server, 4);
  const post = await write(author, "Raced");
  await Promise.all(reporters.map((reporter) => report(reporter, post)));
  expect(await isListed(post)).toBe(false);
  expect(await noticesOf(author)).toHaveLength(1);
});

test("editing does not unhide, and the moderator sees the text as reported even after deletion", async () => {
  const [author, ...reporters] = await newMembers(server, 4);
  const post = await write(author, "As reported");
  for (const reporter of reporters) await report(reporter, post);
  expect(await author.patch(`/posts/${post.id}`, { body: "Innocent" })).toMatchObject({ status: "hidden" });
  await expect(rule(post, "restore", { revision: 0 })).rejects.toThrow("edited_since_review");
  await author.delete(`/posts/${post.id}`);
  expect((await queued(post)).reports.map(({ text }) => text)).toEqual(Array(3).fill("As reported"));

  await rule(post, "restore");
  expect([await queued(post), await isListed(post)]).toEqual([undefined, false]);
});

test("after a restore the same people cannot hide the same text, but can hide new text", async () => {
  const [author, ...reporters] = await newMembers(server, 4);
  const post = await write(author, "Unpopular");
  const reportAll = () => Promise.all(reporters.map((reporter) => report(reporter, post)));
  await reportAll();
  await rule(post, "restore");
  await reportAll();
  expect([await queued(post), await isListed(post)]).toEqual([undefined, true]);
  await author.patch(`/posts/${post.id}`, { body: "Now abusive" });
  await reportAll();
  expect(await isListed(post)).toBe(false);
});

test("a lure is held whether posted, edited in or replied; an approved reply is then delivered", async () => {
  const [author, asker] = await newMembers(server, 2);
  const posted = await write(author, LURE);
  const edited = await author.patch(`/posts/${(await write(author, "Clean")).id}`, { body: LURE });
  const replied = await reply(author, await write(asker, "Help?", { kind: "question" }), LURE);
  for (const post of [posted, edited, replied]) {
    expect(await queued(post)).toMatchObject({
      status: "held",
      reports: [{ reason: "outside_chat", text: LURE }],
    });
  }
  expect(await author.patch(`/posts/${posted.id}`, { body: "Clean" })).toMatchObject({ status: "held" });
  expect(await write(author, LURE, { kind: "memo", private: true })).toMatchObject({ status: "visible" });

  expect(await noticesOf(asker)).toEqual([]);
  await rule(replied, "restore");
  expect(await noticesOf(asker)).toMatchObject([{ kind: "answered" }]);
});

test("three reports hide a name and bio until a moderator restores them", async () => {
  const [member, ...reporters] = await newMembers(server, 4);
  const path = `/users/${member.userId}`;
  await member.patch("/me", { displayName: "Rude name", bio: "Rude bio" });
  const post = await write(member, "Hello");
  for (const reporter of reporters) await reporter.post(`${path}/reports`, { reason: "abuse" });
  await member.patch("/me", { displayName: "Other name" });
  expect(await server.visitor.get(path)).toMatchObject({ displayName: null, bio: null });
  expect((await server.visitor.get(`/posts/${post.id}`)).author.displayName).toBeNull();
  expect((await queued({ id: member.userId }, "profiles")).reports[0].text).toBe("Rude name\nRude bio");
  await moderator.post(`/moderation${path}/restore`);
  expect(await server.visitor.get(path)).toMatchObject({ displayName: "Other name" });
  expect(await refusalOf(member, "PATCH", "/me", { bio: LURE })).toBe("422 profile_unsafe");
});

test("a suspended member cannot write but can still invest, and every action is logged", async () => {
  const [member, other] = await newMembers(server, 2);
  const post = await write(member, "Before");
  await rule(post, "hide");
  await member.patch(`/posts/${post.id}`, { body: "Reworded" });
  expect((await moderator.get("/moderation/log")).items[0]).toMatchObject({
    text: "Before",
    hiddenPost: { body: "Reworded", revision: 1 },
    inForce: true,
  });
  await rule(post, "restore");
  await moderator.post(`/moderation/users/${member.userId}/suspend`);
  await expect(write(member, "During")).rejects.toThrow("suspended");
  await expect(member.put(`/follows/${other.userId}`)).rejects.toThrow("suspended");
  await member.post("/deposits", withRequestId({ amountYen: 1000 }));
  expect((await moderator.get("/moderation/log?limit=3")).items).toMatchObject([
    { action: "suspend", targetId: member.userId, inForce: true },
    { action: "restore_post", targetId: post.id },
    { action: "hide_post", text: "Before", inForce: false },
  ]);
  await moderator.post(`/moderation/users/${member.userId}/reinstate`);
  expect(await isListed(post)).toBe(true);
});

test("the operator grants and revokes the role by login ID", async () => {
  const credentials = { loginId: "staff", password: "a long enough phrase", displayName: "Staff" };
  const staff = server.as((await server.visitor.post("/auth/sign-up", credentials)).token);
  expect(await refusalOf(staff, "PUT", "/operator/roles", { member: "staff", role: "moderator" })).toMatch(
    /^401/,
  );
  await server.operator.put("/operator/roles", { member: "ＳＴＡＦＦ", role: "moderator" });
  expect((await staff.get("/moderation/log")).items[0]).toMatchObject({
    action: "grant_role",
    moderatorName: null,
  });
  await server.operator.put("/operator/roles", { member: "staff", role: "user" });
  expect(await refusalOf(staff, "GET", "/moderation/log")).toBe("403 forbidden");
});
