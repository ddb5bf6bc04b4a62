import { readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { once } from "node:events";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { readSettings } from "../../src/settings";
import { runCommand, startServerProcess } from "../support/program";
import { connectSocket } from "../support/socket";
import { appForTest, onPostgres, serverForTest, signUp, storageForTest } from "./support";

test("a database from a newer release is refused", async () => {
  const storage = await storageForTest();
  const app = await appForTest(storage);
  await sql`insert into migrations values ('999-future')`.execute(app.context.db);
  await app.close();
  await expect(appForTest(storage)).rejects.toThrow(
    "comes from a newer release of Kotsubu (it has 999-future)",
  );
});

test("an embedded database opens only with its own key", async () => {
  const storage = await storageForTest({ embedded: true });
  const file = join(storage.DATA_DIR, "server.key");
  const first = await appForTest(storage);
  const { keys } = first.context;
  await first.close();
  const SERVER_KEY = readFileSync(file, "utf8").trim();
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(keys.for("one")).not.toEqual(keys.for("another"));

  writeFileSync(file, "ab".repeat(32));
  await expect(appForTest(storage)).rejects.toThrow("made with another key");
  rmSync(file);
  await expect(appForTest(storage)).rejects.toThrow("key is missing");
  expect((await appForTest({ ...storage, SERVER_KEY })).context.keys.for("one")).toEqual(keys.for("one"));
});

test.runIf(onPostgres)(
  "a server that shares a database without its key trades, and seals nothing",
  async () => {
    const first = await serverForTest();
    const second = await serverForTest({ DATABASE_URL: first.storage.DATABASE_URL, LOG_LEVEL: "silent" });
    const { token } = await signUp(second, "applicant");
    expect((await second.as(token).send("PATCH", "/application", { familyName: "見本" })).status).toBe(503);
    expect((await first.as(token).send("PATCH", "/application", { familyName: "見本" })).status).toBe(200);
    expect(await (await second.newMember({ cashYen: 100 })).get("/assets")).toMatchObject({ totalYen: 100 });
  },
);

test("a route that does not say who may call it cannot be added", async () => {
  const app = await appForTest(await storageForTest());
  expect(() => app.get("/open", () => "secret")).toThrow("GET /open does not declare who may call it");
});

test.each([
  [{ PORT: "http" }, "PORT: use a number"],
  [{ PRACTICE_NOW: "2027-01-08" }, "PRACTICE_NOW: use an instant"],
  [{ DATABASE_URL: "mysql://db" }, "DATABASE_URL: use a URL that starts with postgres://"],
  [{ HOST: "0.0.0.0", OPERATOR_TOKEN: "secret" }, "OPERATOR_TOKEN: others can reach this server"],
  [{ TLS_CERT_FILE: "cert.pem" }, "set it together with TLS_KEY_FILE"],
])("the setting %o is refused by name", (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test("an empty setting is no setting", () => {
  expect(readSettings({ PORT: "", OPERATOR_TOKEN: "", HOST: "" })).toEqual(readSettings({}));
});

test("a port in use is named", async () => {
  const PORT = new URL((await serverForTest()).url).port;
  const { code, output } = await runCommand(["serve"], { ...(await storageForTest()), PORT });
  expect(code).toBe(1);
  expect(output).toContain(`Port ${PORT} is in use`);
});

test("on SIGTERM a request in hand is answered, sockets are told to come back, and the exit is clean", async () => {
  const server = await startServerProcess(await storageForTest());
  const live = await connectSocket(server.url);
  const headers = { "content-type": "application/json", expect: "100-continue" };
  const slow = request(`${server.url}/auth/sign-up`, { method: "POST", headers });
  await once(slow, "continue");

  server.child.kill("SIGTERM");
  await vi.waitUntil(() => server.output.includes("Stopping"), { timeout: 20_000 });
  expect(await live.closed).toBe(1012);
  slow.end(JSON.stringify({ loginId: "late", password: "a long walk by the river", displayName: "Late" }));
  const [response] = await once(slow, "response");
  expect(response.resume().statusCode).toBe(200);
  expect(await server.ended).toBe(0);
});
