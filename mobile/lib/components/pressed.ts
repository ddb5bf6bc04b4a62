import type { ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";

export const PRESSED = { opacity: 0.6, scale: 0.96 };

export interface PressSurfaceProps extends Omit<PressableProps, "style" | "children"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  dims: boolean;
}
