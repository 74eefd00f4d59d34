import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  createTextSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  queryFlagSchema,
  searchSchema,
  timeZoneSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

const newLocationSchema = z.object({
  name: nameSchema,
  addressText: allowBlank(createTextSchema(500)),
  timeZone: allowBlank(timeZoneSchema),
  clientId: allowBlank(idSchema),
  archived: z.boolean().optional(),
});

const workerLocationSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  addressText: z.string(),
  timeZone: z.string().nullable(),
  /** `timeZone`, or else the organisation's. */
  effectiveTimeZone: z.string(),
  archived: z.boolean(),
});

const locationSchema = workerLocationSchema.extend({
  clientId: z.string().nullable(),
  clientName: z.string().nullable(),
  activeWorkerCount: z.number(),
});

const locationQuerySchema = pageQuerySchema.extend({
  q: searchSchema,
  archived: queryFlagSchema.optional(),
});

export type LocationQuery = z.output<typeof locationQuerySchema>;
export type NewLocation = z.output<typeof newLocationSchema>;
export type Location = z.output<typeof locationSchema>;

export const locationEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/locations',
    summary: "List locations: all for an Admin, otherwise one's own",
    access: 'member',
    topics: ['locations', 'members'],
    query: locationQuerySchema,
    response: createPageSchema(locationSchema),
    workerResponse: createPageSchema(workerLocationSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/locations/:id',
    summary: 'Read a location',
    access: 'manager',
    topics: ['locations', 'members'],
    params: idParamsSchema,
    response: locationSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/locations',
    summary: 'Add a location',
    access: 'admin',
    topics: ['locations', 'rates'],
    body: newLocationSchema,
    response: locationSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/locations/:id',
    summary: 'Change, archive or restore a location',
    access: 'admin',
    topics: ['locations', 'rates', 'shifts', 'swaps', 'documents'],
    params: idParamsSchema,
    body: newLocationSchema.partial(),
    response: locationSchema,
  }),
};
