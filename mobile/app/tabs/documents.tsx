import type { DocumentAssignment } from '@rotaloom/core/contract/documents';
import { isUploadDue } from '@rotaloom/core/rules/documents';
import { useState, type ReactNode } from 'react';
import { EmptyState, QueryView, Screen, SplitView } from '@/components/common';
import {
  DocumentCard,
  UploadButton,
} from '@/components/documents/DocumentCard';
import { DocumentDetail } from '@/components/documents/DocumentDetail';
import { sortByUrgency } from '@/components/documents/sortDocuments';
import { useAppNavigation, useIsWide } from '@/hooks';
import { useMyDocuments } from '@/hooks/useDocuments';

function summariseDocuments(
  documents: DocumentAssignment[] = [],
): string | undefined {
  if (documents.length === 0) return undefined;
  const dueCount = documents.filter(isUploadDue).length;
  if (dueCount > 0)
    return `${dueCount} ${dueCount === 1 ? 'needs' : 'need'} your attention`;
  const submittedCount = documents.filter(
    (document) => document.status === 'submitted',
  ).length;
  return submittedCount > 0
    ? `${submittedCount} waiting for approval`
    : 'Everything is in date';
}

export function DocumentsScreen(): ReactNode {
  const documents = useMyDocuments();
  const isWide = useIsWide();
  const { navigate } = useAppNavigation();
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = chosenId ?? sortByUrgency(documents.data ?? [])[0]?.id;

  function renderDocuments(items: DocumentAssignment[]): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyState
          icon="file-text"
          title="No documents needed"
          message="When your agency asks for a check or a certificate, you can upload it here."
        />
      );
    }
    return sortByUrgency(items).map((document) => (
      <DocumentCard
        key={document.id}
        document={document}
        selected={isWide && document.id === selectedId}
        actions={isUploadDue(document) && <UploadButton document={document} />}
        onPress={() =>
          isWide
            ? setChosenId(document.id)
            : navigate('DocumentDetail', { documentId: document.id })
        }
      />
    ));
  }

  return (
    <SplitView
      list={
        <Screen
          title="My documents"
          subtitle={summariseDocuments(documents.data)}
          onRefresh={documents.refetch}
        >
          <QueryView query={documents}>{renderDocuments}</QueryView>
        </Screen>
      }
      detail={
        selectedId && (
          <DocumentDetail
            key={selectedId}
            documentId={selectedId}
            onRemoved={() => setChosenId(undefined)}
          />
        )
      }
      placeholder={{
        icon: 'file-text',
        title: 'Your uploads',
        message: 'What you send, and who checked it, shows here.',
      }}
    />
  );
}
