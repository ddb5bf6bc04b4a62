import { deposit, listTransfers, withdraw } from "@kotsubu/core/api/assets";
import { addDays, dayOf, instantOf } from "@kotsubu/core/calendar/day";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { z } from "zod";
import { confirmIdentity } from "../auth/confirm";
import { pageFrom, readCursor } from "../http/paging";
import { route } from "../http/route";
import { depositFromBank, withdrawToBank } from "./transfers";

export function cashRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db } = context;

  route(app, deposit, ({ body: { requestId, amountYen }, member: { accountId } }) =>
    depositFromBank(context, { accountId, requestId, amountYen }),
  );

  route(app, withdraw, async ({ body: { requestId, amountYen, ...proof }, member }) => {
    await confirmIdentity(context, member, proof);
    return withdrawToBank(context, { accountId: member.accountId, requestId, amountYen });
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
