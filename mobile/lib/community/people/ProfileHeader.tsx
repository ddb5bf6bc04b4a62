import type { Profile } from "@kotsubu/core/api/people";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { useDates } from "@/lib/i18n/dates";
import { numberText } from "@/lib/i18n/numbers";
import { useSession } from "@/lib/session/useSession";
import { ProfileSheet } from "@/lib/settings/ProfileSheet";
import { size, space } from "@/lib/theme";
import { StandingNotice } from "../safety/StandingNotice";
import { FollowButton } from "./FollowButton";
import { PersonMark, PersonName } from "./Person";
import { usePeopleStrings } from "./strings";

const FOLLOW_LISTS = [
  ["followers", "followerCount"],
  ["following", "followingCount"],
] as const;

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const t = usePeopleStrings();
  const dates = useDates();
  const { user } = useSession();
  const [editing, setEditing] = useState(false);
  const countOf = (field: "followerCount" | "followingCount" | "postCount"): string =>
    t(field, { count: profile[field], number: numberText(profile[field]) });
  return (
    <View style={styles.header}>
      <View style={styles.who}>
        <PersonMark person={profile} size={64} />
        <View style={styles.words}>
          <PersonName person={profile} variant="headline" />
          <Text variant="caption" tone="quiet">
            {`${t("joined", { month: dates.month(profile.createdAt) })} · ${countOf("postCount")}`}
          </Text>
        </View>
      </View>
      {profile.bio && (
        <Text tone="second" style={styles.bio}>
          {profile.bio}
        </Text>
      )}
      <View style={styles.counts}>
        {FOLLOW_LISTS.map(([list, field]) => (
          <Touch
            key={list}
            role="link"
            onPress={() => router.push(`/community/follows?userId=${profile.id}&list=${list}`)}
            style={styles.count}
          >
            <Text variant="label">{countOf(field)}</Text>
          </Touch>
        ))}
      </View>
      {user?.id === profile.id ? (
        <>
          <Button kind="outline" label={t("editProfile")} onPress={() => setEditing(true)} />
          <ProfileSheet user={user} open={editing} onClose={() => setEditing(false)} />
          <StandingNotice />
        </>
      ) : (
        <FollowButton prominent person={profile} />
      )}
      {profile.muted && <Banner icon="volume-x" text={t("youMuted")} style={styles.bio} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm, gap: space.xs },
  who: { flexDirection: "row", alignItems: "center", gap: space.lg },
  words: { flex: 1, gap: 2 },
  bio: { marginTop: space.sm, overflow: "hidden" },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.hero },
  count: { minHeight: size.target, maxWidth: "100%", justifyContent: "center" },
});
