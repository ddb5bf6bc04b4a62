import { HOUR_MS } from "@kotsubu/core/calendar/day";
import { Refusal } from "@kotsubu/core/refusal";
import { Secret, TOTP } from "otpauth";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { seal, unseal } from "../keys/seal";
import { SEALED } from "../keys/sealed";
import type { Credentials } from "./credentials";
import { foldCode, hashLongCode, newLongCode } from "./long-codes";
import { throttleGuess } from "./throttle";

const CODE_GUESSES_PER_HOUR = 10;
const RECOVERY_CODE_COUNT = 8;

/** Replaces a key that was never confirmed, but not one in use. */
export async function makeAuthenticatorKey(
  { db, keys }: Context,
  { userId, loginId }: Credentials,
): Promise<{ key: string; link: string }> {
  const secret = new Secret({ size: 20 });
  const sealedKey = seal(keys.for(SEALED.authenticator.purpose), userId, Buffer.from(secret.base32));
  await db
    .insertInto("secondSteps")
    .values({ userId, sealedKey })
    .onConflict((conflict) =>
      conflict
        .column("userId")
        .doUpdateSet({ sealedKey, lastPeriod: 0 })
        .where("secondSteps.active", "=", false),
    )
    .returning("userId")
    .executeTakeFirstOrThrow(() => new Refusal("two_step_already_on"));
  return { key: secret.base32, link: new TOTP({ issuer: "Kotsubu", label: loginId, secret }).toString() };
}

/** Gives the sealed key that the code came from. The database lets each 30-second period be claimed once. */
export async function spendAuthenticatorCode(
  { db, keys }: Context,
  userId: string,
  typed: string,
  guesser: string,
): Promise<Buffer> {
  const theirs = db.selectFrom("secondSteps").select("sealedKey").where("userId", "=", userId);
  const { sealedKey } = await theirs.executeTakeFirstOrThrow(() => new Refusal("wrong_code"));
  const secret = Secret.fromBase32(
    unseal(keys.for(SEALED.authenticator.purpose), userId, sealedKey).toString(),
  );
  const allowance = { key: `code:${guesser}:${userId}`, limit: CODE_GUESSES_PER_HOUR, windowMs: HOUR_MS };
  const isRight = await throttleGuess(db, [allowance], async () => {
    const timestamp = Date.now();
    // One period either way allows for a slow typist and a phone's clock.
    const drift = TOTP.validate({ token: foldCode(typed), secret, timestamp, window: 1 });
    if (drift === null) return false;
    const period = TOTP.counter({ timestamp }) + drift;
    await db
      .updateTable("secondSteps")
      .set({ lastPeriod: period })
      .where("userId", "=", userId)
      .where("lastPeriod", "<", period)
      .returning("userId")
      .executeTakeFirstOrThrow(() => new Refusal("code_used"));
    return true;
  });
  if (!isRight) throw new Refusal("wrong_code");
  return sealedKey;
}

/**
 * Asks for nothing unless the member has turned two-step sign-in on. Each `guesser` has its own allowance. Recovery
 * codes are too long to guess and are not counted, so that someone who knows the password cannot lock the owner out.
 */
export async function passSecondStep(
  context: Context,
  { userId, twoStep }: Credentials,
  typed: string | undefined,
  guesser: string,
): Promise<void> {
  if (!twoStep) return;
  if (!typed?.trim()) throw new Refusal("code_required");
  if (foldCode(typed).length === TOTP.defaults.digits)
    return void (await spendAuthenticatorCode(context, userId, typed, guesser));
  await context.db
    .deleteFrom("recoveryCodes")
    .where("userId", "=", userId)
    .where("codeHash", "=", hashLongCode(typed))
    .returning("userId")
    .executeTakeFirstOrThrow(() => new Refusal("wrong_code"));
}

/** Gives the recovery codes. `sealedKey` is the key that the member has shown a code from. */
export async function activateSecondStep(trx: Db, userId: string, sealedKey: Buffer): Promise<string[]> {
  await trx
    .updateTable("secondSteps")
    .set({ active: true })
    .where("userId", "=", userId)
    .where("sealedKey", "=", sealedKey)
    .returning("userId")
    .executeTakeFirstOrThrow(() => new Refusal("credentials_changed"));
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, newLongCode);
  await trx
    .insertInto("recoveryCodes")
    .values(codes.map((code) => ({ userId, codeHash: hashLongCode(code) })))
    .execute();
  return codes;
}

export async function removeSecondStep(trx: Db, userId: string): Promise<void> {
  await trx
    .deleteFrom("secondSteps")
    .where("userId", "=", userId)
    .where("active", "=", true)
    .returning("userId")
    .executeTakeFirstOrThrow(() => new Refusal("two_step_already_off"));
}
