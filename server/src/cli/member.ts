import type { Endpoint, Reply } from "@kotsubu/core/api/endpoint";
import { issueResetCode, removeTwoStep, signOutMember } from "@kotsubu/core/api/security";
import { Command } from "commander";
import { operatorOf } from "./operator";

function commandFor<E extends Endpoint>(
  name: string,
  declared: E,
  report: (reply: Reply<E>) => string,
): Command {
  return new Command(name)
    .description(declared.summary)
    .argument("<member>", "their login ID, or their ID")
    .option("--server <url>", "the server's address (default: from HOST and PORT)")
    .action(async (member: string, { server }: { server?: string }) => {
      console.log(report(await operatorOf<Reply<E>>(server)(declared.method, declared.path, { member })));
    });
}

export default new Command("member")
  .description("help a member who is locked out or broken into, on a running server; needs OPERATOR_TOKEN")
  .addCommand(
    commandFor(
      "reset-code",
      issueResetCode,
      ({ resetCode, expiresAt }) => `${resetCode} works once, until ${expiresAt}`,
    ),
  )
  .addCommand(
    commandFor("remove-two-step", removeTwoStep, ({ userId }) => `Two-step sign-in is off for ${userId}`),
  )
  .addCommand(commandFor("sign-out", signOutMember, ({ userId }) => `${userId} is signed out everywhere`));
