import { getRandomBytes } from "expo-crypto";
import type { Configuration } from "react-native-mmkv";
import { readSecret, writeSecret } from "@/lib/session/vault";

/** The key never leaves this phone's keychain, so a backup of the app's files shows no balances. */
export function diskEncryption(): Partial<Configuration> {
  // MMKV takes 32 bytes at most, which is 24 in base64.
  const encryptionKey = readSecret("diskKey") ?? btoa(String.fromCharCode(...getRandomBytes(24)));
  writeSecret("diskKey", encryptionKey);
  return { encryptionKey, encryptionType: "AES-256" };
}
