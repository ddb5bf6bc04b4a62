import {
  listBlocked,
  listFollowers,
  listFollowing,
  listMuted,
  unblock,
  unmute,
} from "@kotsubu/core/api/people";
import { type ReactNode, useState } from "react";
import { useApiMutation, usePagedApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { EmptyState } from "@/lib/components/EmptyState";
import { PagedList } from "@/lib/components/PagedList";
import { Screen } from "@/lib/components/Screen";
import { showToast } from "@/lib/components/Toast";
import { UnderlineTabs } from "@/lib/components/UnderlineTabs";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useSafetyStrings } from "../safety/strings";
import { PersonRow } from "./PersonRow";
import { usePeopleStrings } from "./strings";

export function FollowsScreen({
  userId,
  list,
}: {
  userId: string;
  list: "followers" | "following";
}): ReactNode {
  const t = usePeopleStrings();
  const people = usePagedApi(list === "followers" ? listFollowers : listFollowing, {
    params: { id: userId },
  });
  return (
    <Screen title={t(list)} scroll={false}>
      <PagedList
        query={people}
        keyOf={({ id }) => id}
        renderItem={(person) => <PersonRow person={person} />}
        empty={<EmptyState icon="users" title={t(`none.${list}`)} />}
      />
    </Screen>
  );
}

const BARRED_LISTS = ["blocked", "muted"] as const;
type BarredList = (typeof BARRED_LISTS)[number];

export function BarredScreen(): ReactNode {
  const t = usePeopleStrings();
  const [list, setList] = useState<BarredList>("blocked");
  const people = usePagedApi(list === "blocked" ? listBlocked : listMuted, {});
  return (
    <Screen title={t("barredTitle")} scroll={false}>
      <PagedList
        query={people}
        keyOf={({ id }) => id}
        header={
          <UnderlineTabs
            label={t("barredTitle")}
            options={BARRED_LISTS.map((value) => ({ value, label: t(value) }))}
            value={list}
            onChange={setList}
          />
        }
        renderItem={(person) => (
          <PersonRow
            person={person}
            closed={list === "blocked"}
            action={<LiftButton list={list} userId={person.id} />}
          />
        )}
        empty={
          <EmptyState
            icon={list === "blocked" ? "slash" : "volume-x"}
            title={t(`none.${list}`)}
            text={t("barredHint")}
          />
        }
      />
    </Screen>
  );
}

function LiftButton({ list, userId }: { list: BarredList; userId: string }): ReactNode {
  const t = useSafetyStrings();
  const errorText = useErrorText();
  const request = useApiMutation(list === "blocked" ? unblock : unmute, {
    onError: (error) => showToast(errorText(error)),
  });
  return (
    <Button
      compact
      kind="outline"
      label={t(list === "blocked" ? "unblock" : "unmute")}
      busy={request.isPending}
      onPress={() => request.mutate({ params: { userId } })}
    />
  );
}
