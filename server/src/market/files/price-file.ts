import type { Day } from "@kotsubu/core/calendar/day";
import type { AssetClass, CorporateAction } from "@kotsubu/core/market/listing";
import { MAX_PRICE_YEN, MIN_PRICE_YEN } from "@kotsubu/core/market/price-limits";
import { foldDigits } from "@kotsubu/core/text/date";
import { readPrices, readWholeYen } from "./amounts";
import { readDates } from "./dates";
import { quoted, readTable, refuseLine } from "./table";

export interface PricedDay {
  line: number;
  day: Day;
  price: number;
  /** A fund's distribution per 10,000 units, or 0. */
  distributionYen: number;
}

export interface PriceFile {
  /** Oldest first, one for each day. */
  rows: PricedDay[];
  skipped: { line: number; day: Day }[];
}

const DATE_HEADINGS = ["date", "日付", "基準日", "年月日", "基準年月日", "取引日", "日時", "day"];
const NAV_HEADINGS = ["nav", "基準価額", "基準価格"];
const CLOSE_HEADINGS = ["close", "終値", "closeprice", "closingprice", "株価"];
const PRICE_HEADINGS = ["price", "価格"];
const DISTRIBUTION_HEADINGS = ["分配金", "税引前分配金", "distribution", "distributions", "dividend"];

/** How publishers and spreadsheets write that there is no value. */
function isBlank(text: string): boolean {
  return /^(?:-*|#[a-z/0]+[!?]?|n\/?a|nan|null|none)$/i.test(foldDigits(text));
}

function oncePerDay(rows: PricedDay[]): PricedDay[] {
  const byDay = new Map<Day, PricedDay>();
  for (const row of rows) {
    const earlier = byDay.get(row.day) ?? row;
    if (earlier.price !== row.price || earlier.distributionYen !== row.distributionYen) {
      refuseLine(row.line, `${row.day} is also on line ${earlier.line}, with other figures`);
    }
    byDay.set(row.day, earlier);
  }
  return [...byDay.values()].sort((first, second) => (first.day < second.day ? -1 : 1));
}

/** A fund's NAV file or a share's daily prices. A share can go a day without trading; a NAV is never blank. */
export function readPriceFile(bytes: Uint8Array, assetClass: AssetClass): PriceFile {
  const isFund = assetClass === "fund";
  const price = isFund
    ? [...NAV_HEADINGS, ...PRICE_HEADINGS, ...CLOSE_HEADINGS]
    : [...CLOSE_HEADINGS, ...PRICE_HEADINGS, ...NAV_HEADINGS];
  const headings = { date: DATE_HEADINGS, price, distribution: isFund ? DISTRIBUTION_HEADINGS : [] };
  const { rows, separator, headerLine } = readTable(bytes, headings, ["date", "price"]);
  const days = readDates(rows.map(({ line, date }) => ({ line, text: date })));
  const dated = rows.map((row, index) => ({ ...row, day: days[index]! }));

  const isPriced = (row: (typeof dated)[number]): boolean => isFund || !isBlank(row.price);
  const priced = dated.filter(isPriced);
  if (priced.length === 0) refuseLine(headerLine, "no row under the header has a price");
  const priceCells = priced.map(({ line, price: text }) => ({ line, text }));
  const prices = isFund ? readWholeYen(priceCells, separator, "a NAV") : readPrices(priceCells, separator);
  const paidCells = priced.map(({ line, distribution }) => ({
    line,
    text: isBlank(distribution) ? "0" : distribution,
  }));
  const paid = readWholeYen(paidCells, separator, "a distribution");

  const read = priced.map(({ line, day, ...written }, index) => {
    const row = { line, day, price: prices[index]!, distributionYen: paid[index]! };
    if (row.price < MIN_PRICE_YEN || row.price > MAX_PRICE_YEN) {
      refuseLine(line, `the price ${quoted(written.price)} must be above 0 and at most 100,000,000 yen`);
    }
    if (row.distributionYen < 0 || row.distributionYen > MAX_PRICE_YEN) {
      refuseLine(line, `the distribution ${quoted(written.distribution)} must be from 0 to 100,000,000 yen`);
    }
    return row;
  });
  const skipped = dated.filter((row) => !isPriced(row)).map(({ line, day }) => ({ line, day }));
  return { rows: oncePerDay(read), skipped };
}

export function distributionsIn(rows: PricedDay[]): CorporateAction[] {
  return rows
    .filter(({ distributionYen }) => distributionYen > 0)
    .map(({ day, distributionYen }) => ({ kind: "distribution", day, yenPerBasis: distributionYen }));
}
