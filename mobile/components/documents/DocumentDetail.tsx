import {
  documentEndpoints,
  type DocumentAssignment,
} from '@rotaloom/core/contract/documents';
import { uploadEndpoints } from '@rotaloom/core/contract/uploads';
import type { ReactNode } from 'react';
import {
  Button,
  ButtonRow,
  QueryView,
  Screen,
  Section,
} from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import {
  useAllPages,
  useApiMutation,
  useApiQuery,
  useDisclosure,
  useMembership,
} from '@/hooks';
import { DocumentCard, UploadButton } from './DocumentCard';
import { UploadCard } from './UploadCard';

interface DocumentDetailProps {
  documentId: string;
  /** Called once a manager has stopped asking for the document. */
  onRemoved: () => void;
}

function UnassignButton({
  document,
  onRemoved,
}: {
  document: DocumentAssignment;
  onRemoved: () => void;
}): ReactNode {
  const dialog = useDisclosure();
  const unassignDocument = useApiMutation(documentEndpoints.unassign, {
    successMessage: 'No longer asked for',
  });
  return (
    <>
      <Button label="Stop asking" variant="secondary" onPress={dialog.open} />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Stop asking for ${document.typeName}?`}
          message={`${document.memberName} gets no more reminders about it. Anything they uploaded is kept.`}
          confirmLabel="Stop asking"
          onConfirm={() =>
            unassignDocument
              .mutateAsync({ params: { id: document.id } })
              .then(onRemoved)
          }
          onClose={dialog.close}
        />
      )}
    </>
  );
}

function UploadHistory({
  documentId,
  canReview,
}: {
  documentId: string;
  canReview: boolean;
}): ReactNode {
  const uploads = useAllPages(uploadEndpoints.listForDocument, {
    params: { id: documentId },
  });
  return (
    <Section title="Uploads">
      <QueryView query={uploads}>
        {(items) =>
          items.map((upload, index) => (
            <UploadCard
              key={upload.id}
              upload={upload}
              isCurrent={index === 0}
              canReview={canReview}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}

export function DocumentDetail({
  documentId,
  onRemoved,
}: DocumentDetailProps): ReactNode {
  const { memberId, role } = useMembership();
  const query = useApiQuery(documentEndpoints.get, {
    params: { id: documentId },
  });

  function renderDocument(document: DocumentAssignment): ReactNode {
    const isOwnDocument = document.memberId === memberId;
    // Only a manager can open someone else's document.
    const canManage = role === 'admin' || !isOwnDocument;
    const canUnassign =
      canManage && document.required && !document.requiredByRule;
    return (
      <>
        <DocumentCard
          document={document}
          title={isOwnDocument ? 'Status' : document.memberName}
          actions={
            <ButtonRow>
              {canUnassign && (
                <UnassignButton document={document} onRemoved={onRemoved} />
              )}
              <UploadButton document={document} />
            </ButtonRow>
          }
        />
        {document.currentUploadId !== null && (
          <UploadHistory documentId={documentId} canReview={canManage} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={query.data?.typeName ?? 'Document'}
      width="narrow"
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{renderDocument}</QueryView>
    </Screen>
  );
}
