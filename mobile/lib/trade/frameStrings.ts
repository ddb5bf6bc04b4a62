import { defineStrings } from "@/lib/i18n/defineStrings";

/** The names of the accounts and their frames, keyed by `TaxAccount` and `Frame`. */
export const useFrameStrings = defineStrings({
  en: {
    account: "Account",
    nisa: "NISA",
    taxable: "Taxable",
    tsumitate: "NISA tsumitate",
    growth: "NISA growth",
    "nisa.hint": "No tax on gains",
    "taxable.hint": "About 20% tax",
  },
  ja: {
    account: "口座",
    nisa: "NISA",
    taxable: "課税口座",
    tsumitate: "NISAつみたて枠",
    growth: "NISA成長枠",
    "nisa.hint": "利益が非課税",
    "taxable.hint": "利益に約20%の税金",
  },
});
