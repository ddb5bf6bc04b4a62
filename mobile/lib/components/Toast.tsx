import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStore, useStore } from "@/lib/storage/store";
import { radius, size, space, usePalette } from "@/lib/theme";
import { Text } from "./Text";

const SHOWN_MS = 4000;

const notice = createStore<{ text: string } | null>(null);

export function showToast(text: string): void {
  notice.set({ text });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Mounted once, over every screen. */
export function ToastHost(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const current = useStore(notice);

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(() => notice.set(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View role="status" style={[styles.layer, { bottom: insets.bottom + size.tabBar + space.hero }]}>
      {current && (
        <View style={[styles.toast, { backgroundColor: palette.main }]}>
          <Text variant="label" tone="page" align="center">
            {current.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderCurve: "continuous",
  },
});
