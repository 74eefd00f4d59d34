import { getRequired, groupByKey } from '@rotaloom/core/collections';
import type {
  ComplianceFilter,
  ReminderResult,
} from '@rotaloom/core/contract/compliance';
import type { DocumentSummary } from '@rotaloom/core/contract/documents';
import { ACTIONABLE_COMPLIANCE_STATUSES } from '@rotaloom/core/rules/documents';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import {
  describeCount,
  describeDate,
  describeList,
} from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import { buildBulkInsert } from '../../platform/database/bulk';
import { matchContactableMember } from './documentQuery';
import { assertScopeAccess, selectManagedDocuments } from './overview';
import { selectDocumentComplianceStatus } from './status';

const MIN_REMINDER_INTERVAL_MS = DAY_MS;

/** Returns the `memberIds` whose last reminder is old enough, and records a new one for them. */
async function recordReminders(
  { db, orgId, now }: MemberContext,
  memberIds: string[],
): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const rows = memberIds.map((memberId) => ({ orgId, memberId, sentAt: now }));
  const reminders = await buildBulkInsert(db, 'complianceReminders', rows)
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'memberId'])
        .doUpdateSet({ sentAt: now })
        .where(
          'complianceReminders.sentAt',
          '<=',
          addMilliseconds(now, -MIN_REMINDER_INTERVAL_MS),
        ),
    )
    .returning('memberId')
    .execute();
  return reminders.map((reminder) => reminder.memberId);
}

function describeDocument({
  typeName,
  complianceStatus,
  coveredUntil,
}: DocumentSummary): string {
  if (coveredUntil === null) return typeName;
  return `${typeName} (${complianceStatus === 'expired' ? 'expired' : 'expires'} ${describeDate(coveredUntil)})`;
}

export async function sendReminders(
  context: MemberContext,
  filter: ComplianceFilter,
): Promise<ReminderResult> {
  await assertScopeAccess(context, filter);
  const dueDocuments = await selectManagedDocuments(context, filter)
    .where(
      selectDocumentComplianceStatus(context),
      'in',
      ACTIONABLE_COMPLIANCE_STATUSES,
    )
    .where('documents.status', '<>', 'submitted')
    .where(matchContactableMember())
    .orderBy('documents.memberId')
    .orderBy('complianceTypes.name')
    .execute();
  const documentsByMemberId = groupByKey(
    dueDocuments,
    (document) => document.memberId,
  );
  const remindedIds = await recordReminders(context, [
    ...documentsByMemberId.keys(),
  ]);

  for (const memberId of remindedIds) {
    const documents = getRequired(documentsByMemberId, memberId);
    context.notifyMember({
      memberId,
      kind: 'document_requested',
      refId: documents[0].id,
      text: `Please upload your ${describeList(documents.map(describeDocument))}.`,
    });
  }
  if (remindedIds.length > 0) {
    context.recordAudit({
      action: 'document.reminders_sent',
      details: {
        people: describeCount(remindedIds.length, 'person', 'people'),
      },
    });
  }
  return {
    remindedCount: remindedIds.length,
    skippedCount: documentsByMemberId.size - remindedIds.length,
  };
}
