import { defineStrings } from "@/lib/i18n/defineStrings";

export const useWelcomeStrings = defineStrings({
  en: {
    headlineBefore: "Invest from",
    headlineAccent: "¥100",
    headlineAfter: "a day",
    "plans.title": "Small, steady plans",
    "plans.text": "Funds from ¥100, with no purchase fee, in NISA if you like.",
    "shares.title": "One share at a time",
    "shares.text": "No commission to buy less than a full unit.",
    "community.title": "Learn from others",
    "community.text": "Read what investors think, and ask anything.",
    lookAround: "Look around first",
    risk: "Investments can fall in value, and you may get back less than you put in.",
  },
  ja: {
    headlineBefore: "1日",
    headlineAccent: "100円",
    headlineAfter: "からの投資",
    "plans.title": "こつこつ、つみたて",
    "plans.text": "投資信託は100円から。購入時手数料は無料で、NISAも使えます。",
    "shares.title": "株は1株から",
    "shares.text": "単元未満なら、買付手数料はかかりません。",
    "community.title": "みんなから学ぶ",
    "community.text": "ほかの投資家の考えを読んだり、質問したりできます。",
    lookAround: "まずは見てみる",
    risk: "投資には価格変動のリスクがあり、元本を割り込むことがあります。",
  },
});
