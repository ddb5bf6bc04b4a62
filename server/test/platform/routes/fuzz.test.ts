import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { z } from "zod";
import { verifyLedger } from "../../../src/ledger/verify";
import { startTestServer } from "../../support/server";
import { prepareCase } from "./cases";
import { type Call, listInstruments, send } from "./scene";
import { changesTo, spoiled } from "./values";

const seed = Number(process.env.FUZZ_SEED ?? 1);
const runsPerField = Number(process.env.FUZZ_RUNS ?? 8);

const server = await startTestServer({ environment: { MEMBER_REQUESTS_PER_MINUTE: "1000000" } });
afterAll(server.stop);
await listInstruments(server);

const statuses: number[] = [];

const asText = (value: unknown) => (typeof value === "string" ? value : String(JSON.stringify(value)));

function changed(call: Call, changes: [string, string, unknown][]): Call {
  const { params, query, body } = call;
  const parts = {
    params: { ...params },
    query: { ...query },
    body: body?.requestId ? { ...body, requestId: randomUUID() } : body,
  };
  for (const [part, field, value] of changes) {
    parts[part] = { ...parts[part], [field]: part === "body" ? value : asText(value) };
  }
  return parts;
}

function variantsOf(declared, call: Call, ids: string[]): Call[] {
  const changes = ["params", "query", "body"]
    .filter((part) => declared[part])
    .flatMap((part) =>
      changesTo(part, z.toJSONSchema(declared[part], { io: "input", unrepresentable: "any" }), ids),
    );
  const sample = (arbitrary, count) =>
    count > 0 ? fc.sample(arbitrary(), { seed, numRuns: count * runsPerField }) : [];
  return [
    ...sample(() => fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 2 }), changes.length).map(
      (some) => changed(call, some),
    ),
    ...sample(() => spoiled(call.body), typeof call.body === "string" ? 5 : 0).map((body) => ({
      ...call,
      body,
    })),
  ];
}

const routes = server.app.routeList
  .map(({ config }) => config.declared)
  .filter((declared) => declared?.params || declared?.query || declared?.body || declared?.method === "POST")
  // The operator's go last, since they change the market that the other cases rely on.
  .sort((a, b) => Number(a.access === "operator") - Number(b.access === "operator"))
  .map((declared) => [`${declared.method} ${declared.path}`, declared]);

test.each(routes)(`%s answers odd input without a fault (seed ${seed})`, async (route, declared) => {
  const { scene, call, token } = await prepareCase(server, route);
  const ids = [scene.order.id, scene.plan.id, scene.memo.id, scene.owner.userId];
  const faults = [];
  for (const variant of [
    ...variantsOf(declared, call, ids),
    { ...call, body: declared.method === "GET" ? undefined : [] },
  ]) {
    const { status } = await send(server.url, route, variant, token);
    statuses.push(status);
    if (status >= 500) faults.push(JSON.stringify({ ...variant, by: undefined }).slice(0, 400));
  }
  expect(faults).toEqual([]);
  // What was accepted must not spoil later reads.
  if (declared.access === "trader")
    await Promise.all(
      ["/assets", "/plans", "/plans/outlook", "/orders"].map((path) => scene.owner.get(path)),
    );
});

test("the odd input got past validation often enough to try the handlers", () => {
  expect(statuses.filter((status) => status === 200 || status === 422).length).toBeGreaterThan(
    statuses.length / 4,
  );
});

test("a month later, all that was accepted has run and the ledger still adds up", async () => {
  await server.moveClock("2027-02-20T10:00:00+09:00");
  await server.visitor.get("/instruments?limit=500");
  expect((await verifyLedger(server.context.db)).problems).toEqual([]);
});
