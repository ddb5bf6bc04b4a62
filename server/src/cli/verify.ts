import { Command } from "commander";
import { withExistingDatabase } from "../db/existing";
import { verifyLedger } from "../ledger/verify";
import { readSettings, type Settings } from "../settings";

export async function reportOnLedger(settings: Settings): Promise<void> {
  const { accountCount, problems } = await withExistingDatabase(settings, verifyLedger);
  for (const problem of problems) console.error(problem);
  if (problems.length > 0)
    throw new Error(`The records do not agree with the ledger. Problems listed: ${problems.length}.`);
  console.log(
    `Every balance, holding and allowance agrees with the ledger. Accounts checked: ${accountCount}.`,
  );
}

export default new Command("verify")
  .description("recompute every balance, holding and allowance from the ledger")
  .action(() => reportOnLedger(readSettings(process.env)));
