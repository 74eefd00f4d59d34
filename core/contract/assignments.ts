import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  createIdListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  moneySchema,
  queryFlagSchema,
  reasonSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { skippedItemSchema } from './rotas';
import {
  assignmentSchema,
  locatedShiftSchema,
  payTermsShape,
} from './shiftRecords';

const MAX_BULK_ACCEPTANCE_COUNT = 10_000;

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

const memberOffersSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  /** Whether the member has a session on any device. */
  isSignedIn: z.boolean(),
  /** In order of their start. */
  offers: z.array(z.object({ id: z.string(), date: z.string() })),
});

const bulkAcceptanceRequestSchema = z.object({
  assignmentIds: createIdListSchema(MAX_BULK_ACCEPTANCE_COUNT),
  /** Without it, offers whose shift has ended are skipped. */
  reason: allowBlank(reasonSchema),
});

const bulkAcceptanceSchema = z.object({
  acceptedCount: z.number(),
  skipped: z.array(skippedItemSchema),
});

export type MemberOffers = z.output<typeof memberOffersSchema>;
export type BulkAcceptanceRequest = z.output<
  typeof bulkAcceptanceRequestSchema
>;
export type BulkAcceptance = z.output<typeof bulkAcceptanceSchema>;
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
  listUnanswered: defineEndpoint({
    method: 'GET',
    path: '/rotas/:id/unanswered-offers',
    summary:
      "List by person the unanswered offers of a rota's coming shifts, those who are not signed in first",
    access: 'manager',
    topics: ['shifts', 'members'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(memberOffersSchema),
  }),
  acceptMany: defineEndpoint({
    method: 'POST',
    path: '/assignments/accept',
    summary:
      'Accept many offers for their workers, as far as they are eligible',
    access: 'manager',
    topics: ['shifts', 'timesheets'],
    body: bulkAcceptanceRequestSchema,
    response: bulkAcceptanceSchema,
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
