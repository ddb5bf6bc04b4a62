import { foldForSearch } from "../market/search";

export const MAX_SEARCH_LENGTH = 200;

/** What the index can look up: two characters together, or one kanji. */
const INDEXED = /..|[\u3400-\u{10ffff}]/u;

/** Only letters and digits are left, so no word can be read as a pattern. */
export function foldedWordsOf(text: string): string[] {
  return text.split(/\s+/).map(foldForSearch).filter(Boolean);
}

/** The words to look for, or null if all are too short. */
export function searchWordsOf(typed: string): string[] | null {
  const words = foldedWordsOf(typed);
  return words.some((word) => INDEXED.test(word)) ? words : null;
}
