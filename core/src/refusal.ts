import { ACCOUNT_REFUSALS } from "./refusals/accounts";
import { COMMON_REFUSALS } from "./refusals/common";
import { COMMUNITY_REFUSALS } from "./refusals/community";
import { MARKET_REFUSALS } from "./refusals/market";
import { MONEY_REFUSALS } from "./refusals/money";

/** Each code's HTTP status and English sentence. `{{name}}` stands for one of the refusal's values. */
export const REFUSALS = {
  ...COMMON_REFUSALS,
  ...ACCOUNT_REFUSALS,
  ...MARKET_REFUSALS,
  ...MONEY_REFUSALS,
  ...COMMUNITY_REFUSALS,
};

export type RefusalCode = keyof typeof REFUSALS;
export type RefusalValues = Record<string, string | number>;

export interface ErrorBody {
  error: string;
  code: RefusalCode;
  values?: RefusalValues;
  /** The link's status, when that is the reason. */
  status?: "expired";
}

/** A request that is turned down for a reason the caller can act on. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly values?: RefusalValues,
  ) {
    const [status, sentence] = REFUSALS[code];
    super(sentence.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values?.[name])));
    this.status = status;
  }

  get body(): ErrorBody {
    const { message, code, values } = this;
    return { error: message, code, values, ...(code === "link_expired" && { status: "expired" }) };
  }
}
