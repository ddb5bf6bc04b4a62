import type { Configuration } from "react-native-mmkv";

/** A browser has nowhere safer to keep a key than beside the data. */
export function diskEncryption(): Partial<Configuration> {
  return {};
}
