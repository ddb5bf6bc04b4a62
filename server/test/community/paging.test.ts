import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../support/server";
import { bury, idsOf, newMembers, reply, write } from "./support";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await server.addInstrument("FUND");
});
afterAll(() => server.stop());

// The clock is stopped, so every post has the same time.
test.each([
  ["feed=latest", "latest"],
  ["feed=following", "following"],
  ["feed=questions", "questions"],
  ["feed=unanswered", "unanswered"],
  ["code=FUND", "tagged"],
  ["q=searched", "searched"],
])("paging %s while posts are added and hidden gives each visible post once", async (query, word) => {
  const [reader, muted, ...authors] = await newMembers(server, 9);
  const moderator = await server.newMember({ role: "moderator" });
  for (const { userId } of [muted, ...authors]) await reader.put(`/follows/${userId}`);
  await reader.put(`/mutes/${muted.userId}`);
  const ask = (author) => write(author, word, { kind: "question", code: "FUND" });

  const expected: string[] = [];
  for (let count = 0; count < 30; count++) {
    // One author writes in bursts, the rest now and then; the muted one fills whole pages.
    expected.unshift((await ask(authors[count % 10 < 5 ? 0 : count % 7])).id);
    if (count % 10 === 0) for (let noise = 0; noise < 5; noise++) await ask(muted);
    if (word === "searched" && count % 7 === 0) await bury(server, muted);
  }

  const seen: string[] = [];
  for (let cursor = ""; seen.length < expected.length;) {
    const page = await reader.get(`/posts?${query}&limit=4${cursor}`);
    seen.push(...idsOf(page));
    if (page.nextCursor === null) break;
    expect(page.items).toHaveLength(4);
    cursor = `&cursor=${page.nextCursor}`;
    await ask(authors[1]);
    // The cursor's own post, and the one that would have come next.
    for (const id of [seen.at(-1), ...expected.splice(seen.length, 1)]) {
      await moderator.post(`/moderation/posts/${id}/hide`);
    }
  }
  expect(expected.length).toBeGreaterThan(20);
  expect(seen.slice(0, expected.length)).toEqual(expected);
});

test("replies page oldest first, and a full last page has no cursor", async () => {
  const me = await server.newMember();
  const post = await write(me, "Opening");
  const ids = [];
  for (const body of ["1", "2", "3", "4"]) ids.push((await reply(me, post, body)).id);
  const first = await me.get(`/posts/${post.id}/replies?limit=2`);
  const second = await me.get(`/posts/${post.id}/replies?limit=2&cursor=${first.nextCursor}`);
  expect([...idsOf(first), ...idsOf(second), second.nextCursor]).toEqual([...ids, null]);
  expect((await me.send("GET", "/posts?cursor=nonsense")).status).toBe(400);
});
