import type { AccountTables } from "../accounts/tables";
import type { AlertTables } from "../alerts/tables";
import type { MemberTables } from "../auth/tables";
import type { CommunityTables } from "../community/tables";
import type { ClockTables } from "../cycle/clock";
import type { DemoTables } from "../demo/tables";
import type { InboxTables } from "../inbox/tables";
import type { KeyTables } from "../keys/keys";
import type { MoneyTables } from "../ledger/tables";
import type { LimitTables } from "../limits/strict";
import type { MarketTables } from "../market/tables";
import type { PracticeTables } from "../practice/tables";

/** Names are camelCase here and snake_case in SQL. Instants are `bigint` milliseconds; days are `date`. */
export type Tables = MemberTables &
  AccountTables &
  PracticeTables &
  MoneyTables &
  InboxTables &
  CommunityTables &
  ClockTables &
  KeyTables &
  LimitTables &
  MarketTables &
  AlertTables &
  DemoTables;
