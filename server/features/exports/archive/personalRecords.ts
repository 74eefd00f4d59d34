import type { OrganisationContext } from '../../../platform/actions/context';
import { selectAuditEntries } from '../../audit/entryQuery';
import { toAuditEntry } from '../../audit/sentences';
import { selectMemberShifts } from '../../calendar/memberShifts';
import { selectFromDocuments } from '../../compliance/documentQuery';

// Each query names its columns, so that a column added later cannot reach a worker by accident.

type RecordLoader = (
  context: OrganisationContext,
  memberId: string,
) => Promise<object[]>;

const RECORD_LOADERS: Record<string, RecordLoader> = {
  jobs: ({ db, orgId }, memberId) =>
    db
      .selectFrom('memberJobs')
      .innerJoin('jobs', (join) =>
        join.on('jobs.orgId', '=', orgId).onRef('jobs.id', '=', 'jobId'),
      )
      .select(['name', 'code'])
      .where('memberJobs.orgId', '=', orgId)
      .where('memberId', '=', memberId)
      .execute(),

  locations: ({ db, orgId }, memberId) =>
    db
      .selectFrom('memberLocations')
      .innerJoin('locations', (join) =>
        join
          .on('locations.orgId', '=', orgId)
          .onRef('locations.id', '=', 'locationId'),
      )
      .select(['name', 'addressText'])
      .where('memberLocations.orgId', '=', orgId)
      .where('memberId', '=', memberId)
      .execute(),

  shifts: (context, memberId) =>
    selectMemberShifts(context, memberId)
      .leftJoin('timesheets', (join) =>
        join
          .on('timesheets.orgId', '=', context.orgId)
          .onRef('timesheets.id', '=', 'assignments.id'),
      )
      .clearSelect()
      .select([
        'assignments.id as assignmentId',
        'locations.name as location',
        'jobs.name as job',
        'shifts.start',
        'shifts.end',
        'shifts.breakMinutes',
        'assignments.status',
        'assignments.reason',
        'assignments.noShow',
        'assignments.rateSnapshot as rate',
        'assignments.unitSnapshot as unit',
        'timesheets.clockedInAt',
        'timesheets.clockedOutAt',
        'timesheets.start as workedStart',
        'timesheets.end as workedEnd',
        'timesheets.breakMinutes as workedBreakMinutes',
        'timesheets.queryText',
        'timesheets.managerNote',
        'timesheets.approvedAt',
      ])
      .execute(),

  swaps: ({ db, orgId }, memberId) =>
    db
      .selectFrom('swaps')
      .select((eb) => [
        'assignmentId',
        'status',
        'createdAt',
        eb('fromMemberId', '=', memberId).as('offeredByYou'),
      ])
      .where('orgId', '=', orgId)
      .where((eb) => eb.or({ fromMemberId: memberId, toMemberId: memberId }))
      .orderBy('createdAt')
      .execute(),

  claims: ({ db, orgId }, memberId) =>
    db
      .selectFrom('claims')
      .select(['start', 'end', 'status', 'createdAt'])
      .where((eb) => eb.and({ orgId, memberId }))
      .orderBy('createdAt')
      .execute(),

  timeOff: ({ db, orgId }, memberId) =>
    db
      .selectFrom('timeOff')
      .select(['kind', 'from', 'to', 'status', 'createdAt'])
      .where((eb) => eb.and({ orgId, memberId }))
      .orderBy('from')
      .execute(),

  pay: ({ db, orgId }, memberId) =>
    db
      .selectFrom('runLines')
      .select([
        'weekStart',
        'date',
        'locationName',
        'jobName',
        'description',
        'minutes',
        'rate',
        'multiplier',
        'amount',
      ])
      .where((eb) => eb.and({ orgId, memberId, runKind: 'pay' }))
      .orderBy('sequence')
      .execute(),

  documents: (context, memberId) =>
    selectFromDocuments(context)
      .leftJoin('uploads', (join) =>
        join
          .on('uploads.orgId', '=', context.orgId)
          .onRef('uploads.documentId', '=', 'documents.id'),
      )
      .select([
        'complianceTypes.name',
        'documents.status',
        'uploads.id as uploadId',
        'uploads.status as uploadStatus',
        'uploads.uploadedAt',
        'uploads.expiresOn',
        'uploads.reviewedAt',
        'uploads.reviewNote',
      ])
      .where('documents.memberId', '=', memberId)
      .orderBy('complianceTypes.name')
      .orderBy('uploads.sequence')
      .execute(),

  notifications: ({ db, orgId }, memberId) =>
    db
      .selectFrom('notifications')
      .select(['createdAt', 'text', 'read'])
      .where((eb) => eb.and({ orgId, memberId }))
      .orderBy('sequence')
      .execute(),

  channelPreferences: ({ db, orgId }, memberId) =>
    db
      .selectFrom('channelPreferences')
      .select(['category', 'push', 'mail'])
      .where((eb) => eb.and({ orgId, memberId }))
      .execute(),

  // Other people's entries about the member can reveal drafts and managers' private reasons.
  activity: async (context, memberId) => {
    const rows = await selectAuditEntries(context, {
      actorId: memberId,
      memberId,
    })
      .orderBy('sequence')
      .execute();
    return rows.map((row) => ({
      createdAt: row.createdAt,
      text: toAuditEntry(row).text,
      reason: row.reason,
    }));
  },
};

/** What the member may see of their own records in one organisation. */
export async function loadPersonalRecords(
  context: OrganisationContext,
  memberId: string,
): Promise<Record<string, object[]>> {
  const records: Record<string, object[]> = {};
  for (const [name, loadRecords] of Object.entries(RECORD_LOADERS))
    records[name] = await loadRecords(context, memberId);
  return records;
}
