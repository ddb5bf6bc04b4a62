import { z } from "zod";

export const MAX_PAGE_SIZE = 500;

export const DaySchema = z.iso.date().regex(/^(19|20|21)/, "Use a year from 1900 to 2199");
export const InstantSchema = z.iso.datetime({ offset: true });
export const CodeSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9._-]{0,31}$/);
export const IdParams = z.object({ id: z.uuid().toLowerCase() });
export const CodeParams = z.object({ code: CodeSchema });
export const Done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const RangeSchema = z.enum(["1D", "1M", "3M", "1Y", "5Y"]);
export type ChartRange = z.infer<typeof RangeSchema>;

export const PageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
