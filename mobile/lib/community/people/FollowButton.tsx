import { listPosts } from "@kotsubu/core/api/community";
import { follow, type ListedPerson, unfollow } from "@kotsubu/core/api/people";
import type { ReactNode } from "react";
import { queryClient, queryKeyOf, refresh } from "@/lib/api/cache";
import { useApiMutation } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useSession } from "@/lib/session/useSession";
import { useAsMember } from "../post/useAsMember";
import { usePeopleStrings } from "./strings";

/** Give it the person's ID as `key` inside a recycled row. `prominent` makes it the screen's filled button. */
export function FollowButton({
  person,
  prominent,
}: {
  person: ListedPerson;
  prominent?: boolean;
}): ReactNode {
  const t = usePeopleStrings();
  const errorText = useErrorText();
  const asMember = useAsMember();
  const { user } = useSession();
  const request = useApiMutation(person.followed ? unfollow : follow, {
    refreshes: [],
    // The Following feed starts afresh, or the newcomer's posts would wait behind the pill.
    onSuccess: () =>
      Promise.all([
        queryClient.resetQueries({ queryKey: queryKeyOf(listPosts, { query: { feed: "following" } }) }),
        refresh(),
      ]),
    onError: (error) => showToast(errorText(error)),
  });
  if (person.id === user?.id) return null;
  return (
    <Button
      compact={!prominent}
      kind={prominent && !person.followed ? "primary" : "outline"}
      icon={prominent && person.followed ? "check" : undefined}
      label={t(person.followed ? "following" : "follow")}
      busy={request.isPending}
      onPress={() => asMember(() => request.mutate({ params: { userId: person.id } }))}
    />
  );
}
