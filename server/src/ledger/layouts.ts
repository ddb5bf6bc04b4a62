import type { Book } from "@kotsubu/core/book/book";
import type {
  AccountRecord,
  DividendRecord,
  EntryRecord,
  HoldingRecord,
  MissedRunRecord,
  OrderRecord,
  PlanRecord,
  SnapshotRecord,
  YearRecord,
} from "@kotsubu/core/book/records";
import type { RequestRecord } from "./tables";

type SqlType = "bigint" | "integer" | "numeric" | "boolean" | "date" | "text" | "uuid" | "json" | "jsonb";

/** How a record lies in its table. The statements that read and write books are made from these. */
export interface Layout {
  table: string;
  /** The column that says whose row it is. */
  owner: { column: string; type: SqlType };
  fields: { name: string; column: string; type: SqlType }[];
  /** With the owner, what tells rows apart. Absent where rows are only ever added. */
  key?: string[];
}

function layout<Row>(
  table: string,
  types: Record<keyof Row, SqlType>,
  key?: (keyof Row & string)[],
  owner: Layout["owner"] = { column: "account_id", type: "bigint" },
): Layout {
  const fields = Object.entries<SqlType>(types).map(([name, type]) => ({
    name,
    column: name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
    type,
  }));
  return { table, owner, fields, key };
}

export const ACCOUNTS = layout<AccountRecord & { version: number }>(
  "accounts",
  {
    version: "bigint",
    cashYen: "bigint",
    heldYen: "bigint",
    incomingYen: "bigint",
    paidInYen: "bigint",
    peakPaidInYen: "bigint",
    outsidePaidInYen: "bigint",
    through: "bigint",
    dueAt: "bigint",
    sequence: "bigint",
    nisaFromYear: "integer",
    tradesFrom: "date",
    cashWarned: "boolean",
    waitingFor: "jsonb",
    prospectuses: "jsonb",
    outside: "jsonb",
  },
  [],
  { column: "id", type: "bigint" },
);

/** The parts of a book that are read, changed and written back. */
export const KEPT = {
  holdings: layout<HoldingRecord>(
    "holdings",
    {
      code: "text",
      frame: "text",
      units: "bigint",
      reservedUnits: "bigint",
      costYen: "bigint",
      principal: "numeric",
      reinvest: "boolean",
      firstDay: "date",
      actionsThrough: "date",
    },
    ["code", "frame"],
  ),
  years: layout<YearRecord>(
    "account_years",
    {
      year: "integer",
      tsumitateYen: "bigint",
      growthYen: "bigint",
      tsumitateFreedYen: "bigint",
      growthFreedYen: "bigint",
      gainYen: "bigint",
      taxYen: "bigint",
    },
    ["year"],
  ),
  plans: layout<PlanRecord>(
    "plans",
    {
      id: "uuid",
      fundCode: "text",
      frame: "text",
      amountYen: "bigint",
      frequency: "text",
      dayOfMonth: "integer",
      dayOfWeek: "integer",
      startDate: "date",
      bonus: "jsonb",
      stepUpYen: "bigint",
      overflow: "text",
      goal: "jsonb",
      status: "text",
      resumeOn: "date",
      skippedRun: "date",
      warning: "text",
      nextDate: "date",
      nextAnniversary: "date",
      lastBonusMonth: "text",
      totalInvestedYen: "bigint",
      pendingYen: "bigint",
      runCount: "integer",
      units: "bigint",
      createdAt: "bigint",
    },
    ["id"],
  ),
  orders: layout<OrderRecord>(
    "orders",
    {
      id: "uuid",
      code: "text",
      side: "text",
      frame: "text",
      origin: "text",
      planId: "uuid",
      amountYen: "bigint",
      units: "bigint",
      acceptedAt: "bigint",
      pricingDate: "date",
      settlementDate: "date",
      grossYen: "bigint",
      commissionYen: "bigint",
      taxYen: "bigint",
      gainYen: "bigint",
      state: "text",
      active: "boolean",
      fillPrice: "numeric",
      reason: "text",
      createdAt: "bigint",
      closedAt: "bigint",
      afterTickId: "bigint",
    },
    ["id"],
  ),
  dividends: layout<DividendRecord>(
    "dividends",
    {
      id: "uuid",
      code: "text",
      kind: "text",
      frame: "text",
      quantity: "bigint",
      rate: "numeric",
      grossYen: "bigint",
      specialYen: "bigint",
      taxYen: "bigint",
      reinvested: "boolean",
      paidOn: "date",
      paid: "boolean",
    },
    ["id"],
  ),
};

/** The parts of a book that are only added to. */
export const ADDED = {
  entries: layout<EntryRecord>("ledger", {
    id: "bigint",
    kind: "text",
    at: "bigint",
    source: "text",
    target: "text",
    yen: "bigint",
    units: "bigint",
    code: "text",
    frame: "text",
    year: "integer",
    causeId: "uuid",
  }),
  missedRuns: layout<MissedRunRecord>("missed_runs", {
    planId: "uuid",
    date: "date",
    outcome: "text",
    reason: "text",
    amountYen: "bigint",
  }),
  snapshots: layout<SnapshotRecord>("snapshots", { date: "date", totalYen: "bigint", paidInYen: "bigint" }),
};

export const REQUESTS = layout<RequestRecord>("requests", { id: "uuid", fingerprint: "text", reply: "json" });

export const NOTICES = layout<Book["notices"][number]>(
  "inbox",
  { createdAt: "bigint", notice: "jsonb" },
  undefined,
  {
    column: "user_id",
    type: "uuid",
  },
);
