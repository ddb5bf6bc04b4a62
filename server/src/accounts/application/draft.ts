import type { Application, DetailedApplication } from "@kotsubu/core/api/application";
import { answerRules, firstOpenStep, type Answers } from "@kotsubu/core/application/answers";
import { dayOf } from "@kotsubu/core/calendar/day";
import { Refusal, type RefusalCode } from "@kotsubu/core/refusal";
import { lockMember } from "../../auth/members";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import {
  answersOf,
  applicationOf,
  detailsOf,
  savePhoto,
  sealAnswers,
  updateApplication,
  type ApplicationRow,
} from "./store";

export function ownApplication(db: Db, userId: string): Promise<ApplicationRow | undefined> {
  return db.selectFrom("applications").selectAll().where("userId", "=", userId).executeTakeFirst();
}

/** Starts a draft if there is none. A rejected application becomes a draft again, with its answers. */
function changeDraft(
  { db, keys }: Context,
  userId: string,
  change: (trx: Db, draft: ApplicationRow) => Promise<ApplicationRow>,
): Promise<DetailedApplication> {
  return db.transaction().execute(async (trx) => {
    await lockMember(trx, userId);
    const fresh = {
      status: "draft",
      submittedAt: null,
      receivedAt: null,
      decidedAt: null,
      reason: null,
    } as const;
    const draft = await trx
      .insertInto("applications")
      .values({ userId, ...fresh })
      .onConflict((conflict) =>
        conflict
          .column("userId")
          .doUpdateSet(fresh)
          .where("applications.status", "in", ["draft", "rejected"]),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal("application_sent"));
    return detailsOf(trx, keys, await change(trx, draft));
  });
}

export function addAnswers(
  context: Context,
  userId: string,
  typed: Partial<Answers>,
): Promise<DetailedApplication> {
  const { keys, clock } = context;
  const { data, error } = answerRules(dayOf(clock.now())).partial().safeParse(typed);
  const issue = error?.issues[0];
  if (issue) throw new Refusal(issue.message as RefusalCode, { field: String(issue.path[0]) });
  return changeDraft(context, userId, (trx, draft) =>
    updateApplication(trx, draft.id, {
      sealedAnswers: sealAnswers(keys, draft.id, { ...answersOf(keys, draft), ...data }),
    }),
  );
}

export function addPhoto(context: Context, userId: string, jpeg: Buffer): Promise<DetailedApplication> {
  return changeDraft(context, userId, async (trx, draft) => {
    await savePhoto(trx, context.keys, draft.id, jpeg);
    return draft;
  });
}

export function submitDraft({ db, keys, clock }: Context, userId: string): Promise<Application> {
  return db.transaction().execute(async (trx) => {
    await lockMember(trx, userId);
    const row = await ownApplication(trx, userId);
    if (!row) throw new Refusal("application_incomplete", { step: "name" });
    if (row.status !== "draft") return applicationOf(row);
    const { fields, hasPhoto } = await detailsOf(trx, keys, row);
    const step = firstOpenStep({ building: "", ...fields }, hasPhoto);
    if (step) throw new Refusal(step === "photo" ? "photo_required" : "application_incomplete", { step });
    return applicationOf(
      await updateApplication(trx, row.id, {
        status: "submitted",
        submittedAt: clock.now(),
        receivedAt: Date.now(),
      }),
    );
  });
}
