import { toHiragana } from "wanakana";

const KATAKANA_OFFSET = 0x60;
const SMALL_KANA = "ぁぃぅぇぉっゃゅょゎ";

/** Width, case, kana size and script, spaces and marks all stop mattering: `ｷｬﾉﾝ` is `キヤノン`. */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/[ぁ-ん]/g, (kana) =>
      SMALL_KANA.includes(kana) ? String.fromCharCode(kana.charCodeAt(0) + 1) : kana,
    )
    .replace(/[^\p{L}\p{N}]|ー/gu, "");
}

/** An instrument's code, names and nicknames, each between line breaks, so that a match can tell where one starts. */
export function searchKeyOf(names: string[]): string {
  return `\n${names.map(foldForSearch).join("\n")}\n`;
}

function spellingsOf(word: string): string[] {
  const asKana = foldForSearch(toHiragana(word));
  const isRomaji = /^[a-z]{4,}$/.test(word) && !/[a-z]/.test(asKana);
  return isRomaji ? [word, asKana] : [word];
}

/** Scores a key against what was typed: 3 for a whole name, 2 for its start, 1 if every word is in it, or 0. */
export function matcherFor(typed: string): (key: string) => number {
  const words = typed.split(/\s+/).map(foldForSearch).filter(Boolean).map(spellingsOf);
  const starts = spellingsOf(foldForSearch(typed)).map((whole) => `\n${whole}`);
  return (key) => {
    if (words.length === 0) return 0;
    if (!words.every((spellings) => spellings.some((word) => key.includes(word)))) return 0;
    if (starts.some((start) => key.includes(`${start}\n`))) return 3;
    return starts.some((start) => key.includes(start)) ? 2 : 1;
  };
}
