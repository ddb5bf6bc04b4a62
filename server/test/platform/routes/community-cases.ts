import { reply, report, write } from "../../community/support";
import { withRequestId } from "../../support/client";
import type { Cases } from "./scene";

const theMemo = ({ memo }) => ({ params: { id: memo.id } });
const theOwner = ({ owner }) => ({ params: { id: owner.userId } });
const ownPost = async ({ owner }) => ({ params: { id: (await write(owner, "A public thought")).id } });

async function aStranger({ server }) {
  const { userId } = await server.newMember();
  return { params: { id: userId, userId } };
}

async function strangersPost({ server, owner }) {
  const post = await write(await server.newMember(), "Somebody's thought");
  await report(owner, post);
  return { params: { id: post.id } };
}

async function anAnswer({ server, owner }) {
  const question = await write(owner, "Which fund?", { kind: "question" });
  const answer = await reply(await server.newMember(), question, "A broad one");
  return { params: { id: question.id }, body: { replyId: answer.id } };
}

const withBody = (prepare, body) => async (scene) => ({ ...(await prepare(scene)), body });

export const COMMUNITY_CASES: Cases = {
  "GET /posts": ["anyone"],
  "GET /posts/preview": ["member", () => ({ query: { code: "7203" } })],
  "GET /posts/:id": ["anyone own", theMemo],
  "GET /posts/:id/replies": ["anyone own", theMemo],
  "POST /posts": [
    "member",
    () => ({ body: withRequestId({ kind: "opinion", body: "Small steps", code: "7203" }) }),
  ],
  "POST /posts/:id/replies": ["member", withBody(ownPost, withRequestId({ body: "Agreed" }))],
  "PATCH /posts/:id": ["member own", withBody(ownPost, { body: "Second thoughts" })],
  "DELETE /posts/:id": ["member own", ownPost],
  "PUT /posts/:id/best-answer": ["member own", anAnswer],
  "PUT /posts/:id/like": ["member", strangersPost],
  "DELETE /posts/:id/like": ["member", strangersPost],
  "POST /posts/:id/reports": ["member", withBody(strangersPost, { reason: "spam" })],

  "GET /users/:id": ["anyone", theOwner],
  "GET /users/:id/posts": ["anyone", theOwner],
  "GET /users/:id/followers": ["anyone", theOwner],
  "GET /users/:id/following": ["anyone", theOwner],
  "POST /users/:id/reports": ["member", withBody(aStranger, { reason: "spam" })],
  "PUT /follows/:userId": ["member", aStranger],
  "DELETE /follows/:userId": ["member", aStranger],
  "GET /blocks": ["member"],
  "PUT /blocks/:userId": ["member", aStranger],
  "DELETE /blocks/:userId": ["member", aStranger],
  "GET /mutes": ["member"],
  "PUT /mutes/:userId": ["member", aStranger],
  "DELETE /mutes/:userId": ["member", aStranger],
  "GET /community/suggestions": ["anyone"],
  "GET /community/standing": ["member"],
  "PUT /community/consent": ["member"],

  "GET /moderation/queue": ["moderator"],
  "GET /moderation/profiles": ["moderator"],
  "GET /moderation/log": ["moderator"],
  "POST /moderation/posts/:id/hide": ["moderator", strangersPost],
  "POST /moderation/posts/:id/restore": ["moderator", strangersPost],
  "POST /moderation/users/:id/hide": ["moderator", aStranger],
  "POST /moderation/users/:id/restore": ["moderator", aStranger],
  "POST /moderation/users/:id/suspend": ["moderator", aStranger],
  "POST /moderation/users/:id/reinstate": ["moderator", aStranger],
  "PUT /operator/roles": ["operator", ({ owner }) => ({ body: { member: owner.userId, role: "moderator" } })],
};
