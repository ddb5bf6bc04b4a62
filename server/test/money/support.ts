import { expect, test as base } from "vitest";
import { verifyLedger } from "../../src/ledger/verify";
import { withRequestId } from "../support/client";
import { startTestServer, type TestServer } from "../support/server";

export const jst = (time: string) => `${time.replace(" ", "T")}:00+09:00`;

/** Gives `start(now)`, a server of the test's own. Every test ends with the ledger verified. */
export const test = base.extend<{ start: (now: string) => Promise<TestServer> }>({
  start: async ({}, provide) => {
    let server: TestServer | undefined;
    await provide(async (now) => (server = await startTestServer({ now: jst(now) })));
    const { problems } = await verifyLedger(server.context.db).finally(server.stop);
    expect(problems).toEqual([]);
  },
});

export const buying = (code, size, account = "taxable") =>
  withRequestId({ code, side: "buy", account, acceptProspectus: true, ...size });
export const selling = (code, size, account = "taxable") =>
  withRequestId({ code, side: "sell", account, ...size });
export const planning = (choices = {}) =>
  withRequestId({
    fundCode: "FUND",
    amountYen: 100,
    frequency: "daily",
    account: "nisa",
    acceptProspectus: true,
    ...choices,
  });
