import { afterAll, beforeAll, expect, test } from "vitest";
import { withRequestId } from "../support/client";
import { startTestServer, type TestServer } from "../support/server";
import { idsOf, newMembers, noticesOf, refusalOf, reply, report, write } from "./support";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    environment: { POSTS_PER_HOUR: "3", FOLLOWS_PER_HOUR: "4", REPORTS_PER_HOUR: "2" },
  });
});
afterAll(() => server.stop());

test("acceptance 8: following puts their posts in the feed and raises their follower count by one", async () => {
  const [a, b] = await newMembers(server, 2);
  const post = await write(b, "From B");
  expect(idsOf(await a.get("/posts?feed=following"))).toEqual([]);
  expect((await a.get("/community/suggestions")).map(({ id }) => id)).toContain(b.userId);

  await Promise.all([a.put(`/follows/${b.userId}`), a.put(`/follows/${b.userId}`)]);
  expect(idsOf(await a.get("/posts?feed=following"))).toEqual([post.id]);
  expect(await a.get(`/users/${b.userId}`)).toMatchObject({ followerCount: 1, followed: true, postCount: 1 });
  expect(idsOf(await server.visitor.get(`/users/${b.userId}/followers`))).toEqual([a.userId]);
  expect(idsOf(await server.visitor.get(`/users/${a.userId}/following`))).toEqual([b.userId]);
  expect((await a.get("/community/suggestions")).map(({ id }) => id)).not.toContain(b.userId);

  await a.delete(`/follows/${b.userId}`);
  expect(await a.get(`/users/${b.userId}`)).toMatchObject({ followerCount: 0, followed: false });
  await a.put(`/follows/${b.userId}`);
  expect(await noticesOf(b)).toMatchObject([{ kind: "followed", userId: a.userId }]);
});

test("nobody follows, blocks or mutes themselves, however the ID is written", async () => {
  const me = await server.newMember();
  for (const list of ["follows", "blocks", "mutes"]) {
    expect(await refusalOf(me, "PUT", `/${list}/${me.userId.toUpperCase()}`)).toBe("422 not_yourself");
    expect(await refusalOf(me, "PUT", `/${list}/${crypto.randomUUID()}`)).toBe("404 not_found");
  }
});

test("a block ends both follows, and only the blocker can lift it", async () => {
  const [a, b] = await newMembers(server, 2);
  await a.put(`/follows/${b.userId}`);
  await b.put(`/follows/${a.userId}`);
  await a.put(`/blocks/${b.userId}`);
  await b.delete(`/blocks/${a.userId}`);
  expect(await refusalOf(b, "PUT", `/follows/${a.userId}`)).toBe("404 not_found");
  expect([idsOf(await a.get("/blocks")), idsOf(await b.get("/blocks"))]).toEqual([[b.userId], []]);
  await a.delete(`/blocks/${b.userId}`);
  expect(await b.get(`/users/${a.userId}`)).toMatchObject({ followerCount: 0, followingCount: 0 });
});

test("limits are per member, follow the real clock, and never refuse a resend", async () => {
  const [me, other] = await newMembers(server, 2);
  const first = withRequestId({ kind: "opinion", body: "One" });
  const post = await me.post("/posts", first);
  await write(me, "Two");
  await reply(me, post, "Three");
  await server.moveClock("2027-01-09T10:00:00+09:00");
  expect(await refusalOf(me, "POST", "/posts", { ...first, requestId: crypto.randomUUID() })).toBe(
    "429 too_many_requests",
  );
  expect((await me.post("/posts", first)).id).toBe(post.id);

  await report(other, post);
  await report(other, post);
  await expect(report(other, post)).rejects.toThrow("429");
  for (let count = 0; count < 4; count++) await other.put(`/follows/${me.userId}`);
  await expect(other.put(`/follows/${me.userId}`)).rejects.toThrow("429");
  await other.put(`/blocks/${me.userId}`);
});

test("consent is remembered", async () => {
  const me = await server.newMember();
  expect((await me.get("/community/standing")).termsAccepted).toBe(false);
  await me.put("/community/consent");
  expect((await me.get("/community/standing")).termsAccepted).toBe(true);
});
