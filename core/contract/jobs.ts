import { z } from 'zod';
import { PAY_UNITS } from '../rules/jobTree';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  createIdListSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  multiplierSchema,
  nameSchema,
  queryFlagSchema,
  searchSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

export const MAX_JOB_CODE_LENGTH = 40;

const payUnitSchema = z.enum(PAY_UNITS, 'Choose per hour or per shift');

const newJobSchema = z.object({
  name: nameSchema,
  code: createTextSchema(MAX_JOB_CODE_LENGTH, 'Enter a code'),
  parentId: allowBlank(idSchema),
  payRate: allowBlank(moneySchema),
  payUnit: allowBlank(z.string().pipe(payUnitSchema)),
  upcomingRate: allowBlank(moneySchema),
  upcomingRateFrom: allowBlank(dateSchema),
  overtimeMultiplier: allowBlank(multiplierSchema),
  requiredComplianceTypeIds: createIdListSchema(100).optional(),
  archived: z.boolean().optional(),
});

const workerJobSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  parentId: z.string().nullable(),
  name: z.string(),
  code: z.string(),
  depth: z.number(),
  archived: z.boolean(),
  requiredComplianceTypeIds: z.array(z.string()),
});

const jobSchema = workerJobSchema.extend({
  payRate: z.string().nullable(),
  payUnit: payUnitSchema.nullable(),
  upcomingRate: z.string().nullable(),
  upcomingRateFrom: z.string().nullable(),
  overtimeMultiplier: z.string().nullable(),
  /** Today's rate, from this job or its nearest ancestor that has one. */
  effectiveRate: z.string().nullable(),
  effectiveUnit: payUnitSchema.nullable(),
  /** The job that `effectiveRate` comes from. */
  rateSource: z.object({ id: z.string(), name: z.string() }).nullable(),
});

const jobQuerySchema = pageQuerySchema.extend({
  q: searchSchema,
  archived: queryFlagSchema.optional(),
});

export type JobQuery = z.output<typeof jobQuerySchema>;
export type NewJob = z.output<typeof newJobSchema>;
export type Job = z.output<typeof jobSchema>;

export const jobEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/jobs',
    summary: 'List jobs by name. Workers receive no rates.',
    access: 'member',
    topics: ['jobs'],
    query: jobQuerySchema,
    response: createPageSchema(jobSchema),
    workerResponse: createPageSchema(workerJobSchema),
  }),
  getTree: defineEndpoint({
    method: 'GET',
    path: '/job-tree',
    summary: 'Read every job, each followed by its descendants',
    access: 'manager',
    topics: ['jobs'],
    response: z.object({ jobs: z.array(jobSchema) }),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/jobs',
    summary: 'Add a job',
    access: 'admin',
    topics: ['jobs', 'documents'],
    body: newJobSchema,
    response: jobSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/jobs/:id',
    summary: 'Change, move, archive or restore a job',
    access: 'admin',
    topics: ['jobs', 'documents', 'rates', 'shifts'],
    params: idParamsSchema,
    body: newJobSchema.partial(),
    response: jobSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/jobs/:id',
    summary: 'Delete a job that nothing uses',
    access: 'admin',
    topics: ['jobs', 'documents'],
    params: idParamsSchema,
    response: jobSchema,
  }),
};
