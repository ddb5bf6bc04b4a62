import { DONE } from "@kotsubu/core/api/common";
import { listFavourites, putFavourite, removeFavourite } from "@kotsubu/core/api/favourites";
import { isoOf } from "@kotsubu/core/calendar/day";
import type { FastifyInstance } from "fastify";
import { route } from "../http/route";
import type { Catalogue } from "../market/catalogue";
import { smallCharts } from "../market/charts";
import { saveFavourite } from "./favourites";

export function favouriteRoutes(app: FastifyInstance, catalogue: Catalogue): void {
  const { db, clock, market } = app.context;

  route(app, listFavourites, async ({ member, query }) => {
    const favourites = await db
      .selectFrom("favourites")
      .select(["code", "alertsOn", "addedAt"])
      .where("userId", "=", member.id)
      .orderBy("id", "desc")
      .execute();
    const codes = favourites.map(({ code }) => code);
    const instruments = await catalogue.describe(codes);
    const charts = query.range && (await smallCharts(app.context, codes, query.range));
    const items = favourites.map(({ code, alertsOn, addedAt }, index) => ({
      ...instruments[index]!,
      alertsOn,
      addedAt: isoOf(addedAt),
      points: charts?.get(code) ?? [],
    }));
    return { items, nextCursor: null };
  });

  route(app, putFavourite, async ({ member, params: { code }, body }) => {
    await market.listing(db, code);
    const saved = await saveFavourite(db, { userId: member.id, code, ...body }, clock.now());
    return { ...saved, addedAt: isoOf(saved.addedAt) };
  });

  route(app, removeFavourite, async ({ member, params }) => {
    await db
      .deleteFrom("favourites")
      .where("userId", "=", member.id)
      .where("code", "=", params.code)
      .execute();
    return DONE;
  });
}
