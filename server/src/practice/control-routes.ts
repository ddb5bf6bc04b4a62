import { createPracticeAccount, moveClock } from "@kotsubu/core/api/practice";
import { emptyBook, newAccount, type Book } from "@kotsubu/core/book/book";
import { depositCash, recordAllowanceUsed } from "@kotsubu/core/book/cash";
import { dayOf, isoOf, yearOf } from "@kotsubu/core/calendar/day";
import type { FastifyInstance } from "fastify";
import { linkAccount } from "../accounts/links";
import { createMember } from "../auth/members";
import { issueToken } from "../auth/sessions";
import { moveClockAndCatchUp } from "../cycle/move-clock";
import { route } from "../http/route";
import { changeAccount } from "../ledger/change";
import { openAccount } from "../ledger/open";

export function practiceControlRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock } = context;

  route(app, moveClock, async ({ body }) => {
    await moveClockAndCatchUp(context, Date.parse(body.now));
    return { now: isoOf(clock.now()) };
  });

  route(app, createPracticeAccount, async ({ body: { cashYen, nisaUsedYen, role } }) => {
    const now = clock.now();
    const terms = { nisaFromYear: yearOf(dayOf(now)), tradesFrom: dayOf(now) };
    function fund(book: Book): void {
      if (cashYen > 0) depositCash(book, cashYen);
      recordAllowanceUsed(book, nisaUsedYen);
    }
    // Tried first on a book of no account, so that a refusal leaves no member behind.
    fund(emptyBook(newAccount(terms, now)));
    const { accountId, ...member } = await db.transaction().execute(async (trx) => {
      const user = await createMember(trx, { displayName: "Practice member", role, createdAt: now });
      const accountId = await openAccount(trx, terms, now);
      await linkAccount(trx, user.id, accountId, now);
      return { accountId, userId: user.id, token: await issueToken(trx, user.id) };
    });
    await changeAccount(context, accountId, {}, fund);
    return member;
  });
}
