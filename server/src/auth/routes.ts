import {
  changePassword,
  editProfile,
  getMembership,
  signIn,
  signOut,
  signOutEverywhere,
  signUp,
} from "@kotsubu/core/api/auth";
import { DONE } from "@kotsubu/core/api/common";
import { refuseUnsafeProfile } from "@kotsubu/core/community/screening";
import { bioRefusal, displayNameRefusal, loginIdRefusal, passwordRefusal } from "@kotsubu/core/members/rules";
import { Refusal, type RefusalCode } from "@kotsubu/core/refusal";
import { countCharacters, tidyLine, tidyText } from "@kotsubu/core/text/characters";
import type { FastifyInstance } from "fastify";
import { readLink } from "../accounts/links";
import { route } from "../http/route";
import { networkOf } from "../limits/network";
import { countAttempt } from "../limits/strict";
import { createMember, loginIdOf, readUser } from "./members";
import { hashPassword } from "./passwords";
import { revokeOtherTokens, revokeTokens } from "./sessions";
import { confirmPassword, signInWith, startSession } from "./sign-in";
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
    refuseIf(
      loginIdRefusal(loginId) ?? passwordRefusal(password, loginId) ?? displayNameRefusal(displayName),
    );
    refuseUnsafeProfile({ displayName });
    await countAttempt(db, {
      key: `sign-up:${networkOf(request.ip)}`,
      limit: SIGN_UPS_FROM_ONE_ADDRESS,
      windowMs: GUESS_WINDOW_MS,
    });
    const user = await createMember(db, { ...body, createdAt: clock.now() });
    return startSession(db, user.id, networkOf(request.ip));
  });

  route(app, signIn, ({ body: { loginId, password, deviceKey }, request }) =>
    signInWith(db, loginId, password, { address: networkOf(request.ip), deviceKey }),
  );

  route(app, signOut, async ({ member }) => {
    await revokeTokens(context, member.id, member.tokenHash);
    return DONE;
  });

  route(app, signOutEverywhere, async ({ member }) => {
    await revokeTokens(context, member.id);
    return DONE;
  });

  route(app, changePassword, async ({ body, member }) => {
    const loginId = await loginIdOf(db, member.id);
    if (loginId === null) throw new Refusal("no_password");
    refuseIf(passwordRefusal(body.newPassword, loginId));
    await confirmPassword(context, member, body.currentPassword);
    const passwordHash = await hashPassword(body.newPassword);
    await db.updateTable("credentials").set({ passwordHash }).where("userId", "=", member.id).execute();
    await revokeOtherTokens(context, member);
    return DONE;
  });

  route(app, getMembership, async ({ member }) => ({
    user: await readUser(db, member.id),
    loginId: await loginIdOf(db, member.id),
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
