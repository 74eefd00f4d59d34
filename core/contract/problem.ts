import { z } from 'zod';

/** The body of every error response (RFC 9457). Some codes add fields, such as `reasons`. */
export const problemSchema = z.looseObject({
  status: z.number(),
  title: z.string(),
  code: z.string(),
  detail: z.string(),
  /** One message per invalid field, keyed by its dotted path. */
  errors: z.record(z.string(), z.string()).optional(),
});

export type Problem = z.output<typeof problemSchema>;
