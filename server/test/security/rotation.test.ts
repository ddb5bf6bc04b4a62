import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { withExistingDatabase } from "../../src/db/existing";
import { rotateKey } from "../../src/keys/rotate";
import { SEALED } from "../../src/keys/sealed";
import { readSettings } from "../../src/settings";
import { appForTest, folderForTest, onPostgres, storageForTest } from "../platform/support";
import { ANSWERS, apply, newcomer, PASSWORD } from "../support/accounts";
import { clientFor, OPERATOR_TOKEN } from "../support/client";
import { runCommand } from "../support/program";
import { codeFrom, turnOnTwoStep } from "../support/two-step";

async function whileServing(environment, work) {
  const app = await appForTest({ ...environment, OPERATOR_TOKEN, PRACTICE_NOW: "2027-01-08T10:00:00+09:00" });
  return work(clientFor(await app.listen({ host: "127.0.0.1", port: 0 }))).finally(() => app.close());
}

/** A stopped server with one sealed value of each kind, and a check that all three still open. */
async function withSecrets() {
  const storage = await storageForTest();
  const { id, loginId, key } = await whileServing(storage, async (server) => {
    const member = await turnOnTwoStep(await newcomer(server));
    return { ...member, ...(await apply(server, member)) };
  });
  const expectReadable = (environment) =>
    whileServing(environment, async ({ url, operator, visitor }) => {
      expect((await operator.get(`/operator/applications/${id}`)).fields.address).toBe(ANSWERS.address);
      const headers = { authorization: `Bearer ${OPERATOR_TOKEN}` };
      const photo = await fetch(`${url}/operator/applications/${id}/photo`, { headers });
      expect(photo.headers.get("content-disposition")).toBe('attachment; filename="id.jpg"');
      await visitor.post("/auth/sign-in", { loginId, password: PASSWORD, oneTimeCode: codeFrom(key, 1) });
    });
  const keyFile = join(storage.DATA_DIR, "server.key");
  return { storage, expectReadable, keyFile, oldKey: readFileSync(keyFile, "utf8").trim() };
}

const run = (storage, statement: string) =>
  withExistingDatabase(readSettings(storage), async (db) => (await sql.raw(statement).execute(db)).rows);

test("everything opens under the new key, and backups from before and after both restore", async () => {
  const { storage, expectReadable, oldKey } = await withSecrets();
  const [before, after] = ["before", "after"].map((name) => join(folderForTest(), name));
  await runCommand(["backup", before], storage);
  expect(await runCommand(["rotate-key"], storage)).toEqual({
    code: 0,
    output: expect.stringContaining("Values sealed afresh: 3."),
  });
  expect((await runCommand(["backup", after], { ...storage, SERVER_KEY: oldKey })).output).toContain(
    "another key",
  );
  await runCommand(["backup", after], storage);
  for (const file of [before, after]) {
    const target = await storageForTest();
    expect(await runCommand(["restore", file], target)).toMatchObject({ code: 0 });
    await expectReadable(target);
  }
});

test("a rotation that stops half-way changes nothing, and can be run again", async () => {
  const { storage, expectReadable, keyFile, oldKey } = await withSecrets();
  await run(storage, "alter table second_steps add constraint stuck check (false) not valid");
  await expect(rotateKey(readSettings(storage))).rejects.toThrow("stuck");
  await run(storage, "alter table second_steps drop constraint stuck");
  expect(readFileSync(keyFile, "utf8").trim()).toBe(oldKey);
  expect(await rotateKey(readSettings(storage))).toBe(3);
  await expectReadable(storage);
});

test("a rotation cut off between the database and the key file is finished by the next start", async () => {
  const { storage, expectReadable, keyFile, oldKey } = await withSecrets();
  await rotateKey(readSettings(storage));
  renameSync(keyFile, `${keyFile}.next`);
  writeFileSync(keyFile, oldKey);
  await expectReadable(storage);
  expect(existsSync(`${keyFile}.next`)).toBe(false);
});

test("a key kept in a setting is replaced only by one that the operator already holds", async () => {
  const { storage, expectReadable, oldKey } = await withSecrets();
  const [settings, newKey] = [readSettings({ ...storage, SERVER_KEY: oldKey }), "ab".repeat(32)];
  await expect(rotateKey(settings)).rejects.toThrow("NEW_SERVER_KEY");
  await rotateKey(settings, newKey);
  await expectReadable({ ...storage, SERVER_KEY: newKey });
});

test.runIf(onPostgres)("it refuses while a server runs", async () => {
  const storage = await storageForTest();
  await appForTest(storage);
  await expect(rotateKey(readSettings(storage))).rejects.toThrow("Stop every server");
});

test("every column of bytes is one that a rotation seals afresh", async () => {
  const { db } = (await appForTest(await storageForTest())).context;
  const { rows } = await sql`
    select table_name || '.' || column_name as name from information_schema.columns
    where data_type = 'bytea' and table_schema = current_schema()`.execute(db);
  expect(rows.map(({ name }) => name).sort()).toEqual(
    Object.values(SEALED)
      .map(({ table, column }) => `${table}.${column}`)
      .sort(),
  );
});
