import { z } from 'zod';
import { LINE_KINDS } from '../rules/pricing';
import { countDaysBetween } from '../rules/time';
import { dateSchema } from './fields';

const periodSchema = z.object({ from: dateSchema, to: dateSchema });

export function createPeriodSchema(maxDayCount: number): typeof periodSchema {
  return periodSchema
    .refine(({ from, to }) => from <= to, {
      path: ['to'],
      error: 'The last day cannot be before the first',
    })
    .refine(({ from, to }) => countDaysBetween(from, to) < maxDayCount, {
      path: ['to'],
      error: `Choose at most ${maxDayCount} days`,
    });
}

export const priceLineSchema = z.object({
  kind: z.enum(LINE_KINDS),
  description: z.string(),
  rate: z.string(),
  multiplier: z.string(),
  minutes: z.number(),
  amount: z.string(),
});
