import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  clockTimeSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  weekdaySchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { MAX_SHIFTS_PER_ROTA } from './rotas';
import { breakMinutesSchema, headcountSchema } from './shifts';

/** An `end` at or before `start` means the next day. */
const slotInputSchema = z.object({
  weekday: weekdaySchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
  jobId: idSchema,
  headcount: headcountSchema,
  breakMinutes: breakMinutesSchema.default(0),
});

const slotListSchema = z
  .array(slotInputSchema)
  .max(MAX_SHIFTS_PER_ROTA, `Use at most ${MAX_SHIFTS_PER_ROTA} shifts`);

const templateSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  locationId: z.string(),
  locationName: z.string(),
  name: z.string(),
  slots: z.array(
    z.object({
      weekday: z.number(),
      start: z.string(),
      end: z.string(),
      jobId: z.string(),
      headcount: z.number(),
      breakMinutes: z.number(),
    }),
  ),
});

export type TemplateSlot = z.output<typeof slotInputSchema>;
export type Template = z.output<typeof templateSchema>;

export const templateEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/templates',
    summary: "List the templates of one's locations",
    access: 'manager',
    topics: ['templates', 'locations'],
    query: pageQuerySchema.extend({ locationId: idSchema.optional() }),
    response: createPageSchema(templateSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/templates/:id',
    summary: 'Get a template',
    access: 'manager',
    topics: ['templates'],
    params: idParamsSchema,
    response: templateSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/templates',
    summary: 'Create a template',
    access: 'manager',
    topics: ['templates'],
    body: z.object({
      locationId: idSchema,
      name: nameSchema,
      slots: slotListSchema.default([]),
    }),
    response: templateSchema,
    status: 201,
  }),
  createFromRota: defineEndpoint({
    method: 'POST',
    path: '/rotas/:id/save-as-template',
    summary: "Save a rota's shifts as a template",
    access: 'manager',
    topics: ['templates'],
    params: idParamsSchema,
    body: z.object({ name: nameSchema }),
    response: templateSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/templates/:id',
    summary: 'Rename a template or replace its slots',
    access: 'manager',
    topics: ['templates'],
    params: idParamsSchema,
    body: z.object({ name: nameSchema, slots: slotListSchema }).partial(),
    response: templateSchema,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/templates/:id',
    summary: 'Delete a template',
    access: 'manager',
    topics: ['templates'],
    params: idParamsSchema,
    response: templateSchema,
  }),
};
