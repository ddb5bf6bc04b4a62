import { getLocales } from "expo-localization";
import { usePreferences } from "@/lib/storage/preferences";

export type Language = "en" | "ja";

const DEVICE_LANGUAGE: Language = getLocales()[0]?.languageCode === "ja" ? "ja" : "en";

export function useLanguage(): Language {
  const { language } = usePreferences();
  return language === "system" ? DEVICE_LANGUAGE : language;
}
