import { expect, test } from "vitest";
import { answerRules, firstOpenStep } from "../src/application/answers";

function read(field: string, typed: unknown, today = "2027-01-08") {
  const { data, error } = answerRules(today).shape[field].safeParse(typed);
  return error ? error.issues.map(({ message }) => message).join() : data;
}

test.each([
  ["familyName", "\u3000\ufa19田 ", "\ufa19田"],
  ["familyName", "𠮷田", "𠮷田"],
  ["familyName", " ", "legal_name_invalid"],
  ["givenName", "あ".repeat(51), "legal_name_invalid"],
  ["familyKana", "やまだ", "ヤマダ"],
  ["familyKana", "ﾔﾏﾀﾞ", "ヤマダ"],
  ["givenKana", "めありー　ゔぃー", "メアリー ヴィー"],
  ["givenKana", "Ken'ichi", "ケンイチ"],
  ["givenKana", "Smith", "kana_invalid"],
  ["givenKana", "花子", "kana_invalid"],
  ["givenKana", "", "kana_invalid"],
  ["birthDate", "平成2年1月2日", "1990-01-02"],
  ["birthDate", "20090108", "2009-01-08"],
  ["birthDate", "20090109", "under_age"],
  ["birthDate", "2030/1/1", "birth_date_invalid"],
  ["birthDate", "1901/1/1", "birth_date_invalid"],
  ["postcode", "〒 １００ー０００１", "100-0001"],
  ["postcode", "1000001", "100-0001"],
  ["postcode", "100001", "postcode_invalid"],
  ["phone", "０９０－１２３４－５６７８", "09012345678"],
  ["phone", "+81 90 1234 5678", "09012345678"],
  ["phone", "+81 (0)3-1234-5678", "0312345678"],
  ["phone", "090-1234-567", "phone_invalid"],
  ["phone", "+1 202 555 0100", "phone_invalid"],
  ["building", "", ""],
  ["address", "", "address_invalid"],
  ["occupation", undefined, "choice_required"],
])("%s %j reads as %j", (field, typed, expected) => expect(read(field, typed)).toBe(expected));

test("someone born on 29 February is 18 on 1 March", () => {
  expect(read("birthDate", "2008/2/29", "2026-02-28")).toBe("under_age");
  expect(read("birthDate", "2008/2/29", "2026-03-01")).toBe("2008-02-29");
});

test("a draft resumes at its first unanswered step", () => {
  expect(firstOpenStep({}, true)).toBe("name");
  expect(firstOpenStep({ familyName: "見本", givenName: "花子", familyKana: "ミホン" }, true)).toBe("kana");
});
