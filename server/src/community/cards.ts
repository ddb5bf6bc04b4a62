import type { Attachment, Post, Subject } from "@kotsubu/core/api/community";
import { dayOf, type Day, type Instant } from "@kotsubu/core/calendar/day";
import { priceLineSince, priceMove } from "@kotsubu/core/community/price-line";
import { priceNow } from "@kotsubu/core/market/change";
import type { Listing } from "@kotsubu/core/market/listing";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";
import { runPrepared } from "../db/prepared";
import type { Attached, PostRow } from "./tables";

/** What a post is about, as it is stored. */
export type StoredSubject = Pick<PostRow, "code" | "attached" | "showAmounts">;

type TradeCard = Extract<Attachment, { type: "trade" }>;

interface Trade extends Pick<TradeCard, "side" | "state" | "fillPrice"> {
  id: string;
  code: string;
  units: number | null;
  grossYen: number;
  pricingDate: Day;
  createdAt: Instant;
}

const TRADES_SQL = `
  select o.id, o.code, o.side, o.state, o.fill_price, o.units, o.gross_yen, o.pricing_date, o.created_at
  from unnest($1::bigint[], $2::uuid[]) as wanted (account_id, id) join orders o using (account_id, id)`;

const PLAN_SQL = `
  select fund_code as code, start_date as day, frequency, run_count, amount_yen, total_invested_yen
  from plans where account_id = $1 and id = $2`;

async function ownRecord(
  { db }: Context,
  accountId: number | null,
  { tradeId, planId }: Subject,
): Promise<{ code: string; attached: Attached }> {
  if (accountId === null) throw new Refusal("not_found");
  if (tradeId) {
    const [trade] = await runPrepared<Trade>(db, TRADES_SQL, [[accountId], [tradeId]]);
    if (!trade) throw new Refusal("not_found");
    if (trade.state === "cancelled" || trade.state === "rejected") throw new Refusal("trade_not_made");
    return { code: trade.code, attached: { type: "trade", accountId, orderId: trade.id } };
  }
  type PlanRow = Omit<Extract<Attached, { type: "plan" }>, "type"> & { code: string };
  const [plan] = await runPrepared<PlanRow>(db, PLAN_SQL, [accountId, planId]);
  if (!plan) throw new Refusal("not_found");
  const { code, ...figures } = plan;
  return { code, attached: { type: "plan", ...figures } };
}

/** Checks a tag and an attachment against the market and the author's own account. */
export async function vouchFor(
  context: Context,
  accountId: number | null,
  subject: Subject,
): Promise<StoredSubject> {
  const { tradeId, planId, move, showAmounts = false } = subject;
  if ([tradeId, planId, move].filter(Boolean).length > 1) throw new Refusal("one_attachment");
  const record = tradeId || planId ? await ownRecord(context, accountId, subject) : null;
  if (record && subject.code && subject.code !== record.code) throw new Refusal("tag_mismatch");
  const code = record?.code ?? subject.code ?? null;
  const listing = code && (await context.market.listings(context.db, [code])).get(code);
  if (code && !listing) throw new Refusal("tag_unknown");
  if (!move) return { code, attached: record?.attached ?? null, showAmounts };
  const line = listing && priceMove(listing, move, context.clock.now());
  if (!line) throw new Refusal("move_unknown");
  return { code, attached: { type: "move", ...line }, showAmounts };
}

function tradeCard(trade: Trade, listing: Listing, showAmounts: boolean, now: Instant): TradeCard {
  const { side, state, fillPrice, units, grossYen } = trade;
  const line =
    state === "executed"
      ? priceLineSince(listing, trade.pricingDate, now, fillPrice)
      : { day: dayOf(trade.createdAt), series: [], changePct: null };
  return {
    type: "trade",
    ...line,
    side,
    state,
    fillPrice,
    amounts: showAmounts ? { units, yen: grossYen } : null,
  };
}

/** Reads what these subjects need in a fixed number of queries, and gives a function that draws each. */
export async function drawSubjects(
  { db, market, clock }: Context,
  subjects: StoredSubject[],
): Promise<(subject: StoredSubject) => Pick<Post, "instrument" | "attachment">> {
  const codes = subjects.flatMap(({ code }) => code ?? []);
  const wanted = subjects.flatMap(({ attached }) => (attached?.type === "trade" ? attached : []));
  const keys = [wanted.map((trade) => trade.accountId), wanted.map((trade) => trade.orderId)];
  const listings = codes.length > 0 ? await market.listings(db, codes) : null;
  const trades = wanted.length > 0 ? await runPrepared<Trade>(db, TRADES_SQL, keys) : [];
  const now = clock.now();

  function cardOf({ attached, showAmounts }: StoredSubject, listing: Listing): Attachment | null {
    if (attached === null || attached.type === "move") return attached;
    if (attached.type === "trade") {
      return tradeCard(
        trades.find(({ id }) => id === attached.orderId)!,
        listing,
        showAmounts,
        now,
      );
    }
    const { amountYen, totalInvestedYen, ...plan } = attached;
    const amounts = showAmounts ? { amountYen, totalInvestedYen } : null;
    return { ...plan, ...priceLineSince(listing, plan.day, now), amounts };
  }

  return (subject) => {
    const listing = subject.code && listings?.get(subject.code);
    if (!listing) return { instrument: null, attachment: null };
    const { code, name, nameEn, class: assetClass } = listing.terms;
    const changePct = priceNow(listing, now).changePct;
    return {
      instrument: { code, name, nameEn, class: assetClass, changePct },
      attachment: cardOf(subject, listing),
    };
  };
}
