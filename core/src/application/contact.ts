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

/** Full-width katakana, from kana of either kind and width, or from romaji for those with no Japanese keyboard. */
export function readKana(typed: string): string | null {
  const kana = typed
    .normalize("NFKC")
    .trim()
    .replace(/\s+/g, " ")
    .replace(/[ぁ-ゖ]+|[a-z][a-z'-]*/gi, (run) => toKatakana(run.toLowerCase()));
  return /^[ァ-ヺ][ァ-ヺー・ ]*$/.test(kana) ? kana : null;
}
