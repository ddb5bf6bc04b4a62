import { Refusal } from "@kotsubu/core/refusal";
import Encoding from "encoding-japanese";
import Papa from "papaparse";

export const MAX_FILE_BYTES = 8 * 1024 * 1024;
const MAX_LINES = 100_000;
const MAX_LINES_ABOVE_HEADER = 50;
const MAX_LINE_LENGTH = 10_000;
const UNIT = /^(?:[([].*[)\]]|[百千万億]*円|jpy|yen|%|-)$/i;
const SEPARATORS = [",", "\t", ";", "|"];

export interface Row {
  line: number;
  cells: string[];
}

export interface Cell {
  line: number;
  text: string;
}

/** For each column, the headings that it goes by, best first, as `foldHeading` leaves them. */
export type Headings<Name extends string> = Record<Name, string[]>;

export interface Table<Name extends string> {
  separator: string;
  headerLine: number;
  /** A column that the file lacks is blank. */
  rows: ({ line: number } & Record<Name, string>)[];
}

export function refuseLine(line: number, cause: string): never {
  throw new Refusal("file_refused", { line, cause });
}

/** A file's own text, made short and safe for a message or a terminal. */
export function quoted(text: string): string {
  return `"${text.slice(0, 40).replace(/\p{C}/gu, "?")}${text.length > 40 ? "…" : ""}"`;
}

function foldHeading(heading: string): string {
  return heading
    .slice(0, 100)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[([](円|jpy|yen|¥|税引前|課税前|1万口[当あ]たり)[)\]]|[\s_"'-]/g, "");
}

function splitRows(text: string, separator: string, preview = 0): { rows: Row[]; brokenLine?: number } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: separator, newline: "\n", preview });
  let nextLine = 1;
  const rows = data.map((cells) => {
    const line = nextLine;
    nextLine += cells.join("").split("\n").length;
    return { line, cells: cells.map((cell) => cell.trim()) };
  });
  return { rows, brokenLine: errors[0] && rows[errors[0].row ?? 0]?.line };
}

function columnOf(header: Row, headings: string[]): number {
  const folded = header.cells.map(foldHeading);
  const heading = headings.find((candidate) => folded.includes(candidate));
  if (heading === undefined) return -1;
  const column = folded.indexOf(heading);
  if (folded.lastIndexOf(heading) !== column) {
    refuseLine(header.line, `two columns are headed ${quoted(header.cells[column]!)}; remove one`);
  }
  return column;
}

function findHeader(text: string, wanted: string[][]): { header: Row; separator: string } {
  for (const separator of SEPARATORS) {
    const header = splitRows(text, separator, MAX_LINES_ABOVE_HEADER).rows.find(({ cells }) =>
      wanted.every((headings) => cells.some((cell) => headings.includes(foldHeading(cell)))),
    );
    if (header) return { header, separator };
  }
  const names = wanted.map(([first, second]) => `${first} (${second})`).join(" and ");
  return refuseLine(
    1,
    `no header row with the columns ${names} was found; save the file as CSV with a header`,
  );
}

function textOf(bytes: Uint8Array): string {
  if (bytes.length > MAX_FILE_BYTES) refuseLine(1, "the file is over 8 MB");
  const text = Encoding.convert(bytes, { to: "UNICODE", from: "AUTO", type: "string" }).replace(
    /\r\n?/g,
    "\n",
  );
  if (text.trim() === "") refuseLine(1, "the file is empty");
  const lines = text.split("\n", MAX_LINES + 2);
  if (lines.length > MAX_LINES + 1) refuseLine(MAX_LINES + 1, "the file has over 100,000 lines");
  const overlong = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (overlong >= 0) refuseLine(overlong + 1, "the line has over 10,000 characters");
  return text;
}

/** Reads columns by their headings. Titles, blank rows, units, repeated headers, totals and notes are left out. */
export function readTable<Name extends string>(
  bytes: Uint8Array,
  headings: Headings<Name>,
  required: NoInfer<Name>[],
): Table<Name> {
  const text = textOf(bytes);
  const { header, separator } = findHeader(
    text,
    required.map((name) => headings[name]),
  );
  const { rows, brokenLine } = splitRows(text, separator);
  if (brokenLine !== undefined) refuseLine(brokenLine, "a quotation mark is not closed");

  const columns = Object.entries<string[]>(headings).map(
    ([name, known]) => [name, columnOf(header, known)] as const,
  );
  const lastRead = Math.max(...required.map((name) => columnOf(header, headings[name])));
  const headerText = String(header.cells);
  const body = rows.filter(
    ({ line, cells }) => line > header.line && cells.some(Boolean) && String(cells) !== headerText,
  );
  if (body.length > 0 && isUnits(body[0]!)) body.shift();
  while (body.length > 0 && isNote(body.at(-1)!)) body.pop();
  if (body.length === 0) refuseLine(header.line, "there are no rows under the header");

  for (const { line, cells } of body) {
    if (cells.length > header.cells.length) {
      refuseLine(line, "the row has more values than the header; put a value that holds a comma in quotes");
    }
    if (cells.length < header.cells.length && cells.length <= lastRead + 1) {
      refuseLine(line, "the row has fewer values than the header; the file may be cut short");
    }
  }
  return {
    separator,
    headerLine: header.line,
    rows: body.map(({ line, cells }) => ({
      line,
      ...(Object.fromEntries(columns.map(([name, column]) => [name, cells[column] ?? ""])) as Record<
        Name,
        string
      >),
    })),
  };
}

/** A second header row, such as `,(円),(億円)`. */
function isUnits({ cells }: Row): boolean {
  return (
    !/\p{N}/u.test(String(cells)) && cells.every((cell) => cell === "" || UNIT.test(cell.normalize("NFKC")))
  );
}

/** A remark, or a spreadsheet's sum, under the table. */
function isNote({ cells: [first = "", ...rest] }: Row): boolean {
  return (
    /^(?:total|sum|average|合計|総計|計|平均)$/i.test(first) ||
    (!rest.some(Boolean) && !/^\p{N}/u.test(first))
  );
}
