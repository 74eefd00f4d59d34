import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  createDateRangeSchema,
  idSchema,
  reasonSchema,
} from './fields';

const repricingScopeSchema = createDateRangeSchema(366).safeExtend({
  /** Includes the job's descendants. */
  jobId: allowBlank(idSchema),
  locationId: allowBlank(idSchema),
});

const differenceShape = {
  payBefore: z.string(),
  payAfter: z.string(),
  chargeBefore: z.string(),
  chargeAfter: z.string(),
};

const repricedAssignmentSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  jobName: z.string(),
  date: z.string(),
  ...differenceShape,
});

const repricingSchema = z.object({
  assignmentCount: z.number(),
  /** The workers whose pay changes, who are notified. */
  workerCount: z.number(),
  belowMinimumWageCount: z.number(),
  ...differenceShape,
  /** The first 50 assignments, by date. */
  sample: z.array(repricedAssignmentSchema),
});

export type RepricingScope = z.output<typeof repricingScopeSchema>;
export type RepricedAssignment = z.output<typeof repricedAssignmentSchema>;
export type Repricing = z.output<typeof repricingSchema>;

export const repricingEndpoints = {
  preview: defineEndpoint({
    method: 'GET',
    path: '/repricing',
    summary: 'Show what current rates would change in unpaid assignments',
    access: 'admin',
    topics: ['rates', 'jobs', 'shifts', 'timesheets', 'payRuns'],
    query: repricingScopeSchema,
    response: repricingSchema,
  }),
  apply: defineEndpoint({
    method: 'POST',
    path: '/repricing',
    summary: 'Apply current rates to unpaid assignments and tell the workers',
    access: 'admin',
    topics: ['shifts', 'timesheets'],
    body: repricingScopeSchema.safeExtend({ reason: reasonSchema }),
    response: repricingSchema,
  }),
};
