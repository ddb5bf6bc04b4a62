import type { PushPermission } from "@kotsubu/core/api/favourites";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { pushGateway } from "./gateway";

/** Read again on each return to the app, since it is changed in the system's settings. */
export function usePushPermission(): UseQueryResult<PushPermission> {
  return useQuery({
    queryKey: ["push permission"],
    queryFn: pushGateway.permissionState,
    staleTime: 0,
    meta: { saved: false },
  });
}
