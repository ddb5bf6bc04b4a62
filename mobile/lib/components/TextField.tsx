import { type ReactNode, type Ref, useId, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { useCommonStrings } from "@/lib/i18n/strings";
import { radius, size, space, TYPE, typeStyle, usePalette } from "@/lib/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** There is no `maxLength`: it would cut text that a Japanese keyboard is still composing. */
export interface TextFieldProps extends Omit<TextInputProps, "maxLength"> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const t = useCommonStrings();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="600" tone="second" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          { borderColor: error ? palette.danger : focused ? palette.main : palette.edge },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={palette.quiet}
          keyboardAppearance={palette.dark ? "dark" : "light"}
          maxFontSizeMultiplier={TYPE.lead.maxScale}
          secureTextEntry={secureTextEntry && !revealed}
          {...(secureTextEntry && { autoCapitalize: "none", autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            typeStyle("lead"),
            styles.input,
            input.multiline ? styles.multiline : styles.oneLine,
            { color: palette.main },
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? "eye-off" : "eye"}
            iconSize={18}
            tone="quiet"
            label={t(revealed ? "hidePassword" : "showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? "alert" : undefined}
          variant="caption"
          tone={error ? "danger" : "quiet"}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    padding: 1,
    borderRadius: radius.card,
    borderCurve: "continuous",
  },
  focused: { borderWidth: 2, padding: 0 },
  // The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 4,
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.md,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  // iOS misplaces a single line that has a line height.
  oneLine: { lineHeight: undefined },
  multiline: { minHeight: 132, textAlignVertical: "top" },
});
