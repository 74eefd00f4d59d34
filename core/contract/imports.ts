import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { spreadsheetFormatSchema } from './exports';
import { idSchema, queryFlagSchema } from './fields';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 250;

export const IMPORT_KINDS = ['locations', 'jobs', 'members', 'shifts'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What users call each kind. */
export const IMPORT_KIND_NAMES: Record<ImportKind, string> = {
  locations: 'locations',
  jobs: 'jobs',
  members: 'people',
  shifts: 'shifts',
};

export type ExpiryKey = `expiry:${string}`;

/** The key of the field that holds a compliance type's expiry date. */
export function toExpiryKey(complianceType: { id: string }): ExpiryKey {
  return `expiry:${complianceType.id}`;
}

/** With a name after it, the key of the expiry date of a compliance type that the import adds. */
export const NEW_EXPIRY_KEY_PREFIX = 'expiry:new:';

/** The `id` of a replacement that makes the import add a job or location of that name. */
export const NEW_RECORD_ID = 'new';

/** A multipart field that holds JSON. */
function createJsonFieldSchema<Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output, string> {
  return z
    .string()
    .max(200_000)
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('Send this field as JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
}

const dateOrderSchema = z.enum(['day_first', 'month_first']);
const referenceTypeSchema = z.enum(['job', 'location']);

/** From a column's header to a field's key, or to null to leave the column out. */
const mappingSchema = z.record(z.string(), z.string().nullable());

/** What an unknown name stands for. A null `id` leaves the name out. */
const replacementSchema = z.object({
  type: referenceTypeSchema,
  name: z.string(),
  id: z.union([idSchema, z.literal(NEW_RECORD_ID)]).nullable(),
});

const importOptionsSchema = z.object({
  mapping: createJsonFieldSchema(mappingSchema).optional(),
  replacements: createJsonFieldSchema(z.array(replacementSchema)).optional(),
  sheetName: z.string().max(100).optional(),
  dateOrder: dateOrderSchema.optional(),
  /** Activates the workers that an import of members creates. */
  activate: queryFlagSchema.optional(),
});

/** `row` is the number that a spreadsheet shows. */
const rowMessageSchema = z.object({ row: z.number(), message: z.string() });

const rowOutcomeSchema = z.object({
  row: z.number(),
  status: z.enum(['created', 'updated', 'unchanged']),
  title: z.string(),
  details: z.array(z.string()),
});

const fileLayoutSchema = z.object({
  /** Null for a text file. */
  sheetName: z.string().nullable(),
  sheetNames: z.array(z.string()),
  /** A column whose `field` is null is left out. */
  columns: z.array(
    z.object({
      header: z.string(),
      field: z.string().nullable(),
      example: z.string(),
    }),
  ),
  fields: z.array(
    z.object({ key: z.string(), label: z.string(), isList: z.boolean() }),
  ),
  /** A date that reads two ways, when the rest of the file does not settle the order. */
  ambiguousDate: z
    .object({ text: z.string(), dayFirst: z.string(), monthFirst: z.string() })
    .nullable(),
});

const unknownNameSchema = z.object({
  type: referenceTypeSchema,
  name: z.string(),
  rowCount: z.number(),
});

/** The counts cover the whole file, and each list holds its first entries. */
const importResultSchema = fileLayoutSchema.extend({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(rowMessageSchema),
  problemCount: z.number(),
  /** What the import skips on purpose. Warnings do not block it. */
  warnings: z.array(rowMessageSchema),
  warningCount: z.number(),
  outcomes: z.array(rowOutcomeSchema),
  unknownNames: z.array(unknownNameSchema),
});

export type DateOrder = z.output<typeof dateOrderSchema>;
export type ReferenceType = z.output<typeof referenceTypeSchema>;
export type ColumnMapping = z.output<typeof mappingSchema>;
export type Replacement = z.output<typeof replacementSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type RowMessage = z.output<typeof rowMessageSchema>;
export type RowOutcome = z.output<typeof rowOutcomeSchema>;
export type FileLayout = z.output<typeof fileLayoutSchema>;
export type UnknownName = z.output<typeof unknownNameSchema>;
export type ImportResult = z.output<typeof importResultSchema>;

const importEndpointBase = {
  method: 'POST',
  access: 'admin',
  query: z.object({ dryRun: queryFlagSchema.default(false) }),
  body: importOptionsSchema,
  upload: { maxBytes: MAX_IMPORT_BYTES },
  response: importResultSchema,
} as const;

export const importEndpoints = {
  members: defineEndpoint({
    ...importEndpointBase,
    path: '/imports/members',
    summary:
      'Import people, matched by e-mail. With any problem nothing is written.',
    topics: ['members', 'documents', 'account', 'jobs', 'locations'],
  }),
  locations: defineEndpoint({
    ...importEndpointBase,
    path: '/imports/locations',
    summary: 'Import locations, matched by name',
    topics: ['locations', 'rates', 'shifts'],
  }),
  jobs: defineEndpoint({
    ...importEndpointBase,
    path: '/imports/jobs',
    summary: 'Import jobs, matched by code',
    topics: ['jobs', 'documents', 'rates', 'shifts'],
  }),
  shifts: defineEndpoint({
    ...importEndpointBase,
    path: '/imports/shifts',
    summary: 'Import shifts, matched by location, job, start and end',
    topics: ['shifts', 'locations'],
  }),
  getSample: defineEndpoint({
    method: 'GET',
    path: '/imports/sample',
    summary: 'Download a sample file for one kind of import',
    access: 'admin',
    topics: [],
    query: z.object({
      kind: z.enum(IMPORT_KINDS),
      format: spreadsheetFormatSchema,
    }),
    download: true,
  }),
};
