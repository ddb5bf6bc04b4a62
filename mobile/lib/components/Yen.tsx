import { memo, type ReactNode, useState } from "react";
import { Text as NativeText, StyleSheet, type TextStyle, useWindowDimensions, View } from "react-native";
import { HIDDEN_YEN, signedYenText, yenText } from "@/lib/i18n/numbers";
import { usePreferences } from "@/lib/storage/preferences";
import { TYPE, typeStyle } from "@/lib/theme";
import { declared } from "@/lib/theme/declared";
import { Text, type TextProps } from "./Text";

interface YenProps extends Omit<TextProps, "children"> {
  value: number;
  signed?: boolean;
  /** Shown even while amounts are hidden: a market price, or an amount being entered. */
  public?: boolean;
}

export const SYMBOL_SCALE = 0.7;
const SMALLEST_FITTED_SIZE = TYPE.headline.size;

/** A little over the face's real advances, in ems, so that a fitted figure never overflows. */
function widthInEms(text: string): number {
  return [...text].reduce(
    (ems, character) => ems + (",.".includes(character) ? 0.36 : character === "¥" ? 0.5 : 0.62),
    0,
  );
}

/** A yen figure. From `headline` up it is a block that shrinks to the room it has. */
export const Yen = memo(function Yen({
  value,
  signed,
  public: isPublic,
  variant = "label",
  style,
  ...rest
}: YenProps): ReactNode {
  const hidden = usePreferences().amountsHidden && !isPublic;
  const text = hidden ? HIDDEN_YEN : signed ? signedYenText(value) : yenText(value);
  const Drawn = TYPE[variant].size >= SMALLEST_FITTED_SIZE ? FittedFigure : Figure;
  return <Drawn {...rest} variant={variant} style={style} text={text} shrink={1} />;
});

type FigureProps = Omit<TextProps, "children"> &
  Required<Pick<TextProps, "variant">> & { text: string; shrink: number };

function Figure({ text, shrink, style, ...rest }: FigureProps): ReactNode {
  const [sign, digits] = text.split("¥");
  const { variant, maxScale } = rest;
  const symbolScale = TYPE[variant].size >= SMALLEST_FITTED_SIZE ? SYMBOL_SCALE : 0.88;

  function sized(scale: number): TextStyle {
    const build = (): TextStyle => {
      const { fontSize = 0, letterSpacing = 0 } = typeStyle(variant, false, maxScale);
      return { fontSize: fontSize * shrink * scale, letterSpacing: letterSpacing * shrink };
    };
    return shrink === 1 ? declared(`yen ${variant} ${maxScale} ${scale}`, build) : build();
  }

  return (
    <Text tabular {...rest} style={[sized(1), style]}>
      {sign}
      <NativeText style={sized(symbolScale)}>¥</NativeText>
      {digits}
    </Text>
  );
}

// adjustsFontSizeToFit does not exist on the web, so the box asks for the full width and the type follows what it gets.
function FittedFigure({ style, ...figure }: FigureProps): ReactNode {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [squeezedTo, setSqueezedTo] = useState<number>();
  const fontSize =
    (typeStyle(figure.variant).fontSize ?? 0) * Math.min(fontScale, TYPE[figure.variant].maxScale);
  const wanted = Math.ceil(widthInEms(figure.text) * fontSize);
  const alignSelf =
    figure.align && ({ left: "flex-start", center: "center", right: "flex-end" } as const)[figure.align];
  return (
    <View
      style={[styles.box, { width: wanted, alignSelf }, style as object]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSqueezedTo(layout.width > 0 && layout.width < wanted - 1 ? layout.width : undefined)
      }
    >
      <Figure {...figure} numberOfLines={1} shrink={Math.min(1, (squeezedTo ?? windowWidth) / wanted)} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: "100%", flexShrink: 1 },
});
