import { Command } from "commander";
import { keyFileIn } from "../keys/key-file";
import { rotateKey } from "../keys/rotate";
import { readSettings } from "../settings";

export default new Command("rotate-key")
  .description("seal everything afresh under a new server key; stop every server first")
  .action(async () => {
    const settings = readSettings(process.env);
    const count = await rotateKey(settings, process.env.NEW_SERVER_KEY);
    console.log(`The database has a new key. Values sealed afresh: ${count}.`);
    console.log(
      settings.SERVER_KEY
        ? "Start every server with SERVER_KEY set to the new key."
        : `It is in ${keyFileIn(settings.DATA_DIR)}. Copy it to any other server.`,
    );
    console.log("Take a new backup. Earlier ones open only with the keys that were saved beside them.");
  });
