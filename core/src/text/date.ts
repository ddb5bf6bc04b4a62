import { dayInMonth, yearOf, type Day } from "../calendar/day";

const ERAS = [
  { names: ["令和", "R"], from: "2019-05-01" },
  { names: ["平成", "H"], from: "1989-01-08" },
  { names: ["昭和", "S"], from: "1926-12-25" },
  { names: ["大正", "T"], from: "1912-07-30" },
];
const MONTH_AND_DAY = String.raw`\s*[-/.年\s]\s*(\d{1,2})\s*[-/.月\s]\s*(\d{1,2})\s*日?$`;
const PACKED = /^(\d{4})(\d{2})(\d{2})$/;
const WESTERN = new RegExp(String.raw`^(?:西暦)?(\d{4})${MONTH_AND_DAY}`);
const BY_ERA = new RegExp(String.raw`^(\p{L}{1,2}?)\.?\s*(\d{1,2}|元)${MONTH_AND_DAY}`, "u");
const MAX_TYPED_LENGTH = 40;

/** Width folded, and every dash that a Japanese keyboard makes turned into a hyphen. */
export function foldDigits(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\u2010-\u2015\u2212ー]/g, "-")
    .trim();
}

function realDay(year: number, month: number, dayOfMonth: number): Day | null {
  if (year < 1900 || year > 2199) return null;
  const day = [year, month, dayOfMonth].map((part) => String(part).padStart(2, "0")).join("-");
  return dayInMonth(year, month, dayOfMonth) === day ? day : null;
}

function readEraDate(text: string): Day | null {
  const [, name = "", eraYear, month, dayOfMonth] = BY_ERA.exec(text) ?? [];
  const era = ERAS.find(({ names }) => names.includes(name.toUpperCase()));
  if (!era) return null;
  const year = yearOf(era.from) - 1 + (eraYear === "元" ? 1 : Number(eraYear));
  const day = realDay(year, Number(month), Number(dayOfMonth));
  // Cards printed before an era ended count on past its end, so only the start is checked.
  return day !== null && day >= era.from ? day : null;
}

/**
 * A day from `19900102`, `1990/1/2`, `1990-01-02`, `1990年1月2日`, `平成2年1月2日` or `H2.1.2`, in either width.
 * Null for a day that does not exist, and for spellings such as `1/2/90` that could mean two days.
 */
export function readDate(typed: string): Day | null {
  if (typed.length > MAX_TYPED_LENGTH) return null;
  const text = foldDigits(typed);
  const match = PACKED.exec(text) ?? WESTERN.exec(text);
  return match ? realDay(Number(match[1]), Number(match[2]), Number(match[3])) : readEraDate(text);
}
