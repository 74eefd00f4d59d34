import { complianceTypeEndpoints } from '@rotaloom/core/contract/complianceTypes';
import { toExpiryKey, type FileLayout } from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { OptionPicker, type Option } from '@/components/modals';
import { useApiMutation } from '@/hooks';

const OMIT = 'omit';
const CREATE_TYPE = 'createType';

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
  const createType = useApiMutation(complianceTypeEndpoints.create);
  const typeName = column.header.replace(/ (expiry date|expiry|expires)$/i, '');
  const createOption = {
    value: CREATE_TYPE,
    label: 'The expiry date of a new document',
    description: `Adds the compliance type “${typeName}”`,
  };
  const options: Option[] = [
    { value: OMIT, label: 'Leave out' },
    ...(canCreateComplianceType && !column.field ? [createOption] : []),
    ...fields.map(({ key, label }) => ({ value: key, label })),
  ];

  function selectOption({ value }: Option): void {
    if (value === CREATE_TYPE) {
      createType.mutate(
        { body: { name: typeName, expiryRequired: true } },
        { onSuccess: (type) => onSelect(toExpiryKey(type)) },
      );
    } else {
      onSelect(value === OMIT ? null : value);
    }
  }

  return (
    <OptionPicker
      title={`What is in “${column.header}”?`}
      options={options}
      selectedValues={[column.field ?? OMIT]}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}
