import { DONE } from "@kotsubu/core/api/common";
import * as api from "@kotsubu/core/api/moderation";
import type { FastifyInstance } from "fastify";
import { route } from "../http/route";
import { readLog, readQueuedPosts, readQueuedProfiles } from "./queue";
import { fileAgainstPost, fileAgainstProfile } from "./reports";
import { grantRole, ruleOnMember, ruleOnPost } from "./rulings";

const MEMBER_RULINGS = [
  ["hide_profile", api.hideProfile],
  ["restore_profile", api.restoreProfile],
  ["suspend", api.suspendMember],
  ["reinstate", api.reinstateMember],
] as const;

export function moderationRoutes(app: FastifyInstance): void {
  const { context } = app;

  route(app, api.reportPost, async ({ member, params, body }) => {
    await fileAgainstPost(context, member.id, params.id, body);
    return DONE;
  });

  route(app, api.reportProfile, async ({ member, params, body }) => {
    await fileAgainstProfile(context, member.id, params.id, body);
    return DONE;
  });

  route(app, api.listQueuedPosts, ({ query }) => readQueuedPosts(context, query));
  route(app, api.listQueuedProfiles, ({ query }) => readQueuedProfiles(context.db, query));
  route(app, api.listModerationLog, ({ query }) => readLog(context.db, query));

  route(app, api.hidePost, async ({ member, params }) => {
    await ruleOnPost(context, { moderatorId: member.id, postId: params.id, hide: true });
    return DONE;
  });

  route(app, api.restorePost, async ({ member, params, body }) => {
    await ruleOnPost(context, { moderatorId: member.id, postId: params.id, hide: false, ...body });
    return DONE;
  });

  for (const [action, declared] of MEMBER_RULINGS) {
    route(app, declared, async ({ member, params }) => {
      await ruleOnMember(context, member.id, params.id, action);
      return DONE;
    });
  }

  route(app, api.setRole, ({ body }) => grantRole(context, body.member, body.role));
}
