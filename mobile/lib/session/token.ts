import { router } from "expo-router";
import { wipeCache } from "@/lib/api/cache";
import { createStore } from "@/lib/storage/store";
import { readSecret, writeSecret } from "./vault";

export const sessionToken = createStore(readSecret("token"));

function changeMember(token: string | null): void {
  writeSecret("token", token);
  sessionToken.set(token);
  wipeCache();
}

export function beginSession(token: string): void {
  changeMember(token);
}

/** Forgets the member on this phone and returns to Welcome. */
export function endSession(): void {
  // Signing out also closes the socket, and either may be noticed first.
  if (sessionToken.get() === null) return;
  changeMember(null);
  if (router.canDismiss()) router.dismissAll();
  router.replace("/welcome");
}
