import type { SecurityNotice } from "@kotsubu/core/api/inbox";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { addNotices } from "../inbox/notices";

export interface Credentials {
  userId: string;
  loginId: string;
  passwordHash: string;
  twoStep: boolean;
}

export function readCredentials(
  db: Db,
  by: "userId" | "loginId",
  value: string,
): Promise<Credentials | undefined> {
  return db
    .selectFrom("credentials")
    .leftJoin("secondSteps", "secondSteps.userId", "credentials.userId")
    .select(["credentials.userId", "loginId", "passwordHash"])
    .select(({ fn, lit }) => fn.coalesce("active", lit(false)).as("twoStep"))
    .where(`credentials.${by}`, "=", value)
    .executeTakeFirst();
}

export async function requireCredentials(db: Db, userId: string): Promise<Credentials> {
  const credentials = await readCredentials(db, "userId", userId);
  if (!credentials) throw new Refusal("no_password");
  return credentials;
}

/**
 * Makes one member's sign-ins and changes of credentials take turns. False if the password or the second step
 * changed while `proved` was being checked, in which case that proof must open nothing.
 */
export async function lockUnchanged(trx: Db, proved: Credentials): Promise<boolean> {
  const { userId } = proved;
  await trx
    .selectFrom("credentials")
    .select("userId")
    .where("userId", "=", userId)
    .forNoKeyUpdate()
    .execute();
  const current = await readCredentials(trx, "userId", userId);
  return current?.passwordHash === proved.passwordHash && current.twoStep === proved.twoStep;
}

interface Change {
  proved: Credentials;
  kind: Exclude<SecurityNotice["kind"], "new_sign_in">;
  /** The one session that stays. */
  keptTokenHash?: string;
}

/** Changes how a member signs in, ends their other sessions and tells their inbox: all of it, or nothing. */
export async function changeCredentials<Result>(
  { db, clock, events }: Context,
  { proved, kind, keptTokenHash = "" }: Change,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  const { userId } = proved;
  const { revoked, result } = await db.transaction().execute(async (trx) => {
    if (!(await lockUnchanged(trx, proved))) throw new Refusal("credentials_changed");
    const revoked = await trx
      .deleteFrom("sessions")
      .where("userId", "=", userId)
      .where("tokenHash", "!=", keptTokenHash)
      .returning(["userId", "tokenHash"])
      .execute();
    await addNotices(trx, [{ userId, notice: { kind } }], clock.now());
    return { revoked, result: await work(trx) };
  });
  await events.publish("signedOut", ...revoked);
  await events.tellMembers([userId], { type: "inbox.changed" });
  return result;
}

/** A reset code that is still out dies with the old password. */
export async function storePassword(trx: Db, userId: string, passwordHash: string): Promise<void> {
  await trx.updateTable("credentials").set({ passwordHash }).where("userId", "=", userId).execute();
  await trx.deleteFrom("resetCodes").where("userId", "=", userId).execute();
}
