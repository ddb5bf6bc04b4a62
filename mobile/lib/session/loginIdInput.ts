/** Brings up a Latin keyboard that corrects nothing, and lets a password manager fill the field. */
export const LOGIN_ID_INPUT = {
  autoComplete: "username",
  autoCapitalize: "none",
  autoCorrect: false,
  inputMode: "email",
  enterKeyHint: "next",
} as const;
