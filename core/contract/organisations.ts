import { z } from 'zod';
import { MEMBER_STATUSES, ROLES } from '../rules/permissions';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  idParamsSchema,
  moneySchema,
  nameSchema,
  timeZoneSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

/** How long a closed organisation can be reopened before it is erased. */
export const REOPEN_WINDOW_DAYS = 30;

const currencySchema = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Choose a currency from the list');

const PERCENT_MESSAGE = 'Enter a percentage from 0 to 100, like 12.07';
const REST_MESSAGE = 'Enter a number of hours from 0 to 24';
const RETENTION_MESSAGE = 'Enter a whole number of years from 0 to 50';

const percentSchema = z
  .string(PERCENT_MESSAGE)
  .trim()
  .regex(/^\d{1,3}(\.\d{1,4})?$/, { error: PERCENT_MESSAGE, abort: true })
  .refine((text) => Number(text) <= 100, PERCENT_MESSAGE);

const retentionYearsSchema = z
  .int(RETENTION_MESSAGE)
  .min(0, RETENTION_MESSAGE)
  .max(50, RETENTION_MESSAGE);

const newOrganisationSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  displayName: allowBlank(nameSchema),
});

const settingsChangesSchema = z
  .object({
    name: nameSchema,
    timeZone: timeZoneSchema,
    currency: currencySchema,
    swapNeedsApproval: z.boolean(),
    minRestHours: z
      .number(REST_MESSAGE)
      .min(0, REST_MESSAGE)
      .max(24, REST_MESSAGE),
    holidayPayPercent: percentSchema,
    minimumWage: allowBlank(moneySchema),
    fileRetentionYears: retentionYearsSchema,
    nameRetentionYears: retentionYearsSchema,
  })
  .partial();

const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  swapNeedsApproval: z.boolean(),
  minRestHours: z.number(),
  holidayPayPercent: z.string(),
  minimumWage: z.string().nullable(),
  fileRetentionYears: z.number(),
  nameRetentionYears: z.number(),
  createdAt: z.string(),
});

const membershipSchema = organisationSchema.extend({
  memberId: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  locationIds: z.array(z.string()),
  status: z.enum(MEMBER_STATUSES),
  /** Set while a closed organisation can still be reopened. Only its Admins see it. */
  closedAt: z.string().nullable(),
});

const organisationDetailSchema = organisationSchema.extend({
  setup: z.object({
    location: z.boolean(),
    job: z.boolean(),
    people: z.boolean(),
  }),
});

export type OrganisationDetail = z.output<typeof organisationDetailSchema>;
export type NewOrganisation = z.output<typeof newOrganisationSchema>;
export type SettingsChanges = z.output<typeof settingsChangesSchema>;
export type Membership = z.output<typeof membershipSchema>;

export const organisationEndpoints = {
  listMemberships: defineEndpoint({
    method: 'GET',
    path: '/me/organisations',
    summary: "List one's organisations and invitations",
    access: 'user',
    topics: ['account', 'organisation'],
    query: pageQuerySchema,
    response: createPageSchema(membershipSchema),
  }),
  join: defineEndpoint({
    method: 'POST',
    path: '/me/organisations/:id/join',
    summary: 'Accept an invitation',
    access: 'user',
    topics: ['account'],
    params: idParamsSchema,
    response: membershipSchema,
  }),
  reopen: defineEndpoint({
    method: 'POST',
    path: '/me/organisations/:id/reopen',
    summary: 'Undo closing an organisation',
    access: 'user',
    topics: ['account'],
    params: idParamsSchema,
    response: membershipSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/organisations',
    summary: 'Create an organisation and become its Admin',
    access: 'user',
    topics: ['account'],
    body: newOrganisationSchema,
    response: membershipSchema,
    status: 201,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/organisation',
    summary: "Read the organisation's settings and setup checklist",
    access: 'member',
    topics: ['organisation', 'locations', 'jobs', 'members'],
    response: organisationDetailSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/organisation',
    summary: "Change the organisation's settings",
    access: 'admin',
    topics: ['organisation', 'locations', 'shifts'],
    body: settingsChangesSchema,
    response: organisationDetailSchema,
  }),
  close: defineEndpoint({
    method: 'POST',
    path: '/organisation/close',
    summary: 'Close the organisation, confirming with its name',
    access: 'admin',
    topics: ['account'],
    body: z.object({ name: nameSchema }),
    response: membershipSchema,
  }),
  getRegionOptions: defineEndpoint({
    method: 'GET',
    path: '/me/region-options',
    summary: 'List the time zones and currencies to choose from',
    access: 'user',
    topics: [],
    response: z.object({
      timeZones: z.array(z.string()),
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
  }),
};
