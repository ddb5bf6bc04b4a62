import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { durationMs } from "@/lib/theme";
import type { SlidingPanelProps } from "./sliding";

const RISE = { duration: durationMs.sheet };
const FALL = { duration: durationMs.sheetFall };

/** Slides up from the foot of its parent, as tall as its content, and can be dragged back down. */
export function SlidingPanel({
  open,
  locked,
  onDraggedAway,
  children,
  ...frame
}: SlidingPanelProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);

  useEffect(() => {
    if (open) return;
    const panel = sheet.current;
    panel?.close(FALL);
    return () => panel?.expand();
  }, [open]);

  return (
    <BottomSheet
      {...frame}
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose={!locked}
      // Room to overdrag would hang below the screen, where a focused field could scroll it into view.
      overDragResistanceFactor={0}
      enableOverDrag={false}
      animationConfigs={RISE}
      handleComponent={null}
      backgroundComponent={null}
      onClose={() => open && onDraggedAway()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}
