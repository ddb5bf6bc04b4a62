import type { PlanChoices } from "@kotsubu/core/api/plans";
import { Calendar } from "@kotsubu/core/calendar/business";
import type { Day } from "@kotsubu/core/calendar/day";
import type { Listing } from "@kotsubu/core/market/listing";
import { gainPercent } from "@kotsubu/core/money/exact";
import { whatIf, type WhatIf } from "@kotsubu/core/plans/whatif";
import { readAmount } from "@kotsubu/core/text/amount";
import { readDate } from "@kotsubu/core/text/date";
import { Command, InvalidArgumentError, Option } from "commander";
import { distributionsIn, readPriceFile, type PricedDay } from "../market/files/price-file";
import { readInputFile } from "./input-file";

interface Options {
  amount: number;
  frequency: PlanChoices["frequency"];
  day?: number;
  from?: Day;
  to?: Day;
  priceLag: number;
  json?: boolean;
}

function parsedBy<Value>(read: (typed: string) => Value | null, advice: string): (typed: string) => Value {
  return (typed) => {
    const value = read(typed);
    if (value === null) throw new InvalidArgumentError(advice);
    return value;
  };
}

function wholeNumberUpTo(most: number): (typed: string) => number {
  return parsedBy(
    (typed) => (/^\d+$/.test(typed) && Number(typed) <= most ? Number(typed) : null),
    `Use a whole number up to ${most}.`,
  );
}

const typedDay = parsedBy(readDate, "Use a date such as 2024-01-31.");

function listingOfFile(rows: PricedDay[], priceLag: number): Listing {
  const nisa = { tsumitate: false, growth: false };
  const dealing = { unitSize: 1, priceLag, settlementLag: 0, closedDays: [], retentionPct: 0 };
  return {
    terms: { code: "FILE", name: "", class: "fund", prospectusVersion: 1, ...nisa, ...dealing },
    days: rows.map(({ day }) => day),
    closes: rows.map(({ price }) => price),
    tick: null,
    actions: distributionsIn(rows),
  };
}

const yen = (amount: number): string => `¥${amount.toLocaleString("en-US")}`;

function gainText(paidInYen: number, valueYen: number): string {
  const gainYen = Math.abs(valueYen - paidInYen);
  const sign = valueYen < paidInYen ? "-" : "+";
  return `${sign}${yen(gainYen)} (${sign}${gainPercent(gainYen, paidInYen).toFixed(1)}%)`;
}

function summaryOf({ runCount, totalInvestedYen, units, valueYen, worst }: WhatIf): string {
  const lines = {
    Runs: runCount.toLocaleString("en-US"),
    "Paid in": yen(totalInvestedYen),
    Units: units.toLocaleString("en-US"),
    Value: yen(valueYen),
    Gain: gainText(totalInvestedYen, valueYen),
    "Worst moment": worst
      ? `${gainText(worst.paidInYen, worst.valueYen)} on ${worst.date}`
      : "never below what was paid in",
  };
  return Object.entries(lines)
    .map(([label, text]) => `  ${label.padEnd(14)}${text}`)
    .join("\n");
}

export default new Command("whatif")
  .description("work out a recurring plan over a NAV file, with no server")
  .argument("<file>", "a fund's NAV file")
  .option("--amount <yen>", "yen for each run", parsedBy(readAmount, "Use a whole number of yen."), 100)
  .addOption(new Option("--frequency <how-often>").choices(["daily", "weekly", "monthly"]).default("daily"))
  .option("--day <number>", "day of the month, or of the week from 1 (Monday) to 5", wholeNumberUpTo(31))
  .option("--from <date>", "the plan's start (default: the file's first day)", typedDay)
  .option("--to <date>", "the day to value it on (default: the file's last day)", typedDay)
  .option(
    "--price-lag <days>",
    "business days from a run to its NAV; 1 for overseas funds",
    wholeNumberUpTo(10),
    0,
  )
  .option("--json", "print the figures as JSON")
  .action(async (file: string, { amount, frequency, day, priceLag, json, ...span }: Options) => {
    const { rows } = readPriceFile(await readInputFile(file), "fund");
    const [firstDay, lastDay] = [rows[0]!.day, rows.at(-1)!.day];
    const { from = firstDay, to = lastDay } = span;
    if (from > lastDay || to < firstDay)
      throw new Error(`The file's NAVs run from ${firstDay} to ${lastDay}`);
    if (from > to) throw new Error("--from is after --to");
    if (frequency === "daily" && day !== undefined)
      throw new Error("--day needs --frequency weekly or monthly");

    const schedule = frequency === "weekly" ? { dayOfWeek: day } : { dayOfMonth: day };
    const choices = { amountYen: amount, frequency, ...schedule, from, to };
    const result = whatIf(listingOfFile(rows, priceLag), new Calendar(), choices);
    const { runCount, totalInvestedYen, units, valueYen, worst } = result;
    if (json) return console.log(JSON.stringify({ runCount, totalInvestedYen, units, valueYen, worst }));
    console.log(
      `${yen(amount)} ${frequency}, from ${from} to ${to}\n\n${summaryOf(result)}\n\nPast prices predict nothing.`,
    );
  });
