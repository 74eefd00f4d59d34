import {
  bulkAssignmentSchema,
  documentEndpoints,
} from '@rotaloom/core/contract/documents';
import type { ReactNode } from 'react';
import { MultiSelectField, SelectField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import { describePeople } from '@/components/people/peopleText';
import { useApiForm, useApiMutation, useHasAccess, useToast } from '@/hooks';
import {
  useComplianceTypePicker,
  useLocationPicker,
  useMemberPicker,
} from '@/hooks/usePickers';

interface RequestDocumentSheetProps {
  /** The people who start selected. */
  memberIds?: string[];
  onClose: () => void;
}

export function RequestDocumentSheet({
  memberIds = [],
  onClose,
}: RequestDocumentSheetProps): ReactNode {
  const { showToast } = useToast();
  const typePicker = useComplianceTypePicker();
  const memberPicker = useMemberPicker(
    useHasAccess('admin') ? {} : { role: 'worker' },
  );
  const locationPicker = useLocationPicker();
  const assignDocuments = useApiMutation(documentEndpoints.assignMany);
  const form = useApiForm({
    schema: bulkAssignmentSchema,
    defaultValues: { typeId: '', memberIds, locationIds: [] },
    async onSubmit(body) {
      const { assignedCount } = await assignDocuments.mutateAsync({ body });
      showToast(
        assignedCount > 0
          ? `Asked ${describePeople(assignedCount)}`
          : 'Nobody new to ask',
      );
      onClose();
    },
  });

  return (
    <FormSheet
      title="Ask for a document"
      subtitle="On top of what their jobs already need"
      form={form}
      submitLabel="Ask"
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="typeId"
        label="Document"
        {...typePicker}
      />
      <MultiSelectField
        control={form.control}
        name="memberIds"
        label="People"
        {...memberPicker}
      />
      <MultiSelectField
        control={form.control}
        name="locationIds"
        label="Everyone at these locations"
        hint="Choose people, locations or both."
        {...locationPicker}
      />
    </FormSheet>
  );
}
