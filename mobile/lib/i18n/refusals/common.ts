import type { COMMON_REFUSALS } from "@kotsubu/core/refusals/common";

export const COMMON_JA: Record<keyof typeof COMMON_REFUSALS, string> = {
  malformed: "入力内容を確認してください（{{detail}}）",
  signed_out: "ログインしてください",
  forbidden: "この操作を行う権限がありません",
  not_found: "見つかりませんでした",
  request_reused: "この受付番号は別の手続きで使われています",
  too_large: "送信する内容が大きすぎます",
  too_many_requests: "操作が続いています。少し待ってからお試しください",
  server_fault: "サーバーで問題が起きました。もう一度お試しください",
  unavailable: "ただいまご利用いただけません。もう一度お試しください",
};
