import { getService } from "@kotsubu/core/api/service";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { useCommonStrings } from "@/lib/i18n/strings";
import { space } from "@/lib/theme";
import { Text } from "./Text";

export const PracticeLabel = memo(function PracticeLabel(): ReactNode {
  const t = useCommonStrings();
  const { data: practice } = useApi(getService, {}, { select: (service) => service.practice });
  if (!practice) return null;
  return (
    <Text variant="micro" tone="quiet" align="center" maxScale={1.3} style={styles.label}>
      {t("practice")}
    </Text>
  );
});

const styles = StyleSheet.create({
  label: { paddingTop: space.xs, paddingHorizontal: space.gutter },
});
