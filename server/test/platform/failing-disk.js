// Loaded into a server under test. After SIGUSR2, the call named in FAILING_CALL fails for the database's log.
import fs from "node:fs";

const name = process.env.FAILING_CALL;
const [works, open] = [fs[name], fs.openSync];
const paths = new Map();
let broken = false;

fs.openSync = (path, ...rest) => {
  const descriptor = open(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};
fs[name] = (descriptor, ...rest) => {
  if (!broken || !paths.get(descriptor)?.includes("pg_wal")) return works(descriptor, ...rest);
  throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
};
process.on("SIGUSR2", () => {
  broken = true;
  console.log("The disk is broken");
});
