import { z } from 'zod';
import { auditFilterSchema } from './audit';
import { complianceFilterSchema } from './compliance';
import { defineEndpoint } from './endpoint';
import { createDateRangeSchema, idParamsSchema, idSchema } from './fields';

const MAX_RANGE_DAYS = 731;

export const spreadsheetFormatSchema = z
  .enum(['csv', 'xlsx'], 'Choose csv or xlsx')
  .default('csv');
export type SpreadsheetFormat = z.output<typeof spreadsheetFormatSchema>;

const formatShape = { format: spreadsheetFormatSchema };

export const exportRangeSchema = createDateRangeSchema(
  MAX_RANGE_DAYS,
  'two years',
);

export const exportEndpoints = {
  members: defineEndpoint({
    method: 'GET',
    path: '/exports/members',
    summary: 'Download the current people, in a form that imports again',
    access: 'manager',
    topics: [],
    query: z.object(formatShape),
    download: true,
  }),
  locations: defineEndpoint({
    method: 'GET',
    path: '/exports/locations',
    summary: 'Download the locations, in a form that imports again',
    access: 'admin',
    topics: [],
    query: z.object(formatShape),
    download: true,
  }),
  jobs: defineEndpoint({
    method: 'GET',
    path: '/exports/jobs',
    summary: 'Download the jobs, in a form that imports again',
    access: 'admin',
    topics: [],
    query: z.object(formatShape),
    download: true,
  }),
  shifts: defineEndpoint({
    method: 'GET',
    path: '/exports/shifts',
    summary:
      'Download the shifts of a date range, in a form that imports again',
    access: 'manager',
    topics: [],
    query: exportRangeSchema.safeExtend({
      ...formatShape,
      locationId: idSchema.optional(),
    }),
    download: true,
  }),
  compliance: defineEndpoint({
    method: 'GET',
    path: '/exports/compliance',
    summary:
      'Download the required documents, of every status unless one is given',
    access: 'manager',
    topics: [],
    query: complianceFilterSchema.extend(formatShape),
    download: true,
  }),
  audit: defineEndpoint({
    method: 'GET',
    path: '/exports/audit',
    summary: 'Download the audit trail, oldest first',
    access: 'admin',
    topics: [],
    query: auditFilterSchema.extend(formatShape),
    download: true,
  }),
  rotaPdf: defineEndpoint({
    method: 'GET',
    path: '/rotas/:id/pdf',
    summary: "Download a week's rota as a PDF, without pay",
    access: 'manager',
    topics: [],
    params: idParamsSchema,
    download: true,
  }),
  complianceSheet: defineEndpoint({
    method: 'GET',
    path: '/members/:id/compliance-sheet',
    summary: "Download a person's checks as a PDF for a client",
    access: 'manager',
    topics: [],
    params: idParamsSchema,
    download: true,
  }),
  organisation: defineEndpoint({
    method: 'GET',
    path: '/exports/organisation',
    summary: 'Download every record and file of the organisation as a zip',
    access: 'admin',
    topics: [],
    download: true,
  }),
  personalData: defineEndpoint({
    method: 'GET',
    path: '/me/data',
    summary: "Download one's own records and files as a zip",
    access: 'user',
    topics: [],
    download: true,
  }),
};
