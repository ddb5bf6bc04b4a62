import { getHealth } from "@kotsubu/core/api/service";
import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { SERVER_URL } from "./address";

// Online means that our own server answers. Left alone, NetInfo would probe a third party.
NetInfo.configure({
  reachabilityUrl: SERVER_URL + getHealth.path,
  reachabilityMethod: "GET",
  // Reading the body frees the connection, and tells our answer from a Wi-Fi sign-in page.
  reachabilityTest: async (response) => response.ok && (await response.json()).ok === true,
  reachabilityShortTimeout: 3000,
  useNativeReachability: false,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === "boolean") setOnline(isInternetReachable);
  }),
);

/** Asks the server at once, when a call or the socket suggests that the known state is out of date. */
export function checkConnection(): void {
  void NetInfo.refresh();
}

function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
