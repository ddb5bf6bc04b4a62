import { type ReactNode, useMemo } from "react";
import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { haptics } from "@/lib/theme/haptics";
import { nearestIndex } from "./geometry";

interface ScrubberProps extends Pick<ViewProps, "children" | "style"> {
  xs: readonly number[];
  index: number | null;
  onScrub: (index: number | null) => void;
  label: string;
  valueText: string;
}

const MIN_TICK_GAP_MS = 55;
// A page key, or a screen reader's swipe, crosses any history in this many steps.
const STRIDES = 24;

function panAlong(xs: readonly number[], onScrub: ScrubberProps["onScrub"]): PanGesture {
  let touched: number | null = null;
  let tickedAt = 0;

  function follow({ x }: { x: number }): void {
    const index = nearestIndex(xs, x);
    if (index === touched) return;
    touched = index;
    onScrub(index);
    if (Date.now() - tickedAt < MIN_TICK_GAP_MS) return;
    tickedAt = Date.now();
    haptics.tick();
  }

  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onBegin(follow)
    .onUpdate(follow)
    .onFinalize(() => {
      touched = null;
      onScrub(null);
    });
}

/** Picks a point of the chart by finger, keyboard or screen reader. A vertical drag is left to the page. */
export function Scrubber({ xs, index, onScrub, label, valueText, ...view }: ScrubberProps): ReactNode {
  const pan = useMemo(() => panAlong(xs, onScrub), [xs, onScrub]);
  const lastIndex = xs.length - 1;
  const stride = Math.ceil(xs.length / STRIDES);
  const move = (steps: number): void =>
    onScrub(Math.min(lastIndex, Math.max(0, (index ?? lastIndex) + steps)));

  function onKeyDown(event: { key: string; preventDefault: () => void }): void {
    const steps = {
      ArrowLeft: -1,
      ArrowRight: 1,
      PageDown: -stride,
      PageUp: stride,
      Home: -xs.length,
      End: xs.length,
    }[event.key];
    if (event.key === "Escape") onScrub(null);
    if (steps === undefined) return;
    event.preventDefault();
    move(steps);
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        {...view}
        // React Native's types leave out the web's key events.
        {...{ onKeyDown }}
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index ?? lastIndex}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          move(nativeEvent.actionName === "increment" ? stride : -stride)
        }
        onBlur={() => onScrub(null)}
      />
    </GestureDetector>
  );
}
