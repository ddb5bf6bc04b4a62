import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useService } from "@/lib/api/useService";
import { ListRow } from "@/lib/components/ListRow";
import { Screen } from "@/lib/components/Screen";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { space } from "@/lib/theme";
import { useTermsStrings } from "./termsStrings";

const RULES = [
  ["advice", "info"],
  ["outside", "message-square"],
  ["promises", "trending-up"],
  ["respect", "heart"],
] as const;

/** What a member agrees to. */
export function HouseRules(): ReactNode {
  const t = useTermsStrings();
  return (
    <View>
      {RULES.map(([rule, icon], index) => (
        <ListRow
          key={rule}
          icon={icon}
          title={t(`${rule}.title`)}
          subtitle={t(`${rule}.text`)}
          last={index === RULES.length - 1}
        />
      ))}
    </View>
  );
}

export function TermsScreen(): ReactNode {
  const t = useTermsStrings();
  const { contact } = useService();
  return (
    <Screen title={t("title")}>
      <HouseRules />
      {(["moderation", "privacy", "help"] as const).map((topic) => (
        <Section key={topic} title={t(`${topic}.title`)}>
          <Text tone="second">{t(`${topic}.text`)}</Text>
        </Section>
      ))}
      <Section title={t("contact")}>
        <Text tone="second">{t(contact ? "contactText" : "noContact")}</Text>
        {contact && (
          <Text selectable variant="label" style={styles.contact}>
            {contact}
          </Text>
        )}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  contact: { marginTop: space.sm },
});
