import { issueResetCode, removeTwoStep, resetPassword } from "@kotsubu/core/api/security";
import { isoOf, MINUTE_MS } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { route } from "../http/route";
import { changeCredentials, type Credentials, requireCredentials, storePassword } from "./credentials";
import { hashLongCode, newLongCode } from "./long-codes";
import { memberNamed } from "./members";
import { hashPassword, refuseWeakPassword } from "./passwords";
import { passSecondStep, removeSecondStep } from "./second-step";
import { startSession } from "./sign-in";
import { sourceOf } from "./sources";

const RESET_CODE_LIFE_MS = 10 * MINUTE_MS;

/** For a member who has lost the password or the authenticator, once the operator has checked who they are. */
export function recoveryRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db } = context;

  async function subjectOf(request: FastifyRequest, name: string): Promise<Credentials> {
    request.subjectId = await memberNamed(db, name);
    return requireCredentials(db, request.subjectId);
  }

  route(app, issueResetCode, async ({ body, request }) => {
    const { userId } = await subjectOf(request, body.member);
    const resetCode = newLongCode();
    const stored = { codeHash: hashLongCode(resetCode), expiresAt: Date.now() + RESET_CODE_LIFE_MS };
    await db
      .insertInto("resetCodes")
      .values({ userId, ...stored })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(stored))
      .execute();
    return { userId, resetCode, expiresAt: isoOf(stored.expiresAt) };
  });

  route(app, resetPassword, async ({ body, request }) => {
    const ownerOfCode = (within: typeof db): Promise<{ userId: string }> =>
      within
        .selectFrom("resetCodes")
        .select("userId")
        .where("codeHash", "=", hashLongCode(body.resetCode))
        .where("expiresAt", ">", Date.now())
        .executeTakeFirstOrThrow(() => new Refusal("wrong_reset_code"));
    const { userId } = await ownerOfCode(db);
    request.subjectId = userId;
    const proved = await requireCredentials(db, userId);
    await refuseWeakPassword(body.newPassword, proved.loginId);
    await passSecondStep(context, proved, body.oneTimeCode, "reset");
    const passwordHash = await hashPassword(body.newPassword);
    return changeCredentials(context, { proved, kind: "password_changed" }, async (trx) => {
      // Another request may have spent the code meanwhile.
      await ownerOfCode(trx);
      await storePassword(trx, userId, passwordHash);
      // Whoever had the old password must count as a stranger again.
      await trx.deleteFrom("knownSources").where("userId", "=", userId).execute();
      return startSession(trx, userId, sourceOf(request, body));
    });
  });

  route(app, removeTwoStep, async ({ body, request }) => {
    const proved = await subjectOf(request, body.member);
    const { userId } = proved;
    await changeCredentials(context, { proved, kind: "two_step_off" }, (trx) =>
      removeSecondStep(trx, userId),
    );
    return { userId };
  });
}
