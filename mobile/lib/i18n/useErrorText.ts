import { Refusal, type RefusalCode, REFUSALS } from "@kotsubu/core/refusal";
import { useCallback } from "react";
import { ApiError } from "@/lib/api/ApiError";
import { defineStrings } from "./defineStrings";
import { ACCOUNT_JA } from "./refusals/accounts";
import { COMMON_JA } from "./refusals/common";
import { COMMUNITY_JA } from "./refusals/community";
import { MARKET_JA } from "./refusals/market";
import { MONEY_JA } from "./refusals/money";

const ENGLISH = {
  ...(Object.fromEntries(Object.entries(REFUSALS).map(([code, [, sentence]]) => [code, sentence])) as Record<
    RefusalCode,
    string
  >),
  offline: "You are offline",
  timeout: "The server took too long to answer; please try again",
  unexpected: "Something went wrong; please try again",
};

const useRefusalStrings = defineStrings({
  en: ENGLISH,
  ja: {
    ...COMMON_JA,
    ...ACCOUNT_JA,
    ...MARKET_JA,
    ...MONEY_JA,
    ...COMMUNITY_JA,
    offline: "オフラインです",
    timeout: "応答がありませんでした。もう一度お試しください",
    unexpected: "問題が起きました。もう一度お試しください",
  },
});

function isKnown(code: string): code is keyof typeof ENGLISH {
  return Object.hasOwn(ENGLISH, code);
}

/** Words for a failed call, a `Refusal` from core, or a bare refusal code. Any other string is shown as it is. */
export function useErrorText(): (error: unknown) => string {
  const t = useRefusalStrings();
  return useCallback(
    (error) => {
      if (typeof error === "string") return isKnown(error) ? t(error) : error;
      if (!(error instanceof ApiError || error instanceof Refusal)) return t("unexpected");
      // A newer server may know codes that this app does not.
      return isKnown(error.code) ? t(error.code, error.values) : error.message;
    },
    [t],
  );
}
