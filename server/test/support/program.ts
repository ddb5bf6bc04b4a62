import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { onTestFinished, vi } from "vitest";
import { clientFor, OPERATOR_TOKEN } from "./client";

const MAIN = join(import.meta.dirname, "../../../bin/kotsubu.js");

/** The built program in a process of its own, which ends with the test at the latest. */
export function launch(args: string[], environment: object, nodeArgs: string[] = []) {
  const child = spawn(process.execPath, [...nodeArgs, MAIN, ...args], {
    env: { PATH: process.env.PATH, ...environment },
  });
  const ended = once(child, "close").then(([code]) => code);
  async function kill() {
    child.kill("SIGKILL");
    await ended;
  }
  const run = { child, output: "", ended, kill };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (run.output += text));
  onTestFinished(kill);
  return run;
}

export async function runCommand(args: string[], environment: object = {}) {
  const run = launch(args, environment);
  return { code: await run.ended, output: run.output };
}

/** `serve` in a process of its own, for tests of signals, crashes and logs. */
export async function startServerProcess(environment: object, nodeArgs: string[] = []) {
  const run = launch(["serve"], { PORT: "0", OPERATOR_TOKEN, ...environment }, nodeArgs);
  const address = () => {
    if (run.child.exitCode !== null) throw new Error(`The server did not start: ${run.output}`);
    return /listening at (https?:[^"]+)/.exec(run.output)?.[1];
  };
  return Object.assign(run, clientFor(await vi.waitUntil(address, { timeout: 100_000 })));
}
