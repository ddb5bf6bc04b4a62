import { getProfile, listMemberPosts, type Profile } from "@kotsubu/core/api/people";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { refresh } from "@/lib/api/cache";
import { useApi, usePagedApi } from "@/lib/api/hooks";
import { EmptyState } from "@/lib/components/EmptyState";
import { goBack } from "@/lib/components/goBack";
import { IconButton } from "@/lib/components/IconButton";
import { Loaded } from "@/lib/components/Loaded";
import { PagedList } from "@/lib/components/PagedList";
import { Screen } from "@/lib/components/Screen";
import { UnderlineTabs } from "@/lib/components/UnderlineTabs";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { FeedFooter } from "../feed/FeedFooter";
import { FEED_PAGE_SIZE } from "../feed/useLiveFeed";
import { PostMenuHost } from "../post/PostMenuHost";
import { POST_ROWS } from "../post/PostRow";
import { useAsMember } from "../post/useAsMember";
import { MenuSheet } from "../safety/MenuSheet";
import { SafetyMenu } from "../safety/SafetyMenu";
import { useTermsStrings } from "../safety/termsStrings";
import { ProfileHeader } from "./ProfileHeader";
import { usePeopleStrings } from "./strings";

export function ProfileScreen({ id }: { id: string }): ReactNode {
  const t = usePeopleStrings();
  const terms = useTermsStrings();
  const asMember = useAsMember();
  const isMine = useSession().user?.id === id;
  const profile = useApi(getProfile, { params: { id } }, { staleTime: 0 });
  const isGone = profile.error?.status === 404 || profile.error?.status === 400;
  const shown = isGone ? undefined : profile.data;
  const [menuOpen, setMenuOpen] = useState(false);
  const menu = { open: menuOpen, onClose: () => setMenuOpen(false) };
  return (
    <Screen
      title={t("profile")}
      scroll={false}
      headerRight={
        shown && (
          <IconButton
            icon="more-horizontal"
            label={t("options")}
            onPress={() => asMember(() => setMenuOpen(true))}
          />
        )
      }
    >
      <PostMenuHost onRemoved={() => !isMine && goBack()}>
        {shown ? (
          <MemberPosts profile={shown} isMine={isMine} />
        ) : (
          <View style={styles.gutters}>
            {isGone ? (
              <EmptyState icon="user-x" title={t("gone")} />
            ) : (
              <Loaded query={profile}>{() => null}</Loaded>
            )}
          </View>
        )}
      </PostMenuHost>
      {isMine ? (
        <MenuSheet
          {...menu}
          title={t("options")}
          items={[
            { icon: "slash", title: t("barredTitle"), act: () => router.push("/community/blocked") },
            { icon: "book-open", title: terms("title"), act: () => router.push("/community/terms") },
          ]}
        />
      ) : (
        profile.data && <SafetyMenu {...menu} person={profile.data} onRemoved={goBack} />
      )}
    </Screen>
  );
}

const LISTS = ["posts", "memos"] as const;

function MemberPosts({ profile, isMine }: { profile: Profile; isMine: boolean }): ReactNode {
  const t = usePeopleStrings();
  const [list, setList] = useState<(typeof LISTS)[number]>("posts");
  const posts = usePagedApi(listMemberPosts, {
    params: { id: profile.id },
    query: { kind: list === "memos" ? "memo" : undefined, limit: FEED_PAGE_SIZE },
  });
  return (
    <>
      <PagedList
        {...POST_ROWS}
        query={posts}
        onRefresh={() => refresh(getProfile, listMemberPosts)}
        header={
          <>
            <ProfileHeader profile={profile} />
            <UnderlineTabs
              label={t("posts")}
              options={LISTS.map((value) => ({ value, label: t(value) }))}
              value={list}
              onChange={setList}
            />
          </>
        }
        empty={
          <EmptyState
            icon="message-circle"
            title={t("noPosts")}
            text={isMine ? t("noPostsText") : undefined}
          />
        }
      />
      <FeedFooter writeAt={isMine ? `/compose?kind=${list === "memos" ? "memo" : "opinion"}` : undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: space.gutter },
});
