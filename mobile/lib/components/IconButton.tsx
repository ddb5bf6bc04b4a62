import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, size, type Tone, usePalette } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Touch, type TouchProps } from "./Touch";

interface IconButtonProps extends TouchProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  iconSize?: number;
  /** Sits on a grey disc. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  iconSize = 22,
  filled,
  style,
  children,
  ...rest
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touch
      aria-label={label}
      {...rest}
      style={[styles.target, filled && { backgroundColor: palette.fill }, style]}
    >
      <Icon name={icon} size={iconSize} tone={rest.disabled ? "quiet" : tone} />
      {children}
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
