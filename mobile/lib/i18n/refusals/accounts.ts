import type { ACCOUNT_REFUSALS } from "@kotsubu/core/refusals/accounts";

export const ACCOUNT_JA: Record<keyof typeof ACCOUNT_REFUSALS, string> = {
  link_required: "先に口座を開設するか、連携してください",
  link_expired: "口座を再連携してください",
};
