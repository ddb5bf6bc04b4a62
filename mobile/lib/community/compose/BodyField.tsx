import { MAX_POST_CHARACTERS, postBodyRefusal } from "@kotsubu/core/community/rules";
import { countCharacters } from "@kotsubu/core/text/characters";
import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Text } from "@/lib/components/Text";
import { numberText } from "@/lib/i18n/numbers";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { space, TYPE, typeStyle, usePalette, type Variant } from "@/lib/theme";

interface BodyInputProps extends Omit<TextInputProps, "maxLength" | "onSubmitEditing"> {
  label: string;
  value: string;
  variant: Variant;
}

/** Enter is a new line and nothing is cut, so a Japanese keyboard is never interrupted. Only a button sends. */
export function BodyInput({ label, variant, style, ...input }: BodyInputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      multiline
      aria-label={label}
      aria-invalid={postBodyRefusal(input.value) === "post_too_long"}
      placeholderTextColor={palette.quiet}
      keyboardAppearance={palette.dark ? "dark" : "light"}
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      {...input}
      style={[typeStyle(variant, true), styles.input, { color: palette.main }, style]}
    />
  );
}

export function BodyCounter({ body }: { body: string }): ReactNode {
  const errorText = useErrorText();
  const isOver = postBodyRefusal(body) === "post_too_long";
  return (
    <View style={styles.counter}>
      {isOver && (
        <Text role="alert" variant="caption" tone="danger" style={styles.error}>
          {errorText("post_too_long")}
        </Text>
      )}
      <Text variant="caption" tone={isOver ? "danger" : "quiet"} tabular>
        {`${numberText(countCharacters(body))} / ${numberText(MAX_POST_CHARACTERS)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { textAlignVertical: "top", outlineWidth: 0, outlineStyle: "solid" },
  counter: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: space.md },
  error: { flexGrow: 1, flexShrink: 1 },
});
