import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { type Palette, usePalette } from "@/lib/theme";
import type { MarkKind } from "./entries";

function shapeOf(kind: MarkKind, { accent, danger, edge, series: [green] }: Palette): ReactNode {
  switch (kind) {
    case "bought":
      return <Circle cx={6} cy={6} r={5} fill={green} />;
    case "ordered":
      return (
        <>
          <Circle cx={6} cy={6} r={4.25} fill="none" stroke={accent} strokeWidth={1.5} />
          <Path d="M6 1.5a4.5 4.5 0 0 0 0 9z" fill={accent} />
        </>
      );
    case "coming":
      return <Circle cx={6} cy={6} r={4.25} fill="none" stroke={edge} strokeWidth={1.5} />;
    case "skipped":
      return <Path d="M2 6h8" stroke={edge} strokeWidth={2} strokeLinecap="round" />;
    case "failed":
      return <Path d="M6 1l5.5 10H.5z" fill={danger} />;
    case "holiday":
      return <Path d="M3 3l6 6M9 3l-6 6" stroke={edge} strokeWidth={1.5} strokeLinecap="round" />;
  }
}

/** Each kind has its own shape, so that colour is never the only cue. */
export function Mark({ kind }: { kind: MarkKind }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={12} height={12} viewBox="0 0 12 12">
        {shapeOf(kind, usePalette())}
      </Svg>
    </View>
  );
}
