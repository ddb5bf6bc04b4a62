import { afterAll, expect, test } from "vitest";
import { startTestServer } from "./support/server";

const server = await startTestServer({ now: "2027-01-08T01:00:00Z" });
afterAll(server.stop);

test("tells the market's time in Japan", async () => {
  expect(await server.visitor.get("/service")).toMatchObject({
    now: "2027-01-08T10:00:00+09:00",
    demo: false,
  });
});

test("answers an unknown path with a coded error", async () => {
  expect(await server.visitor.send("GET", "/nowhere")).toEqual({
    status: 404,
    body: { error: "Not found", code: "not_found" },
  });
});
