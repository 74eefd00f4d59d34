import { z } from 'zod';
import { COMPLIANCE_STATUSES, DOCUMENT_STATUSES } from '../rules/documents';
import { defineEndpoint } from './endpoint';
import { createIdListSchema, idParamsSchema, idSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { uploadSchema } from './uploads';

export const documentSummarySchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  typeId: z.string(),
  typeName: z.string(),
  expiryRequired: z.boolean(),
  /** Follows the newest upload. */
  status: z.enum(DOCUMENT_STATUSES),
  complianceStatus: z.enum(COMPLIANCE_STATUSES),
  /** False for a document that is kept only for its history. */
  required: z.boolean(),
  requiredByRule: z.boolean(),
  currentUploadId: z.string().nullable(),
  /** The approved upload that lasts longest. `coveredUntil` is its expiry, if it has one. */
  coveringUploadId: z.string().nullable(),
  coveredUntil: z.string().nullable(),
});

const documentSchema = documentSummarySchema.extend({
  currentUpload: uploadSchema.nullable(),
  /** The names of the member's jobs and locations that require the document. */
  neededFor: z.array(z.string()),
});

export const bulkAssignmentSchema = z
  .object({
    typeId: idSchema,
    memberIds: createIdListSchema(10_000).default([]),
    /** Stands for everyone at these locations whom the caller manages. */
    locationIds: createIdListSchema(1000).default([]),
  })
  .refine(
    ({ memberIds, locationIds }) => memberIds.length + locationIds.length > 0,
    {
      path: ['memberIds'],
      error: 'Choose at least one person or location',
    },
  );

export type DocumentSummary = z.output<typeof documentSummarySchema>;
export type DocumentAssignment = z.output<typeof documentSchema>;
export type BulkAssignment = z.output<typeof bulkAssignmentSchema>;

export const documentEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/documents',
    summary: "List a member's documents, by default one's own",
    access: 'member',
    topics: ['documents'],
    query: pageQuerySchema.extend({ memberId: idSchema.optional() }),
    response: createPageSchema(documentSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/documents/:id',
    summary: 'Get a document',
    access: 'member',
    topics: ['documents'],
    params: idParamsSchema,
    response: documentSchema,
  }),
  assign: defineEndpoint({
    method: 'POST',
    path: '/documents',
    summary: 'Ask a member for a document',
    access: 'manager',
    topics: ['documents'],
    body: z.object({ memberId: idSchema, typeId: idSchema }),
    response: documentSchema,
    status: 201,
  }),
  assignMany: defineEndpoint({
    method: 'POST',
    path: '/documents/bulk',
    summary: 'Ask many members for a document',
    access: 'manager',
    topics: ['documents'],
    body: bulkAssignmentSchema,
    response: z.object({ assignedCount: z.number() }),
  }),
  unassign: defineEndpoint({
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Stop asking for a document that no job or location requires',
    access: 'manager',
    topics: ['documents'],
    params: idParamsSchema,
    response: documentSummarySchema,
  }),
};
