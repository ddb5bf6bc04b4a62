import { listInbox, markInboxRead } from "@kotsubu/core/api/inbox";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useApiMutation, usePagedApi } from "@/lib/api/hooks";
import { useOnline } from "@/lib/api/online";
import { EmptyState } from "@/lib/components/EmptyState";
import { PagedList } from "@/lib/components/PagedList";
import { Screen } from "@/lib/components/Screen";
import { Gate } from "@/lib/session/Gate";
import { NoticeRow } from "./NoticeRow";
import { useInboxStrings } from "./strings";
import { useInboxUpdates } from "./useInboxUpdates";

export function InboxScreen(): ReactNode {
  const title = useInboxStrings()("title");
  return (
    <Gate need="member" screen={{ title }}>
      <Screen title={title} scroll={false}>
        <Notices />
      </Screen>
    </Gate>
  );
}

function Notices(): ReactNode {
  const t = useInboxStrings();
  const inbox = usePagedApi(listInbox, { query: {} });
  useInboxUpdates();
  const unread = inbox.data?.filter(({ read }) => !read) ?? [];

  // Showing a notice reads it, but it stays marked as new until the member leaves.
  const [newFromId, setNewFromId] = useState(Infinity);
  const oldestUnreadId = unread.at(-1)?.id ?? Infinity;
  if (oldestUnreadId < newFromId) setNewFromId(oldestUnreadId);

  const { mutate: markRead } = useApiMutation(markInboxRead, { refreshes: [listInbox] });
  const upToId = unread[0]?.id;
  const focused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (focused && online && upToId !== undefined) markRead({ body: { upToId } });
  }, [focused, online, upToId, markRead]);

  return (
    <PagedList
      query={inbox}
      extraData={newFromId}
      keyOf={({ id }) => String(id)}
      renderItem={(item) => <NoticeRow item={item} isNew={item.id >= newFromId} />}
      empty={<EmptyState icon="bell" title={t("emptyTitle")} text={t("emptyText")} />}
    />
  );
}
