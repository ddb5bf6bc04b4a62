import { spawnSync } from "node:child_process";
import { rmSync, statfsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { folderForTest, onPostgres } from "../platform/support";
import { copyEmptyDatabase } from "../support/embedded-template";
import { startServerProcess } from "../support/program";
import { clusterIn, NO_CLUSTER } from "./cluster";
import { Savers, SAVERS_SETTINGS } from "./savers";

function smallDisk(skip) {
  const folder = folderForTest();
  const { status } = spawnSync("mount", ["-t", "tmpfs", "-o", "size=150m", "kotsubu-test", folder]);
  skip(status !== 0, "This needs the right to mount a tmpfs");
  onTestFinished(() => void spawnSync("umount", ["--lazy", folder]));
  const ballast = join(folder, "ballast");
  return {
    folder,
    fill() {
      const { bavail, bsize } = statfsSync(folder);
      expect(() => writeFileSync(ballast, Buffer.alloc((bavail + 1_000) * bsize))).toThrow("ENOSPC");
    },
    makeRoom: () => rmSync(ballast),
  };
}

async function databaseIn(folder: string) {
  if (onPostgres) return { DATA_DIR: folderForTest(), DATABASE_URL: (await clusterIn(folder)).url };
  await copyEmptyDatabase(folder);
  return { DATA_DIR: folder };
}

test("on a full disk the server refuses, logs why, and carries on once there is room", async ({ skip }) => {
  skip(onPostgres && Boolean(NO_CLUSTER), NO_CLUSTER);
  const disk = smallDisk(skip);
  const environment = { ...(await databaseIn(disk.folder)), ...SAVERS_SETTINGS };
  const server = await startServerProcess(environment);
  const savers = await Savers.join(server, 30);
  await Promise.all([savers.trade(server, 5), savers.passDay(server)]);

  disk.fill();
  expect(await savers.trade(server)).toBe(true);
  expect(await savers.passDay(server)).toBe(false);
  await vi.waitFor(() => expect(server.output).toMatch(/no space left on device/i), { timeout: 20_000 });

  disk.makeRoom();
  expect(await savers.trade(server, 5)).toBe(false);
  await savers.mustVerify(server, environment);
});
