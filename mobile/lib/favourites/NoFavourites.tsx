import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/lib/components/EmptyState";
import { useFavouriteStrings } from "./strings";

export function NoFavourites(): ReactNode {
  const t = useFavouriteStrings();
  return (
    <EmptyState
      icon="star"
      title={t("empty")}
      text={t("emptyText")}
      action={{ label: t("discover"), onPress: showShares }}
    />
  );
}

function showShares(): void {
  // Going back to the tabs, where there is a way back, keeps a second copy of them off the stack.
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/discover?tab=shares");
}
