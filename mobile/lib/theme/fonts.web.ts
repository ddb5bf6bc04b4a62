import code from "@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf";
import medium from "@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf";
import semibold from "@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf";
import bold from "@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf";
import icons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf";

const JAPANESE = '"Hiragino Sans", "Noto Sans JP", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif';

export const FONTS = { text: `"Plus Jakarta Sans", ${JAPANESE}`, code: '"JetBrains Mono", monospace' };

export const ICON_FONT = "Feather";

/** The browser's text size setting, which sizes in pixels would otherwise ignore. */
export const BROWSER_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

// expo-font cannot declare weights, and a family per weight would leave Japanese text unbolded.
for (const [family, weight, address] of [
  ["Plus Jakarta Sans", "500", medium],
  ["Plus Jakarta Sans", "600", semibold],
  ["Plus Jakarta Sans", "700", bold],
  ["JetBrains Mono", "500", code],
  [ICON_FONT, "400", icons],
] as const) {
  const display = family === ICON_FONT ? "block" : "swap";
  const face = new FontFace(family, `url("${address}")`, { weight, display });
  document.fonts.add(face);
  // A face that arrives after its first use has the whole page laid out again. One that fails has its fallback.
  face.load().catch(() => {});
}
