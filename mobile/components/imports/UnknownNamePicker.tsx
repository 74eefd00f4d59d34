import {
  NEW_RECORD_ID,
  type UnknownName,
} from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { OptionPicker, type Option } from '@/components/modals';
import { useJobPicker, useLocationPicker } from '@/hooks/usePickers';

const OMIT_OPTION: Option = {
  value: 'omit',
  label: 'Leave it out',
  description: 'Import these people without it',
};

interface UnknownNamePickerProps {
  unknownName: UnknownName;
  canAdd: boolean;
  canOmit: boolean;
  /** Receives null to leave the name out. */
  onReplace: (id: string | null) => void;
  onClose: () => void;
}

export function UnknownNamePicker({
  unknownName: { type, name },
  canAdd,
  canOmit,
  onReplace,
  onClose,
}: UnknownNamePickerProps): ReactNode {
  const pickers = { job: useJobPicker(), location: useLocationPicker() };
  const addOption = {
    value: NEW_RECORD_ID,
    label: `Add it as a new ${type}`,
    description:
      type === 'job'
        ? 'After the import, give it a pay rate in Job structure'
        : 'After the import, give it an address in Locations',
  };
  const options: Option[] = [
    ...(canAdd ? [addOption] : []),
    ...(canOmit ? [OMIT_OPTION] : []),
    ...pickers[type].options,
  ];

  return (
    <OptionPicker
      title={`Which ${type} is “${name}”?`}
      options={options}
      optionsQuery={pickers[type].optionsQuery}
      selectedValues={[]}
      onSelect={({ value }) =>
        onReplace(value === OMIT_OPTION.value ? null : value)
      }
      onClose={onClose}
    />
  );
}
