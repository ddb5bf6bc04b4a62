import type { MARKET_REFUSALS } from "@kotsubu/core/refusals/market";

export const MARKET_JA: Record<keyof typeof MARKET_REFUSALS, string> = {
  unknown_instrument: "コード {{code}} の銘柄は見つかりませんでした",
  favourites_full: "お気に入りは100件までです。先にどれかを外してください",
  threshold_invalid: "0.1〜50の範囲で、小数第1位まで入力してください",
  jump_too_far: "デモの時間はこれ以上進められません",
  file_refused: "{{line}}行目：{{cause}}",
  market_change_refused: "変更されませんでした：{{cause}}",
};
