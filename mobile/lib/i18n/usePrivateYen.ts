import { usePreferences } from "@/lib/storage/preferences";
import { HIDDEN_YEN, yenText } from "./numbers";

function hiddenYen(): string {
  return HIDDEN_YEN;
}

/** Writes the member's own money for use inside a sentence, masked while amounts are hidden. */
export function usePrivateYen(): (amountYen: number) => string {
  return usePreferences().amountsHidden ? hiddenYen : yenText;
}
