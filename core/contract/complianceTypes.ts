import { z } from 'zod';
import { MAX_JOB_COUNT } from '../rules/jobTree';
import { defineEndpoint } from './endpoint';
import { createIdListSchema, idParamsSchema, nameSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

export const MAX_COMPLIANCE_TYPES = 200;
export const DEFAULT_WARN_DAYS = 30;
const WARN_DAYS_MESSAGE = 'Enter a whole number of days from 0 to 365';

const complianceTypeSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  expiryRequired: z.boolean(),
  warnDays: z.number(),
  cannotBeOverridden: z.boolean(),
  /** The jobs that require it directly. Their descendants inherit the requirement. */
  jobIds: z.array(z.string()),
  /** How many locations require it. */
  locationCount: z.number(),
});

export const complianceTypeFieldsSchema = z.object({
  name: nameSchema,
  expiryRequired: z.boolean().optional(),
  warnDays: z
    .int(WARN_DAYS_MESSAGE)
    .min(0, WARN_DAYS_MESSAGE)
    .max(365, WARN_DAYS_MESSAGE)
    .optional(),
  cannotBeOverridden: z.boolean().optional(),
  jobIds: createIdListSchema(MAX_JOB_COUNT).optional(),
});

export type ComplianceType = z.output<typeof complianceTypeSchema>;
export type ComplianceTypeFields = z.output<typeof complianceTypeFieldsSchema>;

export const complianceTypeEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/compliance-types',
    summary: 'List the compliance types by name',
    access: 'member',
    topics: ['documents', 'jobs'],
    query: pageQuerySchema,
    response: createPageSchema(complianceTypeSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/compliance-types',
    summary: 'Add a compliance type',
    access: 'admin',
    topics: ['documents', 'jobs'],
    body: complianceTypeFieldsSchema,
    response: complianceTypeSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/compliance-types/:id',
    summary: 'Change a compliance type',
    access: 'admin',
    topics: ['documents', 'jobs'],
    params: idParamsSchema,
    body: complianceTypeFieldsSchema.partial(),
    response: complianceTypeSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/compliance-types/:id',
    summary: 'Delete a compliance type that nobody has uploaded',
    access: 'admin',
    topics: ['documents', 'jobs'],
    params: idParamsSchema,
    response: complianceTypeSchema,
  }),
};
