import { randomUUID } from "node:crypto";
import { returnFromConsent, type ConsentStatus, type Look } from "@kotsubu/core/api/link";
import { MINUTE_MS } from "@kotsubu/core/calendar/day";
import { foldLoginId } from "@kotsubu/core/members/rules";
import { Refusal } from "@kotsubu/core/refusal";
import { lockMember } from "../../auth/members";
import type { Member } from "../../auth/sessions";
import { GUESSES_FROM_ONE_SOURCE, throttleGuess } from "../../auth/throttle";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { linkAccount } from "../links";
import { valueOutsideHoldings } from "./outside";

const CONSENT_LIFE_MS = 10 * MINUTE_MS;
const TRIES_BY_ONE_MEMBER = 30;
// Members cost nothing to create, so a limit on each alone would not slow a guesser.
const TRIES_AT_ONE_LOGIN_FROM_ONE_ADDRESS = 50;

interface Attempt extends Look {
  loginId: string;
  password: string;
  address: string;
}

function signInAtFirm(
  context: Context,
  userId: string,
  { loginId, password, address }: Attempt,
): Promise<number | null> {
  const login = foldLoginId(loginId);
  return throttleGuess(
    context.db,
    [
      { key: `link:${userId}:${login}`, limit: GUESSES_FROM_ONE_SOURCE },
      { key: `link-member:${userId}`, limit: TRIES_BY_ONE_MEMBER },
      { key: `link-address:${address}:${login}`, limit: TRIES_AT_ONE_LOGIN_FROM_ONE_ADDRESS },
    ],
    () => context.linking.signIn(context, { userId, loginId, password }),
  );
}

/** A member has one consent at a time, and it ends with the session that began it. */
export async function beginConsent(
  context: Context,
  member: Member,
  attempt: Attempt,
): Promise<{ consentId: string; path: string }> {
  const accountId = await signInAtFirm(context, member.id, attempt);
  if (accountId === null) throw new Refusal("link_failed");
  if (member.accountId !== null && member.accountId !== accountId) throw new Refusal("already_linked");
  return context.db.transaction().execute(async (trx) => {
    await lockMember(trx, member.id);
    const holder = await trx
      .selectFrom("brokerLinks")
      .select("userId")
      .where("accountId", "=", accountId)
      .executeTakeFirst();
    if (holder && holder.userId !== member.id) throw new Refusal("account_taken");
    const consentId = randomUUID();
    await trx.deleteFrom("consents").where("userId", "=", member.id).execute();
    await trx
      .insertInto("consents")
      .values({
        id: consentId,
        userId: member.id,
        tokenHash: member.tokenHash,
        status: "waiting",
        expiresAt: Date.now() + CONSENT_LIFE_MS,
      })
      .execute();
    const look = { language: attempt.language, theme: attempt.theme };
    const returnPath = `${returnFromConsent.path.replace(":id", consentId)}?${new URLSearchParams(look)}`;
    return {
      consentId,
      path: await context.linking.askConsent(trx, { consentId, accountId, returnPath, look }),
    };
  });
}

export async function readConsent(
  db: Db,
  id: string,
): Promise<{ userId: string; status: ConsentStatus } | undefined> {
  const consent = await db.selectFrom("consents").selectAll().where("id", "=", id).executeTakeFirst();
  const lapsed = consent?.status === "waiting" && consent.expiresAt <= Date.now();
  return consent && { userId: consent.userId, status: lapsed ? "failed" : consent.status };
}

/** False if the account or the member was linked elsewhere while the consent page was open. */
function tryLinking(trx: Db, userId: string, accountId: number, now: number): Promise<boolean> {
  return linkAccount(trx, userId, accountId, now).then(
    () => true,
    (error: unknown) => (error instanceof Refusal ? false : Promise.reject(error)),
  );
}

/** Asks the firm how a consent ended, and stores the link. The request that prompts this proves nothing by itself. */
export async function finishConsent(context: Context, id: string): Promise<ConsentStatus> {
  const { db, clock, events } = context;
  const userId = (await readConsent(db, id))?.userId;
  if (!userId) return "failed";
  const accountId = await db.transaction().execute(async (trx) => {
    await lockMember(trx, userId);
    if ((await readConsent(trx, id))?.status !== "waiting") return null;
    const outcome = await context.linking.consentOutcome(trx, id);
    if (outcome === "waiting") return null;
    const linked = outcome !== "refused" && (await tryLinking(trx, userId, outcome.accountId, clock.now()));
    await trx
      .updateTable("consents")
      .set({ status: linked ? "linked" : "failed" })
      .where("id", "=", id)
      .execute();
    return linked ? outcome.accountId : null;
  });
  if (accountId !== null) {
    await valueOutsideHoldings(context, accountId);
    await events.tellMembers([userId], { type: "account.changed" });
  }
  return (await readConsent(db, id))?.status ?? "failed";
}
