export const ACCOUNT_REFUSALS = {
  link_required: [403, "Open or link an account first"],
  link_expired: [409, "Re-link account"],
} as const;
