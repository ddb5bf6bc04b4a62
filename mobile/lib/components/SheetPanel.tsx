import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCommonStrings } from "@/lib/i18n/strings";
import { durationMs, radius, size, space, usePalette } from "@/lib/theme";
import { IconButton } from "./IconButton";
import type { SheetProps } from "./Sheet";
import { Text } from "./Text";

const RISE = { duration: durationMs.sheet };
const FALL = { duration: 180 };

/** The part of a `Sheet` that slides and can be dragged. */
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
  const sheet = useRef<BottomSheet>(null);

  // A timer ends the close, since the library stays silent if it is closed before it has measured itself.
  const leave = useEffectEvent(onGone);
  useEffect(() => {
    if (open) return;
    const panel = sheet.current;
    panel?.close(FALL);
    const timer = setTimeout(leave, FALL.duration);
    return () => {
      clearTimeout(timer);
      panel?.expand();
    };
  }, [open]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={locked}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, open && { backgroundColor: palette.scrim }]}
      />
      <View style={styles.column}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + space.hero}
          enablePanDownToClose={!locked}
          // Room to overdrag would hang below the screen, where a focused field could scroll it into view.
          overDragResistanceFactor={0}
          enableOverDrag={false}
          animationConfigs={RISE}
          handleComponent={null}
          backgroundComponent={null}
          onClose={() => open && onClose()}
          style={[styles.panel, { backgroundColor: palette.card }]}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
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
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </GestureHandlerRootView>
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
