import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  // Each test starts a server and a database of its own.
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000, screenshot: "only-on-failure" },
});
