import type { ReactNode } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";
import { useOnline } from "@/lib/api/online";
import { useService } from "@/lib/api/useService";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { Icon } from "@/lib/components/Icon";
import { Text } from "@/lib/components/Text";
import { radius, space, usePalette } from "@/lib/theme";
import { useApplyStrings } from "./strings";
import { useIdPhoto } from "./useIdPhoto";

export function PhotoStep({ hasPhoto }: { hasPhoto: boolean }): ReactNode {
  const t = useApplyStrings();
  const palette = usePalette();
  const { practice } = useService();
  const { uri, checking, problem, pick } = useIdPhoto();
  const disabled = !useOnline() || checking;
  return (
    <>
      {problem ? (
        <Banner kind="warning" text={problem} />
      ) : (
        practice && !hasPhoto && <Banner text={t("practicePhoto")} />
      )}
      <View style={[styles.frame, !hasPhoto && styles.empty, { borderColor: palette.edge }]}>
        {checking ? (
          <ActivityIndicator aria-hidden color={palette.quiet} />
        ) : uri ? (
          <Image
            source={{ uri }}
            accessibilityLabel={t("step.photo")}
            resizeMode="contain"
            style={styles.photo}
          />
        ) : (
          <Icon
            name={hasPhoto ? "check-circle" : "credit-card"}
            size={40}
            tone={hasPhoto ? "accent" : "quiet"}
          />
        )}
        <Text variant="label" tone={hasPhoto ? "accent" : "second"} align="center" aria-live="polite">
          {t(checking ? "checkingPhoto" : hasPhoto ? "photoSaved" : "photoTips")}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          kind="outline"
          icon="camera"
          label={t("takePhoto")}
          disabled={disabled}
          onPress={() => void pick("camera")}
        />
        <Button
          kind="outline"
          icon="image"
          label={t("choosePhoto")}
          disabled={disabled}
          onPress={() => void pick("library")}
        />
      </View>
      <Text variant="caption" tone="quiet">
        {t("photoPrivate")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 180,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  empty: { borderStyle: "dashed" },
  photo: { width: "100%", height: 150 },
  buttons: { gap: space.sm },
});
