import { countGraphemes } from "unicode-segmenter/grapheme";

// The longest emoji takes 35 bytes, so only piles of combining marks reach this.
const MAX_BYTES_PER_CHARACTER = 40;
const CONTROLS = /[^\P{Cc}\n\t]/gu;
const HALF_PAIRS = /[\ud800-\udfff]/gu;
// Spaces, joiners, direction marks, variation selectors, Hangul fillers and the empty Braille cell.
const INVISIBLE = /^[\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]*$/u;

/** What is stored of typed text: trimmed, with plain line ends, and nothing that a database cannot hold. */
export function tidyText(typed: string): string {
  return typed.replace(/\r\n?/g, "\n").replace(CONTROLS, "").replace(HALF_PAIRS, "\ufffd").trim();
}

/** As `tidyText`, for a name or title: one line, with no marks that reverse the text after it. */
export function tidyLine(typed: string): string {
  return tidyText(typed.replace(/[\u202a-\u202e\u2066-\u2069]/g, "")).replace(/[\n\t\u2028\u2029]+/g, " ");
}

/** Counts what a reader sees as one character. Blank text has none. */
export function countCharacters(typed: string): number {
  const text = tidyText(typed);
  return INVISIBLE.test(text) ? 0 : countGraphemes(text);
}

function utf8Length(text: string): number {
  let bytes = 0;
  for (const point of text) bytes += point.length === 2 ? 4 : point < "\x80" ? 1 : point < "\u0800" ? 2 : 3;
  return bytes;
}

/** Why text does not hold 1 to `maxCharacters` characters, or null if it does. */
export function textProblem(typed: string, maxCharacters: number): "empty" | "too_long" | null {
  const maxBytes = maxCharacters * MAX_BYTES_PER_CHARACTER;
  if (typed.length > maxBytes || utf8Length(typed) > maxBytes) return "too_long";
  const count = countCharacters(typed);
  if (count === 0) return "empty";
  return count > maxCharacters ? "too_long" : null;
}
