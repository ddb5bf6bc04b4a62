import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/Button";
import { Card } from "@/lib/components/Card";
import { ListRow } from "@/lib/components/ListRow";
import { Screen } from "@/lib/components/Screen";
import { Text } from "@/lib/components/Text";
import { AccountButtons } from "@/lib/session/AccountButtons";
import { useSessionStrings } from "@/lib/session/strings";
import { radius, space, usePalette } from "@/lib/theme";
import { useWelcomeStrings } from "./strings";
import { Wordmark } from "./Wordmark";

const VALUES = [
  ["plans", "repeat"],
  ["shares", "pie-chart"],
  ["community", "message-circle"],
] as const;

export function WelcomeScreen(): ReactNode {
  const t = useWelcomeStrings();
  const tSession = useSessionStrings();
  const palette = usePalette();
  return (
    <Screen
      back="none"
      headerContent={<Wordmark />}
      headerRight={
        <Button
          kind="outline"
          compact
          label={tSession("signIn")}
          onPress={() => router.push("/sign-in")}
          style={styles.signIn}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          <AccountButtons />
          <Button
            kind="quiet"
            compact
            label={t("lookAround")}
            onPress={() => router.dismissTo("/discover")}
          />
        </>
      }
    >
      <View style={styles.pitch}>
        <View accessible role="heading" aria-level={1} style={styles.headline}>
          <Text variant="display">{t("headlineBefore")}</Text>
          <View style={[styles.accent, { backgroundColor: palette.action }]}>
            <Text variant="display" tone="onAction">
              {t("headlineAccent")}
            </Text>
          </View>
          <Text variant="display">{t("headlineAfter")}</Text>
        </View>
        <View style={styles.stack}>
          {VALUES.map(([value, icon]) => (
            <Card key={value} rows>
              <ListRow icon={icon} title={t(`${value}.title`)} subtitle={t(`${value}.text`)} last />
            </Card>
          ))}
        </View>
      </View>
      <Text variant="caption" tone="quiet" align="center">
        {t("risk")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signIn: { marginRight: space.md },
  content: { paddingBottom: 0 },
  pitch: { flexGrow: 1, justifyContent: "center", gap: space.hero, paddingVertical: space.hero },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm + 2,
    rowGap: space.xs,
    maxWidth: 300,
  },
  accent: { paddingHorizontal: space.sm, borderRadius: radius.md, borderCurve: "continuous" },
  stack: { gap: space.sm },
});
