import { type ReactNode, useDeferredValue } from "react";

/** Leaves its children out of a screen's first frame, so that the tap that opens it is answered sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
