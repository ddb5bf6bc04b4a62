import { type ReactNode, useMemo } from "react";
import type { ViewProps } from "react-native";
import { haptics } from "@/lib/theme/haptics";
import type { DragSurfaceProps } from "./drag";
import { DragSurface } from "./DragSurface";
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

function followAlong(xs: readonly number[], onScrub: ScrubberProps["onScrub"]): DragSurfaceProps["onDragTo"] {
  let touched: number | null = null;
  let tickedAt = 0;
  return (x) => {
    const index = x === null ? null : nearestIndex(xs, x);
    if (index !== null && index === touched) return;
    touched = index;
    onScrub(index);
    if (index === null || Date.now() - tickedAt < MIN_TICK_GAP_MS) return;
    tickedAt = Date.now();
    haptics.tick();
  };
}

/** Picks a point of the chart by finger, keyboard or screen reader. */
export function Scrubber({ xs, index, onScrub, label, valueText, ...view }: ScrubberProps): ReactNode {
  const follow = useMemo(() => followAlong(xs, onScrub), [xs, onScrub]);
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
    <DragSurface
      {...view}
      onDragTo={follow}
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
  );
}
