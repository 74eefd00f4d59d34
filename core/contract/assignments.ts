import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  idParamsSchema,
  idSchema,
  instantSchema,
  moneySchema,
  queryFlagSchema,
  reasonSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import {
  assignmentSchema,
  locatedShiftSchema,
  payTermsShape,
} from './shiftRecords';

/** The terms on the worker's screen when they accepted or claimed. */
export const seenTermsSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  rate: moneySchema,
});

const newAssignmentSchema = z.object({
  shiftId: idSchema,
  memberId: idSchema,
  overrideReason: allowBlank(reasonSchema),
  /** Accepts for the worker at once. */
  accept: z.boolean().default(false),
  /** Required with `accept` once the shift has ended. */
  reason: allowBlank(reasonSchema),
});

const assignmentWithShiftSchema = assignmentSchema.extend({
  ...payTermsShape,
  shift: locatedShiftSchema,
});

const assignmentQuerySchema = pageQuerySchema.extend({
  when: z
    .enum(['upcoming', 'past'], 'Use upcoming or past')
    .default('upcoming'),
  /** Leaves out declined, swapped and cancelled assignments. */
  activeOnly: queryFlagSchema.optional(),
  /** For managers: another person's, at the locations that they manage. */
  memberId: idSchema.optional(),
});

export type SeenTerms = z.output<typeof seenTermsSchema>;
export type NewAssignment = z.output<typeof newAssignmentSchema>;
export type AssignmentWithShift = z.output<typeof assignmentWithShiftSchema>;
export type AssignmentQuery = z.output<typeof assignmentQuerySchema>;

export const assignmentEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/assignments',
    summary: "List one's own assignments, each with its shift",
    access: 'member',
    topics: ['shifts', 'swaps', 'jobs', 'rates'],
    query: assignmentQuerySchema,
    response: createPageSchema(assignmentWithShiftSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/assignments',
    summary: 'Assign a person to a shift',
    access: 'manager',
    topics: ['shifts', 'timesheets'],
    body: newAssignmentSchema,
    response: assignmentSchema,
    status: 201,
  }),
  accept: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/accept',
    summary: 'Accept an offer, or as a manager accept it for the worker',
    access: 'member',
    topics: ['shifts', 'timesheets'],
    params: idParamsSchema,
    body: z.object({
      seen: seenTermsSchema.optional(),
      reason: allowBlank(reasonSchema),
    }),
    response: assignmentSchema,
  }),
  decline: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/decline',
    summary: "Decline one's own offer or accepted shift",
    access: 'member',
    topics: ['shifts', 'swaps'],
    params: idParamsSchema,
    body: z.object({ reason: allowBlank(reasonSchema) }),
    response: assignmentSchema,
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/cancel',
    summary:
      'Take a person off a shift. Once it has started this marks a no-show and needs a reason',
    access: 'manager',
    topics: ['shifts', 'swaps', 'timesheets'],
    params: idParamsSchema,
    body: z.object({ reason: allowBlank(reasonSchema) }),
    response: assignmentSchema,
  }),
};
