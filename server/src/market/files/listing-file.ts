import { quoted, readTable, refuseLine } from "./table";

export interface ListedIssue {
  code: string;
  name: string;
  segment: string;
  industry: string;
  size: string;
}

const HEADINGS = {
  code: ["code", "コード", "銘柄コード", "証券コード", "localcode"],
  name: ["name", "銘柄名", "会社名", "name(english)"],
  segment: ["市場・商品区分", "section/products"],
  industry: ["33業種区分", "業種"],
  size: ["規模区分"],
};
const MAX_NAME_LENGTH = 200;

/** The exchange writes Latin letters full-width. Normalising the whole name would change some kanji. */
function narrowed(name: string): string {
  return name.replace(/[！-～｡-ﾟ]+/g, (run) => run.normalize("NFKC")).replace(/\s+/g, " ");
}

/** The Japan Exchange Group's list of issues. */
export function readListingFile(bytes: Uint8Array): ListedIssue[] {
  const linesByCode = new Map<string, { line: number; name: string }>();
  const issues: ListedIssue[] = [];
  for (const { line, ...row } of readTable(bytes, HEADINGS, ["code", "name"]).rows) {
    // A spreadsheet may have taken the code for a number.
    const code = narrowed(row.code)
      .toUpperCase()
      .replace(/^(\d\d?)[, ]?(\d{3})(?:\.0+)?$/, "$1$2");
    const name = narrowed(row.name);
    if (!/^\d[\dA-Z]{3,4}$/.test(code))
      refuseLine(line, `${quoted(row.code)} is not a code like 7203 or 130A`);
    if (name === "" || name.length > MAX_NAME_LENGTH || /[\p{Cc}\p{Surrogate}\uFFFD]/u.test(name)) {
      refuseLine(line, `the name ${quoted(name)} must be 1 to 200 readable characters`);
    }
    const earlier = linesByCode.get(code);
    if (earlier && earlier.name !== name)
      refuseLine(line, `${code} is also on line ${earlier.line}, under another name`);
    if (earlier) continue;
    linesByCode.set(code, { line, name });
    issues.push({
      code,
      name,
      segment: row.segment.normalize("NFKC"),
      industry: row.industry.normalize("NFKC"),
      size: row.size.normalize("NFKC"),
    });
  }
  return issues;
}
