import fs from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { openEmbedded } from "../../src/db/embedded/open";
import { runCommand, startServerProcess } from "../support/program";
import { appForTest, signUp, storageForTest } from "./support";

const embeddedStorage = () => storageForTest({ embedded: true });

test("every commit syncs the log before it returns", async () => {
  const { DATA_DIR } = await embeddedStorage();
  const { db, close } = await openEmbedded(DATA_DIR);
  onTestFinished(close);
  await sql`create table marks (n integer)`.execute(db);

  const log = join(DATA_DIR, "database", "pg_wal");
  const syncedFiles: number[] = [];
  const sync = fs.fsyncSync;
  const spy = vi.spyOn(fs, "fsyncSync").mockImplementation((descriptor) => {
    sync(descriptor);
    syncedFiles.push(fs.fstatSync(descriptor).ino);
  });
  onTestFinished(() => spy.mockRestore());

  for (let n = 0; n < 50; n++) {
    syncedFiles.length = 0;
    if (n % 2) await sql`insert into marks values (${n})`.execute(db);
    else await db.transaction().execute((trx) => sql`insert into marks values (${n})`.execute(trx));
    const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
    expect(syncedFiles.filter((file) => logFiles.includes(file))).not.toEqual([]);
  }
});

test.each(["fsyncSync", "writeSync"])(
  "when %s fails, nothing is acknowledged and the server stops",
  async (FAILING_CALL) => {
    const storage = await embeddedStorage();
    const server = await startServerProcess({ ...storage, FAILING_CALL }, [
      "--import",
      join(import.meta.dirname, "failing-disk.js"),
    ]);
    const { token } = await signUp(server, "before");
    server.child.kill("SIGUSR2");
    await vi.waitUntil(() => server.output.includes("The disk is broken"), { timeout: 20_000 });

    await expect(signUp(server, "after")).rejects.toThrow("fetch failed");
    expect(await server.ended).toBe(1);
    expect(server.output).toMatch(/the database cannot be saved .*no space left on device/i);

    const restarted = await startServerProcess(storage);
    expect((await restarted.as(token).get("/me")).user.displayName).toBe("before");
  },
);

test("a second process is kept out, and kill -9 leaves neither a lock nor a loss", async () => {
  const storage = await embeddedStorage();
  const first = await startServerProcess(storage);
  expect(await runCommand(["serve"], { ...storage, PORT: "0" })).toEqual({
    code: 1,
    output: expect.stringContaining(`Another Kotsubu is using ${storage.DATA_DIR}`),
  });

  const { token } = await signUp(first, "kept");
  first.child.kill("SIGKILL");
  await first.ended;
  const second = await startServerProcess(storage);
  expect((await second.as(token).get("/me")).user.displayName).toBe("kept");
});

test("data of another engine version, or with parts missing, is refused and left alone", async () => {
  const storage = await embeddedStorage();
  const folder = join(storage.DATA_DIR, "database");
  fs.writeFileSync(join(folder, "ENGINE_VERSION"), "0.5");
  await expect(appForTest(storage)).rejects.toThrow("was made by PGlite 0.5");
  fs.rmSync(join(folder, "PG_VERSION"));
  await expect(appForTest(storage)).rejects.toThrow("is not a whole Kotsubu database");
  expect(fs.existsSync(join(folder, "PG_VERSION"))).toBe(false);
});

test("a running server vacuums, analyzes and checkpoints by itself", async () => {
  const { db } = (await appForTest(await embeddedStorage())).context;
  const state = async () => {
    const { rows } = await sql<{ bytes: number; rowCount: number; logBytes: number }>`
      select pg_relation_size(oid) as bytes, reltuples as row_count,
        (select pg_current_wal_insert_lsn() - redo_lsn from pg_control_checkpoint()) as log_bytes
      from pg_class where relname = 'churn'`.execute(db);
    return rows[0];
  };
  await db.transaction().execute(async (trx) => {
    await sql`create table churn as select n, repeat('x', 1000) as filler from generate_series(1, 40000) n`.execute(
      trx,
    );
    await sql`delete from churn where n > 100`.execute(trx);
  });

  await vi.waitFor(
    async () => {
      const { bytes, rowCount, logBytes } = await state();
      expect(rowCount).toBe(100);
      expect(bytes).toBeLessThan(1e6);
      expect(logBytes).toBeLessThan(1e7);
    },
    { timeout: 60_000, interval: 250 },
  );
});
