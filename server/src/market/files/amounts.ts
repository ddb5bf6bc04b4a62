import { DECIMAL_SCALE, scaled } from "@kotsubu/core/money/exact";
import { foldDigits } from "@kotsubu/core/text/date";
import { readColumn, type Convention } from "./conventions";
import type { Cell } from "./table";

const CURRENCY = /^(?:[¥\\]|jpy) ?| ?(?:円|¥|jpy|yen)$/gi;

function withMarks(thousands: string, decimal: string): Convention<number> {
  const shape = new RegExp(
    String.raw`^([+-]?(?:\d+|[1-9]\d{0,2}(?:[${thousands} '’]\d{3})+))(?:[${decimal}](\d+))?$`,
  );
  return (text) => {
    const [, whole, fraction = "0"] = shape.exec(foldDigits(text).replace(CURRENCY, "")) ?? [];
    if (whole === undefined) return null;
    return scaled(Number(`${whole.replace(/[^\d-]/g, "")}.${fraction}`)) / DECIMAL_SCALE;
  };
}

const DECIMAL_POINT = withMarks(",", ".");
const DECIMAL_COMMA = withMarks(".", ",");

/** `2,500` is thousands, as everywhere in Japan, unless semicolons suggest a spreadsheet with decimal commas. */
function conventionsFor(cells: Cell[], separator: string): Convention<number>[] {
  const hasThousandsComma = cells.some(({ text }) => /^\D*[1-9]\d{0,2},\d{3}\D*$/.test(foldDigits(text)));
  return hasThousandsComma && separator !== ";" ? [DECIMAL_POINT] : [DECIMAL_POINT, DECIMAL_COMMA];
}

/** Share prices, rounded to four decimals. */
export function readPrices(cells: Cell[], separator: string): number[] {
  return readColumn(cells, conventionsFor(cells, separator), { noun: "a price", example: "1234.5" });
}

/** NAVs and distributions are whole yen, which settles most of what could be read two ways. */
export function readWholeYen(cells: Cell[], separator: string, noun: string): number[] {
  const conventions = conventionsFor(cells, separator).map((read) => (text: string) => {
    const value = read(text);
    return Number.isInteger(value) ? value : null;
  });
  return readColumn(cells, conventions, { noun: `${noun} in whole yen`, example: "12345" });
}
