import type { UnknownName } from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { OptionPicker, type Option } from '@/components/modals';
import { useJobPicker, useLocationPicker } from '@/hooks/usePickers';

const CREATE = 'create';
const OMIT = 'omit';

interface UnknownNamePickerProps {
  unknownName: UnknownName;
  /** A person can do without a job or location, but a shift cannot. */
  canOmit: boolean;
  onCreate: () => void;
  /** Receives null to leave the name out. */
  onReplace: (id: string | null) => void;
  onClose: () => void;
}

export function UnknownNamePicker({
  unknownName: { type, name },
  canOmit,
  onCreate,
  onReplace,
  onClose,
}: UnknownNamePickerProps): ReactNode {
  const pickers = { job: useJobPicker(), location: useLocationPicker() };
  const options: Option[] = [
    {
      value: CREATE,
      label: `Add it as a new ${type}`,
      description:
        type === 'job'
          ? 'Give it a pay rate in Job structure'
          : 'Give it an address in Locations',
    },
    ...(canOmit
      ? [
          {
            value: OMIT,
            label: 'Leave it out',
            description: 'Import these people without it',
          },
        ]
      : []),
    ...pickers[type].options,
  ];

  function selectOption({ value }: Option): void {
    if (value === CREATE) onCreate();
    else onReplace(value === OMIT ? null : value);
  }

  return (
    <OptionPicker
      title={`Which ${type} is “${name}”?`}
      options={options}
      selectedValues={[]}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}
