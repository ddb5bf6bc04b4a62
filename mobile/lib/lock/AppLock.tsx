import { MINUTE_MS } from "@kotsubu/core/calendar/day";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { sessionToken } from "@/lib/session/token";
import { usePreferences } from "@/lib/storage/preferences";
import { useStore } from "@/lib/storage/store";
import { LockCover } from "./LockCover";
import { blurInIosSwitcher, hideFromAndroidSwitcher } from "./phone";

// Long enough to fetch a code from an authenticator app, or to take a photo.
const LOCK_AFTER_MS = MINUTE_MS;

/** Covers a member's screens, which keep their state, at launch and after a while away. */
export function AppLock(): ReactNode {
  const { appLock } = usePreferences();
  const isOn = useStore(sessionToken) !== null && appLock;
  const [state, setState] = useState<"open" | "away" | "locked">("locked");
  if (!isOn && state !== "open") setState("open");

  useEffect(() => blurInIosSwitcher(), []);
  useEffect(() => hideFromAndroidSwitcher(isOn), [isOn]);
  useEffect(() => {
    let leftAt = 0;
    const listener = AppState.addEventListener("change", (status) => {
      if (status === "background") {
        leftAt = Date.now();
        setState((before) => (before === "open" ? "away" : before));
      } else if (status === "active") {
        const awayMs = Date.now() - leftAt;
        // A clock that was set back proves nothing.
        const after = awayMs >= 0 && awayMs < LOCK_AFTER_MS ? "open" : "locked";
        setState((before) => (before === "away" ? after : before));
      }
    });
    return () => listener.remove();
  }, []);

  return state !== "open" && <LockCover locked={state === "locked"} onUnlock={() => setState("open")} />;
}
