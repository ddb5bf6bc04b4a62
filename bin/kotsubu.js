#!/usr/bin/env node
import { existsSync } from "node:fs";

const program = new URL("../dist/main.js", import.meta.url);

if (existsSync(program)) {
  await import(program);
} else {
  console.error("Kotsubu is not built yet. Run `npm run build` first.");
  process.exitCode = 1;
}
