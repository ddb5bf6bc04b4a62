import { hash } from "node:crypto";
import type { Complaint } from "@kotsubu/core/api/moderation";
import { complaintRefusal, REPORTERS_TO_HIDE } from "@kotsubu/core/community/rules";
import type { HoldReason } from "@kotsubu/core/community/screening";
import { Refusal } from "@kotsubu/core/refusal";
import { tidyText } from "@kotsubu/core/text/characters";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { changeCommunity, type Work } from "./news";
import { canReach, lockPost, updatePost } from "./post-state";
import { lockProfileText, setProfileHidden } from "./profile-state";
import { canSee } from "./profiles";
import { admitWriter } from "./standing";
import type { ReportTarget } from "./tables";

interface NewReport extends Complaint {
  target: ReportTarget;
  targetId: string;
  reporterId: string | null;
  text: string;
}

/** A member reports one text once, for good. So after a restore the same people cannot hide it again. */
async function addReport({ trx, news, now }: Work, report: NewReport): Promise<void> {
  const { reason, note = "", text } = report;
  await trx
    .insertInto("reports")
    .values({
      ...report,
      reason: tidyText(reason),
      note: tidyText(note) || null,
      textHash: hash("sha256", text, "base64"),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await news.tellModerators();
}

export function holdForReview(work: Work, postId: string, reason: HoldReason, text: string): Promise<void> {
  return addReport(work, { target: "post", targetId: postId, reporterId: null, reason, text });
}

async function openReporterIds(trx: Db, targetId: string): Promise<(string | null)[]> {
  const rows = await trx
    .selectFrom("reports")
    .select("reporterId")
    .distinct()
    .where("targetId", "=", targetId)
    .where("open", "=", true)
    .where("reporterId", "is not", null)
    .execute();
  return rows.map(({ reporterId }) => reporterId);
}

async function admitReporter(context: Context, reporterId: string, complaint: Complaint): Promise<void> {
  const refusal = complaintRefusal(complaint);
  if (refusal) throw new Refusal(refusal);
  await admitWriter(context, reporterId, "REPORTS_PER_HOUR");
}

export async function fileAgainstPost(
  context: Context,
  reporterId: string,
  id: string,
  complaint: Complaint,
): Promise<void> {
  await admitReporter(context, reporterId, complaint);
  await changeCommunity(context, async (work) => {
    const post = await lockPost(work.trx, id);
    if (!(await canReach(work.trx, reporterId, id))) {
      // The report that hid a post may be resent.
      if ((await openReporterIds(work.trx, id)).includes(reporterId)) return;
      throw new Refusal("not_found");
    }
    if (post.authorId === reporterId) throw new Refusal("report_own");
    await addReport(work, { ...complaint, target: "post", targetId: id, reporterId, text: post.body });
    if ((await openReporterIds(work.trx, id)).length >= REPORTERS_TO_HIDE) {
      await updatePost(work, post, { status: "hidden" });
    }
  });
}

export async function fileAgainstProfile(
  context: Context,
  reporterId: string,
  userId: string,
  complaint: Complaint,
): Promise<void> {
  if (userId.toLowerCase() === reporterId) throw new Refusal("report_own");
  await admitReporter(context, reporterId, complaint);
  await changeCommunity(context, async (work) => {
    const text = await lockProfileText(work.trx, userId);
    if (!(await canSee(work.trx, reporterId, userId))) throw new Refusal("not_found");
    await addReport(work, { ...complaint, target: "profile", targetId: userId, reporterId, text });
    if ((await openReporterIds(work.trx, userId)).length >= REPORTERS_TO_HIDE) {
      await setProfileHidden(work, userId, true);
    }
  });
}
