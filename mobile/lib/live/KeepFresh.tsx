import { getMembership } from "@kotsubu/core/api/auth";
import { getService } from "@kotsubu/core/api/service";
import { MINUTE_MS } from "@kotsubu/core/calendar/day";
import { focusManager } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { refresh } from "@/lib/api/cache";
import { useApi } from "@/lib/api/hooks";
import { checkConnection, useOnline } from "@/lib/api/online";
import { sessionToken } from "@/lib/session/token";
import { useStore } from "@/lib/storage/store";
import { useLiveEvent } from "./hooks";
import { stayConnected } from "./socket";

// A jump of the practice clock sends a burst of events.
const refreshSoon = debounce(() => void refresh(), 100, { maxWait: 1000 });

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) => setFocused(state !== "background"));
  return () => subscription.remove();
});

function isInForeground(): boolean {
  return focusManager.isFocused();
}

function onDrop(tokenRefused: boolean): void {
  // If the token is really dead, this call's 401 signs the member out.
  if (tokenRefused) void refresh(getMembership);
  else checkConnection();
}

/** Mounted once. Holds the socket open while the app is in use, and reloads what its events outdate. */
export function KeepFresh(): null {
  const token = useStore(sessionToken);
  const online = useOnline();
  const inForeground = useSyncExternalStore(focusManager.subscribe, isInForeground);

  useEffect(
    () => (online && inForeground ? stayConnected(token, onDrop) : undefined),
    [token, online, inForeground],
  );
  useEffect(() => refreshSoon.cancel, []);

  useApi(getService, {}, { refetchInterval: MINUTE_MS });
  useLiveEvent("account.changed", refreshSoon);
  useLiveEvent("clock.changed", refreshSoon);
  useLiveEvent("reconnected", refreshSoon);
  return null;
}
