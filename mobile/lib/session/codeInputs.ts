/** For an authenticator's six digits, which a phone may offer to fill in. */
export const SHORT_CODE_INPUT = { inputMode: "numeric", autoComplete: "one-time-code" } as const;

/** For a recovery or reset code: Latin letters and digits, left as they are typed. */
export const LONG_CODE_INPUT = {
  inputMode: "email",
  autoComplete: "off",
  autoCapitalize: "characters",
  autoCorrect: false,
} as const;
