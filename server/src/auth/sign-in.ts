import type { signIn } from "@kotsubu/core/api/auth";
import type { Reply } from "@kotsubu/core/api/endpoint";
import { foldLoginId } from "@kotsubu/core/members/rules";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { readUser } from "./members";
import { passwordMatches } from "./passwords";
import { issueToken, type Member } from "./sessions";
import { allowancesFor, rememberSource, type Source } from "./sources";
import { GUESSES_FROM_ONE_SOURCE, throttleGuess } from "./throttle";

type SignedIn = Reply<typeof signIn>;

export async function startSession(db: Db, userId: string, address: string): Promise<SignedIn> {
  return {
    token: await issueToken(db, userId),
    user: await readUser(db, userId),
    deviceKey: await rememberSource(db, userId, address),
  };
}

/** An unknown ID is answered and throttled like a known one. */
export async function signInWith(
  db: Db,
  typedId: string,
  password: string,
  source: Source,
): Promise<SignedIn> {
  const loginId = foldLoginId(typedId);
  const proved = await throttleGuess(db, await allowancesFor(db, loginId, source), async () => {
    const stored = await db
      .selectFrom("credentials")
      .selectAll()
      .where("loginId", "=", loginId)
      .executeTakeFirst();
    return (await passwordMatches(stored?.passwordHash, password)) && stored;
  });
  if (!proved) throw new Refusal("wrong_credentials");
  return db.transaction().execute(async (trx) => {
    // A password that was changed while this one was being checked must not leave a session behind.
    await trx
      .selectFrom("credentials")
      .select("userId")
      .where("userId", "=", proved.userId)
      .where("passwordHash", "=", proved.passwordHash)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal("wrong_credentials"));
    return startSession(trx, proved.userId, source.address);
  });
}

/** Asks a signed-in member for the password again. A practice member who was handed a token has none to give. */
export async function confirmPassword(context: Context, member: Member, password: string): Promise<void> {
  const { db } = context;
  const stored = await db
    .selectFrom("credentials")
    .selectAll()
    .where("userId", "=", member.id)
    .executeTakeFirst();
  if (!stored) return;
  const allowance = { key: `confirm:${member.tokenHash}`, limit: GUESSES_FROM_ONE_SOURCE };
  if (!(await throttleGuess(db, [allowance], () => passwordMatches(stored.passwordHash, password)))) {
    throw new Refusal("wrong_password");
  }
}
