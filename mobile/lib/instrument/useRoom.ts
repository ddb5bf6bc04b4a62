import { useWindowDimensions } from "react-native";
import { size } from "@/lib/theme";
import { BROWSER_TEXT_SCALE } from "@/lib/theme/fonts";

/** The page's width, and that width as it is to the reader's text: 320 at 200% has the room of 160. */
export function useRoom(): { pageWidth: number; textRoom: number } {
  const { width, fontScale } = useWindowDimensions();
  const pageWidth = Math.min(width, size.page);
  return { pageWidth, textRoom: pageWidth / (fontScale * BROWSER_TEXT_SCALE) };
}
