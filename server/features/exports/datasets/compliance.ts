import type { ComplianceFilter } from '@rotaloom/core/contract/compliance';
import { getLocalDate } from '@rotaloom/core/rules/time';
import { COMPLIANCE_STATUS_LABELS } from '@rotaloom/core/text/complianceLabels';
import type { MemberContext } from '../../../platform/actions/context';
import type { Table } from '../../../platform/spreadsheet/table';
import { selectManagedDocuments } from '../../compliance/overview';
import {
  describeEvidence,
  selectApprovals,
  type DocumentCheck,
} from '../documentChecks';
import { CURSOR_BATCH_SIZE } from './dataset';

type ComplianceRow = DocumentCheck & {
  memberName: string;
  email: string | null;
  payrollId: string | null;
};

export function createComplianceTable(
  context: MemberContext,
  filter: ComplianceFilter,
): Table<ComplianceRow> {
  const { timeZone } = context.organisation;
  return {
    columns: [
      { header: 'Name', width: 26, getValue: (row) => row.memberName },
      { header: 'Email', width: 32, getValue: (row) => row.email },
      { header: 'Payroll ID', getValue: (row) => row.payrollId },
      { header: 'Document', width: 26, getValue: (row) => row.typeName },
      {
        header: 'Status',
        width: 18,
        getValue: (row) => COMPLIANCE_STATUS_LABELS[row.complianceStatus],
      },
      { header: 'Expires', type: 'date', getValue: (row) => row.coveredUntil },
      {
        header: 'Approved by',
        width: 26,
        getValue: (row) => row.approval?.reviewerName,
      },
      {
        header: 'Approved on',
        type: 'date',
        getValue: ({ approval }) =>
          approval && getLocalDate(approval.reviewedAt, timeZone),
      },
      { header: 'Evidence', getValue: describeEvidence },
    ],
    rows: selectApprovals(selectManagedDocuments(context, filter))
      .select(['members.email', 'members.payrollId'])
      .orderBy('members.displayName')
      .orderBy('members.id')
      .orderBy('complianceTypes.name')
      .stream(CURSOR_BATCH_SIZE),
  };
}
