import type { Reply } from "@kotsubu/core/api/endpoint";
import { setRole } from "@kotsubu/core/api/moderation";
import { Command } from "commander";
import { operatorOf } from "./operator";

export default new Command("moderator")
  .description("make a member a moderator on a running server; needs OPERATOR_TOKEN")
  .argument("<member>", "their login ID, or their ID")
  .option("--revoke", "take the role away")
  .option("--server <url>", "the server's address (default: from HOST and PORT)")
  .action(async (member: string, { revoke, server }: { revoke?: boolean; server?: string }) => {
    const send = operatorOf<Reply<typeof setRole>>(server);
    const { userId } = await send(setRole.method, setRole.path, {
      member,
      role: revoke ? "user" : "moderator",
    });
    console.log(`${member} (${userId}) is ${revoke ? "no longer" : "now"} a moderator`);
  });
