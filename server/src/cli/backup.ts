import { Command } from "commander";
import { backUp } from "../backup/backup";
import { keyFileBeside } from "../backup/file";
import { readSettings } from "../settings";

export default new Command("backup")
  .description("write the whole database to a file; with the embedded database, stop the server first")
  .argument("<file>", "a new file")
  .action(async (file: string) => {
    await backUp(readSettings(process.env), file);
    console.log(`Backed up to ${file}.`);
    console.log(`Restoring needs the key in ${keyFileBeside(file)}. Keep the two in different places.`);
  });
