import { memo, type ReactNode } from "react";
import { useOnline } from "@/lib/api/online";
import { Button, type ButtonProps } from "@/lib/components/Button";
import { Text } from "@/lib/components/Text";
import { useErrorText } from "@/lib/i18n/useErrorText";

interface EntryButtonProps extends Pick<ButtonProps, "label" | "onPress" | "busy"> {
  /** Why it is off: a refusal's code, or plain words. */
  obstacle: string | null;
  whatNext: string;
}

/** The button under a keypad. There is always a line over it, so that the keys never move. */
export const EntryButton = memo(function EntryButton({
  obstacle,
  whatNext,
  ...button
}: EntryButtonProps): ReactNode {
  const errorText = useErrorText();
  const ready = useOnline() && !obstacle;
  return (
    <>
      {ready && (
        <Text variant="caption" tone="quiet" align="center" maxScale={1.4}>
          {whatNext}
        </Text>
      )}
      <Button {...button} needsServer disabledReason={obstacle ? errorText(obstacle) : undefined} />
    </>
  );
});
