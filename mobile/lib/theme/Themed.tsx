import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { usePreferences } from "@/lib/storage/preferences";
import { PALETTES, PaletteContext } from "./palette";

/** Applies the chosen theme to the app, the navigator, the status bar and the window behind them. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const { theme, riseColour } = usePreferences();
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const palette = PALETTES[theme === "system" ? system : theme][riseColour];
  const navigatorTheme = useMemo(() => {
    const base = palette.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page, card: palette.page } };
  }, [palette]);

  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.dark ? "light" : "dark"} />
      <ThemeProvider value={navigatorTheme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}
