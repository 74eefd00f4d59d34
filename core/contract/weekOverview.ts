import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createIdListSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import { skippedItemSchema, weekStartSchema } from './rotas';
import { ROTA_STATUSES } from './shiftRecords';

const MAX_LOCATIONS_PER_REQUEST = 1000;

export const weekScopeSchema = z.object({
  weekStart: weekStartSchema,
  locationIds: createIdListSchema(MAX_LOCATIONS_PER_REQUEST),
});

/** The counts leave out cancelled shifts. */
const locationWeekSchema = z.object({
  locationId: z.string(),
  locationName: z.string(),
  /** Null if the location has no rota for the week. */
  status: z.enum(ROTA_STATUSES).nullable(),
  headcount: z.number(),
  draftCount: z.number(),
  offeredCount: z.number(),
  acceptedCount: z.number(),
  hasPreviousShifts: z.boolean(),
});

const copyResultSchema = z.object({
  createdCount: z.number(),
  skipped: z.array(skippedItemSchema),
});

const publishResultSchema = z.object({
  rotaCount: z.number(),
  notifiedCount: z.number(),
  skipped: z.array(skippedItemSchema),
});

export type WeekScope = z.output<typeof weekScopeSchema>;
export type LocationWeek = z.output<typeof locationWeekSchema>;
export type WeekCopyResult = z.output<typeof copyResultSchema>;
export type WeekPublishResult = z.output<typeof publishResultSchema>;

export const weekOverviewEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/week-overview',
    summary: "List how full each of one's locations is in a week",
    access: 'manager',
    topics: ['shifts', 'locations'],
    query: pageQuerySchema.extend({ weekStart: weekStartSchema }),
    response: createPageSchema(locationWeekSchema),
  }),
  copyLastWeek: defineEndpoint({
    method: 'POST',
    path: '/week-overview/copy-last-week',
    summary: "Add the previous week's shifts at several locations",
    access: 'manager',
    topics: ['shifts'],
    body: weekScopeSchema.extend({ withPeople: z.boolean().default(false) }),
    response: copyResultSchema,
  }),
  publish: defineEndpoint({
    method: 'POST',
    path: '/week-overview/publish',
    summary: "Publish several locations' rotas, with one notification a person",
    access: 'manager',
    topics: ['shifts'],
    body: weekScopeSchema,
    response: publishResultSchema,
  }),
};
