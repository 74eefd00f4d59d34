import { z } from 'zod';
import { ASSIGNMENT_STATUSES } from '../rules/assignments';
import { PAY_UNITS } from '../rules/jobTree';

// The records that rotas, shifts and assignments embed in each other.

export const OPEN_MODES = ['no', 'first_come', 'manager_picks'] as const;
export type OpenMode = (typeof OPEN_MODES)[number];

export const ROTA_STATUSES = ['draft', 'published'] as const;

const payUnitSchema = z.enum(PAY_UNITS);

/** The assignee no longer has the shift's job or location, or the shift passes their lowered weekly cap. */
export const unqualifiedReasonSchema = z.enum(['job', 'location', 'hours']);
export type UnqualifiedReason = z.output<typeof unqualifiedReasonSchema>;

const shiftSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  rotaId: z.string(),
  jobId: z.string(),
  jobName: z.string(),
  /** The local date of `start` at the location. */
  date: z.string(),
  start: z.string(),
  end: z.string(),
  breakMinutes: z.number(),
  headcount: z.number(),
  notes: z.string().nullable(),
  open: z.enum(OPEN_MODES),
  cancelled: z.boolean(),
});

/** What anyone who may see a shift sees of it. */
export const locatedShiftSchema = shiftSchema.extend({
  locationId: z.string(),
  locationName: z.string(),
  timeZone: z.string(),
});

/** What one person earns for the shift. Null where the viewer may not see it. */
export const payTermsShape = {
  rate: z.string().nullable(),
  unit: payUnitSchema.nullable(),
  pay: z.string().nullable(),
};

export const assignmentSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  shiftId: z.string(),
  memberId: z.string(),
  status: z.enum(ASSIGNMENT_STATUSES),
  rateSnapshot: z.string().nullable(),
  unitSnapshot: payUnitSchema.nullable(),
  /** Why it was declined or cancelled. */
  reason: z.string().nullable(),
  noShow: z.boolean(),
});

const managedAssignmentSchema = assignmentSchema.extend({
  displayName: z.string(),
  overrideReason: z.string().nullable(),
  /** Required documents that will not be valid on the shift's date. */
  atRiskTypeNames: z.array(z.string()),
  unqualifiedReason: unqualifiedReasonSchema.nullable(),
});

export const managedShiftShape = {
  version: z.number(),
  /** The job's effective rate on the shift's date. */
  jobRate: z.object({ amount: z.string(), unit: payUnitSchema }).nullable(),
  cost: z.string(),
  /** Null unless the location's client has a charge rate for the job. */
  charge: z.string().nullable(),
  margin: z.string().nullable(),
  assignments: z.array(managedAssignmentSchema),
};

export const managedShiftSchema = shiftSchema.extend(managedShiftShape);

export type LocatedShift = z.output<typeof locatedShiftSchema>;
export type Assignment = z.output<typeof assignmentSchema>;
export type ManagedAssignment = z.output<typeof managedAssignmentSchema>;
export type ManagedShift = z.output<typeof managedShiftSchema>;
