import { rmSync } from "node:fs";
import { build } from "esbuild";
import { dependencies } from "../package.json";
import { isStale } from "./stale.js";

if (isStale("dist/main.js", ["server/src", "core/src", "package.json", "package-lock.json"])) {
  rmSync("dist", { recursive: true, force: true });
  await build({
    entryPoints: ["server/src/cli/main.ts"],
    outdir: "dist",
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    // `core` and its libraries are bundled, since an installed package has no workspaces.
    external: Object.keys(dependencies),
  });
}
