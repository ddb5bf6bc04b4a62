import type { Application, DetailedApplication } from "@kotsubu/core/api/application";
import type { Answers } from "@kotsubu/core/application/answers";
import { isoOf } from "@kotsubu/core/calendar/day";
import type { Selectable } from "kysely";
import type { Db } from "../../db/database";
import type { Context } from "../../context";
import { seal, unseal } from "../../keys/seal";
import { SEALED } from "../../keys/sealed";
import type { AccountTables } from "../tables";

export type ApplicationRow = Selectable<AccountTables["applications"]>;

export const AWAITING_DECISION: Application["status"][] = ["submitted", "under_review"];
const ANSWERS_KEY = SEALED.answers.purpose;
const PHOTO_KEY = SEALED.photo.purpose;

export function applicationOf({
  id,
  userId,
  status,
  submittedAt,
  decidedAt,
  reason,
}: ApplicationRow): Application {
  return {
    id,
    userId,
    status,
    reason,
    submittedAt: submittedAt === null ? null : isoOf(submittedAt),
    decidedAt: decidedAt === null ? null : isoOf(decidedAt),
  };
}

export function answersOf(keys: Context["keys"], { id, sealedAnswers }: ApplicationRow): Partial<Answers> {
  return sealedAnswers ? JSON.parse(unseal(keys.for(ANSWERS_KEY), id, sealedAnswers).toString()) : {};
}

export function sealAnswers(keys: Context["keys"], id: string, answers: Partial<Answers>): Buffer {
  return seal(keys.for(ANSWERS_KEY), id, Buffer.from(JSON.stringify(answers)));
}

export async function detailsOf(
  db: Db,
  keys: Context["keys"],
  row: ApplicationRow,
): Promise<DetailedApplication> {
  const fields = answersOf(keys, row);
  const photo = await db
    .selectFrom("idPhotos")
    .select("applicationId")
    .where("applicationId", "=", row.id)
    .executeTakeFirst();
  return {
    ...applicationOf(row),
    fields,
    wantsNisa: fields.wantsNisa ?? false,
    hasPhoto: photo !== undefined,
  };
}

export function updateApplication(
  db: Db,
  id: string,
  changes: Partial<ApplicationRow>,
): Promise<ApplicationRow> {
  return db
    .updateTable("applications")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function savePhoto(
  db: Db,
  keys: Context["keys"],
  applicationId: string,
  jpeg: Buffer,
): Promise<void> {
  await forgetPhoto(db, applicationId);
  await db
    .insertInto("idPhotos")
    .values({ applicationId, sealedJpeg: seal(keys.for(PHOTO_KEY), applicationId, jpeg) })
    .execute();
}

export async function readPhoto(
  db: Db,
  keys: Context["keys"],
  applicationId: string,
): Promise<Buffer | undefined> {
  const photo = await db
    .selectFrom("idPhotos")
    .select("sealedJpeg")
    .where("applicationId", "=", applicationId)
    .executeTakeFirst();
  return photo && unseal(keys.for(PHOTO_KEY), applicationId, photo.sealedJpeg);
}

export async function forgetPhoto(db: Db, applicationId: string): Promise<void> {
  await db.deleteFrom("idPhotos").where("applicationId", "=", applicationId).execute();
}
