/* global __dirname */
const { join } = require("node:path");

// renderRouter turns fake timers on, but the real server answers in real time.
const CLOCKS = ["Date", "hrtime", "performance"];
const TIMERS = ["Timeout", "Interval", "Immediate"].flatMap((name) => [`set${name}`, `clear${name}`]);
const FRAMES = ["AnimationFrame", "IdleCallback"].flatMap((name) => [`request${name}`, `cancel${name}`]);

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // This option belongs to a whole run, and Jest warns of it in a project.
  const { watchPlugins, ...project } = preset;
  return {
    ...project,
    rootDir: __dirname,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    testEnvironment: "<rootDir>/test/support/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/support/phone.tsx"],
    fakeTimers: { doNotFake: [...CLOCKS, ...TIMERS, ...FRAMES, "nextTick", "queueMicrotask"] },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/$1",
      "^axios$": join(require.resolve("axios/package.json"), "../dist/node/axios.cjs"),
    },
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|jest-expo|standard-navigation|@shopify|uuid|d3-|figma-squircle))",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  globalSetup: "<rootDir>/test/support/start-server.js",
  globalTeardown: "<rootDir>/test/support/stop-server.js",
  testTimeout: 180_000,
  maxWorkers: 2,
};
