import { hash } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Readable } from "node:stream";
import { gunzipSync, gzipSync } from "node:zlib";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { backUp } from "../../src/backup/backup";
import { storedTables } from "../../src/backup/catalogue";
import { checkFile, writeEntries } from "../../src/backup/file";
import { restore } from "../../src/backup/restore";
import { withExistingDatabase } from "../../src/db/existing";
import { verifyLedger } from "../../src/ledger/verify";
import { readSettings } from "../../src/settings";
import { withRequestId } from "../support/client";
import { runCommand } from "../support/program";
import { startTestServer } from "../support/server";
import { folderForTest, onPostgres, serverForTest, storageForTest } from "./support";

/** A stopped server's storage, in which a saver's plan has bought three times. */
async function savedUp(options = {}) {
  const storage = await storageForTest(options);
  const server = await startTestServer({ environment: { DATABASE_URL: "", ...storage } });
  await server.addInstrument(
    "F1",
    { priceLag: 0 },
    { "2027-01-07": 10000, "2027-01-12": 10100, "2027-01-13": 9900, "2027-01-14": 10250 },
  );
  const saver = await server.newMember({ cashYen: 5000 });
  await saver.patch("/me", { bio: 'Quotes ", (brackets), \\ and 𠮷\nnull' });
  await saver.post(
    "/plans",
    withRequestId({
      fundCode: "F1",
      amountYen: 100,
      frequency: "daily",
      account: "nisa",
      acceptProspectus: true,
    }),
  );
  await server.moveClock("2027-01-14T22:00:00+09:00");
  const assets = await saver.get("/assets");
  const photoKey = server.context.keys.for("id-photo");
  await server.stop();
  return { storage, token: saver.token, assets, photoKey, file: join(folderForTest(), "kotsubu.backup") };
}

const contentsOf = (storage) =>
  withExistingDatabase(readSettings(storage), async (db) => {
    const contents = {};
    for (const { name } of await storedTables(db)) {
      const { rows } = await sql.raw(`select to_jsonb(t.*)::text as json from ${name} t`).execute(db);
      contents[name] = rows.map(({ json }) => json).sort();
    }
    return contents;
  });

const restoreInto = (storage, file) => restore(readSettings(storage), file, `${file}.key`);

const MOVES = onPostgres
  ? [
      ["embedded", "PostgreSQL"],
      ["PostgreSQL", "PostgreSQL"],
      ["PostgreSQL", "embedded"],
    ]
  : [["embedded", "embedded"]];

test.each(MOVES)("a backup of %s restores into %s, row for row and ready for business", async (from, to) => {
  const { storage, file, token, assets, photoKey } = await savedUp({ embedded: from === "embedded" });
  const target = await storageForTest({ embedded: to === "embedded" });
  expect(await runCommand(["backup", file], storage)).toMatchObject({ code: 0 });
  expect(await runCommand(["restore", file], target)).toEqual({
    code: 0,
    output: expect.stringContaining("agrees with the ledger. Accounts checked: 1."),
  });
  const contents = await contentsOf(target);
  expect(contents).toEqual(await contentsOf(storage));
  expect(contents.orders).toHaveLength(3);
  expect(String(gunzipSync(readFileSync(file)))).not.toContain(readFileSync(`${file}.key`, "utf8").trim());

  const server = await serverForTest({ DATABASE_URL: "", ...target });
  const { db, keys } = server.context;
  expect(await server.as(token).get("/assets")).toEqual(assets);
  expect(keys.for("id-photo")).toEqual(photoKey);
  // Counters go on from where they were, and the guards are back in place.
  await server.newMember({ cashYen: 1000 });
  expect(await verifyLedger(db)).toEqual({ accountCount: 2, problems: [] });
  await expect(sql`delete from ledger`.execute(db)).rejects.toThrow("append-only");
  await expect(sql`update sessions set user_id = gen_random_uuid()`.execute(db)).rejects.toThrow(
    "foreign key",
  );
});

test("a restore that cannot be whole changes nothing", async () => {
  const { storage, file } = await savedUp();
  const target = await storageForTest();
  await backUp(readSettings(storage), file);
  await expect(backUp(readSettings(storage), file)).rejects.toThrow("already exists");
  await expect(restoreInto(storage, file)).rejects.toThrow("The database is not empty");

  const whole = readFileSync(file);
  const text = String(gunzipSync(whole));
  const spoiled = [
    [whole.subarray(0, -20), "is damaged"],
    [whole.map((byte, index) => (index === 500 ? byte ^ 1 : byte)), "is damaged"],
    [gzipSync(text.replace('{"kind":"end"}\n', "")), "is damaged"],
    ["date,nav\n", "is not a Kotsubu backup"],
    [gzipSync(text.replace('"migrations":[', '"migrations":["999-future",')), "newer release"],
  ];
  for (const [bytes, message] of spoiled) {
    writeFileSync(file, bytes);
    await expect(restoreInto(target, file)).rejects.toThrow(message);
  }

  writeFileSync(file, whole);
  renameSync(`${file}.key`, `${file}.elsewhere`);
  await expect(restoreInto(target, file)).rejects.toThrow("Name its file with --key");
  await expect(restoreInto({ ...target, SERVER_KEY: "ab".repeat(32) }, file)).rejects.toThrow("another key");
  renameSync(`${file}.elsewhere`, `${file}.key`);

  writeFileSync(file, gzipSync(text.replace(/^.*"table":"users".*\n/m, "")));
  await expect(restoreInto(target, file)).rejects.toThrow("foreign key");
  writeFileSync(file, whole);
  await restoreInto(target, file);
  expect(await contentsOf(target)).toEqual(await contentsOf(storage));
});

test("a backup that is cut short anywhere is called damaged", async () => {
  const file = join(folderForTest(), "short.backup");
  const rows = Array.from({ length: 40 }, (_, row) => hash("sha512", String(row)).repeat(8));
  await writeEntries(
    file,
    Readable.from([
      { kind: "kotsubu-backup", migrations: [], keyFingerprint: "" },
      { kind: "rows", table: "ledger", rows },
      { kind: "end" },
    ]),
  );
  expect(await checkFile(file)).toMatchObject({ kind: "kotsubu-backup" });
  const whole = readFileSync(file);
  for (let length = whole.length - 1; length >= 0; length -= 13) {
    writeFileSync(file, whole.subarray(0, length));
    await expect(checkFile(file)).rejects.toThrow("is damaged");
  }
});

test.runIf(onPostgres)("a backup taken during trading is of one instant", async () => {
  const server = await serverForTest();
  const member = await server.newMember();
  const [file, target] = [join(folderForTest(), "live.backup"), await storageForTest()];
  let trading = true;
  const trade = (async () => {
    while (trading) await member.post("/deposits", withRequestId({ amountYen: 100 }));
  })();
  await member.post("/deposits", withRequestId({ amountYen: 100 }));
  await backUp(readSettings(server.storage), file).finally(() => (trading = false));
  await trade;
  await restoreInto(target, file);
  expect(await withExistingDatabase(readSettings(target), verifyLedger)).toEqual({
    accountCount: 1,
    problems: [],
  });
});

test("verify fails on a yen that the ledger does not explain", async () => {
  const { storage } = await savedUp();
  await withExistingDatabase(readSettings(storage), (db) =>
    sql`update accounts set cash_yen = cash_yen + 1`.execute(db),
  );
  expect(await runCommand(["verify"], storage)).toEqual({
    code: 1,
    output: expect.stringContaining('"cashYen":1'),
  });
});

test("verify does not pass on a folder with no database", async () => {
  const DATA_DIR = join(folderForTest(), "mistyped");
  expect(await runCommand(["verify"], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringContaining("There is no Kotsubu database"),
  });
  expect(existsSync(DATA_DIR)).toBe(false);
});
