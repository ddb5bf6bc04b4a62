import { deposit, listTransfers, withdraw } from "@kotsubu/core/api/assets";
import { buyingPowerOf } from "@kotsubu/core/book/book";
import { depositCash, withdrawCash } from "@kotsubu/core/book/cash";
import { addDays, dayOf, instantOf } from "@kotsubu/core/calendar/day";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { z } from "zod";
import { confirmPassword } from "../auth/sign-in";
import { pageFrom, readCursor } from "../http/paging";
import { route } from "../http/route";
import { changeAccount, wouldChangeAccount } from "../ledger/change";

export function cashRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, dealing } = context;

  route(app, deposit, async ({ body: { requestId, amountYen }, member: { accountId } }) => {
    const options = { request: { id: requestId, content: ["deposit", amountYen] } };
    // The bank is asked only for a deposit that will be credited.
    if (await wouldChangeAccount(context, accountId, options, (book) => depositCash(book, amountYen))) {
      await dealing.collect({ accountId, requestId, amountYen });
    }
    return changeAccount(context, accountId, options, (book) => {
      depositCash(book, amountYen);
      return { amountYen, buyingPowerYen: buyingPowerOf(book) };
    });
  });

  route(app, withdraw, async ({ body: { requestId, amountYen, password }, member }) => {
    const { accountId } = member;
    await confirmPassword(context, member, password);
    const request = { id: requestId, content: ["withdrawal", amountYen] };
    const result = await changeAccount(context, accountId, { request }, (book) => {
      withdrawCash(book, amountYen);
      return { amountYen, buyingPowerYen: buyingPowerOf(book) };
    });
    await dealing.payOut({ accountId, requestId, amountYen });
    return result;
  });

  route(app, listTransfers, async ({ query, member }) => {
    const cursor = readCursor(z.coerce.number().int(), query.cursor);
    let select = db
      .selectFrom("ledger")
      .select(["id", "kind", "yen", "at"])
      .where("accountId", "=", member.accountId)
      .where(sql<boolean>`kind in ('deposit', 'withdrawal')`)
      .$narrowType<{ kind: "deposit" | "withdrawal" }>();
    if (query.from) select = select.where("at", ">=", instantOf(query.from));
    if (query.to) select = select.where("at", "<", instantOf(addDays(query.to, 1)));
    if (cursor !== undefined) select = select.where("id", "<", cursor);
    return pageFrom(
      await select
        .orderBy("id", "desc")
        .limit(query.limit + 1)
        .execute(),
      query.limit,
      (row) => String(row.id),
      ({ id, kind, yen, at }) => ({ id, kind, amountYen: yen, date: dayOf(at) }),
    );
  });
}
