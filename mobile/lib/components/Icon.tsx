import Feather from "@expo/vector-icons/Feather";
import { type ComponentProps, memo, type ReactNode } from "react";
import { type Tone, usePalette } from "@/lib/theme";

export type IconName = ComponentProps<typeof Feather>["name"];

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
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
});
