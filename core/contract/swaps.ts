import { z } from 'zod';
import { SWAP_STATUSES } from '../rules/swaps';
import { seenTermsSchema } from './assignments';
import { defineEndpoint } from './endpoint';
import { allowBlank, idParamsSchema, idSchema, reasonSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { locatedShiftSchema, payTermsShape } from './shiftRecords';

/** The pay is present only for the member who would receive the shift, while the swap is live. */
const swapShiftSchema = locatedShiftSchema.extend(payTermsShape);

const swapSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  assignmentId: z.string(),
  returnAssignmentId: z.string().nullable(),
  fromMemberId: z.string(),
  fromDisplayName: z.string(),
  toMemberId: z.string().nullable(),
  toDisplayName: z.string().nullable(),
  status: z.enum(SWAP_STATUSES),
  /** Why it was rejected. */
  reason: z.string().nullable(),
  createdAt: z.string(),
  expiresAt: z.string(),
  shift: swapShiftSchema,
  returnShift: swapShiftSchema.nullable(),
});

const partyImpactSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  /** Paid hours in the week of the shift that the member receives, or else gives. */
  hoursBefore: z.number(),
  hoursAfter: z.number(),
  /** In words. Approval fails while there is a reason. */
  reasons: z.array(z.string()),
  warnings: z.array(z.string()),
});

const swapImpactSchema = z.object({
  costChange: z.string(),
  overtimeChange: z.string(),
  /** The initiator, then the target. */
  parties: z.array(partyImpactSchema),
});

/** `impact` is present in the approvals view. */
const listedSwapSchema = swapSchema.extend({
  impact: swapImpactSchema.optional(),
});

const swapQuerySchema = pageQuerySchema.extend({
  view: z
    .enum(['board', 'mine', 'approvals'], 'Use board, mine or approvals')
    .default('mine'),
});

export type Swap = z.output<typeof listedSwapSchema>;
export type SwapShift = z.output<typeof swapShiftSchema>;
export type SwapImpact = z.output<typeof swapImpactSchema>;
export type PartyImpact = z.output<typeof partyImpactSchema>;
export type SwapQuery = z.output<typeof swapQuerySchema>;

export const swapEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/swaps',
    summary: 'List the swaps that one may take, is part of, or may approve',
    access: 'member',
    topics: [
      'swaps',
      'shifts',
      'members',
      'documents',
      'timeOff',
      'jobs',
      'rates',
    ],
    query: swapQuerySchema,
    response: createPageSchema(listedSwapSchema),
    workerResponse: createPageSchema(swapSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/swaps',
    summary:
      "Offer one's accepted shift to a colleague, or post it to the board",
    access: 'member',
    topics: ['swaps'],
    body: z.object({
      assignmentId: idSchema,
      toMemberId: allowBlank(idSchema),
    }),
    response: swapSchema,
    status: 201,
  }),
  accept: defineEndpoint({
    method: 'POST',
    path: '/swaps/:id/accept',
    summary:
      'Take an offered shift, or as the initiator accept a proposed trade',
    access: 'member',
    topics: ['swaps', 'shifts'],
    params: idParamsSchema,
    body: z.object({ seen: seenTermsSchema.optional() }),
    response: swapSchema,
  }),
  proposeTrade: defineEndpoint({
    method: 'POST',
    path: '/swaps/:id/trade',
    summary: "Propose one of one's own shifts in return for an offered shift",
    access: 'member',
    topics: ['swaps'],
    params: idParamsSchema,
    body: z.object({ assignmentId: idSchema }),
    response: swapSchema,
  }),
  approve: defineEndpoint({
    method: 'POST',
    path: '/swaps/:id/approve',
    summary: 'Approve a swap that both people have agreed to',
    access: 'manager',
    topics: ['swaps', 'shifts'],
    params: idParamsSchema,
    response: swapSchema,
  }),
  reject: defineEndpoint({
    method: 'POST',
    path: '/swaps/:id/reject',
    summary: 'Reject a swap as its target, or with a reason as a manager',
    access: 'member',
    topics: ['swaps'],
    params: idParamsSchema,
    body: z.object({ reason: allowBlank(reasonSchema) }),
    response: swapSchema,
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/swaps/:id/cancel',
    summary: "Cancel one's own offer",
    access: 'member',
    topics: ['swaps'],
    params: idParamsSchema,
    response: swapSchema,
  }),
};
