import { addDays, dayOf, type Day } from "@kotsubu/core/calendar/day";
import { foldDigits, readDate } from "@kotsubu/core/text/date";
import { readColumn, type Convention } from "./conventions";
import type { Cell } from "./table";

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(" ");
const WEEKDAY =
  /\s*\((?:[日月火水木金土](?:曜日?)?|[a-z]{3})\)|\s*[日月火水木金土]曜日$|^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?,? /;
const TIME_OF_DAY = /[t ] ?\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?$/;
const WITH_ZONE = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(z|[+-]\d\d:?\d\d)$/;
const SPREADSHEET_DAY_ZERO = "1899-12-30";
/** Two-digit years from here on are in the 1900s. */
const CENTURY_PIVOT = 70;

function dayFromParts(year = "", month = "", dayOfMonth = ""): Day | null {
  const century = year.length !== 2 ? "" : Number(year) < CENTURY_PIVOT ? "20" : "19";
  return readDate(`${century}${year}-${month}-${dayOfMonth}`);
}

/** `Oct 17, 2025`, `17 October 2025`, `17-Oct-25` or `2025-Oct-17`. */
function readNamedMonth(text: string): Day | null {
  const parts = text.replace(/(\d)(?:st|nd|rd|th)\b/, "$1").split(/[-/., ]+/);
  const named = parts.find((part) => /^[a-z]{3,}$/.test(part));
  if (parts.length !== 3 || named === undefined) return null;
  const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(named)) + 1);
  const [first, second] = parts.filter((part) => part !== named);
  return first?.length === 4 ? dayFromParts(first, month, second) : dayFromParts(second, month, first);
}

function readZoned(text: string): Day | null {
  const [, day, time, zone] = WITH_ZONE.exec(text) ?? [];
  if (day === undefined || readDate(day) === null) return null;
  const instant = Date.parse(`${day}T${time}${zone!.toUpperCase()}`);
  return Number.isNaN(instant) ? null : dayOf(instant);
}

/** `order` gives the positions of the year, month and day, for spellings that do not show them. */
function inOrder(order: [number, number, number]): Convention<Day> {
  return (cell) => {
    const whole = foldDigits(cell).toLowerCase().replace(WEEKDAY, "");
    const text = whole.replace(TIME_OF_DAY, "");
    if (/^[3-7]\d{4}$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, Number(text));
    const parts = text.split(/[-/.]/);
    return (
      readDate(text) ??
      readZoned(whole) ??
      readNamedMonth(text) ??
      (parts.length === 3 ? dayFromParts(...order.map((position) => parts[position])) : null)
    );
  };
}

const ORDERS = [inOrder([0, 1, 2]), inOrder([2, 0, 1]), inOrder([2, 1, 0])];

export function readDates(cells: Cell[]): Day[] {
  return readColumn(cells, ORDERS, { noun: "a date", example: "2024-01-31" });
}
