import * as api from "@kotsubu/core/api/orders";
import { emptyBook, listingOf, newAccount, type Book, type Market } from "@kotsubu/core/book/book";
import { cancelOrder, placeOrder, ticketFor } from "@kotsubu/core/book/orders";
import type { OrderRecord } from "@kotsubu/core/book/records";
import { dayOf } from "@kotsubu/core/calendar/day";
import { quoteFor } from "@kotsubu/core/orders/estimate";
import { viewOrder } from "@kotsubu/core/orders/view";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { pageFrom, readCursor } from "../http/paging";
import { route } from "../http/route";
import { changeAccount, readAccount } from "../ledger/change";
import { marketFor } from "../ledger/load";
import { ordersBetween } from "./queries";

function viewIn(book: Book, market: Market, order: OrderRecord, userId: string): api.Order {
  return viewOrder(order, listingOf(market, order.code).terms, userId, book.account.through);
}

export function orderRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock, market: store } = context;

  async function visitorsBook(codes: string[]): Promise<{ book: Book; market: Market }> {
    const now = clock.now();
    const book = emptyBook(newAccount({ nisaFromYear: null, tradesFrom: dayOf(now) }, now));
    return { book, market: await marketFor(context, db, codes) };
  }

  route(app, api.getQuote, async ({ params: { code }, query, member }) => {
    if (member?.linkStatus === "expired") throw new Refusal("link_expired");
    const codes = [code];
    const accountId = member?.accountId;
    const { book, market } = await (accountId
      ? readAccount(context, accountId, { codes })
      : visitorsBook(codes));
    const ticket = ticketFor(book, market, code);
    return { ...ticket, ...quoteFor(ticket, query), blocked: accountId ? ticket.blocked : "link_required" };
  });

  route(app, api.placeOrder, ({ body, member }) =>
    changeAccount(
      context,
      member.accountId,
      { codes: [body.code], request: { id: body.requestId, content: ["order", body] } },
      (book, market) => viewIn(book, market, placeOrder(book, market, body), member.id),
    ),
  );

  route(app, api.cancelOrder, ({ params: { id }, member }) =>
    changeAccount(context, member.accountId, { recordId: id }, (book, market) =>
      viewIn(book, market, cancelOrder(book, id), member.id),
    ),
  );

  route(app, api.listOrders, async ({ query, member }) => {
    const cursor = readCursor(z.uuid(), query.cursor);
    let select = ordersBetween(db, member.accountId, query).limit(query.limit + 1);
    if (cursor) select = select.where("id", "<", cursor);
    if (query.code) select = select.where("code", "=", query.code);
    if (query.state) select = select.where("state", "=", query.state);
    if (query.state === "open") select = select.where("active", "is", true);
    const orders = await select.execute();
    await store.refresh(db);
    const now = clock.now();
    return pageFrom(
      orders,
      query.limit,
      (order) => order.id,
      (order) => viewOrder(order, store.instruments.get(order.code)!, member.id, now),
    );
  });

  route(app, api.getOrder, async ({ params: { id }, member }) => {
    const [order, earlier] = await ordersBetween(db, member.accountId, {})
      .where("id", "<=", id)
      .limit(2)
      .execute();
    if (order?.id !== id) throw new Refusal("not_found");
    await store.refresh(db);
    return {
      ...viewOrder(order, store.instruments.get(order.code)!, member.id, clock.now()),
      isFirst: !earlier,
    };
  });
}
