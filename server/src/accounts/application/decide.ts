import type { Application, Verdict } from "@kotsubu/core/api/application";
import type { Notice } from "@kotsubu/core/api/inbox";
import { dayOf, yearOf, type Day } from "@kotsubu/core/calendar/day";
import { firstNisaYear } from "@kotsubu/core/nisa/limits";
import { Refusal } from "@kotsubu/core/refusal";
import { lockMember } from "../../auth/members";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { addNotices } from "../../inbox/notices";
import { openAccount } from "../../ledger/open";
import { linkAccount, readLink } from "../links";
import {
  answersOf,
  applicationOf,
  AWAITING_DECISION,
  forgetPhoto,
  updateApplication,
  type ApplicationRow,
} from "./store";

/** A draft is the member's own business, so staff cannot find one. */
export function sentApplication(db: Db, id: string): Promise<ApplicationRow> {
  return db
    .selectFrom("applications")
    .selectAll()
    .where("id", "=", id)
    .where("status", "!=", "draft")
    .executeTakeFirstOrThrow(() => new Refusal("not_found"));
}

/** Gives the first day of trading. */
async function openLinkedAccount(
  { keys, clock, market }: Context,
  trx: Db,
  row: ApplicationRow,
): Promise<Day> {
  const now = clock.now();
  const { birthDate, wantsNisa } = answersOf(keys, row);
  const tradesFrom = market.calendar.shift(dayOf(now), 1);
  const nisaFromYear = wantsNisa ? Math.max(firstNisaYear(birthDate!), yearOf(dayOf(now))) : null;
  await linkAccount(trx, row.userId, await openAccount(trx, { nisaFromYear, tradesFrom }, now), now);
  return tradesFrom;
}

async function record(
  context: Context,
  trx: Db,
  row: ApplicationRow,
  given: Verdict,
): Promise<ApplicationRow> {
  if (given.status === "under_review") return updateApplication(trx, row.id, given);
  const now = context.clock.now();
  // The member may have linked an account of theirs while they waited.
  const isCustomer = given.status === "approved" && (await readLink(trx, row.userId, now)) !== null;
  const verdict: Verdict = isCustomer ? { status: "rejected", reason: "already_customer" } : given;
  if (verdict.status === "rejected") await forgetPhoto(trx, row.id);
  const notice: Notice =
    verdict.status === "rejected"
      ? { kind: "application_rejected", reason: verdict.reason }
      : { kind: "application_approved", tradesFrom: await openLinkedAccount(context, trx, row) };
  await addNotices(trx, [{ userId: row.userId, notice }], now);
  return updateApplication(trx, row.id, { ...verdict, decidedAt: now });
}

/** The same verdict a second time changes nothing, and a decision is final. */
export async function applyVerdict(context: Context, id: string, verdict: Verdict): Promise<Application> {
  const { db, events, market } = context;
  await market.refresh(db);
  const { userId } = await sentApplication(db, id);
  const decided = await db.transaction().execute(async (trx) => {
    await lockMember(trx, userId);
    const row = await sentApplication(trx, id);
    if (row.status === verdict.status) return row;
    if (!AWAITING_DECISION.includes(row.status)) throw new Refusal("application_decided");
    return record(context, trx, row, verdict);
  });
  await events.tellMembers([userId], { type: "account.changed" });
  return applicationOf(decided);
}

export async function collectVerdicts(context: Context): Promise<void> {
  for (const { applicationId, verdict } of await context.onboarding.verdicts(context)) {
    await applyVerdict(context, applicationId, verdict).catch((error: unknown) => {
      // Another server or the operator got there first, or the member has gone.
      if (!(error instanceof Refusal)) throw error;
    });
  }
}
