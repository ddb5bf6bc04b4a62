import { changePassword, editProfile, getMembership, signIn, signUp } from "@kotsubu/core/api/auth";
import { DONE } from "@kotsubu/core/api/common";
import { refuseUnsafeProfile } from "@kotsubu/core/community/screening";
import { bioRefusal, displayNameRefusal, foldLoginId, loginIdRefusal } from "@kotsubu/core/members/rules";
import { Refusal, type RefusalCode } from "@kotsubu/core/refusal";
import { countCharacters, tidyLine, tidyText } from "@kotsubu/core/text/characters";
import type { FastifyInstance } from "fastify";
import { readLink } from "../accounts/links";
import { route } from "../http/route";
import { countAttempt } from "../limits/strict";
import { confirmCredentials } from "./confirm";
import { changeCredentials, readCredentials, requireCredentials, storePassword } from "./credentials";
import { createMember, readLogin, readUser } from "./members";
import { hashPassword, refuseWeakPassword } from "./passwords";
import { signInWith, startSession } from "./sign-in";
import { sourceOf } from "./sources";
import { GUESS_WINDOW_MS } from "./throttle";

const SIGN_UPS_FROM_ONE_ADDRESS = 500;

function refuseIf(code: RefusalCode | null): void {
  if (code) throw new Refusal(code);
}

export function authRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock } = context;

  route(app, signUp, async ({ body, request }) => {
    const { loginId, password, displayName } = body;
    const source = sourceOf(request, body);
    refuseIf(loginIdRefusal(loginId));
    await refuseWeakPassword(password, loginId);
    refuseIf(displayNameRefusal(displayName));
    refuseUnsafeProfile({ displayName });
    await countAttempt(db, {
      key: `sign-up:${source.address}`,
      limit: SIGN_UPS_FROM_ONE_ADDRESS,
      windowMs: GUESS_WINDOW_MS,
    });
    const user = await createMember(db, { loginId, password, displayName, createdAt: clock.now() });
    request.subjectId = user.id;
    return startSession(db, user.id, source);
  });

  route(app, signIn, async ({ body, request }) => {
    const loginId = foldLoginId(body.loginId);
    const stored = await readCredentials(db, "loginId", loginId);
    request.subjectId = stored?.userId;
    return signInWith(context, { ...body, loginId, stored }, sourceOf(request, body));
  });

  route(app, changePassword, async ({ body: { currentPassword, newPassword, oneTimeCode }, member }) => {
    const proved = await requireCredentials(db, member.id);
    await refuseWeakPassword(newPassword, proved.loginId);
    await confirmCredentials(context, member, proved, { password: currentPassword, oneTimeCode });
    const passwordHash = await hashPassword(newPassword);
    const change = { proved, kind: "password_changed", keptTokenHash: member.tokenHash } as const;
    await changeCredentials(context, change, (trx) => storePassword(trx, member.id, passwordHash));
    return DONE;
  });

  route(app, getMembership, async ({ member }) => ({
    user: await readUser(db, member.id),
    ...(await readLogin(db, member.id)),
    link: await readLink(db, member.id, clock.now()),
  }));

  route(app, editProfile, async ({ body, member }) => {
    const current = await readUser(db, member.id);
    const { displayName = current.displayName, bio = current.bio } = body;
    refuseIf(displayNameRefusal(displayName) ?? bioRefusal(bio ?? ""));
    refuseUnsafeProfile(body);
    const profile = {
      displayName: tidyLine(displayName),
      bio: bio && countCharacters(bio) > 0 ? tidyText(bio) : null,
    };
    await db
      .updateTable("users")
      .set(profile)
      .where("id", "=", member.id)
      .where("deletedAt", "is", null)
      .execute();
    return { ...current, ...profile };
  });
}
