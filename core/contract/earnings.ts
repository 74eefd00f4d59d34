import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createDateRangeSchema } from './fields';
import { priceLineSchema } from './payFields';

const earningsEntrySchema = z.object({
  timesheetId: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  timeZone: z.string(),
  jobName: z.string(),
  locationName: z.string(),
  status: z.enum(['pending', 'approved', 'paid', 'no_show']),
  total: z.string(),
  lines: z.array(priceLineSchema.extend({ adjustment: z.boolean() })),
});

const earningsWeekSchema = z.object({
  weekStart: z.string(),
  paidMinutes: z.number(),
  /** The entries and `holidayPay`. */
  gross: z.string(),
  /** A run's holiday pay shows in the latest week that the run pays. */
  holidayPay: z.string(),
  entries: z.array(earningsEntrySchema),
});

export type EarningsEntry = z.output<typeof earningsEntrySchema>;
export type EarningsWeek = z.output<typeof earningsWeekSchema>;

export const earningsEndpoints = {
  get: defineEndpoint({
    method: 'GET',
    path: '/earnings',
    summary:
      "Read one's own hours and gross pay for the weeks that a period touches, newest first",
    access: 'member',
    topics: ['timesheets', 'payRuns'],
    query: createDateRangeSchema(371),
    response: z.object({ weeks: z.array(earningsWeekSchema) }),
  }),
};
