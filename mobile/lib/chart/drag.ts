import type { ViewProps } from "react-native";

export interface DragSurfaceProps extends ViewProps {
  /** The finger's distance from the left edge, or null once it has lifted or begun to scroll the page. */
  onDragTo: (x: number | null) => void;
}
