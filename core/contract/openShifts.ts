import { z } from 'zod';
import { seenTermsSchema } from './assignments';
import { defineEndpoint } from './endpoint';
import { idParamsSchema, idSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import {
  assignmentSchema,
  locatedShiftSchema,
  payTermsShape,
} from './shiftRecords';
import { openModeSchema } from './shifts';

const openShiftSchema = locatedShiftSchema.extend({
  ...payTermsShape,
  vacancyCount: z.number(),
  /** The viewer's pending claim. */
  claimId: z.string().nullable(),
});

/** A request for a shift whose manager picks. */
const claimSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  shiftId: z.string(),
  memberId: z.string(),
  status: z.enum(['pending', 'approved', 'rejected', 'withdrawn']),
  createdAt: z.string(),
});

const pendingClaimSchema = claimSchema.extend({
  displayName: z.string(),
  shift: locatedShiftSchema,
  /** Paid hours in the shift's week, at every location, without this shift. */
  weekHours: z.number(),
  /** In words. Approval fails while there is a reason. */
  reasons: z.array(z.string()),
  warnings: z.array(z.string()),
});

const openModeBodySchema = z.object({ open: openModeSchema });
const openResultSchema = z.object({
  shiftCount: z.number(),
  notifiedCount: z.number(),
});

export type OpenShift = z.output<typeof openShiftSchema>;
export type Claim = z.output<typeof claimSchema>;
export type PendingClaim = z.output<typeof pendingClaimSchema>;
export type OpenResult = z.output<typeof openResultSchema>;

export const openShiftEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/open-shifts',
    summary: 'List the open shifts that one may take, soonest first',
    access: 'member',
    topics: ['shifts', 'members', 'documents', 'timeOff', 'jobs', 'rates'],
    query: pageQuerySchema,
    response: createPageSchema(openShiftSchema),
  }),
  openShift: defineEndpoint({
    method: 'POST',
    path: '/shifts/:id/open',
    summary:
      "Post a published shift's vacancies to the board, or take them off",
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    body: openModeBodySchema,
    response: openResultSchema,
  }),
  openWeek: defineEndpoint({
    method: 'POST',
    path: '/rotas/:id/open',
    summary:
      "Post all of a published rota's vacancies to the board, or take them off",
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    body: openModeBodySchema,
    response: openResultSchema,
  }),
  claim: defineEndpoint({
    method: 'POST',
    path: '/shifts/:id/claim',
    summary:
      'Claim an open shift: an accepted assignment if it is first come, otherwise a pending claim',
    access: 'member',
    topics: ['shifts'],
    params: idParamsSchema,
    body: z.object({ seen: seenTermsSchema.optional() }),
    response: z.union([assignmentSchema, claimSchema]),
    status: 201,
  }),
  listClaims: defineEndpoint({
    method: 'GET',
    path: '/claims',
    summary: "List the pending claims at one's locations, or on one shift",
    access: 'manager',
    topics: ['shifts', 'members', 'documents', 'timeOff'],
    query: pageQuerySchema.extend({ shiftId: idSchema.optional() }),
    response: createPageSchema(pendingClaimSchema),
  }),
  approveClaim: defineEndpoint({
    method: 'POST',
    path: '/claims/:id/approve',
    summary: 'Give a shift to a person who asked for it',
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    response: claimSchema,
  }),
  rejectClaim: defineEndpoint({
    method: 'POST',
    path: '/claims/:id/reject',
    summary: 'Reject a pending claim',
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    response: claimSchema,
  }),
  withdrawClaim: defineEndpoint({
    method: 'POST',
    path: '/claims/:id/withdraw',
    summary: "Withdraw one's own pending claim",
    access: 'member',
    topics: ['shifts'],
    params: idParamsSchema,
    response: claimSchema,
  }),
};
