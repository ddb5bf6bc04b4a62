import type { ReactNode } from "react";
import type { ApiError } from "@/lib/api/ApiError";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { EmptyState } from "./EmptyState";

export function LoadFailure({ error, onRetry }: { error: ApiError; onRetry: () => void }): ReactNode {
  const t = useCommonStrings();
  const errorText = useErrorText();
  const action = { label: t("retry"), onPress: onRetry };
  if (error.code === "offline")
    return <EmptyState icon="wifi-off" title={t("offline")} text={t("offlineHint")} action={action} />;
  if (error.status === 404) return <EmptyState icon="search" title={errorText(error)} />;
  return <EmptyState icon="alert-circle" title={t("loadFailed")} text={errorText(error)} action={action} />;
}
