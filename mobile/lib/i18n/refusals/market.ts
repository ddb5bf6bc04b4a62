import type { MARKET_REFUSALS } from "@kotsubu/core/refusals/market";

export const MARKET_JA: Record<keyof typeof MARKET_REFUSALS, string> = {
  unknown_instrument: "コード {{code}} の銘柄は見つかりませんでした",
};
