import {
  documentEndpoints,
  type DocumentAssignment,
} from '@rotaloom/core/contract/documents';
import type { ReactNode } from 'react';
import {
  Badge,
  MenuGroup,
  MenuRow,
  QueryView,
  Section,
  Text,
} from '@/components/common';
import { ComplianceSheetButton } from '@/components/exports/ComplianceSheetButton';
import { OptionPicker } from '@/components/modals';
import {
  useAllPages,
  useApiMutation,
  useAppNavigation,
  useDisclosure,
  useMembership,
} from '@/hooks';
import { useComplianceTypePicker } from '@/hooks/usePickers';
import { describeCoverage, getDocumentBadge } from './documentText';
import { sortByUrgency } from './sortDocuments';

/** The Documents section of a person's detail, for their managers. */
export function MemberDocuments({
  memberId,
  canRequest,
}: {
  memberId: string;
  canRequest: boolean;
}): ReactNode {
  const { timeZone } = useMembership();
  const { navigate } = useAppNavigation();
  const documents = useAllPages(documentEndpoints.list, {
    query: { memberId },
  });
  const assignDocument = useApiMutation(documentEndpoints.assign, {
    successMessage: 'Document requested',
  });
  const pickerSheet = useDisclosure();
  const typePicker = useComplianceTypePicker();
  const unassignedTypes = typePicker.options.filter(
    (option) =>
      !documents.data?.some(
        (document) => document.required && document.typeId === option.value,
      ),
  );

  function renderDocument(document: DocumentAssignment): ReactNode {
    const fileNote =
      document.currentUpload?.fileId === null ? 'No file held' : null;
    return (
      <MenuRow
        key={document.id}
        title={document.typeName}
        subtitle={[describeCoverage(document, timeZone), fileNote]
          .filter(Boolean)
          .join(' · ')}
        value={<Badge {...getDocumentBadge(document, timeZone)} />}
        onPress={() => navigate('DocumentDetail', { documentId: document.id })}
      />
    );
  }

  return (
    <Section
      title="Documents"
      action={
        canRequest && documents.data
          ? { label: 'Ask for one', onPress: pickerSheet.open }
          : undefined
      }
    >
      <QueryView query={documents}>
        {(items) =>
          items.length > 0 ? (
            <>
              <MenuGroup>{sortByUrgency(items).map(renderDocument)}</MenuGroup>
              <ComplianceSheetButton memberId={memberId} />
            </>
          ) : (
            <Text color="muted">
              Their jobs and locations need no documents.
            </Text>
          )
        }
      </QueryView>
      {pickerSheet.isOpen && (
        <OptionPicker
          title="Ask for a document"
          options={unassignedTypes}
          optionsQuery={typePicker.optionsQuery}
          selectedValues={[]}
          emptyMessage="There is nothing more to ask for. An Admin can add a type under Compliance types."
          onSelect={({ value }) =>
            assignDocument.mutate({ body: { memberId, typeId: value } })
          }
          onClose={pickerSheet.close}
        />
      )}
    </Section>
  );
}
