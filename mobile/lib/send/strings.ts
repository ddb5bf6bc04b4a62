import { defineStrings } from "@/lib/i18n/defineStrings";

export const useSendStrings = defineStrings({
  en: {
    title: "We could not confirm this",
    text: "It may or may not have gone through. Retrying is safe: it will only happen once.",
    stop: "Stop trying",
    stopText: "It may already have gone through. Check before you send it again, or it could happen twice.",
    stopAnyway: "Stop anyway",
    "unconfirmed.order": "Your last order was not confirmed.",
    "unconfirmed.plan": "Your new plan was not confirmed.",
    "unconfirmed.deposit": "Your last deposit was not confirmed.",
    "unconfirmed.withdrawal": "Your last withdrawal was not confirmed.",
    check: "Check it",
  },
  ja: {
    title: "送信結果を確認できませんでした",
    text: "届いたかどうかわかりません。再試行しても、二重になることはありません。",
    stop: "再試行をやめる",
    stopText:
      "すでに届いている可能性があります。あらためて送ると二重になることがあるため、先にご確認ください。",
    stopAnyway: "それでもやめる",
    "unconfirmed.order": "結果を確認できていない注文があります。",
    "unconfirmed.plan": "結果を確認できていないつみたて設定があります。",
    "unconfirmed.deposit": "結果を確認できていない入金があります。",
    "unconfirmed.withdrawal": "結果を確認できていない出金があります。",
    check: "確認する",
  },
});
