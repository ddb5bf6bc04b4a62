import { sql } from "kysely";
import { expect, test } from "vitest";
import { withExistingDatabase } from "../../../src/db/existing";
import { readSettings } from "../../../src/settings";
import { ANSWERS, newcomer, PASSWORD } from "../../support/accounts";
import { startServerProcess } from "../../support/program";
import { appForTest, storageForTest } from "../support";
import { prepareCase } from "./cases";
import { MEMBER_CASES } from "./member-cases";
import { listInstruments, send } from "./scene";

const textsIn = (value): string[] =>
  typeof value === "string" ? [value] : Object.values(value ?? {}).flatMap(textsIn);

test("at its most talkative, the log is JSON with no secret or personal detail, even from a failing query", async () => {
  const storage = await storageForTest();
  await (await appForTest(storage)).close();
  // PostgreSQL's own errors quote the row or the value at fault.
  await withExistingDatabase(readSettings(storage), (db) =>
    sql`alter table users add check (display_name <> 'Hanako Mihon'), add check (coalesce(bio, '') not like 'Lives%' or bio::integer > 0)`.execute(
      db,
    ),
  );
  const server = await startServerProcess({
    ...storage,
    LOG_LEVEL: "debug",
    PRACTICE_NOW: "2027-01-08T10:00:00+09:00",
  });
  await listInstruments(server);
  const secrets = [
    PASSWORD,
    ANSWERS.address,
    ANSWERS.phone,
    ANSWERS.familyName,
    "Hanako Mihon",
    "Lives in Kyoto",
    "my-search",
  ];

  for (const route of Object.keys(MEMBER_CASES)) {
    const { call, token } = await prepareCase(server, route);
    await send(server.url, route, { ...call, query: { q: "my-search" } }, `${token}x`);
    await send(server.url, route, call, token);
    secrets.push(token, ...textsIn([call.body, call.params?.ticket]).filter((text) => text.length > 9));
  }
  const member = await server.newMember();
  expect((await member.send("PATCH", "/me", { displayName: "Hanako Mihon" })).status).toBe(500);
  expect((await member.send("PATCH", "/me", { bio: "Lives in Kyoto" })).status).toBe(500);
  const { loginId, userId } = await newcomer(server);
  for (const password of [PASSWORD, ...Array(11).fill("a wrong guess")])
    await server.visitor.send("POST", "/auth/sign-in", { loginId, password });
  server.child.kill();
  await server.ended;

  const lines = server.output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  const theirs = lines.filter((line) => line.userId === userId);
  expect(theirs.map(({ route, outcome }) => `${route} ${outcome}`)).toEqual([
    "/auth/sign-up ok",
    "/auth/sign-in ok",
    ...Array(10).fill("/auth/sign-in wrong_credentials"),
    "/auth/sign-in too_many_guesses",
  ]);
  expect(theirs[0].network).toMatch(/^[0-9a-f]{32}$/);
  expect(lines.map(({ msg }) => msg)).toEqual(
    expect.arrayContaining(["Access refused", "Sensitive request", "Request failed"]),
  );
  expect(secrets.filter((secret) => server.output.includes(secret))).toEqual([]);
});
