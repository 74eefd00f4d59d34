import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { spreadsheetFormatSchema } from './exports';
import {
  createDateRangeSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  searchSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { priceLineSchema } from './payFields';

// A run is settled in batches, so its period can be wide enough to mean "everything".
const runPeriodSchema = createDateRangeSchema(100 * 366);

const runTotalsSchema = z.object({
  /** Includes `overtime`, `holidayPay` and `adjustments`. */
  total: z.string(),
  overtime: z.string(),
  holidayPay: z.string(),
  adjustments: z.string(),
  paidMinutes: z.number(),
  accountCount: z.number(),
});

const runSchema = runTotalsSchema.extend({
  id: z.string(),
  orgId: z.string(),
  number: z.number(),
  from: z.string(),
  to: z.string(),
  createdAt: z.string(),
});

const runPreviewSchema = runTotalsSchema.extend({
  /** Timesheets of the period that the run would leave out. */
  unapprovedCount: z.number(),
  /** Approved timesheets before the period that no run has, and the date of the first. */
  backlog: z.object({ count: z.number(), from: z.string().nullable() }),
  /** Approved timesheets at a client's location that have no charge rate. Zero for a pay run. */
  unratedCount: z.number(),
  /** Accounts without a payroll id or account code. */
  missingReferenceCount: z.number(),
  /** The first ten of their names, in alphabetical order. */
  missingReferenceNames: z.array(z.string()),
  /** Shifts of the period that ended with an unanswered offer, which has no timesheet. */
  expiredOfferShiftCount: z.number(),
});

/** A worker in a pay run, or a client in a charge run. */
const runAccountSchema = z.object({
  id: z.string(),
  name: z.string(),
  reference: z.string().nullable(),
  paidMinutes: z.number(),
  total: z.string(),
});

const runLineSchema = priceLineSchema.extend({
  sequence: z.number(),
  adjustment: z.boolean(),
  /** Null for holiday pay, which belongs to no shift. */
  date: z.string().nullable(),
  locationName: z.string().nullable(),
  memberName: z.string().nullable(),
});

const runAccountQuerySchema = pageQuerySchema.extend({ q: searchSchema });

const payrollFormatSchema = z
  .enum(['csv', 'xlsx', 'sage'], 'Choose csv, xlsx or sage')
  .default('csv');

const chargeExportQuerySchema = z.object({
  format: spreadsheetFormatSchema,
  clientId: idSchema.optional(),
});

const payCodeSchema = createTextSchema(20, 'Enter a code');
const payCodesSchema = z.object({
  basic: payCodeSchema,
  uplift: payCodeSchema,
  shift: payCodeSchema,
  overtime: payCodeSchema,
  holiday: payCodeSchema,
});

export type RunTotals = z.output<typeof runTotalsSchema>;
export type Run = z.output<typeof runSchema>;
export type RunPreview = z.output<typeof runPreviewSchema>;
export type RunAccount = z.output<typeof runAccountSchema>;
export type RunAccountQuery = z.output<typeof runAccountQuerySchema>;
export type RunLine = z.output<typeof runLineSchema>;
export type PayrollFormat = z.output<typeof payrollFormatSchema>;
export type ChargeExportQuery = z.output<typeof chargeExportQuerySchema>;
export type PayCodes = z.output<typeof payCodesSchema>;

// Pay runs and charge runs differ only in their paths and their files.
const readRuns = {
  method: 'GET',
  access: 'admin',
  topics: ['payRuns'],
} as const;
const listRuns = {
  ...readRuns,
  query: pageQuerySchema,
  response: createPageSchema(runSchema),
};
const getRun = { ...readRuns, params: idParamsSchema, response: runSchema };
const listAccounts = {
  ...getRun,
  query: runAccountQuerySchema,
  response: createPageSchema(runAccountSchema),
};
const previewRun = {
  ...readRuns,
  topics: [
    'payRuns',
    'timesheets',
    'shifts',
    'members',
    'rates',
    'organisation',
  ],
  query: runPeriodSchema,
  response: runPreviewSchema,
} as const;
const createRun = {
  method: 'POST',
  access: 'admin',
  topics: ['payRuns', 'timesheets'],
  body: runPeriodSchema,
  response: runSchema,
  status: 201,
} as const;

export const payRunEndpoints = {
  list: defineEndpoint({
    ...listRuns,
    path: '/pay-runs',
    summary: 'List pay runs, newest first',
  }),
  preview: defineEndpoint({
    ...previewRun,
    path: '/pay-runs/preview',
    summary: 'Total what a pay run would take, without locking it',
  }),
  create: defineEndpoint({
    ...createRun,
    path: '/pay-runs',
    summary: "Lock a period's approved, unpaid hours, with any adjustments",
  }),
  get: defineEndpoint({
    ...getRun,
    path: '/pay-runs/:id',
    summary: 'Read a pay run',
  }),
  listAccounts: defineEndpoint({
    ...listAccounts,
    path: '/pay-runs/:id/workers',
    summary: "List each worker's total in a pay run",
  }),
  listLines: defineEndpoint({
    ...getRun,
    path: '/pay-runs/:id/lines',
    summary: "List one worker's lines in a pay run",
    query: pageQuerySchema.extend({ memberId: idSchema }),
    response: createPageSchema(runLineSchema),
  }),
  export: defineEndpoint({
    ...readRuns,
    path: '/pay-runs/:id/export',
    summary: "Download a pay run's lines",
    params: idParamsSchema,
    query: z.object({ format: payrollFormatSchema }),
    download: true,
  }),
};

export const chargeRunEndpoints = {
  list: defineEndpoint({
    ...listRuns,
    path: '/charge-runs',
    summary: 'List charge runs, newest first',
  }),
  preview: defineEndpoint({
    ...previewRun,
    path: '/charge-runs/preview',
    summary: 'Total what a charge run would take, without locking it',
  }),
  create: defineEndpoint({
    ...createRun,
    path: '/charge-runs',
    summary: "Lock a period's approved, uncharged hours, with any adjustments",
  }),
  get: defineEndpoint({
    ...getRun,
    path: '/charge-runs/:id',
    summary: 'Read a charge run',
  }),
  listAccounts: defineEndpoint({
    ...listAccounts,
    path: '/charge-runs/:id/clients',
    summary: "List each client's total in a charge run",
  }),
  listLines: defineEndpoint({
    ...getRun,
    path: '/charge-runs/:id/lines',
    summary: "List one client's lines in a charge run",
    query: pageQuerySchema.extend({ clientId: idSchema }),
    response: createPageSchema(runLineSchema),
  }),
  export: defineEndpoint({
    ...readRuns,
    path: '/charge-runs/:id/export',
    summary: "Download a charge run's lines, for one client or all",
    params: idParamsSchema,
    query: chargeExportQuerySchema,
    download: true,
  }),
};

export const payCodeEndpoints = {
  get: defineEndpoint({
    ...readRuns,
    path: '/pay-codes',
    summary: 'Read the code that payroll files give each kind of line',
    response: payCodesSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/pay-codes',
    summary: 'Change the pay codes of future runs',
    access: 'admin',
    topics: ['payRuns'],
    body: payCodesSchema.partial(),
    response: payCodesSchema,
  }),
};

export const RUN_ENDPOINTS_BY_KIND = {
  pay: payRunEndpoints,
  charge: chargeRunEndpoints,
};
