import { afterAll, expect, test } from "vitest";
import { OPERATOR_TOKEN } from "../../support/client";
import { startTestServer } from "../../support/server";
import { serverForTest } from "../support";
import { CASES, prepareCase } from "./cases";
import { listInstruments, send } from "./scene";

const server = await startTestServer();
afterAll(server.stop);
await listInstruments(server);

const nameOf = ({ method, url }) => `${method} ${url}`;
const routes = server.app.routeList.filter(({ config }) => config.declared).map(nameOf);

const NO_MEMBER = { visitor: "signed_out", forger: "signed_out", operator: "signed_out" };
const LINKED = ["expired", "another", "moderator"];
const all = (callers: string[], code: string) => Object.fromEntries(callers.map((caller) => [caller, code]));

/** Who is stopped at the door of each kind of route, and with what code. */
const STOPPED = {
  anyone: { forger: "signed_out" },
  member: NO_MEMBER,
  holder: { ...NO_MEMBER, unlinked: "link_required" },
  trader: { ...NO_MEMBER, unlinked: "link_required", expired: "link_expired" },
  moderator: { ...NO_MEMBER, ...all(["unlinked", "expired", "another"], "forbidden") },
  operator: all(["visitor", "forger", "unlinked", ...LINKED], "signed_out"),
};

async function strangers() {
  const [unlinked, expired, another] = [
    await server.newMember(),
    await server.newMember(),
    await server.newMember(),
  ];
  await unlinked.delete("/broker/link");
  await server.operator.post(`/operator/members/${expired.userId}/expire-link`);
  return {
    visitor: undefined,
    forger: "A".repeat(43),
    unlinked: unlinked.token,
    expired: expired.token,
    another: another.token,
    moderator: (await server.newMember({ role: "moderator" })).token,
    operator: OPERATOR_TOKEN,
  };
}

test("every route has a case, and every case a route", () => {
  expect(routes.toSorted()).toEqual(Object.keys(CASES).sort());
  const undeclared = server.app.routeList.filter(({ config }) => !config.declared).map(nameOf);
  expect(undeclared.sort()).toEqual(["GET /", "GET /app", "GET /app/*", "GET /ws"]);
});

test.each(routes)("%s answers each kind of caller as it should", async (route) => {
  const { access, isOwn, scene, call, token } = await prepareCase(server, route);
  const callers = Object.entries(await strangers());
  const records = () =>
    Promise.all(["/assets", "/orders", "/plans", "/me"].map((path) => scene.owner.get(path)));
  const before = await records();

  for (const [name, theirs] of callers.filter(([name]) => isOwn || STOPPED[access][name])) {
    const { code, text } = await send(server.url, route, call, theirs);
    expect(code, name).toBe(STOPPED[access][name] ?? "not_found");
    for (const secret of scene.secrets) expect(text, name).not.toContain(secret);
  }
  expect(await records()).toEqual(before);

  const allowed = await send(server.url, route, call, token);
  expect(allowed.status, allowed.text).toBeLessThan(400);

  // The rest get in, and see nothing of the owner's.
  for (const [name, theirs] of callers.filter(([name]) => !isOwn && !STOPPED[access][name])) {
    const { status, code, text } = await send(server.url, route, call, theirs);
    expect(status, name).toBeLessThan(500);
    expect(["signed_out", "forbidden"], name).not.toContain(code);
    if (access !== "operator") for (const secret of scene.secrets) expect(text, name).not.toContain(secret);
  }
});

test("without OPERATOR_TOKEN the operator's routes do not exist, and outside the demo nor do the demo's", async () => {
  const plain = await serverForTest({ OPERATOR_TOKEN: "" });
  const hidden = plain.app.routeList.filter(({ url }) => /^\/(operator|practice|demo)\b/.test(url));
  expect(hidden.map(nameOf)).toEqual([]);
  expect((await plain.operator.send("POST", "/practice/accounts", {})).status).toBe(404);
});
