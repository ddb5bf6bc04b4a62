import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { screenText } from "../src/community/screening";

// Model-written and model-labelled, one to a line. The rules were tuned on them, so they measure nothing.
const examples = (name: string) =>
  readFileSync(new URL(`screening/${name}.txt`, import.meta.url), "utf8")
    .trim()
    .split("\n");
const LURES = [...examples("lures"), "絶\n対\n儲\nか\nる"];
const ORDINARY = examples("ordinary");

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
