import { z } from 'zod';
import {
  ELIGIBILITY_WARNINGS,
  INELIGIBILITY_REASONS,
} from '../rules/eligibility';
import { defineEndpoint } from './endpoint';
import {
  allowBlank,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  queryFlagSchema,
  reasonSchema,
  searchSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import {
  assignmentSchema,
  locatedShiftSchema,
  managedShiftSchema,
  managedShiftShape,
  OPEN_MODES,
  payTermsShape,
  ROTA_STATUSES,
} from './shiftRecords';

export const MAX_HEADCOUNT = 50;
export const MAX_BREAK_MINUTES = 720;
const HEADCOUNT_MESSAGE = `Enter a number from 1 to ${MAX_HEADCOUNT}`;
const BREAK_MESSAGE = `Enter the minutes, from 0 to ${MAX_BREAK_MINUTES}`;

export const headcountSchema = z
  .int(HEADCOUNT_MESSAGE)
  .min(1, HEADCOUNT_MESSAGE)
  .max(MAX_HEADCOUNT, HEADCOUNT_MESSAGE);
export const breakMinutesSchema = z
  .int(BREAK_MESSAGE)
  .min(0, BREAK_MESSAGE)
  .max(MAX_BREAK_MINUTES, BREAK_MESSAGE);
export const notesSchema = allowBlank(createTextSchema(2000));
export const openModeSchema = z.enum(
  OPEN_MODES,
  'Choose who can take the open places',
);

export const shiftFieldsSchema = z.object({
  jobId: idSchema,
  start: instantSchema,
  end: instantSchema,
  headcount: headcountSchema,
  breakMinutes: breakMinutesSchema.optional(),
  notes: notesSchema,
  open: openModeSchema.optional(),
});

const shiftChangesSchema = shiftFieldsSchema.partial().extend({
  /** Whether a new time returns accepted assignments to offered. */
  reconfirm: z.boolean().default(true),
  /** The version that the editor loaded. If the shift has changed since, nothing is saved. */
  version: z.int32().optional(),
});

const workerShiftDetailSchema = locatedShiftSchema.extend({
  ...payTermsShape,
  addressText: z.string(),
  colleagues: z.array(
    z.object({ displayName: z.string(), jobName: z.string() }),
  ),
  /** The viewer's own, unless it is a draft. */
  assignment: assignmentSchema.nullable(),
});

const assigneeSchema = managedShiftShape.assignments.element.extend({
  /** Null if the viewer no longer manages any of the member's locations. */
  phone: z.string().nullable(),
  clockedInAt: z.string().nullable(),
  clockedOutAt: z.string().nullable(),
});

/** The optional fields are present for those who manage the location. */
const shiftDetailSchema = workerShiftDetailSchema.extend({
  ...z.object(managedShiftShape).partial().shape,
  assignments: z.array(assigneeSchema).optional(),
  rotaStatus: z.enum(ROTA_STATUSES),
});

const colleagueSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
});

const candidateSchema = colleagueSchema.extend({
  eligible: z.boolean(),
  reasons: z.array(z.enum(INELIGIBILITY_REASONS)),
  warnings: z.array(z.enum(ELIGIBILITY_WARNINGS)),
  /** The reasons in words, or for an eligible person the warnings. */
  explanations: z.array(z.string()),
  /** Paid hours in the shift's week, at every location, without this shift. */
  weekHours: z.number(),
  causesOvertime: z.boolean(),
  canOverride: z.boolean(),
  /** Adding the shift's location would make this worker eligible. */
  canBorrow: z.boolean(),
  phone: z.string().nullable(),
});

const recentTimeSchema = z.object({
  start: z.string(),
  end: z.string(),
  breakMinutes: z.number(),
});

export type ShiftFields = z.output<typeof shiftFieldsSchema>;
export type ShiftChanges = z.output<typeof shiftChangesSchema>;
export type ShiftDetail = z.output<typeof shiftDetailSchema>;
export type ManagedShiftDetail = Required<ShiftDetail>;
export type Assignee = z.output<typeof assigneeSchema>;
export type Candidate = z.output<typeof candidateSchema>;
export type RecentTime = z.output<typeof recentTimeSchema>;

export function isManagedShiftDetail(
  shift: ShiftDetail,
): shift is ManagedShiftDetail {
  return shift.assignments !== undefined;
}

export const shiftEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/shifts',
    summary: "List a rota's shifts",
    access: 'manager',
    topics: ['shifts', 'jobs', 'rates', 'documents'],
    query: pageQuerySchema.extend({ rotaId: idSchema }),
    response: createPageSchema(managedShiftSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'Get a shift that one manages, holds or may take',
    access: 'member',
    topics: ['shifts', 'swaps', 'jobs', 'rates', 'documents', 'timesheets'],
    params: idParamsSchema,
    response: shiftDetailSchema,
    workerResponse: workerShiftDetailSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/shifts',
    summary: 'Add a shift to a rota',
    access: 'manager',
    topics: ['shifts'],
    body: shiftFieldsSchema.extend({ rotaId: idSchema }),
    response: managedShiftSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/shifts/:id',
    summary: 'Edit a shift',
    access: 'manager',
    topics: ['shifts', 'swaps', 'timesheets'],
    params: idParamsSchema,
    body: shiftChangesSchema,
    response: managedShiftSchema,
  }),
  cancel: defineEndpoint({
    method: 'POST',
    path: '/shifts/:id/cancel',
    summary: 'Cancel a shift and its assignments',
    access: 'manager',
    topics: ['shifts', 'swaps'],
    params: idParamsSchema,
    body: z.object({ reason: allowBlank(reasonSchema) }),
    response: managedShiftSchema,
  }),
  listCandidates: defineEndpoint({
    method: 'GET',
    path: '/shifts/:id/candidates',
    summary: 'List who could work a shift, best first',
    access: 'member',
    topics: ['shifts', 'members', 'documents', 'timeOff'],
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      q: searchSchema,
      eligibleOnly: queryFlagSchema.optional(),
    }),
    response: createPageSchema(candidateSchema),
    workerResponse: createPageSchema(colleagueSchema),
  }),
  listRecentTimes: defineEndpoint({
    method: 'GET',
    path: '/locations/:id/recent-shift-times',
    summary: "List the times that a location's latest shifts use most",
    access: 'manager',
    topics: ['shifts'],
    params: idParamsSchema,
    response: z.object({ times: z.array(recentTimeSchema) }),
  }),
};
