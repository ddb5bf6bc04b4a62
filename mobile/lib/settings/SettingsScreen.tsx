import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useService } from "@/lib/api/useService";
import { ListRow } from "@/lib/components/ListRow";
import { Screen } from "@/lib/components/Screen";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { useSessionStrings } from "@/lib/session/strings";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { DisplaySection } from "./DisplaySection";
import { LinkSection } from "./LinkSection";
import { ProfileRow } from "./ProfileRow";
import { SecuritySection } from "./SecuritySection";
import { useSettingsStrings } from "./strings";

export function SettingsScreen(): ReactNode {
  const t = useSettingsStrings();
  const tSession = useSessionStrings();
  const { signedIn, user, link } = useSession();
  const { contact } = useService();
  return (
    <Screen title={t("title")}>
      {!signedIn && (
        <ListRow icon="log-in" title={tSession("signIn")} onPress={() => router.push("/sign-in")} />
      )}
      {user && (
        <>
          <ProfileRow user={user} />
          <ListRow icon="user" title={t("myProfile")} onPress={() => router.push(`/profile/${user.id}`)} />
        </>
      )}
      <DisplaySection />
      {user && (
        <>
          <LinkSection link={link} />
          <Section title={t("more")}>
            <ListRow icon="bell" title={t("alerts")} onPress={() => router.push("/alerts")} />
            <ListRow icon="slash" title={t("blocked")} onPress={() => router.push("/community/blocked")} />
            <ListRow icon="file-text" title={t("terms")} onPress={() => router.push("/community/terms")} />
            {user.role === "moderator" && (
              <ListRow icon="shield" title={t("moderation")} onPress={() => router.push("/moderation")} />
            )}
          </Section>
        </>
      )}
      {signedIn && <SecuritySection />}
      <Text variant="caption" tone="quiet" align="center" selectable style={styles.about}>
        {`Kotsubu ${Constants.expoConfig?.version}`}
        {contact && `\n${t("contact", { contact })}`}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { marginTop: space.section },
});
