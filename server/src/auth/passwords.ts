import { randomUUID } from "node:crypto";
import { foldPassword, passwordRefusal } from "@kotsubu/core/members/rules";
import { Refusal } from "@kotsubu/core/refusal";
import { hash, verify } from "@node-rs/argon2";

// OWASP's setting for argon2id, which is the library's default variant.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** The form's own rules, and then a list of leaked passwords that is too large for the app and is read on first use. */
export async function refuseWeakPassword(password: string, loginId: string): Promise<void> {
  const refusal = passwordRefusal(password, loginId);
  if (refusal) throw new Refusal(refusal);
  const { dictionary } = await import("@zxcvbn-ts/language-common");
  if (dictionary["passwords-common"].includes(foldPassword(password).toLowerCase()))
    throw new Refusal("password_guessable");
}

export function hashPassword(password: string): Promise<string> {
  return hash(foldPassword(password), COST);
}

const decoyHash = hashPassword(randomUUID());

/** Takes as long with no stored hash as with one, so that timing does not tell which IDs exist. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  return verify(storedHash ?? (await decoyHash), foldPassword(password));
}
