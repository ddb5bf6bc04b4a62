import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { connectSocket } from "../support/socket";
import { appForTest, onPostgres, serverForTest, signUp, storageForTest } from "./support";

const PATIENTLY = { timeout: 30_000, interval: 50 };

/** A way to the test database that can be cut, since the database itself is shared with other tests. */
async function cableTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const [host, port] = [url.hostname, Number(url.port || 5432)];
  const ends = new Set<Socket>();
  let whole = true;
  const relay = createServer((near) => {
    if (!whole) return near.destroy();
    const far = connect(port, host);
    near.pipe(far).pipe(near);
    for (const end of [near, far]) ends.add(end.on("error", () => {}));
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    cut() {
      whole = false;
      ends.forEach((end) => end.destroy());
    },
    mend: () => (whole = true),
  };
}

describe.runIf(onPostgres)("servers on one PostgreSQL", () => {
  test("several can make a new database at once", async () => {
    const storage = await storageForTest();
    const apps = await Promise.all([1, 2, 3, 4].map(() => appForTest(storage)));
    expect(new Set(apps.map(({ context }) => context.keys.fingerprint)).size).toBe(1);
    expect((await sql`show jit`.execute(apps[0].context.db)).rows).toEqual([{ jit: "off" }]);
  });

  test("events and sign-outs cross between them", async () => {
    const first = await serverForTest();
    const second = await serverForTest(first.storage);
    const { token, user } = await signUp(first, "akiko");
    const live = await connectSocket(second.url, token);
    await first.context.events.tellMembers([user.id], { type: "account.changed" });
    await live.hear("account.changed");
    await first.as(token).post("/auth/sign-out");
    expect(await live.closed).toBe(4401);
    expect((await second.as(token).send("GET", "/me")).status).toBe(401);
  });

  test("a member's rate limit holds across them", async () => {
    const limit = { MEMBER_REQUESTS_PER_MINUTE: "20" };
    const first = await serverForTest(limit);
    const second = await serverForTest({ ...first.storage, ...limit });
    const { token } = await signUp(first, "akiko");
    const stopped = vi.spyOn(Date, "now").mockReturnValue(Date.now());
    onTestFinished(() => stopped.mockRestore());
    const reports = vi.fn();
    second.context.events.on("requestsCounted", reports);

    for (let n = 0; n < 15; n++) await first.as(token).get("/me");
    await vi.waitFor(() => expect(reports).toHaveBeenCalledTimes(15), PATIENTLY);
    for (let n = 0; n < 5; n++) await second.as(token).get("/me");
    expect((await second.as(token).send("GET", "/me")).status).toBe(429);
  });

  test("an outage answers 503, and afterwards the clock and sockets catch up", async () => {
    const steady = await serverForTest();
    const cable = await cableTo(steady.storage.DATABASE_URL);
    const shaky = await serverForTest({ ...steady.storage, DATABASE_URL: cable.url, LOG_LEVEL: "silent" });
    const { token } = await signUp(shaky, "akiko");
    const live = await connectSocket(shaky.url, token);

    const inHand = shaky.context.db.transaction().execute(async (trx) => {
      await sql`update users set bio = 'half done'`.execute(trx);
      cable.cut();
    });
    await expect(inHand).rejects.toThrow("The database is not available");
    for (const path of ["/me", "/health"])
      expect(await shaky.as(token).send("GET", path)).toMatchObject({
        status: 503,
        body: { code: "unavailable" },
      });
    await steady.context.clock.moveTo(Date.parse("2027-02-01T10:00:00+09:00"));

    cable.mend();
    expect(await live.closed).toBe(1012);
    await vi.waitFor(
      async () => expect((await shaky.visitor.get("/service")).now).toBe("2027-02-01T10:00:00+09:00"),
      PATIENTLY,
    );
    expect((await shaky.as(token).get("/me")).user.bio).toBeNull();
    const again = await connectSocket(shaky.url, token);
    await steady.context.events.publish("everyone", { type: "inbox.changed" });
    await again.hear("inbox.changed");
  });

  test("connections that the database ends are replaced", async () => {
    const server = await serverForTest({ LOG_LEVEL: "silent" });
    const live = await connectSocket(server.url);
    const endAll = sql`
      select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database()
      and backend_type = 'client backend' order by pid = pg_backend_pid()`;
    await expect(endAll.execute(server.context.db)).rejects.toThrow("The database is not available");
    expect(await live.closed).toBe(1012);
    expect(await server.visitor.get("/health")).toEqual({ ok: true });
  });
});
