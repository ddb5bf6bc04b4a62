import type {
  AccountRecord,
  DividendRecord,
  EntryRecord,
  HoldingRecord,
  MissedRunRecord,
  OrderRecord,
  PlanRecord,
  SnapshotRecord,
  TransferRecord,
  YearRecord,
} from "@kotsubu/core/book/records";
import type { Generated } from "kysely";

type Owned<Row> = Row & { accountId: number };

export interface RequestRecord {
  id: string;
  fingerprint: string;
  reply: unknown;
}

/** Read these freely, but write them only through `changeAccount`. */
export interface MoneyTables {
  accounts: AccountRecord & { id: Generated<number>; version: number };
  ledger: Owned<EntryRecord>;
  holdings: Owned<HoldingRecord>;
  accountYears: Owned<YearRecord>;
  orders: Owned<OrderRecord> & { executedAt: number | null };
  plans: Owned<PlanRecord>;
  missedRuns: Owned<MissedRunRecord>;
  dividends: Owned<DividendRecord>;
  snapshots: Owned<SnapshotRecord>;
  requests: Owned<RequestRecord>;
  /** `retryAt` is by the real clock. Claimed and struck off in `assets/transfers.ts`. */
  unfinishedTransfers: Owned<TransferRecord> & { retryAt: number };
}
