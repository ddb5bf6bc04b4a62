import { defineStrings } from "@/lib/i18n/defineStrings";

export const useSessionStrings = defineStrings({
  en: {
    openAccount: "Open account",
    linkAccount: "Link existing account",
    signIn: "Sign in",
    signUp: "Create a login",
    memberTitle: "Sign in to continue",
    memberText: "A login is free, and you do not need a brokerage account for one.",
    holderTitle: "Start with ¥100",
    holderText: "Open a brokerage account on your phone, or link the one you have.",
    relink: "Re-link account",
    relinkTitle: "Your link has expired",
    relinkText: "Your money and holdings are unaffected. Link again to trade and to keep your plans running.",
  },
  ja: {
    openAccount: "口座を開設する",
    linkAccount: "お持ちの口座を連携する",
    signIn: "ログイン",
    signUp: "新規登録",
    memberTitle: "ログインして続ける",
    memberText: "登録は無料です。証券口座がなくても登録できます。",
    holderTitle: "100円から始められます",
    holderText: "スマホで証券口座を開設するか、お持ちの口座を連携してください。",
    relink: "口座を再連携する",
    relinkTitle: "口座の連携が切れました",
    relinkText:
      "お預かりしている資産に影響はありません。取引やつみたてを続けるには、もう一度連携してください。",
  },
});
