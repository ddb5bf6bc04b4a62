/** Built into the app by app.config.ts. Kana and kanji fall through to the system face at the same weight. */
export const FONTS = { text: "Plus Jakarta Sans", code: "JetBrains Mono" };

/** Phones scale text by themselves. */
export const BROWSER_TEXT_SCALE: number = 1;
