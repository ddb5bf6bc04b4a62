import { execSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { isStale } from "./stale.js";

const OUTPUT = "mobile/dist";
const WRITTEN_LAST = join(OUTPUT, "index.html.br");
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

if (isStale(WRITTEN_LAST, ["mobile", "core/src", "package-lock.json"])) {
  console.log("Building the web app…");
  execSync("npm run build:web -w mobile --global=false", { stdio: "inherit" });
  const names = readdirSync(OUTPUT, { recursive: true, encoding: "utf8" });
  for (const name of [...names.filter((name) => /\.(js|css|ttf|json|svg)$/.test(name)), "index.html"]) {
    const path = join(OUTPUT, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, BROTLI));
  }
}
