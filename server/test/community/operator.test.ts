import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, test } from "vitest";
import { addSampleConversations } from "../../src/community/samples";
import { OPERATOR_TOKEN } from "../support/client";
import { startTestServer, type TestServer } from "../support/server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ demo: true });
}, 120_000);
afterAll(() => server.stop());

const signIn = (loginId: string) =>
  server.visitor.post("/auth/sign-in", { loginId, password: "kotsubu-sample" });

test("the demo's conversations are all samples, fill the queue, and are not added twice", async () => {
  const before = await server.visitor.get("/posts");
  expect(before.items.map(({ author }) => author.sample)).toEqual(Array(10).fill(true));
  const queue = await server.as((await signIn("moderator")).token).get("/moderation/queue");
  expect(queue.items.map(({ status }) => status)).toEqual(["held", "hidden"]);

  const { db } = server.context;
  const { authorId: id, code: fundCode } = before.items.find(({ attachment }) => attachment?.type === "plan");
  const saver = await db
    .selectFrom("brokerLinks")
    .innerJoin("plans", "plans.accountId", "brokerLinks.accountId")
    .select(["userId as id", "plans.accountId", "plans.id as planId"])
    .where("userId", "=", id)
    .where("fundCode", "=", fundCode)
    .executeTakeFirstOrThrow();
  await addSampleConversations(server.context, { saver, fundCode, shareCode: before.items[0].code });
  expect(await server.visitor.get("/posts")).toEqual(before);
});

test("the moderator command grants the role, and names a member that it cannot find", async () => {
  const run = (member: string) =>
    promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "server/src/cli/main.ts", "moderator", member, "--server", server.url],
      {
        env: { ...process.env, OPERATOR_TOKEN },
      },
    );
  expect((await run("beginner")).stdout).toContain("is now a moderator");
  expect((await signIn("beginner")).user.role).toBe("moderator");
  await expect(run("nobody")).rejects.toThrow("No member has this login ID");
}, 120_000);
