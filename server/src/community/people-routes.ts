import { DONE } from "@kotsubu/core/api/common";
import * as api from "@kotsubu/core/api/people";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { route } from "../http/route";
import { readMemberPosts } from "./feeds";
import { canSee, readPeople, readProfile, suggestPeople } from "./profiles";
import { changeStanding, readStanding } from "./standing";
import { endTie, makeTie } from "./ties";

const TIE_ROUTES = [
  ["follow", api.follow, api.unfollow],
  ["block", api.block, api.unblock],
  ["mute", api.mute, api.unmute],
] as const;

export function peopleRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock } = context;

  route(app, api.getProfile, ({ member, params }) => readProfile(db, member?.id ?? null, params.id));

  route(app, api.listMemberPosts, async ({ member, params, query }) => {
    const viewerId = member?.id ?? null;
    if (!(await canSee(db, viewerId, params.id))) throw new Refusal("not_found");
    return readMemberPosts(context, viewerId, params.id, query);
  });

  route(app, api.listFollowers, ({ member, params, query }) =>
    readPeople(db, member?.id ?? null, "followers", params.id, query),
  );
  route(app, api.listFollowing, ({ member, params, query }) =>
    readPeople(db, member?.id ?? null, "following", params.id, query),
  );
  route(app, api.listBlocked, ({ member, query }) => readPeople(db, member.id, "blocked", member.id, query));
  route(app, api.listMuted, ({ member, query }) => readPeople(db, member.id, "muted", member.id, query));
  route(app, api.listSuggestions, ({ member }) => suggestPeople(db, member?.id ?? null));

  for (const [kind, making, ending] of TIE_ROUTES) {
    for (const declared of [making, ending]) {
      route(app, declared, async ({ member, params }) => {
        const tie = { userId: member.id, kind, otherId: params.userId };
        await (declared === making ? makeTie : endTie)(context, tie);
        return DONE;
      });
    }
  }

  route(app, api.getStanding, async ({ member }) => {
    const { termsAcceptedAt, ...standing } = await readStanding(db, member.id);
    return { ...standing, termsAccepted: termsAcceptedAt !== null };
  });

  route(app, api.acceptTerms, async ({ member }) => {
    await changeStanding(db, member.id, { termsAcceptedAt: clock.now() });
    return DONE;
  });
}
