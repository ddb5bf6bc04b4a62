import { defineStrings } from "@/lib/i18n/defineStrings";

export const useFavouriteStrings = defineStrings({
  en: {
    title: "Favourites",
    star: "Favourite",
    allCharts: "All charts",
    more: "{{count}} more",
    empty: "Star a stock to track it",
    emptyText: "Shares and funds that you star appear here with their charts.",
    discover: "Find shares",
    used: "{{count}} of {{limit}}",
    daily: "One price a day",
    noChart: "No prices in this period",
    signInTitle: "Sign in to keep favourites",
    signInText: "A login is free, and you do not need a brokerage account for one.",
    signIn: "Sign in",
  },
  ja: {
    title: "お気に入り",
    star: "お気に入り",
    allCharts: "チャート一覧",
    more: "ほか{{count}}件",
    empty: "気になる銘柄に星をつけましょう",
    emptyText: "星をつけた株式や投資信託が、チャートと一緒にここに並びます。",
    discover: "株式をさがす",
    used: "{{count}} / {{limit}}件",
    daily: "価格は1日1回です",
    noChart: "この期間の価格はありません",
    signInTitle: "ログインしてお気に入りに追加",
    signInText: "登録は無料です。証券口座がなくても登録できます。",
    signIn: "ログイン",
  },
});
