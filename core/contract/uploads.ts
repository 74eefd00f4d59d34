import { z } from 'zod';
import { MAX_UPLOAD_BYTES, UPLOAD_STATUSES } from '../rules/documents';
import { defineEndpoint } from './endpoint';
import { allowBlank, dateSchema, idParamsSchema, reasonSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

export const uploadSchema = z.object({
  id: z.string(),
  documentAssignmentId: z.string(),
  status: z.enum(UPLOAD_STATUSES),
  /** With `mime` and `sizeBytes`, null for an imported check. */
  fileId: z.string().nullable(),
  mime: z.string().nullable(),
  sizeBytes: z.number().nullable(),
  expiresOn: z.string().nullable(),
  uploadedAt: z.string(),
  reviewerId: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: z.string().nullable(),
  reviewNote: z.string().nullable(),
  memberId: z.string(),
  memberName: z.string(),
  typeId: z.string(),
  typeName: z.string(),
  expiryRequired: z.boolean(),
});

const expirySchema = z.object({ expiresOn: allowBlank(dateSchema) });
const reviewReasonSchema = z.object({ reason: reasonSchema });

export type Upload = z.output<typeof uploadSchema>;

export const uploadEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/documents/:id/uploads',
    summary: 'Upload a PDF, JPEG or PNG for review',
    access: 'member',
    topics: ['documents'],
    params: idParamsSchema,
    body: expirySchema,
    upload: { maxBytes: MAX_UPLOAD_BYTES },
    response: uploadSchema,
    status: 201,
  }),
  listForDocument: defineEndpoint({
    method: 'GET',
    path: '/documents/:id/uploads',
    summary: "List a document's uploads, newest first",
    access: 'member',
    topics: ['documents'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(uploadSchema),
  }),
  list: defineEndpoint({
    method: 'GET',
    path: '/uploads',
    summary: 'List the uploads that one may review, oldest first',
    access: 'manager',
    topics: ['documents', 'members'],
    query: pageQuerySchema.extend({
      status: z.enum(UPLOAD_STATUSES).optional(),
    }),
    response: createPageSchema(uploadSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/uploads/:id',
    summary: 'Get an upload',
    access: 'member',
    topics: ['documents'],
    params: idParamsSchema,
    response: uploadSchema,
  }),
  downloadFile: defineEndpoint({
    method: 'GET',
    path: '/uploads/:id/file',
    summary: "Download an upload's file",
    access: 'member',
    topics: [],
    params: idParamsSchema,
    download: true,
  }),
  approve: defineEndpoint({
    method: 'POST',
    path: '/uploads/:id/approve',
    summary: 'Approve an upload, optionally correcting its expiry date',
    access: 'manager',
    topics: ['documents'],
    params: idParamsSchema,
    body: expirySchema,
    response: uploadSchema,
  }),
  reject: defineEndpoint({
    method: 'POST',
    path: '/uploads/:id/reject',
    summary: 'Reject an upload',
    access: 'manager',
    topics: ['documents'],
    params: idParamsSchema,
    body: reviewReasonSchema,
    response: uploadSchema,
  }),
  revoke: defineEndpoint({
    method: 'POST',
    path: '/uploads/:id/revoke',
    summary: "Revoke an upload's approval",
    access: 'manager',
    topics: ['documents'],
    params: idParamsSchema,
    body: reviewReasonSchema,
    response: uploadSchema,
  }),
};
