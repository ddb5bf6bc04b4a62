import { sql } from "kysely";
import { withRequestId } from "../support/client";

export const idsOf = (page) => page.items.map((item) => item.id);

export const write = (member, body: string, more = {}) =>
  member.post("/posts", withRequestId({ kind: "opinion", body, ...more }));

export const reply = (member, post, body: string) =>
  member.post(`/posts/${post.id}/replies`, withRequestId({ body }));

export const report = (member, post, reason = "spam") => member.post(`/posts/${post.id}/reports`, { reason });

export const newMembers = (server, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.newMember()));

/** The status and code of a refusal. */
export async function refusalOf(member, method: string, path: string, body?: object) {
  const answer = await member.send(method, path, body);
  return `${answer.status} ${answer.body.code}`;
}

export const noticesOf = async (member) => (await member.get("/inbox")).items.map((item) => item.notice);

/** Puts all posts so far beyond those that a search reads directly, and on an earlier shelf of its index. */
export async function bury(server, author) {
  const { db } = server.context;
  await sql`select setval('posts_position_seq', nextval('posts_position_seq') + 100000)`.execute(db);
  await sql`
    insert into posts (author_id, kind, status, body, search_text, created_at, request_id, request_hash)
    select ${author.userId}, 'opinion', 'visible', '.', '', 0, gen_random_uuid(), '' from generate_series(1, 1100)
  `.execute(db);
}
