import { memo, type ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useOnline } from "@/lib/api/online";
import { useCommonStrings } from "@/lib/i18n/strings";
import { radius, size, space, type Tone, usePalette } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { SmoothFill } from "./SmoothFill";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One `primary` to a screen. */
  kind?: "primary" | "outline" | "quiet" | "danger";
  icon?: IconName;
  /** A 44-high pill as wide as its label. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Turns the button off, and says why above it. */
  disabledReason?: string;
  /** For a write: off, saying "You are offline", while the server cannot be reached. */
  needsServer?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const TONES = { primary: "onAction", outline: "main", quiet: "accent", danger: "danger" } as const;

export const Button = memo(function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  compact,
  busy,
  disabled,
  disabledReason,
  needsServer,
  style,
  testID,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const t = useCommonStrings();
  const online = useOnline();
  const reason = needsServer && !online ? t("offline") : disabledReason;
  const off = Boolean(disabled || reason);
  const tone: Tone = off ? "quiet" : TONES[kind];
  const outlined = kind === "outline" || kind === "danger";
  return (
    <View style={[styles.frame, style]}>
      {reason ? (
        <Text role="alert" variant="caption" tone="second" align="center">
          {reason}
        </Text>
      ) : null}
      <Touch
        aria-label={label}
        aria-busy={busy}
        disabled={off || busy}
        onPress={() => onPress()}
        testID={testID}
        style={[
          styles.button,
          compact && styles.compact,
          outlined && { borderWidth: 1, borderColor: off ? palette.hairline : palette.edge },
        ]}
      >
        {kind === "primary" && (
          <SmoothFill
            color={off ? palette.fill : palette.action}
            cornerRadius={compact ? size.target / 2 : radius.button}
          />
        )}
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[tone]} />
        ) : (
          icon && (
            <View>
              <Icon name={icon} size={18} tone={tone} />
            </View>
          )
        )}
        <Text
          variant={compact ? "label" : "lead"}
          weight="600"
          tone={tone}
          align="center"
          maxScale={1.6}
          style={styles.label}
        >
          {label}
        </Text>
      </Touch>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { gap: space.sm, maxWidth: "100%" },
  button: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderCurve: "continuous",
  },
  compact: { minHeight: size.target, alignSelf: "center", maxWidth: "100%", borderRadius: size.target / 2 },
  label: { flexShrink: 1 },
});
