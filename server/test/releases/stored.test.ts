import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import manifest from "../../../package.json" with { type: "json" };
import { restore } from "../../src/backup/restore";
import { ENGINE_VERSION } from "../../src/db/embedded/folder";
import { verifyLedger } from "../../src/ledger/verify";
import { readSettings } from "../../src/settings";
import { folderForTest, onPostgres, serverForTest, storageForTest } from "../platform/support";
import { PASSWORD } from "../support/accounts";
import { OPERATOR_TOKEN } from "../support/client";
import { codeFrom } from "../support/two-step";

const folder = join(import.meta.dirname, "stored");
const releases = readdirSync(folder).flatMap((name) => /^(.*)\.json$/.exec(name)?.[1] ?? []);

test("this release has stored its data set", () => {
  expect(releases).toContain(manifest.version);
});

describe.each(releases)("what release %s stored", (release) => {
  const file = join(folder, release);
  const { engine, loginId, twoStep, planId, applicationId, replies } = JSON.parse(
    readFileSync(`${file}.json`, "utf8"),
  );

  test("needs no other PGlite, which could not open its embedded folders", () => {
    expect(ENGINE_VERSION).toBe(engine);
  });

  test("opens whole, answers as it did, and carries on", async () => {
    const storage = onPostgres ? await storageForTest() : { DATA_DIR: folderForTest() };
    await restore(readSettings(storage), `${file}.backup`, `${file}.backup.key`);
    const server = await serverForTest(storage);
    const me = server.as((await server.visitor.post("/auth/sign-in", { loginId, password: PASSWORD })).token);
    // That sign-in has just added a notice, which the release did not store.
    await server.context.db.deleteFrom("inbox").where("notice", "@>", { kind: "new_sign_in" }).execute();
    for (const [path, reply] of Object.entries(replies))
      expect(await me.get(path), path).toMatchObject(reply);
    const headers = { authorization: `Bearer ${OPERATOR_TOKEN}` };
    const photo = await fetch(`${server.url}/operator/applications/${applicationId}/photo`, { headers });
    expect(Buffer.from(await photo.arrayBuffer()).toString("hex", 0, 2)).toBe("ffd8");
    const signIn = (oneTimeCode) =>
      server.visitor.send("POST", "/auth/sign-in", {
        loginId: twoStep.loginId,
        password: PASSWORD,
        oneTimeCode,
      });
    expect((await signIn(undefined)).body.code).toBe("code_required");
    for (const code of [codeFrom(twoStep.key, 1), twoStep.recoveryCode])
      expect((await signIn(code)).status).toBe(200);

    await server.moveClock("2027-02-01T22:00:00+09:00");
    // Two runs were waiting for their NAV, 15 more have run since, and the last of those is waiting now.
    expect((await me.get(`/plans/${planId}`)).runCount).toBe(replies["/plans"].items[0].runCount + 16);
    expect(await me.get("/assets")).toMatchObject({ incomingYen: 0, heldYen: 100 });
    expect((await me.get("/dividends")).items[0]).toMatchObject({ paidOn: "2027-02-01", grossYen: 250 });
    expect((await verifyLedger(server.context.db)).problems).toEqual([]);
  });
});
