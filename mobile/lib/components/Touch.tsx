import type { ReactNode } from "react";
import { haptics } from "@/lib/theme/haptics";
import { reducedMotion } from "@/lib/theme/motion";
import type { PressSurfaceProps } from "./pressed";
import { PressSurface } from "./PressSurface";

export interface TouchProps extends Omit<PressSurfaceProps, "dims"> {
  /** Wide rows dim when pressed; everything else springs. */
  feedback?: "spring" | "dim";
  haptic?: boolean;
}

/** Anything that can be pressed. It is a button unless given another role. */
export function Touch({ feedback = "spring", haptic = true, onPress, ...rest }: TouchProps): ReactNode {
  return (
    <PressSurface
      role="button"
      {...rest}
      dims={feedback === "dim" || reducedMotion.get()}
      onPress={(event) => {
        if (haptic) haptics.tick();
        onPress?.(event);
      }}
    />
  );
}
