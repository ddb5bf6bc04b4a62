import type { HardwareKeys } from "./digits";

/** A phone has only the keys on its screen. */
export function useHardwareKeys(_keys: HardwareKeys): void {}
