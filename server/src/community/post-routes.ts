import { DONE } from "@kotsubu/core/api/common";
import * as api from "@kotsubu/core/api/community";
import type { FastifyInstance } from "fastify";
import { route } from "../http/route";
import { drawSubjects, vouchFor } from "./cards";
import { readFeed, readReplies } from "./feeds";
import { readPost, readWrittenPost } from "./post-view";
import { setBestAnswer, setLiked } from "./reactions";
import { removePost, revisePost, writePost } from "./writing";

export function postRoutes(app: FastifyInstance): void {
  const { context } = app;

  route(app, api.listPosts, ({ member, query }) => readFeed(context, member?.id ?? null, query));

  route(app, api.getPost, ({ member, params }) => readPost(context, member?.id ?? null, params.id));

  route(app, api.listReplies, ({ member, params, query }) =>
    readReplies(context, member?.id ?? null, params.id, query),
  );

  route(app, api.previewSubject, async ({ member, query }) => {
    const subject = await vouchFor(context, member.accountId, query);
    return (await drawSubjects(context, [subject]))(subject);
  });

  route(app, api.createPost, async ({ member, body }) =>
    readWrittenPost(context, member.id, await writePost(context, member, body)),
  );

  route(app, api.createReply, async ({ member, params, body }) => {
    const id = await writePost(context, member, { ...body, kind: "reply", parentId: params.id });
    return readWrittenPost(context, member.id, id);
  });

  route(app, api.editPost, async ({ member, params, body }) => {
    await revisePost(context, member.id, params.id, body);
    return readWrittenPost(context, member.id, params.id);
  });

  route(app, api.deletePost, async ({ member, params }) => {
    await removePost(context, member.id, params.id);
    return DONE;
  });

  for (const declared of [api.likePost, api.unlikePost]) {
    route(app, declared, async ({ member, params }) => {
      await setLiked(context, member.id, params.id, declared === api.likePost);
      return readPost(context, member.id, params.id);
    });
  }

  route(app, api.chooseBestAnswer, async ({ member, params, body }) => {
    await setBestAnswer(context, member.id, params.id, body.replyId);
    return readPost(context, member.id, params.id);
  });
}
