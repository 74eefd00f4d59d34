import { memberEndpoints } from '@rotaloom/core/contract/members';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, ButtonRow } from '@/components/common';
import { RequestDocumentSheet } from '@/components/compliance/RequestDocumentSheet';
import {
  ActionSheet,
  ConfirmDialog,
  FormSheet,
  type SheetAction,
} from '@/components/modals';
import {
  useApiForm,
  useApiMutation,
  useDisclosure,
  useHasAccess,
  useToast,
} from '@/hooks';
import { useIsLargeText } from '@/hooks/useFontScale';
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
  const menu = useDisclosure();
  // With large text, stacked buttons would leave room for one row of the list.
  const usesMenu = useIsLargeText();
  const disabled = memberIds.length === 0;
  const primaryAction: SheetAction = {
    title: 'Add jobs or locations',
    icon: 'briefcase',
    onPress: workSheet.open,
  };
  const secondaryActions: SheetAction[] = [
    {
      title: 'Ask for document',
      icon: 'file-text',
      onPress: documentSheet.open,
    },
  ];
  if (isAdmin)
    secondaryActions.push({
      title: 'Activate',
      icon: 'user-check',
      onPress: activateDialog.open,
    });
  return (
    <>
      <Button
        label={usesMenu ? 'Actions' : primaryAction.title}
        size="small"
        disabled={disabled}
        onPress={usesMenu ? menu.open : primaryAction.onPress}
      />
      {!usesMenu && (
        <ButtonRow>
          {secondaryActions.map(({ title, onPress }) => (
            <Button
              key={title}
              label={title}
              variant="secondary"
              size="small"
              disabled={disabled}
              onPress={onPress}
            />
          ))}
        </ButtonRow>
      )}
      {menu.isOpen && (
        <ActionSheet
          title={`${describePeople(memberIds.length)} selected`}
          actions={[primaryAction, ...secondaryActions]}
          onClose={menu.close}
        />
      )}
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
