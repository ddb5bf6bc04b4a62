import type { BrokerLink } from "@kotsubu/core/api/auth";
import { dayOf, isoOf, yearOf, type Day, type Instant } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import { sql } from "kysely";
import type { Db } from "../db/database";

/** Links an account, or renews this member's link to it. One account links to one member, and one member to one. */
export async function linkAccount(db: Db, userId: string, accountId: number, now: Instant): Promise<void> {
  const link = { status: "active", linkedAt: now } as const;
  await db
    .insertInto("brokerLinks")
    .values({ userId, accountId, ...link })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const mine = await db
    .selectFrom("brokerLinks")
    .select("accountId")
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (!mine) throw new Refusal("account_taken");
  if (mine.accountId !== accountId) throw new Refusal("already_linked");
  await db.updateTable("brokerLinks").set(link).where("userId", "=", userId).execute();
}

export async function readLink(db: Db, userId: string, now: Instant): Promise<BrokerLink | null> {
  const { rows } = await sql<{
    accountId: number;
    status: "active" | "expired";
    linkedAt: number;
    nisaFromYear: number | null;
    tradesFrom: Day;
  }>`
    select l.account_id, l.status, l.linked_at, a.nisa_from_year, a.trades_from
    from broker_links l join accounts a on a.id = l.account_id where l.user_id = ${userId}`.execute(db);
  if (!rows[0]) return null;
  const { accountId, linkedAt, ...terms } = rows[0];
  return {
    ...terms,
    brokerAccountId: String(accountId).padStart(8, "0"),
    nisaOpen: terms.nisaFromYear !== null && terms.nisaFromYear <= yearOf(dayOf(now)),
    linkedAt: isoOf(linkedAt),
  };
}
