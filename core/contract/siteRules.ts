import { z } from 'zod';
import { MAX_COMPLIANCE_TYPES } from './complianceTypes';
import { defineEndpoint } from './endpoint';
import {
  createIdListSchema,
  idParamsSchema,
  idSchema,
  reasonSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

const siteRulesSchema = z.object({
  locationId: z.string(),
  locationName: z.string(),
  requiredComplianceTypeIds: z.array(z.string()),
});

const locationBarSchema = z.object({
  id: z.string(),
  locationId: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  reason: z.string(),
  createdAt: z.string(),
});

export const newLocationBarSchema = z.object({
  memberId: idSchema,
  reason: reasonSchema,
});

export type SiteRules = z.output<typeof siteRulesSchema>;
export type LocationBar = z.output<typeof locationBarSchema>;
export type NewLocationBar = z.output<typeof newLocationBarSchema>;

export const siteRuleEndpoints = {
  get: defineEndpoint({
    method: 'GET',
    path: '/locations/:id/rules',
    summary: 'Get the extra compliance types that a location requires',
    access: 'manager',
    topics: ['documents', 'locations'],
    params: idParamsSchema,
    response: siteRulesSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/locations/:id/rules',
    summary: 'Set the extra compliance types that a location requires',
    access: 'admin',
    topics: ['documents', 'shifts'],
    params: idParamsSchema,
    body: z.object({
      requiredComplianceTypeIds: createIdListSchema(MAX_COMPLIANCE_TYPES),
    }),
    response: siteRulesSchema,
  }),
  listBars: defineEndpoint({
    method: 'GET',
    path: '/locations/:id/bars',
    summary: 'List the people who are barred from a location',
    access: 'manager',
    topics: ['members'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(locationBarSchema),
  }),
  createBar: defineEndpoint({
    method: 'POST',
    path: '/locations/:id/bars',
    summary:
      'Bar a member from a location, and take them off its coming shifts',
    access: 'manager',
    topics: ['members', 'shifts', 'swaps'],
    params: idParamsSchema,
    body: newLocationBarSchema,
    response: locationBarSchema,
    status: 201,
  }),
  deleteBar: defineEndpoint({
    method: 'DELETE',
    path: '/bars/:id',
    summary: 'Lift a bar',
    access: 'manager',
    topics: ['members', 'shifts'],
    params: idParamsSchema,
    response: locationBarSchema,
  }),
};
