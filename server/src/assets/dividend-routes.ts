import { getDividend, listDividends, type Dividend } from "@kotsubu/core/api/assets";
import { DaySchema } from "@kotsubu/core/api/common";
import type { DividendRecord } from "@kotsubu/core/book/records";
import { namesOf } from "@kotsubu/core/market/listing";
import { taxAccountOf } from "@kotsubu/core/nisa/frames";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { pageFrom, readCursor } from "../http/paging";
import { route } from "../http/route";

const Cursor = z
  .string()
  .transform((text) => text.split("_"))
  .pipe(z.tuple([DaySchema, z.uuid()]));

export function dividendRoutes(app: FastifyInstance): void {
  const { db, market } = app.context;
  const paid = db.selectFrom("dividends").selectAll().where("paid", "=", true);

  function viewDividend(row: DividendRecord, userId: string): Dividend {
    const { id, code, kind, quantity, rate, grossYen, specialYen, taxYen, reinvested, paidOn } = row;
    const names = namesOf(market.instruments.get(code)!);
    const account = taxAccountOf(row.frame);
    const amountYen = grossYen - taxYen;
    return {
      id,
      userId,
      code,
      ...names,
      kind,
      account,
      quantity,
      rate,
      grossYen,
      specialYen,
      taxYen,
      amountYen,
      reinvested,
      paidOn,
    };
  }

  route(app, listDividends, async ({ query, member }) => {
    const cursor = readCursor(Cursor, query.cursor);
    let select = paid.where("accountId", "=", member.accountId);
    if (query.from) select = select.where("paidOn", ">=", query.from);
    if (query.to) select = select.where("paidOn", "<=", query.to);
    if (cursor) select = select.where((row) => row(row.refTuple("paidOn", "id"), "<", row.tuple(...cursor)));
    const rows = await select
      .orderBy("paidOn", "desc")
      .orderBy("id", "desc")
      .limit(query.limit + 1)
      .execute();
    await market.refresh(db);
    return pageFrom(
      rows,
      query.limit,
      (row) => `${row.paidOn}_${row.id}`,
      (row) => viewDividend(row, member.id),
    );
  });

  route(app, getDividend, async ({ params, member }) => {
    const row = await paid
      .where("accountId", "=", member.accountId)
      .where("id", "=", params.id)
      .executeTakeFirst();
    if (!row) throw new Refusal("not_found");
    await market.refresh(db);
    return viewDividend(row, member.id);
  });
}
