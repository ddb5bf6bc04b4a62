import type { Caption } from "./captionStrings";
import type { Jargon } from "./figures";

export const CANVAS = { width: 240, height: 116 };

/** SVG paths by how they are painted. Green is always the reader's own money. */
export interface Drawing {
  grey?: string;
  green?: string;
  line?: string;
  dashed?: string;
  captions: [x: number, y: number, words: Caption][];
}

function dot(x: number, y: number, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
}

function box(x: number, y: number, width: number, height: number, r = 6): string {
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const across = width - 2 * r;
  const down = height - 2 * r;
  return `M${x + r} ${y}h${across}${corner(r, r)}v${down}${corner(-r, r)}h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}Z`;
}

function grains(x: number, y: number, columns: number, count: number): string {
  return Array.from({ length: count }, (_, index) =>
    dot(x + (index % columns) * 14, y + Math.floor(index / columns) * 14, 5),
  ).join("");
}

const YEN_SIGN = "M186 33l8 12l8 -12M194 45v13M187 46h14M187 52h14";

const arrow = (x: number, y: number): string => `M${x} ${y}h26m-7 -7l7 7l-7 7`;

export const DRAWINGS: Record<Jargon, Drawing> = {
  nav: {
    captions: [
      [73, 100, "basis"],
      [194, 100, "nav"],
    ],
    green: grains(38, 24, 6, 24),
    line: `${box(24, 10, 98, 70, 14)}M138 40h16M138 50h16${dot(194, 45, 24)}${YEN_SIGN}`,
  },
  units: {
    captions: [[50, 57, "coin"]],
    grey: grains(134, 24, 6, 30),
    green: grains(134, 24, 6, 9),
    line: dot(50, 52, 28) + arrow(90, 52),
  },
  nisa: {
    captions: [
      [76, 102, "tsumitate"],
      [164, 102, "growth"],
    ],
    green: box(47, 64, 58, 13) + box(135, 52, 58, 25),
    line: box(42, 44, 68, 38, 10) + box(130, 6, 68, 76, 10),
  },
  trustFee: {
    captions: [
      [112, 108, "yours"],
      [212, 108, "fee"],
    ],
    green: box(24, 36, 176, 40),
    line: box(208, 22, 8, 40, 4),
    dashed: "M204 12v80",
  },
  marketOrder: {
    captions: [
      [140, 84, "now"],
      [196, 104, "next"],
    ],
    green: dot(150, 50, 7),
    line: "M20 74l24 -18l20 12l28 -32l24 24l26 -8",
    dashed: "M160 46l56 -22M160 50h56M160 54l56 22",
  },
  settlement: {
    captions: [
      [40, 96, "ordered"],
      [106, 96, "priced"],
      [196, 96, "settled"],
    ],
    green: dot(196, 52, 20),
    line: `${dot(40, 52, 10)}M54 52h38${dot(106, 52, 10)}`,
    dashed: "M122 52h50",
  },
  unrealisedGain: {
    captions: [
      [76, 112, "paid"],
      [164, 112, "now"],
      [164, 29, "gain"],
    ],
    grey: box(50, 44, 52, 52),
    green: box(138, 44, 52, 52),
    line: arrow(107, 70),
    dashed: box(139, 10, 50, 29),
  },
  buyingPower: {
    captions: [
      [74, 92, "free"],
      [154, 92, "held"],
      [208, 92, "coming"],
    ],
    green: box(16, 32, 116, 40),
    grey: box(137, 32, 42, 40),
    dashed: box(185, 33, 40, 38),
  },
  averageCost: {
    captions: [[204, 96, "average"]],
    green: dot(56, 26, 6) + dot(104, 82, 6) + dot(148, 38, 6) + dot(184, 62, 6),
    line: "M20 62l36 -36l48 56l44 -44l36 24l36 -40",
    dashed: "M14 52h212M208 56v24",
  },
  riskLevel: {
    captions: [
      [40, 104, "gentle"],
      [200, 104, "wide"],
    ],
    line: "M20 44q10 -6 20 0t20 0q10 -16 20 0t20 0q10 -32 20 0t20 0q10 -52 20 0t20 0q10 -72 20 0t20 0",
  },
  distribution: {
    captions: [
      [78, 112, "fund"],
      [194, 112, "you"],
    ],
    green: "M78 54v-40a40 40 0 1 0 40 40ZM176 70v-36a36 36 0 0 1 36 36Z",
    line: arrow(134, 54),
    dashed: "M84 14a38 38 0 0 1 34 34",
  },
  tax: {
    captions: [
      [70, 88, "paid"],
      [164, 88, "gain"],
      [214, 88, "tax"],
    ],
    grey: box(16, 26, 108, 40),
    green: box(128, 26, 72, 40),
    dashed: box(205, 27, 19, 38),
  },
};
