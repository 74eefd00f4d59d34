import { z } from 'zod';
import { defineEndpoint } from './endpoint';

const dashboardSchema = z.object({
  vacancyCount: z.number(),
  expiringDocumentCount: z.number(),
  approvalCounts: z.object({
    swaps: z.number(),
    documents: z.number(),
    timeOff: z.number(),
    requests: z.number(),
  }),
});

export type Dashboard = z.output<typeof dashboardSchema>;

export const dashboardEndpoints = {
  get: defineEndpoint({
    method: 'GET',
    path: '/dashboard',
    summary: "Count what needs a manager's attention",
    access: 'manager',
    topics: ['shifts', 'swaps', 'documents', 'timeOff', 'members'],
    response: dashboardSchema,
  }),
};
