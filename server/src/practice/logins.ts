import { randomUUID } from "node:crypto";
import { SAMPLE_BROKER_LOGIN, type PracticeHolding } from "@kotsubu/core/api/link";
import { depositCash } from "@kotsubu/core/book/cash";
import { dayOf, yearOf } from "@kotsubu/core/calendar/day";
import { foldLoginId, foldPassword } from "@kotsubu/core/members/rules";
import { Refusal } from "@kotsubu/core/refusal";
import { sql } from "kysely";
import { hashPassword, passwordMatches } from "../auth/passwords";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { Linking } from "../firm/linking";
import { changeAccount } from "../ledger/change";
import { openAccount } from "../ledger/open";
import { SAMPLE_HOLDINGS } from "./custody";

const SAMPLE_CASH_YEN = 100_000;

interface PracticeLogin {
  loginId: string;
  password: string;
  cashYen: number;
  nisaOpen: boolean;
  holdings: PracticeHolding[];
}

interface Key {
  accountId: number;
  passwordHash: string;
}

/** Opens an account at the practice firm that any member can link with this login. */
export async function openPracticeLogin(context: Context, login: PracticeLogin): Promise<number> {
  const now = context.clock.now();
  const passwordHash = await hashPassword(login.password);
  const accountId = await context.db.transaction().execute(async (trx) => {
    const terms = { nisaFromYear: login.nisaOpen ? yearOf(dayOf(now)) : null, tradesFrom: dayOf(now) };
    const id = await openAccount(trx, terms, now);
    await trx
      .insertInto("practiceLogins")
      .values({
        loginId: foldLoginId(login.loginId),
        passwordHash,
        accountId: id,
        holdings: JSON.stringify(login.holdings),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("accountId")
      .executeTakeFirstOrThrow(() => new Refusal("login_id_taken"));
    return id;
  });
  if (login.cashYen > 0)
    await changeAccount(context, accountId, {}, (book) => depositCash(book, login.cashYen));
  return accountId;
}

function keyOfLogin(db: Db, loginId: string): Promise<Key | undefined> {
  return db
    .selectFrom("practiceLogins")
    .select(["accountId", "passwordHash"])
    .where("loginId", "=", loginId)
    .executeTakeFirst();
}

/** An account opened in the app has no login of its own: its holder's Kotsubu login opens it, for them alone. */
export async function keysOfOwnAccounts(db: Db, userId: string): Promise<(Key & { loginId: string })[]> {
  const { rows } = await sql<Key & { loginId: string }>`
    select held.account_id, c.login_id, c.password_hash
    from credentials c join (
      select user_id, account_id from broker_links union select user_id, account_id from revoked_links
    ) held using (user_id)
    where c.user_id = ${userId}
      and not exists (select from practice_logins p where p.account_id = held.account_id)
    order by held.account_id desc`.execute(db);
  return rows;
}

/** Kept under a password that nobody knows, so that only this member reaches it. */
async function sampleAccountOf(context: Context, userId: string): Promise<number> {
  const loginId = `${SAMPLE_BROKER_LOGIN.loginId}/${userId}`;
  const sample = {
    loginId,
    password: randomUUID(),
    cashYen: SAMPLE_CASH_YEN,
    nisaOpen: true,
    holdings: SAMPLE_HOLDINGS,
  };
  return (await keyOfLogin(context.db, loginId))?.accountId ?? openPracticeLogin(context, sample);
}

export const signInAtPracticeFirm: Linking["signIn"] = async (context, { userId, password, ...typed }) => {
  const loginId = foldLoginId(typed.loginId);
  const isSample =
    loginId === SAMPLE_BROKER_LOGIN.loginId && foldPassword(password) === SAMPLE_BROKER_LOGIN.password;
  if (context.demo && isSample) return sampleAccountOf(context, userId);
  for (const key of [
    await keyOfLogin(context.db, loginId),
    (await keysOfOwnAccounts(context.db, userId)).find((own) => own.loginId === loginId),
  ]) {
    if (await passwordMatches(key?.passwordHash, password)) return key!.accountId;
  }
  return null;
};
