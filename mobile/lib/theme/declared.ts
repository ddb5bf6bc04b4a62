import { StyleSheet, type TextStyle } from "react-native";

const declaredStyles = new Map<string, TextStyle>();

/**
 * A style that is built once for each `key`, which must name all that it depends on. On the web a declared
 * style is a cached class, while an inline one is worked out again at every render.
 */
export function declared(key: string, build: () => TextStyle): TextStyle {
  let style = declaredStyles.get(key);
  if (!style) declaredStyles.set(key, (style = StyleSheet.create({ built: build() }).built));
  return style;
}
