import { defineStrings } from "@/lib/i18n/defineStrings";

export const useSendStrings = defineStrings({
  en: {
    title: "We could not confirm this",
    text: "No answer came, so it may or may not have gone through. Retrying is safe: it will only happen once.",
    stop: "Stop trying",
    stopText: "It may already have gone through. Check before you send it again, or it could happen twice.",
    stopAnyway: "Stop anyway",
  },
  ja: {
    title: "送信結果を確認できませんでした",
    text: "応答がなかったため、届いたかどうかわかりません。再試行しても、二重になることはありません。",
    stop: "再試行をやめる",
    stopText:
      "すでに届いている可能性があります。あらためて送ると二重になることがあるため、先にご確認ください。",
    stopAnyway: "それでもやめる",
  },
});
