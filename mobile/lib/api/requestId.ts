import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

/** Hermes has no `crypto`, so uuid is handed its randomness. */
export function newRequestId(): string {
  return v4({ random: getRandomBytes(16) });
}
