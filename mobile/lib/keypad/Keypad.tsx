import { memo, type ReactNode, useCallback, useLayoutEffect, useRef } from "react";
import { Pressable, type PressableProps, StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "@/lib/components/Icon";
import { SHOWN_AT_ONCE } from "@/lib/components/pressed";
import { Text } from "@/lib/components/Text";
import { radius, size, usePalette } from "@/lib/theme";
import { haptics } from "@/lib/theme/haptics";
import { DIGIT_KEYS, type PadKey, valueAfterKey } from "./digits";
import { useKeypadStrings } from "./strings";
import { useHardwareKeys } from "./useHardwareKeys";

interface KeypadProps {
  /** A whole number; 0 is empty. */
  value: number;
  onChange: (value: number) => void;
}

const HOLD_TO_CLEAR_MS = 400;
const SHORT_SCREEN_HEIGHT = 740;

export function Keypad({ value, onChange }: KeypadProps): ReactNode {
  const t = useKeypadStrings();
  const pad = useRef<View>(null);
  // The keys read this, so they never render again and a fast second press builds on the first.
  const entry = useRef({ value, onChange, suggested: true });
  useLayoutEffect(() => {
    const before = entry.current;
    entry.current = { value, onChange, suggested: before.suggested || before.value !== value };
  });

  const press = useCallback((key: PadKey) => {
    const before = entry.current;
    entry.current = {
      ...before,
      value: valueAfterKey(before.value, key, before.suggested),
      suggested: false,
    };
    haptics.tick();
    before.onChange(entry.current.value);
  }, []);
  useHardwareKeys({ pad, value, onKey: press, onPaste: onChange });

  return (
    <View ref={pad} role="group" aria-label={t("keypad")} style={styles.pad}>
      <Keys onKey={press} />
    </View>
  );
}

const Keys = memo(function Keys({ onKey }: { onKey: (key: PadKey) => void }): ReactNode {
  const t = useKeypadStrings();
  return (
    <>
      {DIGIT_KEYS.map((digit) => (
        <Key key={digit} aria-label={digit} onPress={() => onKey(digit)}>
          <Text variant="headline" weight="600">
            {digit}
          </Text>
        </Key>
      ))}
      <Key
        aria-label={t("delete")}
        accessibilityHint={t("deleteHint")}
        delayLongPress={HOLD_TO_CLEAR_MS}
        onPress={() => onKey("delete")}
        onLongPress={() => onKey("clear")}
      >
        <Icon name="delete" size={24} />
      </Key>
    </>
  );
});

// A key shades at once, where a spring would still be running at the next press.
function Key(props: PressableProps): ReactNode {
  const { fill } = usePalette();
  const height = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? size.target : size.button;
  return (
    <Pressable
      role="button"
      {...SHOWN_AT_ONCE}
      {...props}
      style={({ pressed }) => [styles.key, { height }, pressed && { backgroundColor: fill }]}
    />
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  key: {
    width: "33.3%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
});
