import { test as base, expect } from "@playwright/test";
import { startTestServer, type TestServer } from "../../server/test/support/server";
import { type App, appOn } from "./app";

interface Fixtures {
  /** Set with `test.use({ serverOptions: { now, demo, environment } })`. */
  serverOptions: Parameters<typeof startTestServer>[0];
  server: TestServer;
  app: App;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.stop();
  },
  app: async ({ server, page }, use) => {
    const crashes: Error[] = [];
    page.on("pageerror", (error) => crashes.push(error));
    await use(appOn(page, server.url));
    // Otherwise the server would wait for the browser's idle connections.
    server.app.server.closeAllConnections();
    expect(crashes).toEqual([]);
  },
});

export { expect };
export { expectAccessible, expectNothingCutOff } from "./checks";
