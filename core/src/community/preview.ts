import { splitGraphemes } from "unicode-segmenter/grapheme";

const MAX_LINES = 7;
/** About seven lines of a phone, where a Japanese character is twice as wide as a letter. */
const MAX_WIDTH = 320;

/** The start of a long post, for a feed; null if all of it fits. It never ends inside a character. */
export function previewOf(body: string): string | null {
  let [start, width, lines] = ["", 0, 1];
  for (const character of splitGraphemes(body)) {
    width += character < "\u1100" ? 1 : 2;
    if (character === "\n") lines++;
    if (width > MAX_WIDTH || lines > MAX_LINES) return `${start.trimEnd()}…`;
    start += character;
  }
  return null;
}
