/**
 * The positions to keep, ascending, so that a line of at most `maxCount` points (4 or more) has the same
 * two ends and loses no peak or trough: each stretch of the series gives its highest and its lowest.
 */
export function keptIndexes(values: readonly number[], maxCount: number): number[] {
  if (values.length <= maxCount) return values.map((_, index) => index);
  const innerCount = values.length - 2;
  const stretchCount = Math.floor((maxCount - 2) / 2);
  const kept = [0];
  for (let stretch = 0; stretch < stretchCount; stretch++) {
    const start = 1 + Math.floor((stretch * innerCount) / stretchCount);
    const end = 1 + Math.floor(((stretch + 1) * innerCount) / stretchCount);
    let high = start;
    let low = start;
    for (let index = start + 1; index < end; index++) {
      if (values[index]! > values[high]!) high = index;
      if (values[index]! < values[low]!) low = index;
    }
    kept.push(Math.min(high, low));
    if (high !== low) kept.push(Math.max(high, low));
  }
  kept.push(values.length - 1);
  return kept;
}
