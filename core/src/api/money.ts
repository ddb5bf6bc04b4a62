import { z } from "zod";
import { ASSET_CLASSES } from "../market/listing";
import { FRAMES, NISA_FRAMES, TAX_ACCOUNTS } from "../nisa/frames";
import type { RefusalCode } from "../refusal";
import { DaySchema, PageQuery } from "./common";

export const AssetClassSchema = z.enum(ASSET_CLASSES);
export const TaxAccountSchema = z.enum(TAX_ACCOUNTS);
export const FrameSchema = z.enum(FRAMES);
export const NisaFrameSchema = z.enum(NISA_FRAMES);
export const SideSchema = z.enum(["buy", "sell"]);
export type Side = z.infer<typeof SideSchema>;

/** The code of a refusal, given as a reason inside a reply. */
export const ReasonSchema = z.string() as unknown as z.ZodType<RefusalCode>;

/** Newest first. `from` and `to` are Japan days, both included. */
export const DatedPageQuery = PageQuery.extend({ from: DaySchema.optional(), to: DaySchema.optional() });
