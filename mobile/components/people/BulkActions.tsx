import { memberEndpoints } from '@rotaloom/core/contract/members';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, ButtonRow } from '@/components/common';
import { RequestDocumentSheet } from '@/components/compliance/RequestDocumentSheet';
import { ConfirmDialog, FormSheet } from '@/components/modals';
import {
  useApiForm,
  useApiMutation,
  useDisclosure,
  useHasAccess,
  useToast,
} from '@/hooks';
import { WorkFields } from './MemberFields';
import { describePeople } from './peopleText';

const additionsSchema = memberEndpoints.addToMany.body
  .omit({ memberIds: true })
  .refine(({ jobIds, locationIds }) => jobIds.length + locationIds.length > 0, {
    path: ['jobIds'],
    error: 'Choose a job or a location to add',
  });

interface BulkModalProps {
  memberIds: string[];
  onClose: () => void;
}

function AddWorkSheet({ memberIds, onClose }: BulkModalProps): ReactNode {
  const { showToast } = useToast();
  const addToMany = useApiMutation(memberEndpoints.addToMany);
  const form = useApiForm({
    schema: additionsSchema,
    defaultValues: { jobIds: [], locationIds: [] },
    async onSubmit(additions) {
      const { updatedCount } = await addToMany.mutateAsync({
        body: { ...additions, memberIds },
      });
      showToast(
        updatedCount > 0
          ? `${describePeople(updatedCount)} updated`
          : 'They all had these already',
      );
      onClose();
    },
  });
  return (
    <FormSheet
      title="Add jobs or locations"
      subtitle="Everyone keeps what they already have."
      form={form}
      submitLabel={`Add to ${describePeople(memberIds.length)}`}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <WorkFields />
      </FormProvider>
    </FormSheet>
  );
}

function ActivateDialog({ memberIds, onClose }: BulkModalProps): ReactNode {
  const { showToast } = useToast();
  const activate = useApiMutation(memberEndpoints.activate);

  async function activateWorkers(): Promise<void> {
    const { activatedCount } = await activate.mutateAsync({
      body: { memberIds },
    });
    if (activatedCount > 0)
      showToast(`${describePeople(activatedCount)} activated`);
    else
      showToast('None of these people is an invited worker', { tone: 'info' });
  }

  return (
    <ConfirmDialog
      title="Activate the invited workers?"
      message="You can then book them before they have the app. Managers and Admins join by themselves."
      confirmLabel="Activate"
      onConfirm={activateWorkers}
      onClose={onClose}
    />
  );
}

export function BulkActions({ memberIds }: { memberIds: string[] }): ReactNode {
  const isAdmin = useHasAccess('admin');
  const workSheet = useDisclosure();
  const documentSheet = useDisclosure();
  const activateDialog = useDisclosure();
  const disabled = memberIds.length === 0;
  return (
    <>
      <Button
        label="Add jobs or locations"
        size="small"
        disabled={disabled}
        onPress={workSheet.open}
      />
      <ButtonRow>
        <Button
          label="Ask for document"
          variant="secondary"
          size="small"
          disabled={disabled}
          onPress={documentSheet.open}
        />
        {isAdmin && (
          <Button
            label="Activate"
            variant="secondary"
            size="small"
            disabled={disabled}
            onPress={activateDialog.open}
          />
        )}
      </ButtonRow>
      {workSheet.isOpen && (
        <AddWorkSheet memberIds={memberIds} onClose={workSheet.close} />
      )}
      {documentSheet.isOpen && (
        <RequestDocumentSheet
          memberIds={memberIds}
          onClose={documentSheet.close}
        />
      )}
      {activateDialog.isOpen && (
        <ActivateDialog memberIds={memberIds} onClose={activateDialog.close} />
      )}
    </>
  );
}
