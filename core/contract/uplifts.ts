import { z } from 'zod';
import { removeDuplicates } from '../collections';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  clockTimeSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  multiplierSchema,
  nameSchema,
  weekdaySchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

const MAX_DATE_COUNT = 100;

const upliftFieldsSchema = z.object({
  name: nameSchema,
  multiplier: multiplierSchema,
  weekdays: z
    .array(weekdaySchema)
    .max(7, 'Choose each day once')
    .transform((weekdays) => removeDuplicates(weekdays).sort())
    .optional(),
  dates: z
    .array(dateSchema)
    .max(MAX_DATE_COUNT, `List at most ${MAX_DATE_COUNT} dates`)
    .transform((dates) => removeDuplicates(dates).sort())
    .optional(),
  start: allowBlank(clockTimeSchema),
  end: allowBlank(clockTimeSchema),
  jobId: allowBlank(idSchema),
  clientId: allowBlank(idSchema),
  chargeable: z.boolean().optional(),
});

export const newUpliftSchema = upliftFieldsSchema
  .refine(({ weekdays, dates }) => weekdays?.length || dates?.length, {
    path: ['weekdays'],
    error: 'Choose at least one day or date',
  })
  .refine(({ start, end }) => start || !end, {
    path: ['start'],
    error: 'Enter both times, or neither for all day',
  })
  .refine(({ start, end }) => end || !start, {
    path: ['end'],
    error: 'Enter both times, or neither for all day',
  });

const upliftSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  multiplier: z.string(),
  weekdays: z.array(z.number()),
  dates: z.array(z.string()),
  start: z.string().nullable(),
  end: z.string().nullable(),
  jobId: z.string().nullable(),
  jobName: z.string().nullable(),
  clientId: z.string().nullable(),
  clientName: z.string().nullable(),
  chargeable: z.boolean(),
});

export type NewUplift = z.output<typeof newUpliftSchema>;
export type Uplift = z.output<typeof upliftSchema>;

export const upliftEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/uplifts',
    summary: 'List the multipliers on hourly pay',
    access: 'manager',
    topics: ['rates', 'jobs'],
    query: pageQuerySchema,
    response: createPageSchema(upliftSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/uplifts',
    summary: 'Add an uplift',
    access: 'admin',
    topics: ['rates'],
    body: newUpliftSchema,
    response: upliftSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/uplifts/:id',
    summary: 'Change an uplift. Accepted shifts keep their snapshot',
    access: 'admin',
    topics: ['rates'],
    params: idParamsSchema,
    body: upliftFieldsSchema.partial(),
    response: upliftSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/uplifts/:id',
    summary: 'Delete an uplift. Accepted shifts keep their snapshot',
    access: 'admin',
    topics: ['rates'],
    params: idParamsSchema,
  }),
};
