import { execSync } from "node:child_process";

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim(),
};

/** Far from Japan's time zone, so that a date taken from the phone's clock shows up as wrong. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/Los_Angeles",
};
