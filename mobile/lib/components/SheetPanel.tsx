import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCommonStrings } from "@/lib/i18n/strings";
import { durationMs, radius, size, space, usePalette } from "@/lib/theme";
import { GestureRoot } from "./GestureRoot";
import { IconButton } from "./IconButton";
import type { SheetProps } from "./Sheet";
import { SlidingPanel } from "./SlidingPanel";
import { Text } from "./Text";

/** What a `Sheet` shows: the scrim, and the panel with its handle and title. */
export function SheetPanel({
  open,
  onClose,
  onGone,
  title,
  locked,
  children,
}: Omit<SheetProps, "onClosed"> & { onGone: () => void }): ReactNode {
  const palette = usePalette();
  const t = useCommonStrings();
  const insets = useSafeAreaInsets();

  // A timer ends the close, since the library stays silent if it is closed before it has measured itself.
  const leave = useEffectEvent(onGone);
  useEffect(() => {
    if (open) return;
    const timer = setTimeout(leave, durationMs.sheetFall);
    return () => clearTimeout(timer);
  }, [open]);

  return (
    <GestureRoot>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={locked}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, open && { backgroundColor: palette.scrim }]}
      />
      <View style={styles.column}>
        <SlidingPanel
          open={open}
          locked={locked}
          onDraggedAway={onClose}
          topInset={insets.top + space.hero}
          style={[styles.panel, { backgroundColor: palette.card }]}
        >
          <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
            <View>
              <View style={[styles.handle, { backgroundColor: palette.edge }]} />
              <View style={styles.head}>
                <Text role="heading" aria-level={2} variant="heading" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="x" tone="quiet" label={t("close")} disabled={locked} onPress={onClose} />
              </View>
            </View>
            {children}
          </View>
        </SlidingPanel>
      </View>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: size.page, alignSelf: "center", pointerEvents: "box-none" },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderCurve: "continuous",
    overflow: "hidden",
  },
  content: { paddingHorizontal: space.gutter, gap: space.md },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    opacity: 0.5,
  },
  head: { flexDirection: "row", alignItems: "center", marginRight: -space.md },
});
