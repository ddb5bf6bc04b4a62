import { existsSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";

const MADE_BY_TOOLS = new Set(["node_modules", "dist", ".expo", "ios", "android", "test"]);

/** @type {(path: string) => number} */
function lastChangeMs(path) {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const names = readdirSync(path).filter((name) => !MADE_BY_TOOLS.has(name));
  return Math.max(stats.mtimeMs, ...names.map((name) => lastChangeMs(join(path, name))));
}

/**
 * Whether `output` is missing, or older than any file in `inputs`.
 * @type {(output: string, inputs: string[]) => boolean}
 */
export function isStale(output, inputs) {
  return !existsSync(output) || inputs.some((input) => lastChangeMs(input) > statSync(output).mtimeMs);
}
