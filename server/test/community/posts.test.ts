import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { withRequestId } from "../support/client";
import { startTestServer, type TestServer } from "../support/server";
import { bury, idsOf, newMembers, noticesOf, refusalOf, reply, write } from "./support";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await server.addInstrument("7203", { class: "jp_stock", name: "トヨタ自動車" });
});
afterAll(() => server.stop());

const refusalOfPost = (member, fields) =>
  refusalOf(member, "POST", "/posts", withRequestId({ kind: "opinion", body: "Hello", ...fields }));

describe("writing", () => {
  test("a member with no linked account can post, and a visitor can only read", async () => {
    const { token, user } = await server.visitor.post("/auth/sign-up", {
      loginId: "secret-login",
      password: "a long enough phrase",
      displayName: "はる",
    });
    const post = await write(server.as(token), "  はじめまして\r\n");
    expect(post).toMatchObject({
      body: "はじめまして",
      authorId: user.id,
      status: "visible",
      reportCount: 0,
    });
    expect(await server.visitor.get(`/posts/${post.id}`)).toEqual(post);
    expect(await refusalOfPost(server.visitor, {})).toBe("401 signed_out");
    expect(JSON.stringify([post, await server.visitor.get(`/users/${user.id}`)])).not.toContain(
      "secret-login",
    );
  });

  test.each([
    ["1,000 of 𠮷", "𠮷".repeat(1000)],
    ["1,000 family emoji", "👨‍👩‍👧‍👦".repeat(1000)],
    ["markup and SQL", `<img src=x onerror=alert(1)> '); drop table posts; -- {{count}} $1`],
  ])("%s is stored as typed", async (_, body) => {
    expect((await write(await server.newMember(), body)).body).toBe(body);
  });

  test.each([
    [{ body: "𠮷".repeat(1001) }, "422 post_too_long"],
    [{ body: `a${"\u0301".repeat(50_000)}` }, "422 post_too_long"],
    [{ body: " \u3000\n\u200b" }, "422 post_empty"],
    [{ private: true }, "422 private_memo_only"],
    [{ code: "9999" }, "422 tag_unknown"],
    [{ move: "1M", code: "7203" }, "422 move_unknown"],
    [{ kind: "reply" }, "400 malformed"],
  ])("refusal %#", async (fields, refusal) => {
    expect(await refusalOfPost(await server.newMember(), fields)).toBe(refusal);
  });

  test("a request ID posts once, even when sent together or after the post was deleted", async () => {
    const me = await server.newMember();
    const request = withRequestId({ kind: "memo", body: "Once" });
    const posts = await Promise.all(Array.from({ length: 6 }, () => me.post("/posts", request)));
    expect(new Set(posts.map(({ id }) => id)).size).toBe(1);
    expect(await refusalOf(me, "POST", "/posts", { ...request, body: "Twice" })).toBe("409 request_reused");
    await me.delete(`/posts/${posts[0].id}`);
    expect(await me.post("/posts", request)).toMatchObject({ id: posts[0].id, status: "deleted" });
    const twins = [await write(me, "Same"), await write(me, "Same")];
    expect(idsOf(await me.get(`/users/${me.userId}/posts`))).toEqual([twins[1].id, twins[0].id]);
  });

  test("an edit is marked, and saving no change is no edit", async () => {
    const me = await server.newMember();
    const { id } = await write(me, "First");
    expect(await me.patch(`/posts/${id}`, { body: "First" })).toMatchObject({ revision: 0 });
    expect(await me.patch(`/posts/${id}`, { body: "Second", code: "7203" })).toMatchObject({
      body: "Second",
      revision: 1,
      instrument: { name: "トヨタ自動車" },
    });
  });
});

describe("conversations", () => {
  test("answers, the asker's thanks and the best answer each reach the right inbox once", async () => {
    const [asker, helper] = await newMembers(server, 2);
    const question = await write(asker, "What is NAV?", { kind: "question" });
    const unanswered = async () => idsOf(await server.visitor.get("/posts?feed=unanswered"));
    await reply(asker, question, "Anyone?");
    expect(await unanswered()).toContain(question.id);

    const answer = await reply(helper, question, "The price of 10,000 units");
    const thanks = await reply(asker, question, "Thanks");
    expect(await unanswered()).not.toContain(question.id);
    const best = `/posts/${question.id}/best-answer`;
    expect(await refusalOf(helper, "PUT", best, { replyId: answer.id })).toBe("404 not_found");
    expect(await refusalOf(asker, "PUT", best, { replyId: thanks.id })).toBe("422 best_answer_invalid");
    await asker.put(best, { replyId: answer.id });
    expect(await asker.put(best, { replyId: answer.id })).toMatchObject({
      bestAnswerId: answer.id,
      replyCount: 3,
    });
    expect(await noticesOf(asker)).toMatchObject([
      { kind: "answered", postId: question.id, excerpt: answer.body },
    ]);
    expect(await noticesOf(helper)).toMatchObject([
      { kind: "best_answer" },
      { kind: "replied", excerpt: "Thanks" },
    ]);

    await helper.delete(`/posts/${answer.id}`);
    expect(await asker.get(`/posts/${question.id}`)).toMatchObject({ bestAnswerId: null, replyCount: 2 });
    expect(await unanswered()).toContain(question.id);
  });

  test("a like counts once and can be taken back", async () => {
    const [author, fan] = await newMembers(server, 2);
    const path = `/posts/${(await write(author, "Like me")).id}/like`;
    await fan.put(path);
    expect(await fan.put(path)).toMatchObject({ likeCount: 1, liked: true });
    expect(await author.delete(path)).toMatchObject({ likeCount: 1, liked: false });
    expect(await fan.delete(path)).toMatchObject({ likeCount: 0, liked: false });
  });

  test("marking the inbox read leaves what arrived since", async () => {
    const [author, other] = await newMembers(server, 2);
    const post = await write(author, "Hello");
    await reply(other, post, "One");
    const { items } = await author.get("/inbox");
    await reply(other, post, "Two");
    await other.post("/inbox/read", { upToId: Number.MAX_SAFE_INTEGER });
    expect((await author.get("/inbox")).unreadCount).toBe(2);
    await author.post("/inbox/read", { upToId: items[0].id });
    expect(await author.get("/inbox")).toMatchObject({
      unreadCount: 1,
      items: [{ read: false }, { read: true }],
    });
  });
});

describe("search", () => {
  test("folds width, case and kana, needs every word, and finds a tag's name and code", async () => {
    const me = await server.newMember();
    const airline = await write(me, "日本航空の優待とＮＩＳＡのインデックス");
    const tagged = await write(me, "My first share", { code: "7203" });
    // Recent posts are read directly; these must be found through the index.
    await bury(server, me);
    const found = async (q) => idsOf(await server.visitor.get(`/posts?q=${encodeURIComponent(q)}`));
    for (const q of ["航空", "優", "nisa", "ｲﾝﾃﾞｯｸｽ", "いんでっくす　優待"])
      expect(await found(q), q).toEqual([airline.id]);
    for (const q of ["航空 配当", "空航", "first_%share"]) expect(await found(q), q).toEqual([]);
    for (const q of ["とよた share", "７２０３ FIRST"]) expect(await found(q), q).toEqual([tagged.id]);
    expect(await refusalOf(me, "GET", "/posts?q=a")).toBe("422 search_too_short");

    await me.patch(`/posts/${airline.id}`, { body: "鉄道に変えました" });
    expect([await found("航空"), await found("鉄道")]).toEqual([[], [airline.id]]);
  });
});
