import { z } from 'zod';
import { MEMBER_STATUSES, ROLES } from '../rules/permissions';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  idParamsSchema,
  nameSchema,
  timeZoneSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

const currencySchema = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Choose a currency from the list');

const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  swapNeedsApproval: z.boolean(),
  createdAt: z.string(),
});

const membershipSchema = organisationSchema.extend({
  memberId: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
  /** Set while a closed organisation can still be reopened. Only its Admins see it. */
  closedAt: z.string().nullable(),
});

export type Membership = z.output<typeof membershipSchema>;

export const organisationEndpoints = {
  listMemberships: defineEndpoint({
    method: 'GET',
    path: '/me/organisations',
    summary: "List one's organisations and invitations",
    access: 'user',
    topics: ['account', 'organisation'],
    query: pageQuerySchema,
    response: createPageSchema(membershipSchema),
  }),
  join: defineEndpoint({
    method: 'POST',
    path: '/me/organisations/:id/join',
    summary: 'Accept an invitation',
    access: 'user',
    topics: ['account'],
    params: idParamsSchema,
    response: membershipSchema,
  }),
  reopen: defineEndpoint({
    method: 'POST',
    path: '/me/organisations/:id/reopen',
    summary: 'Undo closing an organisation',
    access: 'user',
    topics: ['account'],
    params: idParamsSchema,
    response: membershipSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/organisations',
    summary: 'Create an organisation and become its Admin',
    access: 'user',
    topics: ['account'],
    body: z.object({
      name: nameSchema,
      timeZone: timeZoneSchema,
      currency: currencySchema,
      displayName: allowBlank(nameSchema),
    }),
    response: membershipSchema,
    status: 201,
  }),
  getRegionOptions: defineEndpoint({
    method: 'GET',
    path: '/me/region-options',
    summary: 'List the time zones and currencies to choose from',
    access: 'user',
    topics: [],
    response: z.object({
      timeZones: z.array(z.string()),
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
  }),
};
