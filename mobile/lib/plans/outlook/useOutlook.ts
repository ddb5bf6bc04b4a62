import type { Reply } from "@kotsubu/core/api/endpoint";
import { getOutlook } from "@kotsubu/core/api/plans";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/lib/api/hooks";
import { useSession } from "@/lib/session/useSession";

export type Outlook = Reply<typeof getOutlook>;

/** Idle for anyone without an account. */
export function useOutlook(): UseQueryResult<Outlook> {
  return useApi(getOutlook, {}, { enabled: useSession().holder });
}
