import { defineStrings } from "@/lib/i18n/defineStrings";

export const useFaultStrings = defineStrings({
  en: {
    notFound: "This page does not exist",
    notFoundText: "The link may be old or mistyped.",
    goHome: "Go to Home",
    crashed: "This screen could not be shown",
    crashedText:
      "Your money and orders are unaffected. If you were placing an order, check History before you place it again.",
    reload: "Reload",
  },
  ja: {
    notFound: "ページが見つかりません",
    notFoundText: "リンクが古いか、間違っている可能性があります。",
    goHome: "ホームへ",
    crashed: "画面を表示できませんでした",
    crashedText:
      "資産や注文に影響はありません。注文の途中だった場合は、もう一度注文する前に履歴をご確認ください。",
    reload: "読み込み直す",
  },
});
