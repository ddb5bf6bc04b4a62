import { type Application, getApplicationStatus } from "@kotsubu/core/api/application";
import { useApi } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { useSession } from "@/lib/session/useSession";

export function isAwaitingDecision(application: Application | null | undefined): boolean {
  return application?.status === "submitted" || application?.status === "under_review";
}

/** The member's application while it is still news: until they have an account that they can trade in. */
export function useCurrentApplication(): Application | null {
  const { today } = useService();
  const { user, link } = useSession();
  const { data } = useApi(
    getApplicationStatus,
    {},
    { enabled: user !== undefined && (!link || today < link.tradesFrom) },
  );
  const application = data?.application;
  if (!application) return null;
  if (application.status === "approved") return link && today < link.tradesFrom ? application : null;
  return link ? null : application;
}
