import { z } from 'zod';
import { getWeekday } from '../rules/time';
import { defineEndpoint } from './endpoint';
import {
  createIdListSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { managedShiftSchema, ROTA_STATUSES } from './shiftRecords';
import { MAX_HEADCOUNT, shiftFieldsSchema } from './shifts';

export const MAX_SHIFTS_PER_ROTA = 2000;

export const weekStartSchema = dateSchema.refine(
  (date) => getWeekday(date) === 1,
  'A week starts on a Monday',
);

const rotaSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  locationId: z.string(),
  weekStart: z.string(),
  status: z.enum(ROTA_STATUSES),
  publishedAt: z.string().nullable(),
});

const rotaDetailSchema = rotaSchema.extend({
  locationName: z.string(),
  timeZone: z.string(),
  cost: z.string(),
  overtimeEstimate: z.string(),
  /** Charge and margin cover the shifts that have a charge rate, and are null if none has. */
  charge: z.string().nullable(),
  margin: z.string().nullable(),
  shifts: z.array(managedShiftSchema),
});

/** A shift that was not added, or with `memberId` a person who was not assigned or offered. */
export const skippedItemSchema = z.object({
  code: z.string(),
  shiftId: z.string().nullable(),
  memberId: z.string().nullable(),
  /** Which shift, in words. */
  label: z.string(),
  detail: z.string(),
});

const filledRotaSchema = rotaDetailSchema.extend({
  createdShiftIds: z.array(z.string()),
  skipped: z.array(skippedItemSchema),
});

const publishedRotaSchema = rotaDetailSchema.extend({
  notifiedCount: z.number(),
  skipped: z.array(skippedItemSchema),
});

const staffedShiftFieldsSchema = shiftFieldsSchema.extend({
  /** Assigned as far as they are eligible. */
  memberIds: createIdListSchema(MAX_HEADCOUNT).optional(),
});

export type Rota = z.output<typeof rotaSchema>;
export type RotaDetail = z.output<typeof rotaDetailSchema>;
export type SkippedItem = z.output<typeof skippedItemSchema>;
export type FilledRota = z.output<typeof filledRotaSchema>;
export type StaffedShiftFields = z.output<typeof staffedShiftFieldsSchema>;

export const rotaEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/rotas',
    summary: "List the rotas of one's locations, latest week first",
    access: 'manager',
    topics: ['shifts'],
    query: pageQuerySchema.extend({
      locationId: idSchema.optional(),
      weekStart: weekStartSchema.optional(),
    }),
    response: createPageSchema(rotaSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/rotas/:id',
    summary: 'Get a whole week, with its shifts, assignments and cost',
    access: 'manager',
    topics: ['shifts', 'jobs', 'rates', 'members', 'documents'],
    params: idParamsSchema,
    response: rotaDetailSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/rotas',
    summary: 'Start the rota of a location and week',
    access: 'manager',
    topics: ['shifts'],
    body: z.object({ locationId: idSchema, weekStart: weekStartSchema }),
    response: rotaDetailSchema,
    status: 201,
  }),
  publish: defineEndpoint({
    method: 'POST',
    path: '/rotas/:id/publish',
    summary: 'Publish a rota and offer its drafts',
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    response: publishedRotaSchema,
  }),
  copyLastWeek: defineEndpoint({
    method: 'POST',
    path: '/rotas/:id/copy-last-week',
    summary: "Add the previous week's shifts",
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    body: z.object({ withPeople: z.boolean().default(false) }),
    response: filledRotaSchema,
  }),
  applyTemplate: defineEndpoint({
    method: 'POST',
    path: '/rotas/:id/apply-template',
    summary: "Add a template's shifts",
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    body: z.object({ templateId: idSchema }),
    response: filledRotaSchema,
  }),
  addShifts: defineEndpoint({
    method: 'POST',
    path: '/rotas/:id/add-shifts',
    summary: 'Add several shifts, all or none',
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    body: z.object({
      shifts: z
        .array(staffedShiftFieldsSchema)
        .min(1, 'Choose at least one day')
        .max(50, 'Add at most 50 at a time'),
    }),
    response: filledRotaSchema,
  }),
  removeShifts: defineEndpoint({
    method: 'POST',
    path: '/rotas/:id/remove-shifts',
    summary: 'Delete shifts from a draft rota',
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    body: z.object({ shiftIds: createIdListSchema(MAX_SHIFTS_PER_ROTA) }),
    response: rotaDetailSchema,
  }),
};
