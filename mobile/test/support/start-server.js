/* global __dirname */
const { fork } = require("node:child_process");
const { join } = require("node:path");

module.exports = async () => {
  const child = fork(join(__dirname, "serve.mts"), { execArgv: ["--import", "tsx"] });
  globalThis.serverProcess = child;
  process.env.EXPO_PUBLIC_SERVER_URL = await new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", () => reject(new Error("The test server did not start")));
  });
};
