import { describe, expect, test, vi } from "vitest";
import { folderForTest, onPostgres, serverForTest, storageForTest } from "../platform/support";
import { startServerProcess } from "../support/program";
import { clusterIn, NO_CLUSTER, stallCycle } from "./cluster";
import { Savers, SAVERS_SETTINGS } from "./savers";

describe.runIf(onPostgres)("on PostgreSQL", { timeout: 300_000 }, () => {
  test("when one of three servers is killed mid-cycle, every plan still runs exactly once", async () => {
    const environment = { ...(await storageForTest()), ...SAVERS_SETTINGS };
    const named = (index: number) => `${environment.DATABASE_URL}?application_name=${index}`;
    const servers = await Promise.all(
      [0, 1, 2].map((index) => startServerProcess({ ...environment, DATABASE_URL: named(index) })),
    );
    // More than one batch.
    const savers = await Savers.join(servers[0], 300);
    await savers.passDay(servers[1]);

    const stall = await stallCycle(environment.DATABASE_URL);
    const passing = savers.passDay(servers[0]);
    const [victim] = servers.splice(Number(await stall.stalledServer()), 1);
    await victim.kill();
    await stall.release();
    await passing;

    expect(await Promise.all([savers.trade(servers[0], 10), savers.passDay(servers[1])])).toEqual([
      false,
      true,
    ]);
    await savers.mustVerify(servers[1], environment);
  });

  test("when the database crashes mid-cycle, the server carries on once it is back", async ({ skip }) => {
    skip(Boolean(NO_CLUSTER), NO_CLUSTER);
    const cluster = await clusterIn(folderForTest());
    const environment = { DATA_DIR: folderForTest(), DATABASE_URL: cluster.url, ...SAVERS_SETTINGS };
    const server = await startServerProcess(environment);
    const savers = await Savers.join(server, 30);

    for (let round = 0; round < 3; round++) {
      expect(await savers.trade(server, 5)).toBe(false);
      const stall = await stallCycle(cluster.url);
      const passing = savers.passDay(server);
      await stall.stalledServer();
      const trading = savers.trade(server);
      await cluster.crash();
      expect([await passing, await trading]).toEqual([false, true]);
      await cluster.start();
      await vi.waitFor(() => server.visitor.get("/health"), { timeout: 60_000 });
    }
    await savers.mustVerify(server, environment);
  });

  test("guesses at a password are counted across servers", async () => {
    const first = await serverForTest();
    const servers = [first, await serverForTest(first.storage)];
    const guess = { loginId: "akiko", password: "not the right one" };
    const answers = await Promise.all(
      Array.from({ length: 14 }, (_, n) => servers[n % 2].visitor.send("POST", "/auth/sign-in", guess)),
    );
    const codes = answers.map(({ body }) => body.code).sort();
    expect(codes).toEqual([...Array(4).fill("too_many_guesses"), ...Array(10).fill("wrong_credentials")]);
  });
});
