import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { DragSurfaceProps } from "./drag";

/** Follows a finger sideways. A vertical drag is left to the page. */
export function DragSurface({ onDragTo, ...view }: DragSurfaceProps): ReactNode {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-10, 10])
        .onBegin(({ x }) => onDragTo(x))
        .onUpdate(({ x }) => onDragTo(x))
        .onFinalize(() => onDragTo(null)),
    [onDragTo],
  );
  return (
    <GestureDetector gesture={pan}>
      <View {...view} />
    </GestureDetector>
  );
}
