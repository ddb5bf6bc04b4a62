import { type ReactNode, useState } from "react";
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { haptics } from "@/lib/theme/haptics";
import { NATIVE_DRIVER, reducedMotion } from "@/lib/theme/motion";

export interface TouchProps extends Omit<PressableProps, "style" | "children"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Wide rows dim when pressed; everything else springs. */
  feedback?: "spring" | "dim";
  haptic?: boolean;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be pressed. It is a button unless given another role. */
export function Touch({
  feedback = "spring",
  haptic = true,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...rest
}: TouchProps): ReactNode {
  const [level] = useState(() => new Animated.Value(1));
  const dims = feedback === "dim" || reducedMotion.get();

  function moveTo(toValue: number): void {
    if (dims) level.setValue(toValue);
    else
      Animated.spring(level, { toValue, speed: 40, bounciness: 4, useNativeDriver: NATIVE_DRIVER }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      style={[style, dims ? { opacity: level } : { transform: [{ scale: level }] }]}
      onPressIn={(event) => {
        moveTo(dims ? 0.6 : 0.96);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        moveTo(1);
        onPressOut?.(event);
      }}
      onPress={(event) => {
        if (haptic) haptics.tick();
        onPress?.(event);
      }}
    />
  );
}
