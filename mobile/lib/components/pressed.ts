import type { ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";

export const PRESSED = { opacity: 0.6, scale: 0.96 };

/** The web waits 50 ms before it shows a press, which a phone does not, and so draws it just as the finger lifts. */
export const SHOWN_AT_ONCE: object = { delayPressIn: 0 };

export interface PressSurfaceProps extends Omit<PressableProps, "style" | "children"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  dims: boolean;
}
