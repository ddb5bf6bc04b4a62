/** Kotsubu's mark, in a 100 × 100 box: three grains, each a little larger and higher than the last. */
export const MARK_GRAINS = [
  { cx: 13, cy: 80, r: 10 },
  { cx: 42, cy: 66, r: 15.5 },
  { cx: 74, cy: 33, r: 23 },
];
