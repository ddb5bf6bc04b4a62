import { deleteItemAsync, getItem, setItem, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from "expo-secure-store";

const KEY = "kotsubu.token";

export function readToken(): string | null {
  return getItem(KEY);
}

export function writeToken(token: string | null): void {
  if (token === null) void deleteItemAsync(KEY);
  else setItem(KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
}
