import { type ComponentProps, memo, type ReactNode } from "react";
import { useCommonStrings } from "@/lib/i18n/strings";
import { setPreferences, usePreferences } from "@/lib/storage/preferences";
import { IconButton } from "./IconButton";

/** The eye that hides and shows the member's own amounts on every screen. */
export const AmountsSwitch = memo(function AmountsSwitch(
  look: Pick<ComponentProps<typeof IconButton>, "iconSize" | "tone">,
): ReactNode {
  const t = useCommonStrings();
  const { amountsHidden } = usePreferences();
  return (
    <IconButton
      {...look}
      icon={amountsHidden ? "eye-off" : "eye"}
      label={t(amountsHidden ? "unmaskFigures" : "maskFigures")}
      onPress={() => setPreferences({ amountsHidden: !amountsHidden })}
    />
  );
});
