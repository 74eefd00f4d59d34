import { getRequired } from '@rotaloom/core/collections';
import { nameSchema } from '@rotaloom/core/contract/fields';
import type { NewMember } from '@rotaloom/core/contract/members';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import { describeDifferences, pickDifferences } from '../differences';
import type { NamedRecord, NameIndex } from '../nameIndex';
import type { ParsedRow } from '../parsing/field';
import type { Resolvers } from '../references';
import { planChecks, type CheckContext, type PlannedCheck } from './checks';
import { MEMBER_FIELDS, type MemberFields } from './fields';
import { composeName } from './names';
import type { StoredMember } from './queries';

export interface RowContext extends CheckContext {
  resolvers: Resolvers;
}

export interface PlannedCreation {
  type: 'creation';
  member: NewMember;
  checks: PlannedCheck[];
}

export interface PlannedUpdate {
  type: 'update';
  member: Partial<NewMember> & { id: string };
  checks: PlannedCheck[];
}

function joinNames(records: NamedRecord[]): string {
  return records.map((record) => record.name).join(', ');
}

/** Null if `records` is empty, since an empty cell leaves the list, or equals `currentIds`. */
function compareLinks(
  label: string,
  index: NameIndex,
  currentIds: string[],
  records: NamedRecord[],
): { ids: string[]; description: string } | null {
  if (records.length === 0) return null;
  const ids = records.map((record) => record.id);
  const added = records.filter(({ id }) => !currentIds.includes(id));
  const removed = currentIds
    .filter((id) => !ids.includes(id))
    .map((id) => getRequired(index.recordsById, id));
  const changes = [
    ...(added.length > 0 ? [`adds ${joinNames(added)}`] : []),
    ...(removed.length > 0 ? [`removes ${joinNames(removed)}`] : []),
  ];
  return changes.length > 0
    ? { ids, description: `${label}: ${changes.join('; ')}` }
    : null;
}

function readName(
  { report }: RowContext,
  { rowNumber, values }: ParsedRow<MemberFields>,
): ReturnType<typeof composeName> {
  const composed = composeName(values);
  if (composed.name && !nameSchema.safeParse(composed.name).success)
    report.addProblem(
      rowNumber,
      'The first and last names together are too long.',
    );
  return composed;
}

export function planCreation(
  context: RowContext,
  row: ParsedRow<MemberFields>,
  email: string,
): PlannedCreation {
  const { report, resolvers } = context;
  const { rowNumber, values } = row;
  const { role = 'worker', phone, payrollId, maxWeeklyHours } = values;
  const displayName = readName(context, row).name;
  const jobs = resolvers.job.resolveList(rowNumber, values.jobs);
  const locations = resolvers.location.resolveList(rowNumber, values.locations);
  const checks = planChecks(context, row);

  report.addNewRecord(rowNumber, displayName ?? email, [
    [email, phone],
    [ROLE_LABELS[role], joinNames(jobs), joinNames(locations)],
    [
      payrollId && `Payroll ID ${payrollId}`,
      maxWeeklyHours === undefined
        ? null
        : `Up to ${maxWeeklyHours} hours a week`,
    ],
    ...checks.map((check) => [check.description]),
  ]);
  const jobIds = jobs.map((job) => job.id);
  const locationIds = locations.map((location) => location.id);
  return {
    type: 'creation',
    member: {
      email,
      role,
      displayName,
      phone,
      payrollId,
      maxWeeklyHours,
      jobIds,
      locationIds,
    },
    checks,
  };
}

/** Null if the row changes nothing. */
export function planUpdate(
  context: RowContext,
  row: ParsedRow<MemberFields>,
  member: StoredMember,
): PlannedUpdate | null {
  const { report, resolvers } = context;
  const { rowNumber, values } = row;
  if (member.status === 'removed') {
    report.addWarning(
      rowNumber,
      `${member.displayName} was removed, and stays removed. Invite them again from People.`,
    );
    report.addExistingRecord(rowNumber, member.displayName, []);
    return null;
  }
  if (values.role && values.role !== member.role)
    report.addWarning(
      rowNumber,
      `${member.displayName} keeps the role ${ROLE_LABELS[member.role]}. Change roles from People.`,
    );

  const { name, isComplete } = readName(context, row);
  const { phone, payrollId, maxWeeklyHours } = values;
  const differences = pickDifferences(member, {
    displayName: isComplete ? name : undefined,
    phone,
    payrollId,
    maxWeeklyHours,
  });
  const jobs = resolvers.job.resolveList(rowNumber, values.jobs, member.jobIds);
  const locations = resolvers.location.resolveList(
    rowNumber,
    values.locations,
    member.locationIds,
  );
  const jobChange = compareLinks(
    'Jobs',
    resolvers.job.index,
    member.jobIds,
    jobs,
  );
  const locationChange = compareLinks(
    'Locations',
    resolvers.location.index,
    member.locationIds,
    locations,
  );
  const checks = planChecks(context, row, member);

  const changes = [
    ...describeDifferences(MEMBER_FIELDS, member, differences),
    ...[jobChange, locationChange, ...checks].flatMap(
      (change) => change?.description ?? [],
    ),
  ];
  report.addExistingRecord(rowNumber, member.displayName, changes);
  if (changes.length === 0) return null;
  return {
    type: 'update',
    member: {
      id: member.id,
      ...differences,
      jobIds: jobChange?.ids,
      locationIds: locationChange?.ids,
    },
    checks,
  };
}
