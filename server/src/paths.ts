import { createRequire } from "node:module";
import { homedir } from "node:os";
import { dirname, join, sep } from "node:path";

/** The same folder whether this runs from source, from `dist/` or as an installed package. */
const PACKAGE_ROOT = dirname(createRequire(import.meta.url).resolve("kotsubu/package.json"));

export const WEB_APP_DIR = join(PACKAGE_ROOT, "mobile", "dist");

/** Where data goes by default. An upgrade replaces an installed package's folder, so nothing is kept there. */
export const DATA_HOME = PACKAGE_ROOT.split(sep).includes("node_modules")
  ? join(homedir(), ".kotsubu")
  : join(PACKAGE_ROOT, ".data");
