import { startTransition, useEffect, useState } from "react";
import { durationMs } from "@/lib/theme";

/** Turns true once a pushed screen has slid in. What it gates renders in slices, and never holds up a tap. */
export function useArrived(): boolean {
  const [arrived, setArrived] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setArrived(true)), durationMs.push);
    return () => clearTimeout(timer);
  }, []);
  return arrived;
}
