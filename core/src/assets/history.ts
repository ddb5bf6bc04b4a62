import type { AssetPoint } from "../api/assets";
import { todayOf, type Book, type Market } from "../book/book";
import type { SnapshotRecord } from "../book/records";
import { totalAssetsYen, totalPaidInYen } from "../book/valuation";

/** The snapshots, oldest first, and then today. `earlierPeakYen` is the most that was paid in before the first of them. */
export function viewHistory(
  book: Book,
  market: Market,
  snapshots: SnapshotRecord[],
  earlierPeakYen: number,
): AssetPoint[] {
  const today = todayOf(book);
  const now = {
    date: today,
    totalYen: totalAssetsYen(book, market, book.account.through),
    paidInYen: totalPaidInYen(book),
  };
  let peakYen = earlierPeakYen;
  return [...snapshots.filter(({ date }) => date < today), now].map((point) => {
    peakYen = point === now ? book.account.peakPaidInYen : Math.max(peakYen, point.paidInYen);
    return peakYen > point.paidInYen ? { ...point, peakPaidInYen: peakYen } : point;
  });
}
