import { expect, test } from "vitest";
import { storageForTest } from "../platform/support";
import { runCommand, startServerProcess } from "../support/program";
import { simulate, SIMULATION_SETTINGS } from "./simulate";

const OPERATIONS = Number(process.env.OPERATIONS ?? 0);
const SIZE = OPERATIONS ? { memberCount: 6, pace: 16 } : { memberCount: 3, pace: 3 };
const SERVERS_AT_ONCE = OPERATIONS > 1 ? 4 : 1;
const FIRST_SEED = Number(process.env.SEED ?? (OPERATIONS ? Date.now() % 1e9 : 1));

const RARE_SITUATIONS = [
  "tsumitate annual limit",
  "growth annual limit",
  "growth lifetime limit",
  "lifetime limit",
  "exactly the remaining allowance",
  "order that counts next year",
  "overflow into growth",
  "overflow into taxable",
  "reinvestment past the allowance",
  "distribution partly of principal",
  "distribution in cash",
  "distribution behind an order's late NAV",
  "fill at a late NAV",
  "dividend",
  "split across an open buy",
  "split across an open sell",
  "fill rejected as exceeds_nisa",
  "fill rejected as insufficient_cash",
  "sale cut to what is held",
  "tax refund",
  "cancelled order",
  "cancelled run",
  "run failed as exceeds_nisa",
  "run failed as insufficient_cash",
  "run skipped as fund_closed",
  "run skipped as paused",
  "run skipped as skipped_by_you",
  "pause that ended by itself",
  "bonus",
  "step-up",
  "lost reply",
  "request sent twice at once",
  "old request repeated",
  "request ID reused",
  "restart",
];

async function simulateOnNewServer(seed: number, seen: Map<string, number>) {
  const environment = { ...(await storageForTest()), ...SIMULATION_SETTINGS };
  let server = await startServerProcess(environment);
  const restart = () => server.kill().then(async () => (server = await startServerProcess(environment)));
  await simulate({ seed, ...SIZE, server, restart, seen }).catch((error) => {
    error.message += `\nReplay: SEED=${seed} OPERATIONS=${Math.min(OPERATIONS, 1)} npx vitest run simulation.test`;
    throw error;
  });
  await server.kill();
  expect(await runCommand(["verify"], environment)).toMatchObject({ code: 0 });
}

test(
  "the server agrees with a separate model on every yen and unit",
  { timeout: OPERATIONS ? 0 : 600_000 },
  async () => {
    const seen = new Map<string, number>();
    let nextSeed = FIRST_SEED;
    async function simulateInTurn() {
      do {
        const seed = nextSeed++;
        await simulateOnNewServer(seed, seen);
        if (OPERATIONS) console.log(`Seed ${seed} agrees. Operations so far: ${seen.get("operation")}.`);
      } while (seen.get("operation")! < OPERATIONS);
    }
    await Promise.all(Array.from({ length: SERVERS_AT_ONCE }, simulateInTurn));
    if (OPERATIONS) console.log(Object.fromEntries(seen));
    expect(RARE_SITUATIONS.filter((situation) => !seen.has(situation))).toEqual([]);
  },
);
