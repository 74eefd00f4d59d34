import { canManageMember } from '@rotaloom/core/rules/permissions';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import { matchVisibleMember } from '../../../platform/actions/authorisation';
import type { MemberContext } from '../../../platform/actions/context';
import type { Column, Table } from '../../../platform/spreadsheet/table';
import { MEMBER_FIELDS, toExpiryLabel } from '../../imports/members/fields';
import {
  loadComplianceTypes,
  selectStoredMembers,
  type StoredMember,
} from '../../imports/members/queries';
import { loadNameIndexes, type NameIndex } from '../../imports/nameIndex';
import { CURSOR_BATCH_SIZE, LIST_SEPARATOR } from './dataset';

function formatReferences(index: NameIndex, ids: string[]): string {
  return ids
    .flatMap((id) => index.findReference(id) ?? [])
    .sort()
    .join(LIST_SEPARATOR);
}

export async function createMemberTable(
  context: MemberContext,
): Promise<Table<StoredMember>> {
  const indexes = await loadNameIndexes(context);
  const complianceTypes = await loadComplianceTypes(context);
  const expiryColumns = complianceTypes.map((type): Column<StoredMember> => ({
    header: toExpiryLabel(type),
    type: 'date',
    getValue: (member) =>
      canManageMember(context.actor, member)
        ? member.documents.find(({ typeId }) => typeId === type.id)
            ?.coveredUntil
        : null,
  }));
  return {
    columns: [
      {
        header: MEMBER_FIELDS.displayName.label,
        width: 26,
        getValue: (member) => member.displayName,
      },
      {
        header: MEMBER_FIELDS.email.label,
        width: 32,
        getValue: (member) => member.email,
      },
      {
        header: MEMBER_FIELDS.phone.label,
        width: 18,
        getValue: (member) => member.phone,
      },
      {
        header: MEMBER_FIELDS.role.label,
        getValue: (member) => ROLE_LABELS[member.role],
      },
      {
        header: 'Status',
        getValue: (member) =>
          member.status === 'active' ? 'Active' : 'Invited',
      },
      {
        header: MEMBER_FIELDS.jobs.label,
        width: 30,
        getValue: (member) => formatReferences(indexes.job, member.jobIds),
      },
      {
        header: MEMBER_FIELDS.locations.label,
        width: 30,
        getValue: (member) =>
          formatReferences(indexes.location, member.locationIds),
      },
      {
        header: MEMBER_FIELDS.payrollId.label,
        getValue: (member) => member.payrollId,
      },
      {
        header: MEMBER_FIELDS.maxWeeklyHours.label,
        type: 'number',
        getValue: (member) => member.maxWeeklyHours,
      },
      ...expiryColumns,
    ],
    rows: selectStoredMembers(context)
      .where('status', '<>', 'removed')
      .where(matchVisibleMember(context, 'members.id'))
      .orderBy('displayName')
      .orderBy('id')
      .stream(CURSOR_BATCH_SIZE),
  };
}
