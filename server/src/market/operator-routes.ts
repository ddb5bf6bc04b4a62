import { DONE } from "@kotsubu/core/api/common";
import {
  addClosure,
  importListings,
  importPrices,
  putInstrument,
  recordDistribution,
  recordDividend,
  recordSplit,
  removeClosure,
  sendPracticePrice,
} from "@kotsubu/core/api/market-operator";
import { dayOf } from "@kotsubu/core/calendar/day";
import type { CorporateAction } from "@kotsubu/core/market/listing";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { runCycle } from "../cycle/run";
import { route } from "../http/route";
import { exDateOf, recordAction } from "./actions";
import type { Catalogue } from "./catalogue";
import { MAX_FILE_BYTES } from "./files/table";
import { importListingFile } from "./import-listings";
import { importPriceFile } from "./import-prices";
import { refuseChange, saveInstrument, setClosure } from "./instruments";
import { changeMarket } from "./store";
import { recordTicks } from "./ticks";

function bytesOf({ body }: FastifyRequest): Uint8Array {
  return (body as Buffer | undefined) ?? Buffer.alloc(0);
}

function fileRoutes(app: FastifyInstance): void {
  const { context } = app;
  const options = { bodyLimit: MAX_FILE_BYTES };
  // Whatever type a script names, the bytes are wanted as they are.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, bytes, done) => done(null, bytes));

  route(app, importListings, ({ request }) => importListingFile(context.db, bytesOf(request)), options);
  route(
    app,
    importPrices,
    async ({ params, request }) => {
      const report = await importPriceFile(context, params.code, bytesOf(request));
      await runCycle(context);
      return report;
    },
    options,
  );
}

export async function operatorRoutes(app: FastifyInstance, catalogue: Catalogue): Promise<void> {
  const { context } = app;
  const { db, market, clock } = context;
  await app.register(async (scope) => fileRoutes(scope));

  async function applyAction(code: string, action: CorporateAction): Promise<typeof DONE> {
    await recordAction(context, code, action);
    await runCycle(context);
    return DONE;
  }

  route(app, putInstrument, async ({ params: { code }, body }) => {
    await changeMarket(db, (trx, version) => saveInstrument(trx, version, code, body));
    return (await catalogue.describe([code]))[0]!;
  });

  route(app, sendPracticePrice, async ({ body }) => {
    await recordTicks(context, [body], { practice: true });
    await runCycle(context);
    return DONE;
  });

  route(app, recordSplit, ({ params, body }) => applyAction(params.code, { kind: "split", ...body }));

  route(app, recordDistribution, ({ params, body }) =>
    applyAction(params.code, { kind: "distribution", day: body.day, yenPerBasis: body.yenPer10000Units }),
  );

  route(app, recordDividend, async ({ params, body: { recordDate, payDate, yenPerShare } }) => {
    if (payDate <= recordDate) refuseChange("the pay date must be after the record date");
    await market.refresh(db);
    const day = exDateOf(market.calendar, recordDate);
    return applyAction(params.code, { kind: "dividend", day, yenPerShare, payDay: payDate });
  });

  route(app, addClosure, async ({ params }) => ({ closures: await setClosure(db, params.day, true) }));

  route(app, removeClosure, async ({ params }) => {
    if (params.day <= dayOf(clock.now())) refuseChange("only a closure after today can be withdrawn");
    return { closures: await setClosure(db, params.day, false) };
  });
}
