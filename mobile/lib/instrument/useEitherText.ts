import { useLanguage } from "@/lib/i18n/language";

/** Picks between a text's two languages, where the operator may have given only one. */
export function useEitherText(): (japanese: string | null, english: string | null) => string | null {
  const language = useLanguage();
  return (japanese, english) => (language === "en" ? (english ?? japanese) : (japanese ?? english));
}
