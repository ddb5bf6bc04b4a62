import { router } from "expo-router";
import { wipeCache } from "@/lib/api/cache";
import { createStore } from "@/lib/storage/store";
import { readToken, writeToken } from "./vault";

export const sessionToken = createStore(readToken());

/** Swaps the token and keeps the cache, for the same member: after a change of password, say. */
export function replaceToken(token: string | null): void {
  writeToken(token);
  sessionToken.set(token);
}

export function beginSession(token: string): void {
  replaceToken(token);
  wipeCache();
}

/** Forgets the member on this phone and returns to Welcome. */
export function endSession(): void {
  replaceToken(null);
  wipeCache();
  if (router.canDismiss()) router.dismissAll();
  router.replace("/welcome");
}
