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

/** Leaves out cancelled shifts. */
const fillCountsSchema = z.object({
  headcount: z.number(),
  draftCount: z.number(),
  offeredCount: z.number(),
  acceptedCount: z.number(),
  /** On shifts that have not started. */
  upcomingVacancyCount: z.number(),
});

const upcomingWeekSchema = fillCountsSchema.extend({
  weekStart: z.string(),
  draftRotaCount: z.number(),
});

const locationWeekSchema = fillCountsSchema.extend({
  locationId: z.string(),
  locationName: z.string(),
  /** Null if the location has no rota for the week. */
  status: z.enum(ROTA_STATUSES).nullable(),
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
export type FillCounts = z.output<typeof fillCountsSchema>;
export type UpcomingWeek = z.output<typeof upcomingWeekSchema>;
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
  listUpcoming: defineEndpoint({
    method: 'GET',
    path: '/week-overview/upcoming',
    summary:
      "Total one's locations for this week and the next two, where they have shifts",
    access: 'manager',
    topics: ['shifts', 'locations'],
    response: z.object({ weeks: z.array(upcomingWeekSchema) }),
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
