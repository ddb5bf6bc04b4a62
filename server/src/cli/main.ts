import { Command } from "commander";
import manifest from "../../../package.json" with { type: "json" };

/** Each file's default export is its command. Only the one asked for is loaded, so small commands start fast. */
const COMMANDS: Record<string, () => Promise<{ default: Command }>> = {
  demo: () => import("./demo"),
  import: () => import("./import"),
  whatif: () => import("./whatif"),
  serve: () => import("./serve"),
  moderator: () => import("./moderator"),
  member: () => import("./member"),
  verify: () => import("./verify"),
  backup: () => import("./backup"),
  restore: () => import("./restore"),
  "rotate-key": () => import("./rotate-key"),
};

const program = new Command("kotsubu").description(manifest.description).version(manifest.version);
const asked = Object.entries(COMMANDS).filter(([name]) => name === process.argv[2]);

try {
  for (const [, load] of asked.length > 0 ? asked : Object.entries(COMMANDS)) {
    program.addCommand((await load()).default);
  }
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === "debug" ? error : `error: ${(error as Error).message}`);
  process.exit(1);
}
