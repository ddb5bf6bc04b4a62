import { useWindowDimensions } from "react-native";
import { size } from "@/lib/theme";
import { BROWSER_TEXT_SCALE } from "@/lib/theme/fonts";

const CRAMPED_BELOW = 260;

/** The page's width, and that width as it is to the reader's text: 320 at 200% has the room of 160. */
export function useRoom(): { pageWidth: number; textRoom: number; cramped: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const pageWidth = Math.min(width, size.page);
  const textRoom = pageWidth / (fontScale * BROWSER_TEXT_SCALE);
  return { pageWidth, textRoom, cramped: textRoom < CRAMPED_BELOW };
}
