import { signOut } from "@kotsubu/core/api/auth";
import { call } from "@/lib/api/call";
import { endSession } from "./token";

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export function signOutHere(): void {
  call(signOut).catch(() => undefined);
  endSession();
}
