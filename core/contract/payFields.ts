import { z } from 'zod';
import { LINE_KINDS } from '../rules/pricing';

export const priceLineSchema = z.object({
  kind: z.enum(LINE_KINDS),
  description: z.string(),
  rate: z.string(),
  multiplier: z.string(),
  minutes: z.number(),
  amount: z.string(),
});
