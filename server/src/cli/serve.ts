import { Command } from "commander";
import { createServer } from "../server";
import { readSettings } from "../settings";
import { listenUntilStopped } from "./listen";

export default new Command("serve")
  .description("run the API, the socket and the web app; settings come from the environment")
  .action(async () => {
    await listenUntilStopped(await createServer(readSettings(process.env)));
  });
