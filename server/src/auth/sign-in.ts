import type { Proof, SignedIn } from "@kotsubu/core/api/auth";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { addNotices } from "../inbox/notices";
import { type Credentials, lockUnchanged } from "./credentials";
import { readUser } from "./members";
import { passwordMatches } from "./passwords";
import { passSecondStep } from "./second-step";
import { issueToken } from "./sessions";
import { recognise, rememberSource, type Source } from "./sources";
import { throttleGuess } from "./throttle";

export async function startSession(db: Db, userId: string, source: Source): Promise<SignedIn> {
  return {
    token: await issueToken(db, userId, source.device),
    user: await readUser(db, userId),
    deviceKey: await rememberSource(db, userId, source),
  };
}

interface Attempt extends Proof {
  loginId: string;
  /** Undefined for an unknown ID, which is answered and throttled like a known one. */
  stored: Credentials | undefined;
}

export async function signInWith(
  context: Context,
  { loginId, stored, password, oneTimeCode }: Attempt,
  source: Source,
): Promise<SignedIn> {
  const { db, clock, events } = context;
  const { isKnownDevice, allowances } = await recognise(db, loginId, source);
  const isRight = await throttleGuess(db, allowances, () => passwordMatches(stored?.passwordHash, password));
  if (!isRight || !stored) throw new Refusal("wrong_credentials");
  await passSecondStep(context, stored, oneTimeCode, isKnownDevice ? "known" : "stranger");

  const { userId } = stored;
  const notice = { kind: "new_sign_in", device: source.device ?? null } as const;
  const signedIn = await db.transaction().execute(async (trx) => {
    if (!(await lockUnchanged(trx, stored))) throw new Refusal("wrong_credentials");
    if (!isKnownDevice) await addNotices(trx, [{ userId, notice }], clock.now());
    return startSession(trx, userId, source);
  });
  if (!isKnownDevice) await events.tellMembers([userId], { type: "inbox.changed" });
  return signedIn;
}
