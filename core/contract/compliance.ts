import { z } from 'zod';
import { COMPLIANCE_STATUSES } from '../rules/documents';
import { documentSummarySchema } from './documents';
import { defineEndpoint } from './endpoint';
import { idSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';

const scopeSchema = z.object({
  typeId: idSchema.optional(),
  locationId: idSchema.optional(),
});
export const complianceFilterSchema = scopeSchema.extend({
  /** Defaults to expired, missing and expiring together. */
  status: z.enum(COMPLIANCE_STATUSES).optional(),
});

const complianceSummarySchema = z.object({
  documentCounts: z.record(z.enum(COMPLIANCE_STATUSES), z.number()),
  bookingRiskCount: z.number(),
});

const bookingRiskSchema = z.object({
  assignmentId: z.string(),
  shiftId: z.string(),
  start: z.string(),
  end: z.string(),
  timeZone: z.string(),
  jobName: z.string(),
  locationId: z.string(),
  locationName: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  /** The required types that do not cover the shift's date. */
  typeNames: z.array(z.string()),
});

const reminderResultSchema = z.object({
  remindedCount: z.number(),
  /** People who were already reminded in the last 24 hours. */
  skippedCount: z.number(),
});

export type ComplianceScope = z.output<typeof scopeSchema>;
export type ComplianceFilter = z.output<typeof complianceFilterSchema>;
export type ComplianceSummary = z.output<typeof complianceSummarySchema>;
export type BookingRisk = z.output<typeof bookingRiskSchema>;
export type ReminderResult = z.output<typeof reminderResultSchema>;

export const complianceEndpoints = {
  getSummary: defineEndpoint({
    method: 'GET',
    path: '/compliance/summary',
    summary: 'Count required documents by status, and bookings at risk',
    access: 'manager',
    topics: ['documents', 'members', 'shifts'],
    query: scopeSchema,
    response: complianceSummarySchema,
  }),
  listDocuments: defineEndpoint({
    method: 'GET',
    path: '/compliance/documents',
    summary: 'List required documents, earliest expiry first',
    access: 'manager',
    topics: ['documents', 'members'],
    query: pageQuerySchema.extend(complianceFilterSchema.shape),
    response: createPageSchema(documentSummarySchema),
  }),
  listBookingRisks: defineEndpoint({
    method: 'GET',
    path: '/compliance/booking-risks',
    summary:
      'List the booked shifts that a document does not cover, soonest first',
    access: 'manager',
    topics: ['documents', 'members', 'shifts'],
    query: pageQuerySchema.extend(scopeSchema.shape),
    response: createPageSchema(bookingRiskSchema),
  }),
  sendReminders: defineEndpoint({
    method: 'POST',
    path: '/compliance/reminders',
    summary:
      'Remind everyone who has a document to upload, each at most once in 24 hours',
    access: 'manager',
    topics: [],
    body: complianceFilterSchema,
    response: reminderResultSchema,
  }),
};
