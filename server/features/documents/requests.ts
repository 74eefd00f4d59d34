import { groupByKey } from '@rotaloom/core/collections';
import { describeList } from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  matchContactableMember,
  selectFromDocuments,
} from '../compliance/documentQuery';

/** Sends each owner one notification for those of `documentIds` that need an upload. Returns the number sent. */
export async function requestUploads(
  context: OrganisationContext,
  documentIds: readonly string[],
): Promise<number> {
  if (documentIds.length === 0) return 0;
  const documents = await selectFromDocuments(context)
    .select([
      'documents.id',
      'documents.memberId',
      'complianceTypes.name as typeName',
    ])
    .where(matchAnyId('documents.id', documentIds))
    .where('documents.status', 'not in', ['submitted', 'approved'])
    .where(matchContactableMember())
    .orderBy('complianceTypes.name')
    .execute();
  const documentsByMemberId = groupByKey(
    documents,
    (document) => document.memberId,
  );

  for (const [memberId, memberDocuments] of documentsByMemberId) {
    const typeNames = memberDocuments.map((document) => document.typeName);
    context.notifyMember({
      memberId,
      kind: 'document_requested',
      refId: memberDocuments[0].id,
      text: `Please upload your ${describeList(typeNames)}.`,
    });
  }
  return documentsByMemberId.size;
}
