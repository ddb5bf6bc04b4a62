import { toKatakana } from "wanakana";
import { foldDigits } from "../text/date";

/** `100-0001`, from a postcode with or without `〒` and the hyphen. */
export function readPostcode(typed: string): string | null {
  const match = /^〒?(\d{3})-?(\d{4})$/.exec(foldDigits(typed).replace(/\s/g, ""));
  return match && `${match[1]}-${match[2]}`;
}

/** A Japanese number as digits from its leading 0: eleven for a mobile or IP phone, ten for a landline. */
export function readPhone(typed: string): string | null {
  const digits = foldDigits(typed)
    .replace(/[-\s().]/g, "")
    .replace(/^\+810?/, "0");
  return /^0([5-9]0\d{8}|[1-9][1-9]\d{7})$/.test(digits) ? digits : null;
}

/** Full-width katakana, from kana of either kind and width. */
export function readKana(typed: string): string | null {
  const folded = typed.normalize("NFKC").trim().replace(/\s+/g, " ");
  return /^[ぁ-ゖァ-ヺ][ぁ-ゖァ-ヺー・ ]*$/.test(folded)
    ? folded.replace(/[ぁ-ゖ]+/g, (run) => toKatakana(run))
    : null;
}
