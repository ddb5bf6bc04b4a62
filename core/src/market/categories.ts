/** The themes that the app offers, in its order. An operator may tag an instrument with others too. */
export const CATEGORIES = [
  "it",
  "games",
  "travel",
  "shopping",
  "food",
  "cars",
  "electronics",
  "health",
  "finance",
  "energy",
  "housing",
  "industry",
  "services",
  "etf",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const FUND_REGIONS = ["japan", "world", "us", "developed", "emerging"] as const;
export type FundRegion = (typeof FUND_REGIONS)[number];

export const FUND_ASSET_KINDS = ["shares", "bonds", "balanced", "property", "gold"] as const;
export type FundAssetKind = (typeof FUND_ASSET_KINDS)[number];
