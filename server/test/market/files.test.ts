import { readFileSync } from "node:fs";
import { addDays } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import Encoding from "encoding-japanese";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readPrices } from "../../src/market/files/amounts";
import { readDates } from "../../src/market/files/dates";
import { readListingFile } from "../../src/market/files/listing-file";
import { readPriceFile } from "../../src/market/files/price-file";
import { MAX_FILE_BYTES } from "../../src/market/files/table";
import { hasSharedData, sharedFile } from "../support/shared-data";

const pricesIn = (file, assetClass = "fund") =>
  Object.fromEntries(readPriceFile(Buffer.from(file), assetClass).rows.map(({ day, price }) => [day, price]));
const cellsOf = (texts) => texts.map((text, index) => ({ line: index + 1, text }));
const SEEDED = { seed: 20, numRuns: 400 };

describe("a NAV file as people save it", () => {
  const japanese =
    "基準日,基準価額（分配金再投資）(円),基準価額(円)\r\n2024/1/12,1,9890\r\n2024/1/15,1,10020\r\n";

  test.each([
    ["plain", "date,nav\n2024-01-12,9890\n2024-01-15,10020"],
    ["Shift_JIS", Encoding.convert(Encoding.stringToCode(japanese), "SJIS", "UNICODE")],
    ["UTF-8 with a mark", `\uFEFF${japanese}`],
    ["UTF-16 with tabs", Buffer.from(`\uFEFF${japanese.replaceAll(",", "\t")}`, "utf16le")],
    [
      "titles, gaps and notes",
      "My fund, 2024\n\n,,\nDate, NAV ,x\n\n2024-01-12,9890,\n,,\n2024-01-15,10020,\n※税引前です",
    ],
    ["newest first", '日付,基準価額\r2024年01月15日(月),"10,020円"\r2024年01月12日(金),"¥9,890"'],
    ["full width and eras", "年月日,基準価額\n令和６年１月１２日,９８９０\nR6.1.15,１０，０２０"],
    ["European", "nav;date\n9.890,00;12.01.2024\n10.020,00;15.01.2024"],
    ["American", "date|nav\n1/12/2024 12:00:00 AM|9890.00\n1/15/2024 12:00:00 AM|10020.00"],
    ["month names", 'date,nav\n"Jan 12, 2024",9890\n15-Jan-24,10020'],
    ["spreadsheet day numbers", "date,nav\n45303,9890\n45306,10020"],
    ["UTC instants", "date,nav\n2024-01-11T15:00:00Z,9890\n2024-01-14T15:00:00.000Z,10020"],
    ["units and a total", "date,nav\n,(円)\n2024-01-12,9890\n2024-01-15,10020\n合計,19910"],
    ["two downloads joined", "date,nav\n20240112,9890\ndate,nav\n20240112,9890\n20240115,10020"],
  ])("%s", (_, file) => {
    expect(pricesIn(file)).toEqual({ "2024-01-12": 9890, "2024-01-15": 10_020 });
  });
});

describe("a bad file names its line and cause", () => {
  test.each([
    ["", /^Line 1: the file is empty/],
    ["a,b\n1,2", /^Line 1: no header row/],
    ["title\ndate,nav\n", /^Line 2: there are no rows/],
    ["date,nav,NAV\n2024-01-12,1,2", /^Line 1: two columns/],
    ["date,nav\n2024-01-12,9890\n\n2024-02-30,9890", /^Line 4: "2024-02-30" is not a date/],
    ['note,date,nav\n"two\nlines",2024-01-12,9890\n,2024-01-15,abc', /^Line 4: "abc" is not a NAV/],
    ["date,nav\n01/02/2024,9890", /^Line 2: "01\/02\/2024" could be 2024-01-02 or 2024-02-01/],
    ["date,nav\n13/02/2024,9890\n02/14/2024,9890", /^Line 3: .* is not written like the rows above/],
    ["date,nav\n2024-01-12,10.000", /^Line 2: "10.000" could be 10 or 10000/],
    ["date,nav\n2024-01-12,10,020", /^Line 2: the row has more values/],
    ["date,nav,assets\n2024-01-12,9890,1\n2024-01-15,100", /^Line 3: .* cut short/],
    ['date,nav\n2024-01-12,"9890\n2024-01-15,10020', /^Line 2: a quotation mark/],
    ["date,nav\n2024-01-12,", /^Line 2: a NAV in whole yen is missing/],
    ["date,nav\n2024-01-12,9890.5", /^Line 2: .* whole yen/],
    ["date,nav\n2024-01-12,0", /^Line 2: .* above 0/],
    ["date,nav\n2024-01-12,-5", /^Line 2: .* above 0/],
    ["date,nav\n2024-01-12,1000000000000000", /^Line 2: .* at most/],
    ["date,nav\n2024-01-12,9890\n2024-01-12,9891", /^Line 3: 2024-01-12 is also on line 2/],
  ])("%j", (file, message) => {
    expect(() => pricesIn(file)).toThrow(message);
  });

  test("past the limits", () => {
    expect(() => pricesIn(Buffer.alloc(MAX_FILE_BYTES + 1, "a"))).toThrow(/over 8 MB/);
    expect(() => pricesIn(`date,nav${"\n".repeat(100_001)}`)).toThrow(/over 100,000 lines/);
    expect(() => pricesIn(",".repeat(10_001))).toThrow(/over 10,000 characters/);
  });
});

describe("a share's prices", () => {
  test("a day with no price is skipped and reported", () => {
    const file = Buffer.from("Date,Close\n2020-09-30,86\n2020-10-01,#VALUE!\n2020-10-02,87.4");
    const { rows, skipped } = readPriceFile(file, "jp_stock");
    expect(rows.map(({ price }) => price)).toEqual([86, 87.4]);
    expect(skipped).toEqual([{ line: 3, day: "2020-10-01" }]);
  });

  test("the rest of the column settles a comma or point, or else it is refused", () => {
    expect(readPrices(cellsOf(["2,964"]), ",")).toEqual([2964]);
    expect(readPrices(cellsOf(["2.964", "2.964,5"]), ";")).toEqual([2964, 2964.5]);
    expect(() => readPrices(cellsOf(["2,964"]), ";")).toThrow(/could be 2964 or 2.964/);
    expect(() => readPrices(cellsOf(["2.964"]), ",")).toThrow(/could be 2.964 or 2964/);
  });
});

describe("fuzzing", () => {
  function resultOrRefusal(read) {
    try {
      return read();
    } catch (error) {
      expect(error).toBeInstanceOf(Refusal);
      return null;
    }
  }

  test("damaged files give sound rows or a refusal", () => {
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.uint8Array({ maxLength: 3 })), { maxLength: 4 });
    const damaged = (text, cuts) =>
      cuts.reduce(
        (bytes, [at, lost, put]) =>
          Buffer.concat([
            bytes.subarray(0, at % bytes.length),
            put,
            bytes.subarray((at % bytes.length) + lost),
          ]),
        Buffer.from(text),
      );
    fc.assert(
      fc.property(damage, (cuts) => {
        const navs = damaged('t\n基準日,基準価額,分配金\n2024/01/12,"9,890",-\n2024/01/15,10020,50\n', cuts);
        for (const { day, price } of resultOrRefusal(() => readPriceFile(navs, "fund").rows) ?? []) {
          expect(addDays(day, 0)).toBe(day);
          expect(Number.isInteger(price) && price > 0).toBe(true);
        }
        const listing = damaged("コード,銘柄名\n7203,トヨタ自動車\n130A,Ｖｅｒｉｔａｓ\n", cuts);
        for (const { code } of resultOrRefusal(() => readListingFile(listing)) ?? [])
          expect(code).toMatch(/^\w{4,5}$/);
      }),
      { ...SEEDED, numRuns: 2000 },
    );
  });

  test("a column of dates is read rightly or refused, never misread", () => {
    const days = fc.array(
      fc.nat(20_000).map((count) => addDays("1990-01-01", count)),
      { minLength: 1, maxLength: 4 },
    );
    const spelling = fc.constantFrom(
      "$1/$2/$3",
      "$1$2$3",
      "$1年$2月$3日",
      "$2/$3/$1",
      "$3.$2.$1",
      "$3-$2-$1 00:00",
    );
    fc.assert(
      fc.property(days, spelling, (given, pattern) => {
        const texts = given.map((day) => day.replace(/(.{4})-(..)-(..)/, pattern));
        const isSettled =
          pattern.startsWith("$1") ||
          given.some((day) => day.slice(8) > "12") ||
          given.every((day) => day.slice(8) === day.slice(5, 7));
        expect(resultOrRefusal(() => readDates(cellsOf(texts)))).toEqual(isSettled ? given : null);
      }),
      SEEDED,
    );
  });

  test("a column of prices is read rightly or refused, never misread", () => {
    const prices = fc.array(
      fc.integer({ min: 1, max: 99_999_999 }).map((tenths) => tenths / 10),
      { minLength: 1, maxLength: 4 },
    );
    const saved = fc.constantFrom(
      ["ja-JP", ","],
      ["en-US", ";"],
      ["de-DE", ";"],
      ["fr-FR", ";"],
      ["de-CH", "\t"],
    );
    fc.assert(
      fc.property(prices, saved, (given, [locale, separator]) => {
        const read = resultOrRefusal(() =>
          readPrices(cellsOf(given.map((price) => price.toLocaleString(locale))), separator),
        );
        if (read !== null || !given.every(Number.isInteger)) expect(read).toEqual(given);
      }),
      SEEDED,
    );
  });
});

describe.skipIf(!hasSharedData)("publishers' files", () => {
  test.each([
    ["nav/all-country.csv", 1698, "2025-10-17", 30_808],
    ["nav/sp500.csv", 1780, "2025-10-17", 36_333],
    ["nav/nasdaq100.csv", 625, "2025-10-17", 22_023],
    ["nav/association-sp500.csv", 679, "2026-08-10", 20_053],
    ["nav/nikkei225.csv", 2208, "2024-12-16", 23_346],
    ["nav/balanced.csv", 1862, "2024-12-16", 16_977],
    ["nav/japan-bond.csv", 2209, "2026-03-13", 8714],
    ["prices/7203-unadjusted.csv", 2687, "2024-12-27", 3188],
    ["prices/9432.csv", 2444, "2026-02-06", 152.5],
    ["prices/285A.csv", 276, "2026-02-06", 19_095],
  ])("%s", (name, count, day, price) => {
    const { rows } = readPriceFile(
      readFileSync(sharedFile(name)),
      name.startsWith("nav") ? "fund" : "jp_stock",
    );
    expect(rows).toHaveLength(count);
    expect(rows.at(-1)).toMatchObject({ day, price });
  });
});
