import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  idParamsSchema,
  idSchema,
  queryFlagSchema,
  searchSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { skippedItemSchema, weekStartSchema } from './rotas';
import { weekScopeSchema } from './weekOverview';

const autoFillSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  weekStart: z.string(),
  locationIds: z.array(z.string()),
  status: z.enum([
    'running',
    'ready',
    'applied',
    'failed',
    'cancelled',
    'undone',
  ]),
  /** From 0 to 1. */
  progress: z.number(),
  /** The number of assignments that applying created. */
  appliedCount: z.number(),
  createdAt: z.string(),
});

/** Covers the shifts that had not started when the run began, and leaves out dropped proposals. */
const totalsSchema = z.object({
  headcount: z.number(),
  assignedCount: z.number(),
  proposalCount: z.number(),
  unfilledCount: z.number(),
  requiredMinutes: z.number(),
  assignedMinutes: z.number(),
  proposedMinutes: z.number(),
  /** What the proposals add. `overtimeCost` is the premium, which `cost` leaves out. */
  overtimeMinutes: z.number(),
  overtimeCost: z.string(),
  cost: z.string(),
});

const autoFillDetailSchema = autoFillSchema.extend({
  /** Null until the plan is ready. */
  totals: totalsSchema.nullable(),
  /** The applied assignments that are still drafts, and so can be undone. */
  draftCount: z.number(),
});

const previewShiftSchema = z.object({
  shiftId: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  timeZone: z.string(),
  jobName: z.string(),
  locationName: z.string(),
});

const proposalSchema = previewShiftSchema.extend({
  memberId: z.string(),
  displayName: z.string(),
  dropped: z.boolean(),
});

const proposalQuerySchema = pageQuerySchema.extend({
  q: searchSchema,
  includeDropped: queryFlagSchema.optional(),
});

const proposalChangeSchema = z.object({
  shiftId: idSchema,
  memberId: idSchema,
  dropped: z.boolean(),
});

const unfilledShiftSchema = previewShiftSchema.extend({
  unfilledCount: z.number(),
  /** In words: why nobody was proposed, and what would help. */
  explanation: z.string(),
  suggestion: z.string(),
});

const workloadSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  existingMinutes: z.number(),
  proposedMinutes: z.number(),
  /** The part of `proposedMinutes` that takes the week past 40 hours. */
  overtimeMinutes: z.number(),
});

export type AutoFill = z.output<typeof autoFillSchema>;
export type AutoFillDetail = z.output<typeof autoFillDetailSchema>;
export type AutoFillTotals = z.output<typeof totalsSchema>;
export type Proposal = z.output<typeof proposalSchema>;
export type ProposalQuery = z.output<typeof proposalQuerySchema>;
export type ProposalChange = z.output<typeof proposalChangeSchema>;
export type UnfilledShift = z.output<typeof unfilledShiftSchema>;
export type Workload = z.output<typeof workloadSchema>;

export const autoFillEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/auto-fills',
    summary:
      "Start proposing workers for a week's vacancies, by default at all of one's locations",
    access: 'manager',
    topics: ['autoFills'],
    body: weekScopeSchema.partial({ locationIds: true }),
    response: autoFillSchema,
    status: 202,
  }),
  list: defineEndpoint({
    method: 'GET',
    path: '/auto-fills',
    summary: "List one's own auto-fill runs for a week, newest first",
    access: 'manager',
    topics: ['autoFills'],
    query: pageQuerySchema.extend({ weekStart: weekStartSchema }),
    response: createPageSchema(autoFillSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/auto-fills/:id',
    summary: "Get an auto-fill run's status, progress and totals",
    access: 'manager',
    topics: ['autoFills', 'shifts'],
    params: idParamsSchema,
    response: autoFillDetailSchema,
  }),
  listProposals: defineEndpoint({
    method: 'GET',
    path: '/auto-fills/:id/proposals',
    summary: 'List the proposed assignments, soonest first',
    access: 'manager',
    topics: ['autoFills'],
    params: idParamsSchema,
    query: proposalQuerySchema,
    response: createPageSchema(proposalSchema),
  }),
  updateProposal: defineEndpoint({
    method: 'PATCH',
    path: '/auto-fills/:id/proposals',
    summary: 'Drop one proposal, or restore it',
    access: 'manager',
    topics: ['autoFills'],
    params: idParamsSchema,
    body: proposalChangeSchema,
    response: proposalSchema,
  }),
  listUnfilledShifts: defineEndpoint({
    method: 'GET',
    path: '/auto-fills/:id/unfilled-shifts',
    summary: 'List the shifts that the plan cannot fill, with the reasons',
    access: 'manager',
    topics: ['autoFills'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(unfilledShiftSchema),
  }),
  listWorkloads: defineEndpoint({
    method: 'GET',
    path: '/auto-fills/:id/workloads',
    summary: "List each proposed worker's minutes in the week, most first",
    access: 'manager',
    topics: ['autoFills'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(workloadSchema),
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/auto-fills/:id/cancel',
    summary: 'Stop a run, or discard its plan',
    access: 'manager',
    topics: ['autoFills'],
    params: idParamsSchema,
    response: autoFillSchema,
  }),
  apply: defineEndpoint({
    method: 'POST',
    path: '/auto-fills/:id/apply',
    summary:
      'Create the proposed assignments, and report those that have gone stale',
    access: 'manager',
    topics: ['autoFills', 'shifts'],
    params: idParamsSchema,
    response: autoFillDetailSchema.extend({
      skipped: z.array(skippedItemSchema),
    }),
  }),
  undo: defineEndpoint({
    method: 'POST',
    path: '/auto-fills/:id/undo',
    summary: 'Cancel the applied assignments that are still drafts',
    access: 'manager',
    topics: ['autoFills', 'shifts'],
    params: idParamsSchema,
    response: autoFillSchema,
  }),
};
