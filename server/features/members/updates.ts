import {
  applyChanges,
  hasChanged,
  listChangedFields,
  type Revision,
} from '@rotaloom/core/changes';
import { getRequired, indexById } from '@rotaloom/core/collections';
import type { NewMember } from '@rotaloom/core/contract/members';
import {
  canManageLocation,
  listEditableFields,
  MEMBER_FIELDS,
  type MemberField,
} from '@rotaloom/core/rules/permissions';
import { describeList } from '@rotaloom/core/text/messageFormat';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type { Actor, MemberContext } from '../../platform/actions/context';
import { assertNotRemoved } from '../../platform/actions/memberStatus';
import { updateRecords } from '../../platform/actions/records';
import { ForbiddenError } from '../../platform/errors';
import { refreshCapFlags } from '../compliance/weeklyCaps';
import { changeAddresses } from './addresses';
import { assertActiveAdminRemains } from './lastAdmin';
import { assertLinksExist, replaceLinks } from './links';
import { loadMembersForUpdate, type MemberRow } from './queries';

type MemberRevision = Revision<MemberRow>;

const COLUMNS = MEMBER_FIELDS.filter(
  (field) => field !== 'jobIds' && field !== 'locationIds' && field !== 'email',
);

const FIELD_LABELS: Record<MemberField, string> = {
  displayName: 'name',
  phone: 'phone number',
  unavailable: 'availability',
  payrollId: 'payroll ID',
  jobIds: 'jobs',
  locationIds: 'locations',
  maxWeeklyHours: 'weekly hours limit',
  optedOut: '48-hour opt-out',
  email: 'e-mail address',
  role: 'role',
};

/** A field that is sent with its current value needs no permission. */
function assertRevisionAllowed(actor: Actor, revision: MemberRevision): void {
  const { before, after } = revision;
  const editableFields = listEditableFields(actor, before);
  if (editableFields.length === 0)
    throw new ForbiddenError('You cannot edit this person.');

  const forbiddenField = listChangedFields(revision, MEMBER_FIELDS).find(
    (field) => !editableFields.includes(field),
  );
  if (forbiddenField)
    throw new ForbiddenError(
      `Your role does not allow you to change the ${FIELD_LABELS[forbiddenField]}.`,
    );

  const toggledLocationIds = [
    ...before.locationIds,
    ...after.locationIds,
  ].filter(
    (id) => before.locationIds.includes(id) !== after.locationIds.includes(id),
  );
  if (!toggledLocationIds.every((id) => canManageLocation(actor, id)))
    throw new ForbiddenError('You can add or remove only your own locations.');
}

// A new address counts as leaving, because nobody has signed in with it yet.
function isDepartingAdmin(revision: MemberRevision): boolean {
  return (
    revision.before.role === 'admin' && hasChanged(revision, ['role', 'email'])
  );
}

function recordRevision(
  { recordAudit }: MemberContext,
  revision: MemberRevision,
): void {
  const { before, after } = revision;
  const labels = listChangedFields(revision, MEMBER_FIELDS)
    .filter((field) => field !== 'role')
    .map((field) => FIELD_LABELS[field]);
  if (labels.length > 0)
    recordAudit({
      action: 'member.updated',
      memberId: after.id,
      details: { fields: describeList(labels) },
    });
  if (before.role !== after.role)
    recordAudit({
      action: 'member.role_changed',
      memberId: after.id,
      details: { from: ROLE_LABELS[before.role], to: ROLE_LABELS[after.role] },
    });
}

/** Checks and writes revisions of locked members. Returns how many of them changed anything. */
export async function saveRevisions(
  context: MemberContext,
  allRevisions: MemberRevision[],
): Promise<number> {
  for (const revision of allRevisions)
    assertRevisionAllowed(context.actor, revision);
  for (const { before } of allRevisions) assertNotRemoved(before);
  const revisions = allRevisions.filter((revision) =>
    hasChanged(revision, MEMBER_FIELDS),
  );
  const listChangedMembers = (fields: readonly MemberField[]): MemberRow[] =>
    revisions
      .filter((revision) => hasChanged(revision, fields))
      .map(({ after }) => after);

  const departingAdminIds = revisions
    .filter(isDepartingAdmin)
    .map(({ after }) => after.id);
  if (departingAdminIds.length > 0)
    await assertActiveAdminRemains(context, departingAdminIds);

  await updateRecords(context, 'members', COLUMNS, listChangedMembers(COLUMNS));
  // The role also decides whether a member needs their locations' documents.
  await replaceLinks(
    context,
    listChangedMembers(['jobIds', 'locationIds', 'role']),
  );
  await changeAddresses(
    context,
    revisions.filter((revision) => hasChanged(revision, ['email'])),
  );
  await refreshCapFlags(
    context,
    listChangedMembers(['maxWeeklyHours']).map((member) => member.id),
  );

  for (const revision of revisions) recordRevision(context, revision);
  context.announceChange({ memberIds: revisions.map(({ after }) => after.id) });
  const reconnectingIds = listChangedMembers([
    'role',
    'email',
    'locationIds',
  ]).map((member) => member.id);
  context.runAfterCommit(() =>
    context.services.live.disconnectMembers(reconnectingIds),
  );
  return revisions.length;
}

export async function updateMembers(
  context: MemberContext,
  changeList: (Partial<NewMember> & { id: string })[],
): Promise<void> {
  if (changeList.length === 0) return;
  const membersById = indexById(
    await loadMembersForUpdate(
      context,
      changeList.map((changes) => changes.id),
    ),
  );
  await assertLinksExist(context, changeList);
  const revisions = changeList.map((changes) => {
    const before = getRequired(membersById, changes.id);
    // A name cannot be cleared, so a blank one counts as omitted.
    return {
      before,
      after: applyChanges(before, {
        ...changes,
        displayName: changes.displayName ?? undefined,
      }),
    };
  });
  await saveRevisions(context, revisions);
}
