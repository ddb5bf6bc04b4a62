import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { SheetPanel } from "./SheetPanel";

export interface SheetProps {
  open: boolean;
  /** The user asked to close it: set `open` to false. */
  onClose: () => void;
  /** It has left the screen. Navigate, or open another sheet, from here. */
  onClosed?: () => void;
  title: string;
  /** Cannot be dismissed, as while an order is being sent. */
  locked?: boolean;
  children?: ReactNode;
}

/** The one bottom sheet. The modal around it gives the dialog role, a focus trap, Escape and Android's back. */
export function Sheet({ onClosed, ...panel }: SheetProps): ReactNode {
  const [shown, setShown] = useState(panel.open);
  if (panel.open && !shown) setShown(true);

  const wasShown = useRef(shown);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasShown.current && !shown) reportClosed();
    wasShown.current = shown;
  }, [shown]);

  if (!shown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={() => !panel.locked && panel.onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SheetPanel {...panel} onGone={() => setShown(false)} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
