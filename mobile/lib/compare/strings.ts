import { defineStrings } from "@/lib/i18n/defineStrings";

export const useCompareStrings = defineStrings({
  en: {
    title: "Compare",
    choose: "Choose two or three",
    change: "Change funds",
    show: "Compare {{count}} funds",
    needMore_one: "Choose one more fund",
    needMore_other: "Choose at least two funds",
    full: "Three at most; take one off first",
    between: "Change in NAV, {{from}} to {{to}}",
    summary: "Change in NAV of {{count}} funds, {{from}} to {{to}}",
    shortened: "The chart starts on the first day that all of them have a price.",
  },
  ja: {
    title: "くらべる",
    choose: "2〜3本を選ぶ",
    change: "選びなおす",
    show: "{{count}}本をくらべる",
    needMore: "あと{{count}}本選んでください",
    full: "選べるのは3本までです。1本外してください",
    between: "基準価額の変化（{{from}}〜{{to}}）",
    summary: "{{count}}本の基準価額の変化、{{from}}から{{to}}まで",
    shortened: "すべての価格がそろう日から表示しています。",
  },
});
