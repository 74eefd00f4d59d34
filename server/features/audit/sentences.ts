import {
  AUDIT_TEMPLATES,
  type AuditDetails,
} from '@rotaloom/core/audit/actions';
import { getAuditCategory } from '@rotaloom/core/audit/categories';
import type { AuditEntry } from '@rotaloom/core/contract/audit';
import type { Interval } from '@rotaloom/core/rules/time';
import {
  describeInterval,
  describeValue,
} from '@rotaloom/core/text/messageFormat';
import type { Selectable } from 'kysely';
import type { AuditEntries } from '../../platform/database/schema.generated';

export interface AuditRow extends Selectable<AuditEntries> {
  actorName: string | null;
  memberName: string | null;
  otherMemberName: string | null;
  locationName: string | null;
  jobName: string | null;
  complianceTypeName: string | null;
  shift:
    | (Interval & { jobName: string; locationName: string; timeZone: string })
    | null;
}

function getPlaceholderValues({ shift, ...row }: AuditRow): AuditDetails {
  return {
    ...row.details,
    actor: row.actorId ? (row.actorName ?? 'A former member') : 'Rotaloom',
    member: row.memberName ?? 'a former member',
    otherMember: row.otherMemberName ?? 'a former member',
    location: row.locationName ?? 'a deleted location',
    job: row.jobName ?? 'a deleted job',
    complianceType: row.complianceTypeName ?? 'a deleted compliance type',
    shift: shift
      ? `the ${shift.jobName} shift at ${shift.locationName} (${describeInterval(shift, shift.timeZone)})`
      : 'a deleted shift',
  };
}

/** `overrides` replaces the text of placeholders that the reader's context makes obvious. */
export function toAuditEntry(
  row: AuditRow,
  overrides: AuditDetails = {},
): AuditEntry {
  const values = { ...getPlaceholderValues(row), ...overrides };
  return {
    ...row,
    category: getAuditCategory(row.action),
    text: AUDIT_TEMPLATES[row.action].replace(
      /\{(\w+)\}/g,
      (_match, name: string) => describeValue(values[name]),
    ),
  };
}
