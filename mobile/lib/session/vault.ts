import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItem, setItem } from "expo-secure-store";

export type Secret = "token" | "deviceKey" | "diskKey";

export function readSecret(name: Secret): string | null {
  return getItem(`kotsubu.${name}`);
}

export function writeSecret(name: Secret, value: string | null): void {
  if (value === null) void deleteItemAsync(`kotsubu.${name}`);
  else setItem(`kotsubu.${name}`, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
}
