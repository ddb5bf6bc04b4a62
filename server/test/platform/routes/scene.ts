import { randomUUID } from "node:crypto";
import type { Access } from "@kotsubu/core/api/endpoint";
import { withRequestId } from "../../support/client";

export const FUND_BUY = { code: "F1", side: "buy", account: "nisa", amountYen: 100, acceptProspectus: true };
export const DAILY_PLAN = {
  fundCode: "F1",
  amountYen: 100,
  frequency: "daily",
  account: "nisa",
  acceptProspectus: true,
};

export async function listInstruments(server) {
  await server.addInstrument("F1", {}, { "2025-01-06": 9000, "2027-01-06": 9900, "2027-01-07": 10000 });
  await server.addInstrument("7203", { class: "jp_stock" }, { "2027-01-06": 2400, "2027-01-07": 2500 });
}

/** A member with records of their own, and the words and IDs from them that nobody else may see. */
export async function newScene(server) {
  const owner = await server.newMember({ cashYen: 100_000 });
  const goal = { name: `Goal ${randomUUID().slice(0, 8)}`, targetYen: 100_000 };
  const order = await owner.post("/orders", withRequestId(FUND_BUY));
  const plan = await owner.post("/plans", withRequestId({ ...DAILY_PLAN, goal }));
  const memo = await owner.post(
    "/posts",
    withRequestId({ kind: "memo", body: `Note ${randomUUID().slice(0, 8)}`, private: true }),
  );
  return { server, owner, order, plan, memo, secrets: [order.id, plan.id, goal.name, memo.body] };
}

export type Scene = Awaited<ReturnType<typeof newScene>>;

/** A request that succeeds. `by` is who may make it, if not the scene's owner. */
export interface Call {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  by?: { token: string };
}

/** Who may call, stated apart from the route's own declaration. With "own", anyone else is told 404. */
export type Cases = Record<string, [Access | `${Access} own`, ((scene: Scene) => Call | Promise<Call>)?]>;

export async function send(url: string, route: string, { params, query = {}, body }: Call, token?: string) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const isJson =
    body !== undefined &&
    typeof body !== "string" &&
    !(body instanceof FormData || body instanceof URLSearchParams);
  const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { "content-type": "application/json" }),
    },
    body: isJson ? JSON.stringify(body) : body,
    redirect: "manual",
    signal: AbortSignal.timeout(60_000),
  });
  const text = await response.text();
  const isRefusal = response.status >= 400 && response.headers.get("content-type")?.includes("json");
  return { status: response.status, text, code: isRefusal ? JSON.parse(text).code : undefined };
}
