import type { COMMUNITY_REFUSALS } from "@kotsubu/core/refusals/community";

export const COMMUNITY_JA: Record<keyof typeof COMMUNITY_REFUSALS, string> = {};
