import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { allowBlank, createDateRangeSchema, idSchema } from './fields';

const reportQuerySchema = createDateRangeSchema(98).safeExtend({
  locationId: allowBlank(idSchema),
});

const reportFiguresSchema = z.object({
  headcount: z.number(),
  /** Accepted assignments. The fill rate is this over `headcount`. */
  filledCount: z.number(),
  paidMinutes: z.number(),
  /** Without overtime and holiday pay. */
  cost: z.string(),
  charge: z.string().nullable(),
  margin: z.string().nullable(),
});

const reportRowSchema = reportFiguresSchema.extend({
  /** A week's Monday, a job's id, or a client's id; null for work with no client. */
  key: z.string().nullable(),
  name: z.string(),
});

const reportSchema = z.object({
  totals: reportFiguresSchema,
  byWeek: z.array(reportRowSchema),
  byClient: z.array(reportRowSchema),
  byJob: z.array(reportRowSchema),
});

export type ReportQuery = z.output<typeof reportQuerySchema>;
export type ReportFigures = z.output<typeof reportFiguresSchema>;
export type ReportRow = z.output<typeof reportRowSchema>;
export type Report = z.output<typeof reportSchema>;

export const reportEndpoints = {
  get: defineEndpoint({
    method: 'GET',
    path: '/reports',
    summary:
      'Fill rate, hours, cost, charge and margin of published shifts, by week, client and job',
    access: 'manager',
    topics: ['shifts', 'timesheets'],
    query: reportQuerySchema,
    response: reportSchema,
  }),
};
