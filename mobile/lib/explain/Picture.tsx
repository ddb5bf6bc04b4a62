import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Text } from "react-native-svg";
import { FONTS, space, TYPE, usePalette } from "@/lib/theme";
import { useCaptionStrings } from "./captionStrings";
import { CANVAS, DRAWINGS } from "./drawings";
import type { Jargon } from "./figures";

export function Picture({ term }: { term: Jargon }): ReactNode {
  const palette = usePalette();
  const t = useCaptionStrings();
  const { grey, green, line, dashed, captions } = DRAWINGS[term];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg {...CANVAS}>
        <G fill="none" stroke={palette.main} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {grey ? <Path d={grey} fill={palette.edge} opacity={0.35} stroke="none" /> : null}
          {line ? <Path d={line} /> : null}
          {dashed ? <Path d={dashed} stroke={palette.quiet} strokeDasharray="2 6" /> : null}
          {green ? <Path d={green} fill={palette.action} stroke="none" /> : null}
        </G>
        {captions.map(([x, y, caption]) => (
          <Text
            key={caption}
            x={x}
            y={y}
            textAnchor="middle"
            fill={palette.second}
            fontFamily={FONTS.text}
            fontSize={TYPE.caption.size}
            fontWeight="600"
          >
            {t(caption)}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", paddingVertical: space.sm },
});
