import { listInbox } from "@kotsubu/core/api/inbox";
import { refresh } from "@/lib/api/cache";
import { useLiveEvent } from "@/lib/live/hooks";

export function useInboxUpdates(): void {
  useLiveEvent("inbox.changed", () => void refresh(listInbox));
}
