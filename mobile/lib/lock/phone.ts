import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

export async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** The phone's own check: a face or fingerprint, with its passcode to fall back on. */
export async function isOwner(promptMessage: string): Promise<boolean> {
  return (await authenticateAsync({ promptMessage })).success;
}

/** Call it once: each call adds another blur. */
export function blurInIosSwitcher(): void {
  if (Platform.OS === "ios") void enableAppSwitcherProtectionAsync(1);
}

/** This refuses screenshots too, so it goes with the lock, which the member chooses. */
export function hideFromAndroidSwitcher(hidden: boolean): void {
  if (Platform.OS === "android") void (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}
