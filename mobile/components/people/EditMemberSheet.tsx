import type { Member } from '@rotaloom/core/contract/members';
import type { MemberField } from '@rotaloom/core/rules/permissions';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { NumberField, SwitchField, TextField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import {
  ContactFields,
  EmailField,
  RoleField,
  WorkFields,
} from './MemberFields';
import { useMemberForm } from './useMemberForm';

interface EditMemberSheetProps {
  member: Member;
  editableFields: readonly MemberField[];
  onClose: () => void;
}

export function EditMemberSheet({
  member,
  editableFields,
  onClose,
}: EditMemberSheetProps): ReactNode {
  const form = useMemberForm(member, onClose);
  const { control } = form;
  return (
    <FormSheet
      title="Edit person"
      subtitle={member.displayName}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ContactFields />
        {editableFields.includes('email') && (
          <EmailField hint="If you change it, the old address loses access and is told." />
        )}
        {editableFields.includes('role') && <RoleField />}
        {editableFields.includes('jobIds') && (
          <>
            <WorkFields member={member} />
            <TextField
              control={control}
              name="payrollId"
              label="Payroll ID (optional)"
              icon="hash"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <NumberField
              control={control}
              name="maxWeeklyHours"
              label="Maximum hours per week (optional)"
              suffix="hours"
              hint="A hard limit across all locations, as for a student visa."
            />
            <SwitchField
              control={control}
              name="optedOut"
              label="Opted out of the 48-hour week"
              hint="Turns off the warning about their average hours."
            />
          </>
        )}
      </FormProvider>
    </FormSheet>
  );
}
