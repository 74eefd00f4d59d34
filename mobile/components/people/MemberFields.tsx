import type { Member } from '@rotaloom/core/contract/members';
import type { Role } from '@rotaloom/core/rules/permissions';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChoiceField, MultiSelectField, TextField } from '@/components/common';
import type { Option } from '@/components/modals';
import { useHasAccess } from '@/hooks';
import {
  toNamedOption,
  useJobPicker,
  useLocationPicker,
} from '@/hooks/usePickers';
import { ROLE_OPTIONS } from './peopleText';

// The invite, edit and profile forms share these through a FormProvider.

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  worker: 'Sees and answers their own shifts, and uploads their documents.',
  manager: 'Builds rotas and approves requests at their locations.',
  admin: 'Can do everything, including pay rates, people and settings.',
};

export function ContactFields(): ReactNode {
  const { control } = useFormContext<Member>();
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label="Name"
        kind="name"
        icon="user"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone (optional)"
        kind="phone"
        icon="phone"
      />
    </>
  );
}

export function EmailField({ hint }: { hint: string }): ReactNode {
  const { control } = useFormContext<Member>();
  return (
    <TextField
      control={control}
      name="email"
      label="E-mail address"
      kind="email"
      icon="mail"
      autoComplete="off"
      hint={hint}
    />
  );
}

export function RoleField(): ReactNode {
  const { control } = useFormContext<Member>();
  const role = useWatch({ control, name: 'role' });
  return (
    <ChoiceField
      control={control}
      name="role"
      label="Role"
      options={ROLE_OPTIONS}
      hint={ROLE_DESCRIPTIONS[role]}
    />
  );
}

/** A member can have jobs or locations that the pickers omit: archived ones, or another Manager's. */
function appendUnlisted(
  options: Option[],
  records: Member['jobs'] = [],
  disabled = false,
): Option[] {
  const unlistedRecords = records.filter(
    ({ id }) => !options.some(({ value }) => value === id),
  );
  return [
    ...options,
    ...unlistedRecords.map((record) => ({
      ...toNamedOption(record),
      disabled,
    })),
  ];
}

export function WorkFields({ member }: { member?: Member }): ReactNode {
  const { control } = useFormContext<Member>();
  const role = useWatch({ control, name: 'role' });
  const isAdmin = useHasAccess('admin');
  const jobPicker = useJobPicker();
  const locationPicker = useLocationPicker();
  return (
    <>
      <MultiSelectField
        control={control}
        name="jobIds"
        label="Qualified jobs"
        hint="A job includes every job under it."
        {...jobPicker}
        options={appendUnlisted(jobPicker.options, member?.jobs)}
      />
      <MultiSelectField
        control={control}
        name="locationIds"
        label="Home locations"
        hint={
          role === 'manager'
            ? 'The locations they manage.'
            : 'Where they can be booked.'
        }
        {...locationPicker}
        options={appendUnlisted(
          locationPicker.options,
          member?.locations,
          !isAdmin,
        )}
      />
    </>
  );
}
