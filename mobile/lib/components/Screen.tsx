import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space, usePalette } from "@/lib/theme";
import { PracticeLabel } from "./PracticeLabel";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { usePullToRefresh } from "./usePullToRefresh";

export interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Off when the child scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  /** Side gutters. On by default when scrolling; a child escapes them with `Bleed`. */
  padded?: boolean;
  onRefresh?: () => unknown;
  onScroll?: ScrollViewProps["onScroll"];
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The frame of every screen. */
export function Screen({
  children,
  footer,
  scroll = true,
  padded = scroll,
  onRefresh,
  onScroll,
  contentStyle,
  testID,
  ...header
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const refreshControl = usePullToRefresh(onRefresh);
  const heights = useRef({ room: Infinity, content: 0 });
  const [runsUnderFooter, setRunsUnderFooter] = useState(false);
  useScrollToTop(scroller);

  function measured(change: Partial<typeof heights.current>): void {
    const { room, content } = Object.assign(heights.current, change);
    setRunsUnderFooter(content > room + 1);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.page }]}
      testID={testID}
    >
      <View
        role="main"
        style={[styles.page, { paddingTop: insets.top, paddingBottom: header.tab ? 0 : insets.bottom }]}
      >
        <PracticeLabel />
        <ScreenHeader {...header} />
        {scroll ? (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={onScroll}
            onLayout={({ nativeEvent }) => measured({ room: nativeEvent.layout.height || Infinity })}
            onContentSizeChange={(_, height) => measured({ content: height })}
            scrollEventThrottle={32}
            contentContainerStyle={[styles.content, padded && styles.gutters, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, padded && styles.gutters, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderColor: runsUnderFooter ? palette.hairline : palette.page }]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, width: "100%", maxWidth: size.page, alignSelf: "center" },
  content: { flexGrow: 1, paddingBottom: space.hero },
  gutters: { paddingHorizontal: space.gutter },
  footer: { borderTopWidth: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
