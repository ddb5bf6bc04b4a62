import type { BrokerLink } from "@kotsubu/core/api/auth";
import { dayOf, isoOf, yearOf, type Instant } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import type { Db } from "../db/database";

export function accountNumberOf(accountId: number): string {
  return String(accountId).padStart(8, "0");
}

/** Links an account, or renews this member's link to it. One account links to one member, and one member to one. */
export async function linkAccount(db: Db, userId: string, accountId: number, now: Instant): Promise<void> {
  const link = { status: "active", linkedAt: now } as const;
  await db
    .insertInto("brokerLinks")
    .values({ userId, accountId, ...link })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const own = await db
    .selectFrom("brokerLinks")
    .select("accountId")
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (!own) throw new Refusal("account_taken");
  if (own.accountId !== accountId) throw new Refusal("already_linked");
  await db.updateTable("brokerLinks").set(link).where("userId", "=", userId).execute();
}

export async function readLink(db: Db, userId: string, now: Instant): Promise<BrokerLink | null> {
  const link = await db
    .selectFrom("brokerLinks")
    .innerJoin("accounts", "accounts.id", "brokerLinks.accountId")
    .select(["accountId", "status", "linkedAt", "nisaFromYear", "tradesFrom"])
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (!link) return null;
  const { accountId, linkedAt, ...terms } = link;
  return {
    ...terms,
    brokerAccountId: accountNumberOf(accountId),
    nisaOpen: terms.nisaFromYear !== null && terms.nisaFromYear <= yearOf(dayOf(now)),
    linkedAt: isoOf(linkedAt),
  };
}
