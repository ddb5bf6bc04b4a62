import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps, ReactNode } from "react";

export interface GlyphProps {
  name: ComponentProps<typeof Feather>["name"];
  size: number;
  color: string;
}

export function Glyph(glyph: GlyphProps): ReactNode {
  const { size } = glyph;
  return <Feather aria-hidden {...glyph} style={{ width: size, height: size, lineHeight: size }} />;
}
