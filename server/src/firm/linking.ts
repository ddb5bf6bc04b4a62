import type { Look } from "@kotsubu/core/api/link";
import type { OutsideHolding } from "@kotsubu/core/book/records";
import type { Context } from "../context";
import type { Db } from "../db/database";

export interface ConsentRequest {
  consentId: string;
  accountId: number;
  /** Where to send the member once they have answered. */
  returnPath: string;
  look: Look;
}

/** The firm's part in linking an account. */
export interface Linking {
  /** The ledger account that this login opens, or null. The password must be neither kept nor logged. */
  signIn(
    context: Context,
    login: { userId: string; loginId: string; password: string },
  ): Promise<number | null>;
  /** Accounts whose holder could no longer reach them if this member were deleted. */
  accountsOnlyOpenedBy(db: Db, userId: string): Promise<number[]>;
  /** The path, on this server's origin, of the page that asks for consent. */
  askConsent(trx: Db, request: ConsentRequest): Promise<string>;
  /** The account that the holder agreed to link; otherwise whether they refused or have yet to answer. */
  consentOutcome(trx: Db, consentId: string): Promise<{ accountId: number } | "refused" | "waiting">;
}

export interface Statement {
  accountId: number;
  holdings: OutsideHolding[];
}

/** What the firm holds for its customers beyond the app's funds and Japanese shares, valued in yen now. */
export interface Custody {
  holdingsOf(context: Context, accountId: number): Promise<OutsideHolding[]>;
  /** The next few accounts, in order, that have or lately had such holdings. None when there are no more. */
  statementsAfter(context: Context, accountId: number): Promise<Statement[]>;
}
