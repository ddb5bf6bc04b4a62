import { hash, randomInt } from "node:crypto";

// Crockford's base 32. Six groups hold 120 bits, too many to guess, so a plain hash keeps them safe.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const GROUP_COUNT = 6;
const GROUP_LENGTH = 4;

/** A recovery or reset code, made to be written down or read aloud. */
export function newLongCode(): string {
  const group = (): string =>
    Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
  return Array.from({ length: GROUP_COUNT }, group).join("-");
}

/** One spelling for any code, whatever its width, case, spaces, dashes and look-alike letters. */
export function foldCode(typed: string): string {
  return typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

export function hashLongCode(typed: string): string {
  return hash("sha256", foldCode(typed));
}
