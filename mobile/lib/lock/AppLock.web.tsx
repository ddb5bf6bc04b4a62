/** A browser has no check of its own to ask. */
export function AppLock(): null {
  return null;
}
