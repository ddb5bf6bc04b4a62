import debounce from "lodash.debounce";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useCommonStrings } from "@/lib/i18n/strings";
import { radius, size, space, typeStyle, usePalette } from "@/lib/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const PAUSE_MS = 200;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  /** Called once typing pauses. Pass a stable function, such as a state setter. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  onSearch,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const t = useCommonStrings();
  const [text, setText] = useState("");
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => () => search.flush(), [search]);

  function change(typed: string): void {
    setText(typed);
    search(typed.trim());
    if (typed === "") search.flush();
  }

  return (
    <View style={[styles.pill, { backgroundColor: palette.searchFill }]}>
      <Icon name="search" size={18} tone="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.quiet}
        keyboardAppearance={palette.dark ? "dark" : "light"}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={change}
        onSubmitEditing={() => search.flush()}
        style={[typeStyle("body"), styles.input, { color: palette.main }]}
      />
      {text !== "" && (
        <IconButton icon="x" iconSize={18} tone="quiet" label={t("clear")} onPress={() => change("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    lineHeight: undefined,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
