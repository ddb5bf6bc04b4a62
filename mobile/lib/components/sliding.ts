import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface SlidingPanelProps {
  /** It rises when mounted, and falls when this turns false. */
  open: boolean;
  /** Cannot be dragged away. */
  locked?: boolean;
  onDraggedAway: () => void;
  /** The room left above it, however tall its content is. */
  topInset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
