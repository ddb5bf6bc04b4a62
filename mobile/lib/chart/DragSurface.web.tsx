import type { PointerEvent, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { DragSurfaceProps } from "./drag";

/** The browser keeps a vertical drag for scrolling, and takes the pointer back when one begins. */
export function DragSurface({ onDragTo, style, ...view }: DragSurfaceProps): ReactNode {
  function onPointerMove({ currentTarget, pointerId, clientX }: PointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId))
      onDragTo(clientX - currentTarget.getBoundingClientRect().left);
  }

  function onPointerDown(event: PointerEvent): void {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    onPointerMove(event);
  }

  const release = (): void => onDragTo(null);
  // React Native's types describe the phone's pointer events, not the browser's.
  const events: object = { onPointerDown, onPointerMove, onPointerUp: release, onPointerCancel: release };
  return <View {...view} {...events} style={[style, styles.surface]} />;
}

const styles = StyleSheet.create({
  surface: { touchAction: "pan-y", userSelect: "none" } as ViewStyle,
});
