import { CodeSchema } from "@kotsubu/core/api/common";
import {
  importListings,
  importPrices,
  putInstrument,
  type ImportReport,
} from "@kotsubu/core/api/market-operator";
import { Command, Option } from "commander";
import { readPriceFile } from "../market/files/price-file";
import { readInputFile } from "./input-file";
import { operatorOf } from "./operator";

interface Options {
  code?: string;
  listings?: boolean;
  name?: string;
  class: "fund" | "jp_stock";
  priceLag?: number;
  server?: string;
  json?: boolean;
}

function summaryOf({
  added,
  changed,
  unchanged,
  distributions,
  skipped = [],
}: Partial<ImportReport>): string {
  return [
    `${added} added, ${changed} changed, ${unchanged} unchanged`,
    ...(distributions ? [`Distributions recorded: ${distributions}`] : []),
    ...skipped.map(({ line, day }) => `Skipped line ${line}: ${day} has no price`),
  ].join("\n");
}

async function sendFile(
  file: string,
  { code, listings, name, priceLag, ...options }: Options,
): Promise<Partial<ImportReport>> {
  const bytes = await readInputFile(file);
  if (listings)
    return operatorOf<Partial<ImportReport>>(options.server)(
      importListings.method,
      importListings.path,
      bytes,
    );
  if (!CodeSchema.safeParse(code).success) {
    throw new Error(
      "Give --code, in letters and digits, for a NAV or price file, or --listings for the exchange's list",
    );
  }
  if (name === undefined && priceLag !== undefined) throw new Error("--price-lag needs --name");
  const send = operatorOf<Partial<ImportReport>>(options.server);
  if (name !== undefined) {
    // A bad file must not leave a new instrument behind.
    readPriceFile(bytes, options.class);
    await send(putInstrument.method, putInstrument.path.replace(":code", code!), {
      name,
      class: options.class,
      priceLag,
    });
  }
  return send(importPrices.method, importPrices.path.replace(":code", code!), bytes);
}

export default new Command("import")
  .description("send a NAV, price or listing file to a running server; needs OPERATOR_TOKEN")
  .argument("<file>", "a CSV file, as its publisher or a spreadsheet saved it")
  .option("--code <code>", "the fund or share that these prices belong to")
  .addOption(
    new Option("--listings", "the file is the exchange's list of issues").conflicts(["code", "name"]),
  )
  .option("--name <name>", "add the instrument under this name first, or rename it")
  .addOption(new Option("--class <class>", "with --name").choices(["fund", "jp_stock"]).default("fund"))
  .option("--price-lag <days>", "with --name: business days from an order to its NAV", Number)
  .option("--server <url>", "the server's address (default: from HOST and PORT)")
  .option("--json", "print the report as JSON")
  .action(async (file: string, options: Options) => {
    const report = await sendFile(file, options);
    console.log(options.json ? JSON.stringify(report) : summaryOf(report));
  });
