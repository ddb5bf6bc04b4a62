import { usePreferences } from "@/lib/storage/preferences";
import { DEVICE_LANGUAGE_CODE } from "./device";

export type Language = "en" | "ja";

const DEVICE_LANGUAGE: Language = DEVICE_LANGUAGE_CODE === "ja" ? "ja" : "en";

export function useLanguage(): Language {
  const { language } = usePreferences();
  return language === "system" ? DEVICE_LANGUAGE : language;
}
