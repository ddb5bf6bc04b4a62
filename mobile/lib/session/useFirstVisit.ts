import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { sessionToken } from "./token";

let tabsSeen = false;

/** True when the app opens on Home with nobody signed in. A link to any other screen is followed. */
export function useFirstVisit(): boolean {
  const pathname = usePathname();
  const [first] = useState(!tabsSeen && pathname === "/" && sessionToken.get() === null);
  useEffect(() => {
    tabsSeen = true;
  }, []);
  return first;
}
