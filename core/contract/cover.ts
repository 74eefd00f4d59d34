import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { dateSchema, idParamsSchema, idSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { weekStartSchema } from './rotas';
import {
  locatedShiftSchema,
  ROTA_STATUSES,
  unqualifiedReasonSchema,
} from './shiftRecords';

const ASSIGNMENT_ISSUES = ['dropout', 'overdue', 'at_risk'] as const;
export const COVER_ISSUES = ['vacancy', ...ASSIGNMENT_ISSUES] as const;
export type CoverIssue = (typeof COVER_ISSUES)[number];

export const MIN_NUDGE_INTERVAL_MINUTES = 30;

const coverScopeSchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  locationId: idSchema.optional(),
  /** Includes the job's descendants. */
  jobId: idSchema.optional(),
});

const coverQuerySchema = pageQuerySchema.extend({
  ...coverScopeSchema.shape,
  issue: z.enum(COVER_ISSUES).optional(),
});

const flaggedAssignmentSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  issue: z.enum(ASSIGNMENT_ISSUES),
  /** Why the member dropped out. */
  reason: z.string().nullable(),
  /** Required documents that will not be valid on the shift's date. */
  missingTypeNames: z.array(z.string()),
  unqualifiedReason: unqualifiedReasonSchema.nullable(),
  nudgedAt: z.string().nullable(),
});

const coverShiftSchema = locatedShiftSchema.extend({
  weekStart: z.string(),
  rotaStatus: z.enum(ROTA_STATUSES),
  vacancyCount: z.number(),
  flaggedAssignments: z.array(flaggedAssignmentSchema),
});

/** `vacancy` counts vacancies, and each of the others counts shifts. */
const coverCountsSchema = z.record(z.enum(COVER_ISSUES), z.number());

const expiredOfferQuerySchema = pageQuerySchema.extend({
  weekStart: weekStartSchema,
  locationId: idSchema.optional(),
});

const expiredOfferShiftSchema = locatedShiftSchema.extend({
  /** The members who never responded. */
  displayNames: z.array(z.string()),
  assignmentIds: z.array(z.string()),
});

const unqualifiedShiftSchema = locatedShiftSchema.extend({
  unqualifiedReason: unqualifiedReasonSchema,
});

export type ExpiredOfferQuery = z.output<typeof expiredOfferQuerySchema>;
export type ExpiredOfferShift = z.output<typeof expiredOfferShiftSchema>;
export type UnqualifiedShift = z.output<typeof unqualifiedShiftSchema>;
export type CoverScope = z.output<typeof coverScopeSchema>;
export type CoverQuery = z.output<typeof coverQuerySchema>;
export type FlaggedAssignment = z.output<typeof flaggedAssignmentSchema>;
export type CoverShift = z.output<typeof coverShiftSchema>;
export type CoverCounts = z.output<typeof coverCountsSchema>;

const COVER_TOPICS = [
  'shifts',
  'documents',
  'jobs',
  'locations',
  'members',
] as const;

export const coverEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/cover',
    summary:
      "List the shifts that need attention at one's locations, soonest first",
    access: 'manager',
    topics: COVER_TOPICS,
    query: coverQuerySchema,
    response: createPageSchema(coverShiftSchema),
  }),
  countIssues: defineEndpoint({
    method: 'GET',
    path: '/cover/counts',
    summary: 'Count each kind of issue on the cover board',
    access: 'manager',
    topics: COVER_TOPICS,
    query: coverScopeSchema,
    response: coverCountsSchema,
  }),
  listExpiredOffers: defineEndpoint({
    method: 'GET',
    path: '/cover/expired-offers',
    summary: "List a week's shifts that ended with an unanswered offer",
    access: 'manager',
    topics: ['shifts'],
    query: expiredOfferQuerySchema,
    response: createPageSchema(expiredOfferShiftSchema),
  }),
  listUnqualifiedShifts: defineEndpoint({
    method: 'GET',
    path: '/members/:id/unqualified-shifts',
    summary:
      "List a person's coming shifts, at one's locations, whose job or location they no longer have, or that pass their weekly cap",
    access: 'manager',
    topics: ['shifts', 'members', 'jobs'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(unqualifiedShiftSchema),
  }),
  releaseUnqualifiedShifts: defineEndpoint({
    method: 'POST',
    path: '/members/:id/unqualified-shifts/release',
    summary:
      "Take a person off the coming shifts, at one's locations, whose job or location they no longer have, or that pass their weekly cap",
    access: 'manager',
    topics: ['shifts', 'swaps'],
    params: idParamsSchema,
    response: z.object({ releasedCount: z.number() }),
  }),
  nudge: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/nudge',
    summary:
      'Remind a person to respond to an offer, or to upload a document that the shift needs',
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    response: z.object({ nudgedAt: z.string() }),
  }),
};
