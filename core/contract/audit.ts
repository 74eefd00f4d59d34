import { z } from 'zod';
import { AUDIT_CATEGORIES } from '../audit/categories';
import { defineEndpoint } from './endpoint';
import { dateSchema, idParamsSchema, idSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

const auditEntrySchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  action: z.string(),
  category: z.enum(AUDIT_CATEGORIES),
  /** Null when a background job acted. */
  actorId: z.string().nullable(),
  memberId: z.string().nullable(),
  shiftId: z.string().nullable(),
  text: z.string(),
  reason: z.string().nullable(),
});

export const auditFilterSchema = z.object({
  category: z.enum(AUDIT_CATEGORIES).optional(),
  actorId: idSchema.optional(),
  memberId: idSchema.optional(),
  locationId: idSchema.optional(),
  /** With `to`, dates in the organisation's zone, both included. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export type AuditEntry = z.output<typeof auditEntrySchema>;
export type AuditFilter = z.output<typeof auditFilterSchema>;

export const auditEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/audit',
    summary: 'List the audit trail, newest first',
    access: 'admin',
    topics: ['audit'],
    query: pageQuerySchema.extend(auditFilterSchema.shape),
    response: createPageSchema(auditEntrySchema),
  }),
  listForShift: defineEndpoint({
    method: 'GET',
    path: '/shifts/:id/history',
    summary: "List a shift's history, newest first",
    access: 'manager',
    topics: ['audit'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
  listForMember: defineEndpoint({
    method: 'GET',
    path: '/members/:id/history',
    summary: "List a person's history, newest first",
    access: 'manager',
    topics: ['audit'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
};
