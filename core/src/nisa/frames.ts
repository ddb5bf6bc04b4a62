export const NISA_FRAMES = ["tsumitate", "growth"] as const;
export type NisaFrame = (typeof NISA_FRAMES)[number];

/** Where a holding sits. One fund in two frames is two holdings. */
export const FRAMES = [...NISA_FRAMES, "taxable"] as const;
export type Frame = (typeof FRAMES)[number];

/** What the user picks; the app then picks the frame. */
export const TAX_ACCOUNTS = ["nisa", "taxable"] as const;
export type TaxAccount = (typeof TAX_ACCOUNTS)[number];

export function taxAccountOf(frame: Frame): TaxAccount {
  return frame === "taxable" ? "taxable" : "nisa";
}
