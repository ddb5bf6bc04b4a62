import { useEffect } from "react";
import { useLanguage } from "./language";

/** Screen readers choose their voice by it, and browsers their line breaking. */
export function useDocumentLanguage(): void {
  const language = useLanguage();
  useEffect(() => document.documentElement.setAttribute("lang", language), [language]);
}
