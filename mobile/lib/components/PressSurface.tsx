import { type ReactNode, useState } from "react";
import { Animated, Pressable } from "react-native";
import { PRESSED, type PressSurfaceProps } from "./pressed";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Dims or springs while it is pressed. */
export function PressSurface({ dims, style, onPressIn, onPressOut, ...rest }: PressSurfaceProps): ReactNode {
  const [level] = useState(() => new Animated.Value(1));

  function moveTo(toValue: number): void {
    if (dims) level.setValue(toValue);
    else Animated.spring(level, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      {...rest}
      style={[style, dims ? { opacity: level } : { transform: [{ scale: level }] }]}
      onPressIn={(event) => {
        moveTo(dims ? PRESSED.opacity : PRESSED.scale);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        moveTo(1);
        onPressOut?.(event);
      }}
    />
  );
}
