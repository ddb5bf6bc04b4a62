import { type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, Modal, Platform, ScrollView, StyleSheet } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { Button } from "@/lib/components/Button";
import { EmptyState } from "@/lib/components/EmptyState";
import { signOutHere } from "@/lib/session/signOutHere";
import { setPreferences } from "@/lib/storage/preferences";
import { space, usePalette } from "@/lib/theme";
import { isOwner } from "./phone";
import { useLockStrings } from "./strings";

/** The way out for a phone whose own check no longer works. Coming back takes the password. */
function giveUpLock(): void {
  signOutHere();
  setPreferences({ appLock: false });
}

/** A blank page over everything, open sheets included. Once `locked`, it asks for the phone's owner. */
export function LockCover({ locked, onUnlock }: { locked: boolean; onUnlock: () => void }): ReactNode {
  const t = useLockStrings();
  const ask = (): void => void isOwner(t("prompt")).then((proved) => proved && onUnlock());
  const askAtOnce = useEffectEvent(ask);
  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    askAtOnce();
  }, [locked]);

  const page = (
    <ScrollView
      testID="lock-cover"
      style={{ backgroundColor: usePalette().page }}
      contentContainerStyle={styles.page}
    >
      {locked && (
        <EmptyState icon="lock" title={t("locked")}>
          <Button label={t("unlock")} onPress={ask} />
          <Button kind="quiet" label={t("signOut")} onPress={giveUpLock} />
        </EmptyState>
      )}
    </ScrollView>
  );
  // iOS will not present a second modal beside an open sheet.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{page}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {page}
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: space.gutter },
});
