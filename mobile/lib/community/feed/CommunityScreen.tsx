import type { Feed } from "@kotsubu/core/api/community";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chips } from "@/lib/components/Chips";
import { EmptyState } from "@/lib/components/EmptyState";
import { IconButton } from "@/lib/components/IconButton";
import { ListRow } from "@/lib/components/ListRow";
import { Screen } from "@/lib/components/Screen";
import { UnderlineTabs } from "@/lib/components/UnderlineTabs";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { Suggestions } from "../people/Suggestions";
import { PostMenuHost } from "../post/PostMenuHost";
import { StandingNotice } from "../safety/StandingNotice";
import { FeedFooter } from "./FeedFooter";
import { FeedList } from "./FeedList";
import { useFeedStrings } from "./strings";

const TABS = ["following", "latest", "questions"] as const;

export function CommunityScreen(): ReactNode {
  const t = useFeedStrings();
  const { user, signedIn } = useSession();
  const [feed, setFeed] = useState<Feed>("latest");
  const tab = feed === "unanswered" ? "questions" : feed;

  const empty = (
    <>
      <EmptyState
        icon={tab === "following" ? "users" : "message-circle"}
        title={t(`empty.${feed}`)}
        text={t(`emptyText.${feed}`)}
        action={
          tab === "following" && !signedIn
            ? { label: t("signIn"), onPress: () => router.push("/sign-in") }
            : undefined
        }
      />
      {tab === "following" && <Suggestions />}
    </>
  );
  const header = (
    <>
      <StandingNotice />
      {user?.role === "moderator" && (
        <ListRow icon="shield" title={t("moderatorQueue")} onPress={() => router.push("/moderation")} />
      )}
    </>
  );

  return (
    <Screen
      tab
      title={useCommonStrings()("tab.community")}
      scroll={false}
      headerRight={
        <>
          <IconButton icon="search" label={t("search")} onPress={() => router.push("/community/search")} />
          {user && (
            <IconButton
              icon="user"
              label={t("myProfile")}
              onPress={() => router.push(`/profile/${user.id}`)}
            />
          )}
        </>
      }
    >
      <View style={styles.gutters}>
        <UnderlineTabs<Feed>
          label={t("feeds")}
          options={TABS.map((value) => ({ value, label: t(`feed.${value}`) }))}
          value={tab}
          onChange={setFeed}
        />
        {tab === "questions" && (
          <Chips<Feed>
            wrap
            label={t("feed.questions")}
            options={[
              { value: "questions", label: t("allQuestions") },
              { value: "unanswered", label: t("feed.unanswered") },
            ]}
            value={feed}
            onChange={setFeed}
          />
        )}
      </View>
      <PostMenuHost>
        {tab === "following" && !signedIn ? (
          <ScrollView contentContainerStyle={styles.gutters}>{empty}</ScrollView>
        ) : (
          <FeedList key={feed} feed={feed} header={header} empty={empty} />
        )}
      </PostMenuHost>
      <FeedFooter writeAt={tab === "questions" ? "/compose?kind=question" : "/compose"} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: space.gutter },
});
