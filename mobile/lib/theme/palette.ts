import { createContext, useContext } from "react";
import type { Preferences } from "@/lib/storage/preferences";

const LIGHT = {
  dark: false,
  page: "#FFFFFF",
  card: "#FFFFFF",
  fill: "#F5F5F5",
  searchFill: "#EEEEEE",
  hairline: "#E5E5E5",
  /** The edge of a field or control, at 3:1. */
  edge: "#8F8F8F",
  scrim: "rgba(0, 0, 0, 0.45)",
  main: "#0E0F0C",
  second: "#2A2A2A",
  quiet: "#666666",
  action: "#00C805",
  onAction: "#0E0F0C",
  /** The action colour as text or a thin line. Unlike `rise`, it is always green. */
  accent: "#007F04",
  danger: "#C2410C",
  rise: "#007F04",
  riseLine: "#00A504",
  fall: "#C2410C",
  fallLine: "#EB5D2A",
  /** For slices and compared lines, each at 3:1 on the page. */
  series: ["#00A504", "#2563EB", "#C77700", "#9333EA", "#0E9494", "#DB2777", "#767676"],
};

export type Palette = typeof LIGHT;
export type Tone = "main" | "second" | "quiet" | "accent" | "danger" | "rise" | "fall" | "onAction" | "page";

const DARK: Palette = {
  dark: true,
  page: "#000000",
  card: "#0D0D0D",
  fill: "#1A1A1A",
  searchFill: "#141414",
  hairline: "#1F1F1F",
  edge: "#666D78",
  scrim: "rgba(0, 0, 0, 0.7)",
  main: "#EAECEF",
  second: "#B7BDC6",
  quiet: "#848E9C",
  action: "#00C805",
  onAction: "#0E0F0C",
  accent: "#00C805",
  danger: "#F26A3D",
  rise: "#00C805",
  riseLine: "#5AC53A",
  fall: "#F26A3D",
  fallLine: "#F26A3D",
  series: ["#5AC53A", "#60A5FA", "#FBBF24", "#C084FC", "#2DD4BF", "#F472B6", "#9CA3AF"],
};

export const PALETTES: Record<"light" | "dark", Record<Preferences["riseColour"], Palette>> = {
  light: {
    green: LIGHT,
    red: { ...LIGHT, rise: "#CC1F2D", riseLine: "#E5323F", fall: "#1D5FD1", fallLine: "#2F7BEA" },
  },
  dark: {
    green: DARK,
    red: { ...DARK, rise: "#FF6670", riseLine: "#FF5A65", fall: "#60A5FA", fallLine: "#60A5FA" },
  },
};

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function toneOfChange(change: number): "rise" | "fall" | "quiet" {
  return change > 0 ? "rise" : change < 0 ? "fall" : "quiet";
}
