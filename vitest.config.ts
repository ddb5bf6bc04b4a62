import { defineConfig } from "vitest/config";

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

const MONEY_RULES = [
  "core/test/{calendar,funds,plans,nisa-and-tax}.test.ts",
  "server/test/money/funds.test.ts",
];

const inZone = (name: string, TZ: string, include: string[]): object => ({
  test: { ...slow, name, include, env: { TZ }, setupFiles: ["core/test/support/zone.ts"] },
});

export default defineConfig({
  test: {
    globalSetup: "server/test/support/build.ts",
    projects: [
      inZone("core", "UTC", ["core/test/**/*.test.ts"]),
      inZone("server", "UTC", ["server/test/**/*.test.ts"]),
      inZone("tokyo", "Asia/Tokyo", MONEY_RULES),
      inZone("los-angeles", "America/Los_Angeles", MONEY_RULES),
    ],
  },
});
