import { defineStrings } from "@/lib/i18n/defineStrings";

export const useKeypadStrings = defineStrings({
  en: {
    keypad: "Keypad",
    delete: "Delete",
    deleteHint: "Hold to clear",
    wholeOnly: "Enter a whole number",
    notPasted: "That is not a whole amount, so it was not pasted",
    turnedDown: "That did not go through",
    shares_one: "share",
    shares_other: "shares",
    units_one: "unit",
    units_other: "units",
    size: "{{number}} {{unit}}",
  },
  ja: {
    keypad: "テンキー",
    delete: "1文字消す",
    deleteHint: "長押しですべて消去",
    wholeOnly: "整数で入力してください",
    notPasted: "整数として読み取れないため、貼り付けませんでした",
    turnedDown: "受け付けられませんでした",
    shares: "株",
    units: "口",
    size: "{{number}}{{unit}}",
  },
});
