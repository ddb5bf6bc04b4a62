import { deviceDisk } from "./disk";
import { createStore, useStore } from "./store";

export interface Preferences {
  language: "system" | "ja" | "en";
  theme: "system" | "light" | "dark";
  riseColour: "green" | "red";
  amountsHidden: boolean;
  appLock: boolean;
}

const KEY = "preferences";

const preferences = createStore<Preferences>({
  language: "system",
  theme: "system",
  riseColour: "green",
  amountsHidden: false,
  appLock: false,
  ...JSON.parse(deviceDisk.getString(KEY) ?? "{}"),
});

export function usePreferences(): Preferences {
  return useStore(preferences);
}

export function setPreferences(changes: Partial<Preferences>): void {
  preferences.set({ ...preferences.get(), ...changes });
  deviceDisk.set(KEY, JSON.stringify(preferences.get()));
}
