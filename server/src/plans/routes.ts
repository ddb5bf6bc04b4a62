import * as api from "@kotsubu/core/api/plans";
import type { Book, Market } from "@kotsubu/core/book/book";
import {
  cancelPlan,
  createPlan,
  editPlan,
  pausePlan,
  planIn,
  resumePlan,
  skipNextRun,
} from "@kotsubu/core/book/plans";
import type { PlanRecord } from "@kotsubu/core/book/records";
import { outlookOf } from "@kotsubu/core/plans/outlook";
import { previewOf } from "@kotsubu/core/plans/preview";
import { viewPlan } from "@kotsubu/core/plans/view";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { pageFrom, readCursor } from "../http/paging";
import { route, type Holder } from "../http/route";
import { changeAccount, readAccount } from "../ledger/change";

export function planRoutes(app: FastifyInstance): void {
  const { context } = app;

  function changePlan(
    member: Holder,
    id: string,
    command: (book: Book, market: Market) => PlanRecord,
  ): Promise<api.Plan> {
    return changeAccount(context, member.accountId, { recordId: id }, (book, market) =>
      viewPlan(book, market, command(book, market), member.id),
    );
  }

  route(app, api.createPlan, ({ body, member }) =>
    changeAccount(
      context,
      member.accountId,
      { codes: [body.fundCode], whole: true, request: { id: body.requestId, content: ["plan", body] } },
      (book, market) => viewPlan(book, market, createPlan(book, market, body), member.id),
    ),
  );
  route(app, api.editPlan, ({ params: { id }, body, member }) =>
    changePlan(member, id, (book, market) => editPlan(book, market, id, body)),
  );
  route(app, api.pausePlan, ({ params: { id }, body, member }) =>
    changePlan(member, id, (book) => pausePlan(book, id, body?.resumeOn)),
  );
  route(app, api.resumePlan, ({ params: { id }, member }) =>
    changePlan(member, id, (book, market) => resumePlan(book, market, id)),
  );
  route(app, api.cancelPlan, ({ params: { id }, member }) =>
    changePlan(member, id, (book) => cancelPlan(book, id)),
  );
  route(app, api.skipRun, ({ params: { id }, body, member }) =>
    changePlan(member, id, (book, market) => skipNextRun(book, market, id, body.skip)),
  );

  route(app, api.previewPlan, async ({ body, member }) => {
    const { book, market } = await readAccount(context, member.accountId, {
      codes: [body.fundCode],
      recordId: body.planId,
    });
    return previewOf(book, market, body);
  });

  route(app, api.getPlan, async ({ params: { id }, member }) => {
    const { book, market } = await readAccount(context, member.accountId, { recordId: id });
    return viewPlan(book, market, planIn(book, id), member.id);
  });

  route(app, api.listPlans, async ({ query, member }) => {
    const cursor = readCursor(z.uuid(), query.cursor);
    const { book, market } = await readAccount(context, member.accountId, { endedPlans: true });
    const plans = book.plans
      .filter(({ id, fundCode }) => (!cursor || id < cursor) && fundCode === (query.fundCode ?? fundCode))
      .reverse();
    return pageFrom(
      plans,
      query.limit,
      (plan) => plan.id,
      (plan) => viewPlan(book, market, plan, member.id),
    );
  });

  route(app, api.getOutlook, async ({ member }) => {
    const { book, market } = await readAccount(context, member.accountId, { endedPlans: true });
    return outlookOf(book, market);
  });
}
