import {
  NEW_EXPIRY_KEY_PREFIX,
  type FileLayout,
} from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { OptionPicker, type Option } from '@/components/modals';

const OMIT = 'omit';

interface FieldPickerProps {
  column: FileLayout['columns'][number];
  fields: FileLayout['fields'];
  canCreateComplianceType: boolean;
  /** Receives null to leave the column out. */
  onSelect: (key: string | null) => void;
  onClose: () => void;
}

export function FieldPicker({
  column,
  fields,
  canCreateComplianceType,
  onSelect,
  onClose,
}: FieldPickerProps): ReactNode {
  const typeName = column.header.replace(/ (expiry date|expiry|expires)$/i, '');
  const createOption = {
    value: NEW_EXPIRY_KEY_PREFIX + typeName,
    label: 'The expiry date of a new document',
    description: `The import adds the compliance type “${typeName}”`,
  };
  const canCreate =
    canCreateComplianceType &&
    !column.field &&
    !fields.some(({ key }) => key === createOption.value);
  const options: Option[] = [
    { value: OMIT, label: 'Leave out' },
    ...(canCreate ? [createOption] : []),
    ...fields.map(({ key, label }) => ({ value: key, label })),
  ];

  return (
    <OptionPicker
      title={`What is in “${column.header}”?`}
      options={options}
      selectedValues={[column.field ?? OMIT]}
      onSelect={({ value }) => onSelect(value === OMIT ? null : value)}
      onClose={onClose}
    />
  );
}
