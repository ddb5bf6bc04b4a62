import { type BrokerLink, getMembership, type User } from "@kotsubu/core/api/auth";
import { useApi } from "@/lib/api/hooks";
import { useStore } from "@/lib/storage/store";
import { sessionToken } from "./token";

interface Session {
  signedIn: boolean;
  /** Undefined for a visitor, and until the member has loaded. */
  user: User | undefined;
  link: BrokerLink | null;
  /** Has an account to look at, even if its link has expired. */
  holder: boolean;
  /** Has an active link. */
  trader: boolean;
}

export function useSession(): Session {
  const signedIn = useStore(sessionToken) !== null;
  const { data } = useApi(getMembership, {});
  const link = data?.link ?? null;
  const trader = link?.status === "active";
  return { signedIn, user: data?.user, link, trader, holder: trader || link?.status === "expired" };
}
