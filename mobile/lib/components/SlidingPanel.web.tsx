import { type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useStore } from "@/lib/storage/store";
import { durationMs } from "@/lib/theme";
import { reducedMotion } from "@/lib/theme/motion";
import type { SlidingPanelProps } from "./sliding";

const DRAG_STARTS_AT = 10;
const DRAGGED_AWAY_AT = 80;
const BELOW_SCREEN = "translateY(100%)";

/** The browser runs the slide itself, so it stays smooth and never holds up a press on the sheet. */
export function SlidingPanel({
  open,
  locked,
  onDraggedAway,
  topInset,
  style,
  children,
}: SlidingPanelProps): ReactNode {
  const still = useStore(reducedMotion);
  const scrolledBy = useRef(0);
  const touched = useRef({ pageX: 0, pageY: 0, atTop: true });
  const [draggedBy, setDraggedBy] = useState<number>();
  const dragging = draggedBy !== undefined;

  const dropOf = ({ nativeEvent }: GestureResponderEvent): number =>
    nativeEvent.pageY - touched.current.pageY - DRAG_STARTS_AT;

  function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    touched.current = { pageX, pageY, atTop: scrolledBy.current <= 0 };
    return false;
  }

  function isDrag(event: GestureResponderEvent): boolean {
    const sideways = Math.abs(event.nativeEvent.pageX - touched.current.pageX);
    return !locked && touched.current.atTop && dropOf(event) > sideways;
  }

  return (
    <View style={[styles.room, { paddingTop: topInset }]}>
      <View
        onStartShouldSetResponderCapture={noteTouch}
        onMoveShouldSetResponderCapture={isDrag}
        onResponderTerminationRequest={() => false}
        onResponderMove={(event) => setDraggedBy(Math.max(0, dropOf(event)))}
        onResponderEnd={() => setDraggedBy(undefined)}
        onResponderTerminate={() => setDraggedBy(undefined)}
        onResponderRelease={(event) => dropOf(event) > DRAGGED_AWAY_AT && onDraggedAway()}
        style={[
          style,
          styles.panel,
          !still && styles.slides,
          !open && styles.fallen,
          dragging && [styles.held, { transform: [{ translateY: draggedBy }] }],
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => (scrolledBy.current = nativeEvent.contentOffset.y)}
          style={styles.scroller}
        >
          {children}
        </ScrollView>
        {/* A drag that began on a button must not end by clicking it. */}
        {dragging && <View style={StyleSheet.absoluteFill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: "absolute", inset: 0, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1 },
  slides: {
    animationKeyframes: [{ from: { transform: BELOW_SCREEN } }],
    animationDuration: `${durationMs.sheet}ms`,
    animationTimingFunction: "cubic-bezier(0.2, 0.9, 0.3, 1)",
    transitionProperty: "transform",
    transitionDuration: `${durationMs.sheetFall}ms`,
  } as ViewStyle,
  fallen: { transform: BELOW_SCREEN },
  held: { transitionProperty: "none", userSelect: "none" } as ViewStyle,
  scroller: { overscrollBehavior: "none" } as ViewStyle,
});
