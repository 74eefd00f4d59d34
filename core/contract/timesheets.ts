import { z } from 'zod';
import { TIMESHEET_SOURCES, TIMESHEET_STATUSES } from '../rules/timesheets';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  createIdListSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  reasonSchema,
  searchSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { priceLineSchema } from './payFields';
import { weekStartSchema } from './rotas';
import { breakMinutesSchema } from './shifts';

const statusSchema = z.enum(TIMESHEET_STATUSES, 'Choose a status');

const weekScopeSchema = z.object({
  weekStart: weekStartSchema,
  locationId: allowBlank(idSchema),
});

const timesheetQuerySchema = pageQuerySchema.extend({
  ...weekScopeSchema.shape,
  status: statusSchema.optional(),
  q: searchSchema,
});

const timesheetChangesSchema = z.object({
  start: instantSchema.optional(),
  end: instantSchema.optional(),
  breakMinutes: breakMinutesSchema.optional(),
  /** Required from a manager. */
  reason: allowBlank(reasonSchema),
});

/** `at` is the phone's time. It defaults to the server's. */
const clockEventSchema = z.object({ at: instantSchema.optional() });

const workerTimesheetSchema = z.object({
  /** Equal to `assignmentId`. */
  id: z.string(),
  assignmentId: z.string(),
  shiftId: z.string(),
  memberId: z.string(),
  displayName: z.string(),
  jobName: z.string(),
  locationId: z.string(),
  locationName: z.string(),
  timeZone: z.string(),
  date: z.string(),
  weekStart: z.string(),
  status: statusSchema,
  source: z.enum(TIMESHEET_SOURCES),
  plannedStart: z.string(),
  plannedEnd: z.string(),
  plannedBreakMinutes: z.number(),
  start: z.string(),
  end: z.string(),
  breakMinutes: z.number(),
  clockedInAt: z.string().nullable(),
  clockedOutAt: z.string().nullable(),
  /** A clock time reached the server late, as happens offline. */
  clockDelayed: z.boolean(),
  /** A clock time was in the server's future, so the phone's clock was wrong. */
  clockAhead: z.boolean(),
  queryText: z.string().nullable(),
  managerNote: z.string().nullable(),
  approvedAt: z.string().nullable(),
  payRunId: z.string().nullable(),
  /** It changed after the run `payRunId`, so the next run pays the difference. */
  adjustmentDue: z.boolean(),
  paidMinutes: z.number(),
  /** Without overtime and holiday pay. */
  pay: z.string(),
  lines: z.array(priceLineSchema),
});

const timesheetSchema = workerTimesheetSchema.extend({
  charge: z.string().nullable().optional(),
  margin: z.string().nullable().optional(),
});

const timesheetTotalsSchema = z.object({
  plannedMinutes: z.number(),
  paidMinutes: z.number(),
  statuses: z.array(z.object({ status: statusSchema, count: z.number() })),
});

const bulkApprovalSchema = z.object({
  approvedCount: z.number(),
  skipped: z.array(
    z.object({
      id: z.string(),
      displayName: z.string(),
      date: z.string(),
      detail: z.string(),
    }),
  ),
});

export type WeekScope = z.output<typeof weekScopeSchema>;
export type TimesheetQuery = z.output<typeof timesheetQuerySchema>;
export type TimesheetChanges = z.output<typeof timesheetChangesSchema>;
export type Timesheet = z.output<typeof timesheetSchema>;
export type TimesheetTotals = z.output<typeof timesheetTotalsSchema>;
export type BulkApproval = z.output<typeof bulkApprovalSchema>;

const singleTimesheet = {
  params: idParamsSchema,
  response: timesheetSchema,
  workerResponse: workerTimesheetSchema,
};

export const timesheetEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/timesheets',
    summary:
      "List a week's timesheets: a worker's own, or those of a manager's locations",
    access: 'member',
    topics: ['timesheets'],
    query: timesheetQuerySchema,
    response: createPageSchema(timesheetSchema),
    workerResponse: createPageSchema(workerTimesheetSchema),
  }),
  listCurrent: defineEndpoint({
    method: 'GET',
    path: '/timesheets/current',
    summary:
      "List one's own timesheets from two days ago onward, so that the clock works offline",
    access: 'member',
    topics: ['timesheets', 'shifts'],
    query: pageQuerySchema,
    response: createPageSchema(workerTimesheetSchema),
  }),
  getTotals: defineEndpoint({
    method: 'GET',
    path: '/timesheets/totals',
    summary: "Total a week's planned and worked time, and count each status",
    access: 'manager',
    topics: ['timesheets'],
    query: weekScopeSchema,
    response: timesheetTotalsSchema,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/timesheets/:id',
    summary: 'Read the timesheet of an accepted assignment',
    access: 'member',
    topics: ['timesheets', 'shifts'],
    ...singleTimesheet,
  }),
  clockIn: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/clock-in',
    summary: "Clock in on one's own shift",
    access: 'member',
    topics: ['timesheets', 'swaps'],
    body: clockEventSchema,
    ...singleTimesheet,
  }),
  clockOut: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/clock-out',
    summary: "Clock out of one's own shift",
    access: 'member',
    topics: ['timesheets'],
    body: clockEventSchema,
    ...singleTimesheet,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/timesheets/:id',
    summary:
      "Enter one's own times, or as a manager correct them with a reason",
    access: 'member',
    topics: ['timesheets'],
    body: timesheetChangesSchema,
    ...singleTimesheet,
  }),
  raiseQuery: defineEndpoint({
    method: 'POST',
    path: '/timesheets/:id/query',
    summary: "Ask the managers about one's own timesheet",
    access: 'member',
    topics: ['timesheets'],
    body: z.object({ reason: createTextSchema(500, 'Say what is wrong') }),
    ...singleTimesheet,
  }),
  approve: defineEndpoint({
    method: 'POST',
    path: '/timesheets/:id/approve',
    summary:
      'Approve a timesheet and close its query. Other times correct it first.',
    access: 'manager',
    topics: ['timesheets', 'swaps'],
    body: timesheetChangesSchema.extend({
      /** The times on the manager's screen. Approval fails if they have changed. */
      seen: z
        .object({
          start: instantSchema,
          end: instantSchema,
          breakMinutes: breakMinutesSchema,
        })
        .optional(),
    }),
    params: idParamsSchema,
    response: timesheetSchema,
  }),
  approveMatching: defineEndpoint({
    method: 'POST',
    path: '/timesheets/approve-matching',
    summary: 'Approve all of a week whose recorded times match the plan',
    access: 'manager',
    topics: ['timesheets'],
    body: weekScopeSchema,
    response: bulkApprovalSchema,
  }),
  approvePlanned: defineEndpoint({
    method: 'POST',
    path: '/timesheets/approve-planned',
    summary: 'Approve the planned times of the listed timesheets',
    access: 'manager',
    topics: ['timesheets'],
    body: z.object({ timesheetIds: createIdListSchema(2000) }),
    response: bulkApprovalSchema,
  }),
};
