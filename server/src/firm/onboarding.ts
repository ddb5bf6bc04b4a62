import type { Verdict } from "@kotsubu/core/api/application";
import type { Context } from "../context";

/** The firm's part in opening an account. */
export interface Onboarding {
  /** Turns an upload into the JPEG that is kept as evidence of identity, or throws a `Refusal` that says what to mend. */
  checkIdPhoto(upload: Buffer): Promise<Buffer>;
  /** Asked at each turn of the cycle. The same verdict may be given twice. */
  verdicts(context: Context): Promise<{ applicationId: string; verdict: Verdict }[]>;
}
