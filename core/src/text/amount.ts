const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;
const BELOW_MAN = new RegExp(`^(?:(${NUMBER})?(千))?(${NUMBER})?$`);
const LARGE_UNITS = /^(?:([^億万]+)億)?(?:([^億万]+)万)?([^億万]*)$/;
// 1万5 is often said for 15,000, and 1.000 is a thousand to some.
const AMBIGUOUS = /[億万千]\d$|\.\d{3}$/;
// Folding the width would turn 10² into 102.
const SMALL_DIGITS = /\p{No}/u;
const MAX_TYPED_LENGTH = 40;
// Sums are kept in units this small, so that 1.1万 is exact.
const DECIMALS = MAX_TYPED_LENGTH;
const ONE = 10n ** BigInt(DECIMALS);

function scaled(number: string): bigint {
  const [whole, fraction = ""] = number.replaceAll(",", "").split(".");
  return BigInt(whole + fraction.padEnd(DECIMALS, "0"));
}

function readGroup(text: string): bigint | null {
  const match = BELOW_MAN.exec(text);
  if (!match) return null;
  const [, thousands = "1", hasThousands, rest = "0"] = match;
  return (hasThousands ? scaled(thousands) * 1000n : 0n) + scaled(rest);
}

/** Whole yen from `１，０００円`, `¥500`, `1万`, `1.5万` or `2万5千`. Null for anything else, fractions of a yen included. */
export function readAmount(typed: string): number | null {
  const text = typed
    .normalize("NFKC")
    .trim()
    .replace(/^[¥\\]\s*/, "")
    .replace(/\s*(円|yen)$/i, "")
    .replaceAll("、", ",");
  const match = text !== "" && text.length <= MAX_TYPED_LENGTH && LARGE_UNITS.exec(text);
  if (!match || AMBIGUOUS.test(text) || SMALL_DIGITS.test(typed)) return null;
  let total = 0n;
  for (const group of match.slice(1)) {
    const value = readGroup(group?.trim() ?? "");
    if (value === null || (total > 0n && value >= 10_000n * ONE)) return null;
    total = total * 10_000n + value;
  }
  const yen = Number(total / ONE);
  return total % ONE === 0n && Number.isSafeInteger(yen) ? yen : null;
}
