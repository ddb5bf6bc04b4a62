import { describe, expect, test } from "vitest";
import { screenText } from "../src/community/screening";
import { LURES, ORDINARY } from "./screening-examples";

describe("screening", () => {
  test("holds invitations and promises", () => {
    expect(LURES.filter((text) => screenText(text) === null)).toEqual([]);
  });

  test("lets ordinary talk, questions and warnings pass", () => {
    expect(ORDINARY.filter((text) => screenText(text) !== null)).toEqual([]);
  });

  test("says which rule held the text", () => {
    expect(["LINE追加してね", "必ず儲かります"].map(screenText)).toEqual(["outside_chat", "profit_promise"]);
  });
});
