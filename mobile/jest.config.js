/* global __dirname */
const { join } = require("node:path");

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
