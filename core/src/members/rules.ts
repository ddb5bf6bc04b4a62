import type { RefusalCode } from "../refusal";
import { textProblem, tidyLine } from "../text/characters";

export const MAX_NAME_CHARACTERS = 20;
export const MAX_BIO_CHARACTERS = 160;
const MAX_LOGIN_ID_LENGTH = 254;
const MIN_PASSWORD_CHARACTERS = 8;
const MAX_PASSWORD_CHARACTERS = 128;
const KEYBOARD_RUNS = ["01234567890", "abcdefghijklmnopqrstuvwxyz", "qwertyuiop", "asdfghjkl"];
// A word that anyone would try on this app, with nothing around it but digits and marks.
const OBVIOUS_WORD = /^\P{L}*(password|kotsubu|こつぶ|tsumitate|つみたて|nisa)\P{L}*$/u;

/** One spelling for a login ID, whatever the width, case and stray spaces. */
export function foldLoginId(typed: string): string {
  return tidyLine(typed.normalize("NFKC"))
    .replace(/[\s\p{Cf}]/gu, "")
    .toLowerCase();
}

/** A password typed on a full-width keyboard is the same password. */
export function foldPassword(typed: string): string {
  return typed.normalize("NFKC");
}

export function loginIdRefusal(typed: string): RefusalCode | null {
  const { length } = foldLoginId(typed);
  return length === 0 || length > MAX_LOGIN_ID_LENGTH ? "login_id_invalid" : null;
}

/** For a new password. There are no rules about kinds of character, which only make passwords harder to keep. */
export function passwordRefusal(typed: string, loginId = ""): RefusalCode | null {
  const password = foldPassword(typed).toLowerCase();
  const characters = [...password];
  if (characters.length < MIN_PASSWORD_CHARACTERS) return "password_too_short";
  if (characters.length > MAX_PASSWORD_CHARACTERS) return "password_too_long";
  const isRun = new Set(characters).size === 1 || KEYBOARD_RUNS.some((run) => run.includes(password));
  return isRun || OBVIOUS_WORD.test(password) || password === foldLoginId(loginId)
    ? "password_guessable"
    : null;
}

export function displayNameRefusal(typed: string): RefusalCode | null {
  return textProblem(tidyLine(typed), MAX_NAME_CHARACTERS) ? "display_name_invalid" : null;
}

export function bioRefusal(typed: string): RefusalCode | null {
  return textProblem(typed, MAX_BIO_CHARACTERS) === "too_long" ? "bio_too_long" : null;
}
