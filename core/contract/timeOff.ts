import { z } from 'zod';
import { ASSIGNMENT_STATUSES } from '../rules/assignments';
import {
  MAX_TIME_OFF_DAYS,
  TIME_OFF_KINDS,
  TIME_OFF_STATUSES,
} from '../rules/timeOff';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  createDateRangeSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  reasonSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

const timeOffDatesSchema = createDateRangeSchema(MAX_TIME_OFF_DAYS);

const newTimeOffSchema = timeOffDatesSchema.safeExtend({
  kind: z.enum(TIME_OFF_KINDS, 'Choose holiday, sick or other'),
  note: allowBlank(createTextSchema(500)),
  /** For managers: records it for another member, already approved. */
  memberId: idSchema.optional(),
});

/** An assignment that approving the time off releases. */
const conflictSchema = z.object({
  assignmentId: z.string(),
  shiftId: z.string(),
  status: z.enum(ASSIGNMENT_STATUSES),
  start: z.string(),
  end: z.string(),
  timeZone: z.string(),
  jobName: z.string(),
  locationName: z.string(),
});

const timeOffSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  memberId: z.string(),
  displayName: z.string(),
  kind: z.enum(TIME_OFF_KINDS),
  status: z.enum(TIME_OFF_STATUSES),
  from: z.string(),
  to: z.string(),
  note: z.string().nullable(),
  /** Why it was rejected. */
  reason: z.string().nullable(),
  createdAt: z.string(),
});

const listedTimeOffSchema = timeOffSchema.extend({
  /** Present in the approvals view. */
  conflicts: z.array(conflictSchema).optional(),
});

const decidedTimeOffSchema = timeOffSchema.extend({
  released: z.array(conflictSchema),
});

const timeOffQuerySchema = pageQuerySchema.extend({
  /** `team` is the approved time off, not yet over, of the people whom one manages. */
  view: z
    .enum(['member', 'approvals', 'team'], 'Use member, approvals or team')
    .default('member'),
  /** In the member view. Defaults to oneself. */
  memberId: idSchema.optional(),
});

export type NewTimeOff = z.output<typeof newTimeOffSchema>;
export type TimeOff = z.output<typeof listedTimeOffSchema>;
export type DecidedTimeOff = z.output<typeof decidedTimeOffSchema>;
export type TimeOffConflict = z.output<typeof conflictSchema>;
export type TimeOffQuery = z.output<typeof timeOffQuerySchema>;

export const timeOffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/time-off',
    summary:
      "List a person's time off, the requests to approve, or who is away",
    access: 'member',
    topics: ['timeOff', 'shifts', 'members'],
    query: timeOffQuerySchema,
    response: createPageSchema(listedTimeOffSchema),
    workerResponse: createPageSchema(timeOffSchema),
  }),
  listConflicts: defineEndpoint({
    method: 'GET',
    path: '/members/:id/time-off-conflicts',
    summary:
      "List a person's shifts that time off on these dates would release",
    access: 'member',
    topics: ['shifts'],
    params: idParamsSchema,
    query: timeOffDatesSchema,
    response: z.object({ conflicts: z.array(conflictSchema) }),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/time-off',
    summary: 'Request time off, or record it for a person whom one manages',
    access: 'member',
    topics: ['timeOff', 'shifts', 'swaps'],
    body: newTimeOffSchema,
    response: decidedTimeOffSchema,
    status: 201,
  }),
  approve: defineEndpoint({
    method: 'POST',
    path: '/time-off/:id/approve',
    summary: 'Approve time off and release the shifts that it overlaps',
    access: 'manager',
    topics: ['timeOff', 'shifts', 'swaps'],
    params: idParamsSchema,
    response: decidedTimeOffSchema,
  }),
  reject: defineEndpoint({
    method: 'POST',
    path: '/time-off/:id/reject',
    summary: 'Reject a request for time off',
    access: 'manager',
    topics: ['timeOff'],
    params: idParamsSchema,
    body: z.object({ reason: allowBlank(reasonSchema) }),
    response: timeOffSchema,
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/time-off/:id/cancel',
    summary: 'Cancel pending or approved time off',
    access: 'member',
    topics: ['timeOff'],
    params: idParamsSchema,
    response: timeOffSchema,
  }),
};
