import type { Proof } from "@kotsubu/core/api/auth";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import { type Credentials, readCredentials } from "./credentials";
import { passwordMatches } from "./passwords";
import { passSecondStep } from "./second-step";
import type { Member } from "./sessions";
import { GUESSES_FROM_ONE_SOURCE, throttleGuess } from "./throttle";

export async function confirmCredentials(
  context: Context,
  { tokenHash }: Member,
  stored: Credentials,
  { password, oneTimeCode }: Proof,
): Promise<void> {
  const allowance = { key: `confirm:${tokenHash}`, limit: GUESSES_FROM_ONE_SOURCE };
  if (!(await throttleGuess(context.db, [allowance], () => passwordMatches(stored.passwordHash, password))))
    throw new Refusal("wrong_password");
  await passSecondStep(context, stored, oneTimeCode, tokenHash);
}

/** Asks a signed-in member again for all that sign-in asks. A practice member who was handed a token has nothing to give. */
export async function confirmIdentity(context: Context, member: Member, proof: Proof): Promise<void> {
  const stored = await readCredentials(context.db, "userId", member.id);
  if (stored) await confirmCredentials(context, member, stored, proof);
}
