import {
  decideApplication,
  inspectApplication,
  inspectIdPhoto,
  listApplications,
} from "@kotsubu/core/api/application";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { z } from "zod";
import { pageFrom, readCursor } from "../../http/paging";
import { route } from "../../http/route";
import { applyVerdict, sentApplication } from "./decide";
import { applicationOf, AWAITING_DECISION, detailsOf, readPhoto } from "./store";

const CursorSchema = z
  .string()
  .transform((cursor) => cursor.split("_"))
  .pipe(z.tuple([z.coerce.number<string>().int(), z.uuid()]));

export function applicationOperatorRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, keys } = context;

  route(app, listApplications, async ({ query: { status, cursor, limit } }) => {
    const after = readCursor(CursorSchema, cursor);
    const rows = await db
      .selectFrom("applications")
      .selectAll()
      .where("status", "in", status ? [status] : AWAITING_DECISION)
      .$if(after !== undefined, (page) =>
        page.where(sql<boolean>`(submitted_at, id) > (${sql.join(after!)})`),
      )
      .orderBy("submittedAt")
      .orderBy("id")
      .limit(limit + 1)
      .execute();
    return pageFrom(rows, limit, ({ submittedAt, id }) => `${submittedAt}_${id}`, applicationOf);
  });

  route(app, inspectApplication, async ({ params, request }) => {
    const row = await sentApplication(db, params.id);
    request.log.info({ applicationId: row.id }, "The operator read an application");
    return detailsOf(db, keys, row);
  });

  route(app, inspectIdPhoto, async ({ params, request, reply }) => {
    const { id } = await sentApplication(db, params.id);
    const jpeg = await readPhoto(db, keys, id);
    if (!jpeg) throw new Refusal("not_found");
    request.log.info({ applicationId: id }, "The operator viewed an ID photo");
    reply.type("image/jpeg").header("content-disposition", 'attachment; filename="id.jpg"');
    return jpeg;
  });

  route(app, decideApplication, ({ params, body }) => applyVerdict(context, params.id, body));
}
