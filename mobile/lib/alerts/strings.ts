import { defineStrings } from "@/lib/i18n/defineStrings";

export const useAlertStrings = defineStrings({
  en: {
    title: "Price alerts",
    intro:
      "Be told when a favourite share moves sharply from its previous close, once a day at most for each share.",
    threshold: "Size of the move",
    thresholdHint: "A rise or fall of {{percent}} or more. It applies to every favourite.",
    shares: "Your favourite shares",
    deniedTitle: "Notifications are off",
    deniedText: "Alerts cannot reach this phone until you allow notifications in its settings.",
    openSettings: "Open settings",
    undecidedText: "Allow notifications to get these alerts on this phone.",
    allow: "Allow",
    rose: "Up sharply: {{percent}} on the previous close",
    fell: "Down sharply: {{percent}} on the previous close",
  },
  ja: {
    title: "値動きの通知",
    intro: "お気に入りの株式が前日の終値から大きく動いたときにお知らせします。1銘柄につき1日1回までです。",
    threshold: "通知する値動き",
    thresholdHint: "{{percent}}以上の値上がり・値下がりでお知らせします。すべてのお気に入りに共通です。",
    shares: "お気に入りの株式",
    deniedTitle: "通知がオフになっています",
    deniedText: "端末の設定で通知を許可すると、お知らせが届くようになります。",
    openSettings: "設定を開く",
    undecidedText: "この端末でお知らせを受け取るには、通知を許可してください。",
    allow: "許可する",
    rose: "大きく値上がりしています（前日比 {{percent}}）",
    fell: "大きく値下がりしています（前日比 {{percent}}）",
  },
});
