import { useLanguage } from "@/lib/i18n/language";

interface Named {
  name: string;
  nameEn?: string | null;
}

const japaneseName = ({ name }: Named): string => name;
const englishName = ({ name, nameEn }: Named): string => nameEn ?? name;

export function useInstrumentName(): (instrument: Named) => string {
  return useLanguage() === "en" ? englishName : japaneseName;
}
