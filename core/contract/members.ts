import { z } from 'zod';
import { COMPLIANCE_STATUSES } from '../rules/documents';
import { MEMBER_STATUSES, ROLES, type MemberField } from '../rules/permissions';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  clockTimeSchema,
  createIdListSchema,
  createTextSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  searchSchema,
  weekdaySchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

export const MAX_BULK_MEMBER_COUNT = 10_000;

const WEEKLY_HOURS_MESSAGE = 'Enter a number of hours from 0 to 168';

const roleSchema = z.enum(ROLES, 'Choose a role');
const linkIdsSchema = createIdListSchema(1000).optional();
const memberIdsSchema = createIdListSchema(MAX_BULK_MEMBER_COUNT);
const namedRecordSchema = z.object({ id: z.string(), name: z.string() });

/** An `end` at or before `start` means the next day. */
const unavailablePeriodSchema = z.object({
  weekday: weekdaySchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
});

const newMemberSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  displayName: allowBlank(nameSchema),
  phone: allowBlank(createTextSchema(40)),
  payrollId: allowBlank(createTextSchema(40)),
  jobIds: linkIdsSchema,
  locationIds: linkIdsSchema,
  maxWeeklyHours: z
    .number(WEEKLY_HOURS_MESSAGE)
    .min(0, WEEKLY_HOURS_MESSAGE)
    .max(168, WEEKLY_HOURS_MESSAGE)
    .nullish(),
  optedOut: z.boolean().optional(),
  unavailable: z
    .array(unavailablePeriodSchema)
    .max(50, 'Add at most 50 times')
    .optional(),
} satisfies Record<MemberField, z.ZodType>);

const memberSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** `userId` and `email` are null once the person has been erased. */
  userId: z.string().nullable(),
  email: z.string().nullable(),
  role: roleSchema,
  status: z.enum(MEMBER_STATUSES),
  displayName: z.string(),
  phone: z.string().nullable(),
  payrollId: z.string().nullable(),
  jobIds: z.array(z.string()),
  locationIds: z.array(z.string()),
  jobs: z.array(namedRecordSchema),
  locations: z.array(namedRecordSchema),
  maxWeeklyHours: z.number().nullable(),
  optedOut: z.boolean(),
  unavailable: z.array(unavailablePeriodSchema),
  complianceStatus: z.enum(COMPLIANCE_STATUSES),
  invitationSentAt: z.string().nullable(),
  joinedAt: z.string().nullable(),
  removedAt: z.string().nullable(),
});

const memberQuerySchema = pageQuerySchema.extend({
  q: searchSchema,
  role: roleSchema.optional(),
  /** Without it, everyone who has not been removed. */
  status: z.enum(MEMBER_STATUSES).optional(),
  locationId: idSchema.optional(),
  compliance: z.enum(COMPLIANCE_STATUSES).optional(),
});

export type UnavailablePeriod = z.output<typeof unavailablePeriodSchema>;
export type NewMember = z.output<typeof newMemberSchema>;
export type Member = z.output<typeof memberSchema>;
export type MemberQuery = z.output<typeof memberQuerySchema>;

export const memberEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/members',
    summary: 'List and search people by name, e-mail, phone or payroll id',
    access: 'manager',
    topics: ['members', 'documents', 'jobs', 'locations'],
    query: memberQuerySchema,
    response: createPageSchema(memberSchema),
  }),
  listEditableIds: defineEndpoint({
    method: 'GET',
    path: '/members/editable-ids',
    summary: 'List the ids of up to 10,000 matching people whom one can edit',
    access: 'manager',
    topics: ['members', 'documents'],
    query: memberQuerySchema.omit({ cursor: true }),
    response: z.object({ memberIds: z.array(z.string()) }),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/members/:id',
    summary: 'Read a person. Workers can read only their own record.',
    access: 'member',
    topics: ['members', 'documents', 'jobs', 'locations'],
    params: idParamsSchema,
    response: memberSchema,
  }),
  invite: defineEndpoint({
    method: 'POST',
    path: '/members',
    summary: 'Invite a person, or invite a removed one again',
    access: 'admin',
    topics: ['members', 'documents'],
    body: newMemberSchema.extend({ sendInvitation: z.boolean().default(true) }),
    response: memberSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change the fields of a person that the caller's role allows",
    access: 'member',
    topics: ['members', 'documents', 'account'],
    params: idParamsSchema,
    body: newMemberSchema.partial(),
    response: memberSchema,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a person, cancelling their future shifts and live swaps',
    access: 'admin',
    topics: ['members', 'documents', 'shifts', 'swaps', 'timeOff', 'account'],
    params: idParamsSchema,
    response: memberSchema,
  }),
  activate: defineEndpoint({
    method: 'POST',
    path: '/members/activate',
    summary:
      'Activate invited workers, so that they can be booked before they join',
    access: 'admin',
    topics: ['members'],
    body: z.object({ memberIds: memberIdsSchema }),
    response: z.object({ activatedCount: z.number() }),
  }),
  addToMany: defineEndpoint({
    method: 'POST',
    path: '/members/add-to-many',
    summary: 'Add jobs or locations to many people',
    access: 'manager',
    topics: ['members', 'documents'],
    body: z.object({
      memberIds: memberIdsSchema,
      jobIds: createIdListSchema(20).default([]),
      locationIds: createIdListSchema(20).default([]),
    }),
    response: z.object({ updatedCount: z.number() }),
  }),
  borrow: defineEndpoint({
    method: 'POST',
    path: '/members/:id/borrow',
    summary: "Add one's own location to any active worker",
    access: 'manager',
    topics: ['members', 'documents'],
    params: idParamsSchema,
    body: z.object({ locationId: idSchema }),
    response: memberSchema,
  }),
  resendInvitation: defineEndpoint({
    method: 'POST',
    path: '/members/:id/send-invitation',
    summary: 'Mail a person their invitation again',
    access: 'admin',
    topics: ['members'],
    params: idParamsSchema,
    response: memberSchema,
  }),
  countUnsentInvitations: defineEndpoint({
    method: 'GET',
    path: '/invitations/unsent',
    summary: 'Count the people who have not been sent an invitation',
    access: 'admin',
    topics: ['members'],
    response: z.object({ unsentCount: z.number() }),
  }),
  sendInvitations: defineEndpoint({
    method: 'POST',
    path: '/invitations/send',
    summary: 'Mail up to 10,000 people who have not been sent an invitation',
    access: 'admin',
    topics: ['members'],
    response: z.object({ sentCount: z.number() }),
  }),
};
