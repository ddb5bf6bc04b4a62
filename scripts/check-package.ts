// Installs Kotsubu outside the checkout as a stranger would, from `npm pack` and from a git URL, and uses it.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pathToFileURL } from "node:url";

const BUILD_TOOLS = ["expo", "react-native", "metro", "esbuild", "typescript", "tsx", "vitest", "jest"];
const DEMO_PATIENCE_MS = 300_000;

function npm(cwd: string, ...args: string[]): void {
  execFileSync("npm", [...args, "--loglevel=error"], { cwd, stdio: ["ignore", "ignore", "inherit"] });
}

function checkWhatIf(kotsubu: string, cwd: string): void {
  writeFileSync(join(cwd, "nav.csv"), "date,nav\n2026-01-05,10000\n2026-01-06,12500\n2026-01-07,20000\n");
  const result = JSON.parse(
    execFileSync(kotsubu, ["whatif", "nav.csv", "--json"], { cwd, encoding: "utf8" }),
  );
  // ¥100 a day buys 100, 80 and 50 units.
  assert.deepEqual(
    [result.runCount, result.totalInvestedYen, result.units, result.valueYen],
    [3, 300, 230, 460],
  );
}

async function checkWebApp(origin: string): Promise<void> {
  const page = await (await fetch(`${origin}/app/plans`)).text();
  const script = await fetch(origin + /<script src="([^"]+)"/.exec(page)![1]);
  assert.equal(script.headers.get("content-encoding"), "gzip");
  assert.match(script.headers.get("cache-control")!, /immutable/);

  const assets = (await script.text()).match(/(?<=")\/app\/assets\/[^"]+\.(ttf|png)/g) ?? [];
  assert.ok(assets.length > 0, "The app names no fonts");
  for (const asset of assets)
    assert.equal((await fetch(origin + asset, { method: "HEAD" })).status, 200, `${asset} is missing`);
}

async function checkDemo(kotsubu: string, cwd: string): Promise<void> {
  const env = { PATH: process.env.PATH, HOME: cwd, PORT: "0" };
  const demo = spawn(kotsubu, ["demo"], {
    cwd,
    env,
    stdio: ["ignore", "pipe", "inherit"],
    timeout: DEMO_PATIENCE_MS,
  });
  const ended = once(demo, "exit");
  try {
    let origin: string | undefined;
    for await (const line of createInterface(demo.stdout)) {
      origin = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
      if (origin) break;
    }
    assert.ok(origin, "The demo printed no address");
    demo.stdout.resume();
    const funds = (await (await fetch(`${origin}/instruments?class=fund`)).json()) as { items: unknown[] };
    assert.ok(funds.items.length > 0, "The demo has no funds");
    await checkWebApp(origin);
    assert.ok(existsSync(join(cwd, ".kotsubu", "demo")), "The demo's data is not in the home folder");
  } finally {
    demo.kill();
  }
  assert.deepEqual(await ended, [0, null]);
}

async function checkInstall(source: string, folder: string): Promise<void> {
  console.log(`Installing from ${source}`);
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", "--no-audit", "--prefer-offline", source);
  const installed = readdirSync(join(folder, "node_modules"));
  assert.deepEqual(
    installed.filter((name) => BUILD_TOOLS.includes(name)),
    [],
  );

  const kotsubu = join(folder, "node_modules", ".bin", "kotsubu");
  checkWhatIf(kotsubu, folder);
  await checkDemo(kotsubu, folder);
  console.log("whatif and demo work");
}

const scratch = mkdtempSync(join(tmpdir(), "kotsubu-package-"));
try {
  npm(".", "pack", "--pack-destination", scratch);
  await checkInstall(join(scratch, readdirSync(scratch)[0]!), join(scratch, "packed"));
  const commit = execFileSync("git", ["rev-parse", "HEAD"], { encoding: "utf8" }).trim();
  await checkInstall(`git+${pathToFileURL(process.cwd())}#${commit}`, join(scratch, "cloned"));
} finally {
  rmSync(scratch, { recursive: true });
}
