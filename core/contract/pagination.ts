import { z } from 'zod';

export const PAGE_SIZE = 50;

/** Extend this with an endpoint's filters. */
export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  /** Present on the first page only. */
  total?: number | undefined;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
    total: z.number().optional(),
  });
}
