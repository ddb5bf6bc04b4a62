import { Refusal } from "../refusal";
import { APPROACHES, BAITS, FALSE_FRIEND, SAVERS_TALK, type Sign } from "./lure-signs";
import { plainForm } from "./plain-form";
import * as phrases from "./screening-phrases";

export const HOLD_REASONS = ["outside_chat", "profit_promise"] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

const SIGNS = [...BAITS, ...APPROACHES];
const SENTENCE_END = /(?<=[。!?\n])|(?<=\.) /;
const CLAUSE_END = /[,;、]| but /;
const QUOTED = /「[^」]*」|『[^』]*』|"[^"]*"|“[^”]*”/g;

/** An invitation often names the channel in one sentence and beckons in the next. */
function invites(sentences: string[]): boolean {
  return sentences.some((sentence, index) => {
    if (phrases.INVITATION.test(sentence)) return true;
    if (!phrases.OWN_LIFE.test(sentence)) {
      if (phrases.LURING_APP.test(sentence) && !phrases.QUESTION.test(sentence)) return true;
      if (phrases.EVERYDAY_APP.test(sentence) && phrases.ADDRESSING.test(sentence)) return true;
    }
    const nearby = sentences.slice(Math.max(0, index - 1), index + 2);
    return phrases.CHANNEL.test(sentence) && nearby.some((other) => phrases.BECKONING.test(other));
  });
}

/** A denial counts only beside the claim, so "No fees, guaranteed returns" is still a promise. */
function promises(sentence: string): boolean {
  const claim = phrases.PROMISE.exec(sentence);
  if (!claim || phrases.QUESTION.test(sentence)) return false;
  const before = sentence.slice(0, claim.index).split(CLAUSE_END).at(-1)!;
  if (phrases.DENIAL_WITHIN.test(claim[0])) return false;
  const after = sentence.slice(claim.index + claim[0].length);
  if (!phrases.DENIAL_BEFORE.test(before) && !phrases.DENIAL_AFTER.test(after)) return true;
  return promises(after.split(CLAUSE_END).slice(1).join(","));
}

/** A plain sign, or hints of two kinds. Each is harmless alone: "you can too", "my mentor", "passive income". */
function impliedLure(sentences: string[]): HoldReason | null {
  const statements = sentences.filter((sentence) => !phrases.HEARSAY.test(sentence));
  const isIn = (pattern?: RegExp): boolean => statements.some((sentence) => pattern?.test(sentence));
  const countOf = (signs: Sign[], part: keyof Sign): number =>
    signs.filter((sign) => isIn(sign[part])).length;
  const hintCount = countOf(SIGNS, "hint") - Number(isIn(SAVERS_TALK));
  if (countOf(SIGNS, "plain") === 0 && hintCount < 2) return null;
  return countOf(BAITS, "plain") + countOf(BAITS, "hint") > 0 ? "profit_promise" : "outside_chat";
}

/** Why text should wait for a moderator, or null. Warnings, denials and questions about scams pass. */
export function screenText(text: string): HoldReason | null {
  const plain = plainForm(text).replace(phrases.HARMLESS, " ");
  if (phrases.CONTACT_DETAILS.test(plain)) return "outside_chat";
  const ownWords = phrases.WARNING.test(plain) ? plain.replace(QUOTED, " ") : plain;
  if (FALSE_FRIEND.test(ownWords)) return "outside_chat";
  const sentences = ownWords
    .split(SENTENCE_END)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence && !phrases.WARNING.test(sentence));
  if (invites(sentences)) return "outside_chat";
  return sentences.some(promises) ? "profit_promise" : impliedLure(sentences);
}

/** A name or bio is shown beside every post, so it is refused rather than held. */
export function refuseUnsafeProfile(profile: { displayName?: string; bio?: string | null }): void {
  if ([profile.displayName, profile.bio].some((text) => text && screenText(text))) {
    throw new Refusal("profile_unsafe");
  }
}
