import { setTimeout } from "node:timers/promises";
import { expect, test } from "vitest";
import { onPostgres, storageForTest } from "../platform/support";
import { diceFrom } from "../simulation/dice";
import { OPERATOR_TOKEN } from "../support/client";
import { startServerProcess } from "../support/program";
import { Savers, SAVERS_SETTINGS } from "./savers";

const KILLS = Number(process.env.KILLS ?? 3);
// A kill can miss the cycle, so a short run goes on until one has not.
const SPARE_KILLS = 30;
const ON_A_SERVER = process.env.KILLS ? ["PostgreSQL", "embedded"] : ["PostgreSQL"];
const DATABASES = onPostgres ? ON_A_SERVER : ["embedded"];

test.for(DATABASES)(
  "kill -9 under load on %s loses nothing acknowledged, and nothing happens twice",
  { timeout: (KILLS + SPARE_KILLS) * 60_000 },
  async (database) => {
    const environment = {
      ...(await storageForTest({ embedded: database === "embedded" })),
      ...SAVERS_SETTINGS,
    };
    const dice = diceFrom(KILLS);
    let server = await startServerProcess(environment);
    const savers = await Savers.join(server, 30);
    let [kills, midCycle] = [0, 0];

    while (kills < KILLS || (midCycle === 0 && kills < KILLS + SPARE_KILLS)) {
      const trading = savers.trade(server);
      const began = performance.now();
      expect(await savers.passDay(server)).toBe(true);
      const acknowledgedNow = savers.now;
      const cycleMs = performance.now() - began;
      const passing = savers.passDay(server);
      await setTimeout((cycleMs * dice.between(0, 60)) / 100);
      await server.kill();
      kills++;
      expect(await trading).toBe(true);
      const hadFinished = await passing;

      server = await startServerProcess(environment);
      const { now } = await server.visitor.get("/service");
      expect(hadFinished ? [savers.now] : [savers.now, acknowledgedNow]).toContain(now);
      if (!hadFinished && now === savers.now) midCycle++;
    }
    expect(midCycle).toBeGreaterThan(0);
    await savers.mustVerify(server, environment);
    console.log(
      `${database}: ${kills} kills, ${midCycle} of them mid-cycle, ${savers.acknowledgedCount} requests.`,
    );
  },
);

test("a run whose NAV is missing waits through a kill -9, and is then bought once", async () => {
  const environment = { ...(await storageForTest()), ...SAVERS_SETTINGS };
  let server = await startServerProcess(environment);
  const savers = await Savers.join(server, 3, { withoutNav: "2027-01-13" });
  for (let day = 0; day < 4; day++) await savers.passDay(server);
  await server.kill();

  server = await startServerProcess(environment);
  const waitingCount = async () => {
    const headers = { authorization: `Bearer ${OPERATOR_TOKEN}` };
    const metrics = await (await fetch(`${server.url}/operator/metrics`, { headers })).text();
    return Number(/^\w*orders_waiting\w* (\d+)/m.exec(metrics)![1]);
  };
  expect(await waitingCount()).toBe(3);
  await server.operator.post("/operator/instruments/FUND/prices", "date,nav\n2027-01-13,10000");
  expect(await waitingCount()).toBe(0);
  await savers.mustVerify(server, environment);
});
