import type { PlainDate } from '@rotaloom/core/rules/time';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import { sql } from 'kysely';
import {
  getOrganisationDate,
  type OrganisationContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { acquireNamedLock } from '../../platform/database/locks';
import {
  matchContactableMember,
  selectFromDocuments,
} from '../compliance/documentQuery';
import { selectDocumentComplianceStatus } from '../compliance/status';
import { refreshDocuments } from './refresh';

type ExpiryStage = 'expiring' | 'expired';

interface DueNotice {
  uploadId: string;
  documentId: string;
  memberId: string;
  typeId: string;
  typeName: string;
  expiresOn: PlainDate;
  shouldNotify: boolean;
}

async function markExpiredDocuments(
  context: OrganisationContext,
): Promise<void> {
  const documents = await context.db
    .selectFrom('documents')
    .innerJoin('uploads', (join) =>
      join
        .onRef('uploads.orgId', '=', 'documents.orgId')
        .onRef('uploads.id', '=', 'documents.currentUploadId'),
    )
    .select('documents.id')
    .where('documents.orgId', '=', context.orgId)
    .where('documents.status', '=', 'approved')
    .where('uploads.expiresOn', '<', getOrganisationDate(context))
    .forNoKeyUpdate('documents')
    .execute();
  await refreshDocuments(
    context,
    documents.map((document) => document.id),
  );
}

/** The covering uploads that have reached `stage` since their last notice. */
function listDueNotices(
  context: OrganisationContext,
  stage: ExpiryStage,
): Promise<DueNotice[]> {
  return selectFromDocuments(context)
    .innerJoin('uploads', (join) =>
      join
        .onRef('uploads.orgId', '=', 'documents.orgId')
        .onRef('uploads.id', '=', 'documents.coveringUploadId'),
    )
    .select([
      'uploads.id as uploadId',
      'uploads.documentId',
      'uploads.expiresOn',
      'documents.memberId',
      'documents.typeId',
      'complianceTypes.name as typeName',
      sql<boolean>`documents.required and ${matchContactableMember()}`.as(
        'shouldNotify',
      ),
    ])
    .where(selectDocumentComplianceStatus(context), '=', stage)
    .where('uploads.expiryNotice', '<', stage)
    .$narrowType<{ expiresOn: PlainDate }>()
    .execute();
}

async function markNoticesSent(
  { db, orgId }: OrganisationContext,
  notices: DueNotice[],
  stage: ExpiryStage,
): Promise<void> {
  const uploadIds = notices.map((notice) => notice.uploadId);
  await db
    .updateTable('uploads')
    .set({ expiryNotice: stage })
    .where('orgId', '=', orgId)
    .where(matchAnyId('id', uploadIds))
    .execute();
}

async function sendExpiryWarnings(context: OrganisationContext): Promise<void> {
  const dueNotices = await listDueNotices(context, 'expiring');
  const notices = dueNotices.filter((notice) => notice.shouldNotify);
  for (const { memberId, documentId, typeName, expiresOn } of notices) {
    context.notifyMember({
      memberId,
      kind: 'document_expiring',
      refId: documentId,
      text: `Your ${typeName} expires on ${describeDate(expiresOn)}. Upload a new one before then to keep getting shifts.`,
    });
  }
  await markNoticesSent(context, notices, 'expiring');
}

async function sendExpiredNotices(context: OrganisationContext): Promise<void> {
  const notices = await listDueNotices(context, 'expired');
  for (const {
    memberId,
    documentId,
    typeId,
    typeName,
    expiresOn,
    shouldNotify,
  } of notices) {
    context.recordAudit({
      action: 'document.expired',
      memberId,
      complianceTypeId: typeId,
    });
    if (!shouldNotify) continue;
    context.notifyMember({
      memberId,
      kind: 'document_expired',
      refId: documentId,
      text: `Your ${typeName} expired on ${describeDate(expiresOn)}. You cannot take shifts that need it until a new one is approved.`,
    });
  }
  await markNoticesSent(context, notices, 'expired');
}

/** Goes by state and not by the day of the last run, so it catches up after a missed night. */
export async function processDocumentExpiry(
  context: OrganisationContext,
): Promise<void> {
  await acquireNamedLock(context.db, `document_expiry:${context.orgId}`);
  await markExpiredDocuments(context);
  await sendExpiredNotices(context);
  await sendExpiryWarnings(context);
}
