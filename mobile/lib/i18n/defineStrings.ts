import { createInstance } from "i18next";
import { type Language, useLanguage } from "./language";

type Unsuffixed<Key> = Key extends `${infer Base}_${"one" | "other"}` ? Base : Key;

export type Translate<Key> = (key: Key, values?: Record<string, string | number | undefined>) => string;

const i18n = createInstance();
void i18n.init({
  resources: {},
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Text components never read markup.
  interpolation: { escapeValue: false },
});

let bundleCount = 0;

/**
 * Declares a feature's words and returns the hook that reads them. Keys are flat, and may hold dots.
 * English plurals are `key_one` and `key_other`, chosen by the `count` value; Japanese has just `key`.
 */
export function defineStrings<English extends Record<string, string>>(words: {
  en: English;
  ja: Record<Unsuffixed<keyof NoInfer<English>>, string>;
}): () => Translate<Unsuffixed<keyof English>> {
  const ns = `bundle${bundleCount++}`;

  function translatorFor(lng: Language): Translate<Unsuffixed<keyof English>> {
    // Nothing changes the words, so they need no copy.
    i18n.addResourceBundle(lng, ns, words[lng], false, false, { skipCopy: true });
    const phrases = new Map<string, string>();
    return (key, values) => {
      const count = typeof values?.count === "number" ? values.count : undefined;
      // Finding a phrase takes far longer than filling it in, and a key press asks for several.
      const form = `${String(key)} ${count}`;
      let phrase = phrases.get(form);
      if (phrase === undefined)
        phrases.set(form, (phrase = i18n.t(key as string, { lng, ns, count, skipInterpolation: true })));
      return values ? i18n.services.interpolator.interpolate(phrase, values, lng, {}) : phrase;
    };
  }

  const translators = { en: translatorFor("en"), ja: translatorFor("ja") };
  return function useStrings() {
    return translators[useLanguage()];
  };
}
