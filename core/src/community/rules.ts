import type { RefusalCode } from "../refusal";
import { textProblem } from "../text/characters";

export const POST_KINDS = ["opinion", "question", "memo"] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const MOVE_RANGES = ["1D", "1M", "3M", "1Y"] as const;
export type MoveRange = (typeof MOVE_RANGES)[number];

export const REPORT_REASONS = ["scam", "abuse", "private_info", "spam", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_POST_CHARACTERS = 1000;
export const MAX_REPORT_CHARACTERS = 500;
export const REPORTERS_TO_HIDE = 3;
/** A page of the Following feed looks once at each followed member. */
export const MAX_FOLLOWING = 2000;

export function postBodyRefusal(typed: string): RefusalCode | null {
  const problem = textProblem(typed, MAX_POST_CHARACTERS);
  return problem && (problem === "empty" ? "post_empty" : "post_too_long");
}

export function complaintRefusal({
  reason,
  note = "",
}: {
  reason: string;
  note?: string;
}): RefusalCode | null {
  const problems = [reason, note].map((text) => textProblem(text, MAX_REPORT_CHARACTERS));
  if (problems.includes("too_long")) return "report_too_long";
  return problems[0] ? "report_reason_missing" : null;
}

/** A name and bio as the one text that a report is about. */
export function profileTextOf({
  displayName,
  bio,
}: {
  displayName: string | null;
  bio: string | null;
}): string {
  return [displayName, bio].filter(Boolean).join("\n");
}
