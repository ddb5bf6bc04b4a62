import { TOTP } from "otpauth";
import { PASSWORD } from "./accounts";

/** What an authenticator app shows, now or some 30-second periods from now. */
export const codeFrom = (key: string, periods = 0) =>
  new TOTP({ secret: key }).generate({ timestamp: Date.now() + periods * 30_000 });

/** Spends the present period's code, so the next that works is `codeFrom(key, 1)`. */
export async function turnOnTwoStep(member, password = PASSWORD) {
  const { key } = await member.post("/auth/two-step/key", { password });
  const { recoveryCodes } = await member.post("/auth/two-step/on", { password, oneTimeCode: codeFrom(key) });
  return { ...member, key, recoveryCodes };
}
