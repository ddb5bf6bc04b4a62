import { randomUUID } from "node:crypto";
import { foldPassword } from "@kotsubu/core/members/rules";
import { hash, verify } from "@node-rs/argon2";

// OWASP's setting for argon2id, which is the library's default variant.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(foldPassword(password), COST);
}

const decoyHash = hashPassword(randomUUID());

/** Takes as long with no stored hash as with one, so that timing does not tell which IDs exist. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  return verify(storedHash ?? (await decoyHash), foldPassword(password));
}
