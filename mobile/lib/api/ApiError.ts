import type { RefusalCode, RefusalValues } from "@kotsubu/core/refusal";

export class ApiError extends Error {
  constructor(
    readonly code: RefusalCode | "offline" | "timeout",
    /** 0 when no answer came. */
    readonly status = 0,
    readonly values?: RefusalValues,
    message: string = code,
  ) {
    super(message);
  }

  /** The server may have acted on the request, so a retry must carry the same request ID. */
  get uncertain(): boolean {
    return this.status === 0 || this.status >= 500;
  }

  /** The second step's code was missing, wrong or spent. */
  get isAboutCode(): boolean {
    return this.code === "code_required" || this.code === "wrong_code" || this.code === "code_used";
  }
}
