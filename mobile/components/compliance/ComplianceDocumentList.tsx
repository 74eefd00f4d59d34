import {
  complianceEndpoints,
  type ComplianceFilter,
} from '@rotaloom/core/contract/compliance';
import type { DocumentSummary } from '@rotaloom/core/contract/documents';
import { isUploadDue } from '@rotaloom/core/rules/documents';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import {
  Card,
  DetailRow,
  PagedList,
  Text,
  TrailingRow,
  type EmptyStateProps,
} from '@/components/common';
import {
  describeCoverage,
  getDocumentBadge,
} from '@/components/documents/documentText';
import { useDefaultSelection, useMembership, usePagedQuery } from '@/hooks';
import { RemindAllButton } from './RemindAllButton';

interface ComplianceDocumentListProps {
  filter: ComplianceFilter;
  header: ReactNode;
  selectedId: string | undefined;
  onSelect: (documentId: string) => void;
}

const NOTHING_DUE: EmptyStateProps = {
  icon: 'shield',
  title: 'Nothing to chase',
  message: 'No document here is missing, expiring or expired.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'filter',
  title: 'No documents match',
  message: 'Try another status, type or location.',
};

export function ComplianceDocumentList({
  filter,
  header,
  selectedId,
  onSelect,
}: ComplianceDocumentListProps): ReactNode {
  const { timeZone } = useMembership();
  const documents = usePagedQuery(complianceEndpoints.listDocuments, {
    query: filter,
  });
  useDefaultSelection(selectedId, documents.items[0]?.id, onSelect);

  function renderDocument(document: DocumentSummary): ReactNode {
    const badge = getDocumentBadge(document, timeZone);
    const coverage = describeCoverage(document, timeZone);
    return (
      <Card
        tone={badge.tone}
        title={document.memberName}
        badge={badge}
        selected={document.id === selectedId}
        onPress={() => onSelect(document.id)}
      >
        <DetailRow icon="file-text" text={document.typeName} />
        {coverage !== null && <DetailRow icon="calendar" text={coverage} />}
      </Card>
    );
  }

  return (
    <PagedList
      query={documents}
      getKey={({ id }) => id}
      renderItem={renderDocument}
      empty={filter.status ? NO_MATCHES : NOTHING_DUE}
      header={
        <>
          {header}
          {documents.total ? (
            <TrailingRow
              className="min-h-11"
              trailing={
                documents.items.some(isUploadDue) && (
                  <RemindAllButton filter={filter} />
                )
              }
            >
              <Text variant="section" role="heading" aria-level={2}>
                {describeCount(documents.total, 'document')}
              </Text>
            </TrailingRow>
          ) : null}
        </>
      }
    />
  );
}
