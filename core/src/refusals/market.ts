export const MARKET_REFUSALS = {
  unknown_instrument: [404, "No share or fund has the code {{code}}"],
} as const;
