import { memo, type ReactNode } from "react";
import { type Tone, usePalette } from "@/lib/theme";
import { Glyph, type GlyphProps } from "./Glyph";

export type IconName = GlyphProps["name"];

/** Always decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = "main",
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <Glyph name={name} size={size} color={usePalette()[tone]} />;
});
