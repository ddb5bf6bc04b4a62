import { Command } from "commander";
import { keyFileBeside } from "../backup/file";
import { restore } from "../backup/restore";
import { readSettings } from "../settings";
import { reportOnLedger } from "./verify";

export default new Command("restore")
  .description("fill an empty database, embedded or PostgreSQL, from a backup, and verify it")
  .argument("<file>", "a file that backup wrote")
  .option("--key <file>", "the backup's key (default: <file>.key)")
  .action(async (file: string, { key }: { key?: string }) => {
    const settings = readSettings(process.env);
    await restore(settings, file, key ?? keyFileBeside(file));
    console.log(`Restored ${file}.`);
    await reportOnLedger(settings);
  });
