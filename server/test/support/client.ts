import { randomUUID } from "node:crypto";

export const OPERATOR_TOKEN = process.env.TEST_OPERATOR_TOKEN ?? "operator-token-for-tests-only-0123456789";

/** Calls a running server over HTTP, as outside programs do. */
export function clientFor(url: string) {
  function as(token?: string) {
    /** Gives the status and body of any answer. A string or buffer goes as a CSV file. */
    async function send(method: string, path: string, body?: unknown) {
      const isFile = typeof body === "string" || body instanceof Uint8Array;
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { "content-type": isFile ? "text/csv" : "application/json" }),
        },
        body: isFile ? body : JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
    }
    /** Gives the body, and throws on a refusal. */
    const expecting = (method: string) => async (path: string, body?: unknown) => {
      const answer = await send(method, path, body);
      if (answer.status >= 300)
        throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
      return answer.body;
    };
    return {
      send,
      get: expecting("GET"),
      post: expecting("POST"),
      put: expecting("PUT"),
      patch: expecting("PATCH"),
      delete: expecting("DELETE"),
    };
  }

  const operator = as(OPERATOR_TOKEN);
  return {
    url,
    as,
    operator,
    visitor: as(),
    moveClock: (now: string) => operator.post("/practice/clock", { now }),
    /** A new, linked member with NISA open. */
    async newMember(options = {}) {
      const account = await operator.post("/practice/accounts", { cashYen: 0, ...options });
      return { ...account, ...as(account.token) };
    },
    /** `navs` maps days to prices. */
    async addInstrument(code: string, terms = {}, navs: Record<string, number> = {}) {
      await operator.put(`/operator/instruments/${code}`, {
        name: `Name of ${code}`,
        class: "fund",
        ...terms,
      });
      const rows = Object.entries(navs).map((row) => row.join(","));
      const header = "class" in terms && terms.class !== "fund" ? "date,close" : "date,nav";
      if (rows.length > 0)
        await operator.post(`/operator/instruments/${code}/prices`, [header, ...rows].join("\n"));
    },
  };
}

export const withRequestId = (body: object) => ({ requestId: randomUUID(), ...body });

/** Every page of a list. */
export async function readAll(
  get: (path: string) => Promise<{ items; nextCursor }>,
  path: string,
  query = {},
) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await get(
      `${path}?${new URLSearchParams({ ...query, limit: "500", ...(cursor && { cursor }) })}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
