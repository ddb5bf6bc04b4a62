import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readAmount } from "../src/text/amount";
import { countCharacters, textProblem, tidyLine, tidyText } from "../src/text/characters";
import { readDate } from "../src/text/date";

const seeded = { seed: 1, numRuns: 500 };

describe("characters", () => {
  test.each([
    ["1,000 of 𠮷", "𠮷".repeat(1000), null],
    ["1,000 family emoji", "👨‍👩‍👧‍👦".repeat(1000), null],
    ["1,001 letters", "あ".repeat(1001), "too_long"],
    ["a letter under 50,000 marks", "a" + "\u0301".repeat(50_000), "too_long"],
    ["spaces of every kind", " \n\u3000\u200b\u3164\u2800\0", "empty"],
  ])("%s", (_, text, problem) => expect(textProblem(text, 1000)).toBe(problem));

  test("a kana with a separate voicing mark is one", () => expect(countCharacters(" か\u3099き ")).toBe(2));

  test("stored text has plain line ends, no NUL and no half of a pair", () => {
    expect(tidyText(" a\r\nb\0\ud800𠮷 ")).toBe("a\nb\ufffd𠮷");
    expect(tidyLine("a\n\nb\u202e")).toBe("a b");
  });
});

describe("amounts", () => {
  test.each([
    ["１，０００円", 1000],
    ["¥ 500", 500],
    ["￥100", 100],
    ["1万", 10_000],
    ["1.1万円", 11_000],
    ["2万5千", 25_000],
    ["千円", 1000],
    ["1億2,000万300", 120_000_300],
    ["100.0", 100],
    ["0", 0],
  ])("%s is %i", (typed, yen) => expect(readAmount(typed)).toBe(yen));

  test.each([
    "",
    "円",
    "万",
    "-100",
    "100.5",
    "1,00",
    "1e3",
    "1 000 0",
    "1万万",
    "9".repeat(17),
    "1万20000",
    "1万5",
    "1.000",
    "10²",
  ])("%j is not guessed at", (typed) => expect(readAmount(typed)).toBeNull());

  test("any amount survives commas and a yen sign", () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), (yen) => readAmount(`¥${yen.toLocaleString("en")}`) === yen),
      seeded,
    );
  });
});

describe("dates", () => {
  test.each([
    "19900102",
    "1990/1/2",
    "1990-01-02",
    "１９９０．１．２",
    "1990年 1月 2日",
    "1990ー1ー2",
    "平成2年1月2日",
    "h2.1.2",
    "㍻２年１月２日",
  ])("%s", (typed) => expect(readDate(typed)).toBe("1990-01-02"));

  test("the first year of an era", () => expect(readDate("令和元年5月1日")).toBe("2019-05-01"));

  test.each([
    "",
    "1990/2/30",
    "1990/13/1",
    "1990/1/0",
    "1/2/1990",
    "90/1/2",
    "1990112",
    "平成元年1月7日",
    "0001-01-01",
  ])("%j is not guessed at", (typed) => expect(readDate(typed)).toBeNull());

  test("any text gives a real day or nothing", () => {
    const typed = fc.stringMatching(/^(19|20|H|令和)\d{1,2}[-/年]\d{1,2}[-/月]\d{1,2}$/);
    fc.assert(
      fc.property(typed, (text) => {
        const day = readDate(text);
        return day === null || new Date(day).toISOString().startsWith(day);
      }),
      seeded,
    );
  });
});
