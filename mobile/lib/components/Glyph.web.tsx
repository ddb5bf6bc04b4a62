import CODE_POINTS from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { declared } from "@/lib/theme/declared";
import { ICON_FONT } from "@/lib/theme/fonts.web";
import type { GlyphProps } from "./Glyph";

/** The library's own component searches the page's styles for its font at every mount, and draws twice. */
export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  const style = declared(`glyph ${size} ${color}`, () => ({
    width: size,
    height: size,
    lineHeight: size,
    fontSize: size,
    fontFamily: ICON_FONT,
    color,
    userSelect: "none",
  }));
  return (
    <Text aria-hidden style={style}>
      {String.fromCodePoint(CODE_POINTS[name])}
    </Text>
  );
}
