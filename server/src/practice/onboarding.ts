import type { Verdict } from "@kotsubu/core/api/application";
import { AWAITING_DECISION } from "../accounts/application/store";
import { checkIdPhoto } from "../accounts/photo/check";
import type { Onboarding } from "../firm/onboarding";

const REVIEW_BEGINS_AFTER_MS = 15_000;
const APPROVES_AFTER_MS = 35_000;

export const PRACTICE_ONBOARDING: Onboarding = {
  checkIdPhoto,

  /** In the demo every application is approved after a short wait, on either clock. Elsewhere the operator decides. */
  async verdicts({ db, clock, demo }) {
    if (!demo) return [];
    const awaiting = await db
      .selectFrom("applications")
      .select(["id", "status", "submittedAt", "receivedAt"])
      .where("status", "in", AWAITING_DECISION)
      .execute();
    return awaiting.flatMap(({ id, status, submittedAt, receivedAt }) => {
      const waitedMs = Math.max(clock.now() - submittedAt!, Date.now() - receivedAt!);
      const verdict: Verdict = { status: waitedMs >= APPROVES_AFTER_MS ? "approved" : "under_review" };
      return waitedMs >= REVIEW_BEGINS_AFTER_MS && verdict.status !== status
        ? [{ applicationId: id, verdict }]
        : [];
    });
  },
};
