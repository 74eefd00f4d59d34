import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  listLoadedOptions,
  OptionPicker,
  type Option,
  type OptionSourceProps,
} from '@/components/modals/OptionPicker';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useField, type FieldProps } from '@/hooks/useField';
import type { IconName } from '../Icon';
import { PickerButton, type FieldFrameProps } from './FieldFrame';

const MAX_LISTED_LABELS = 3;

export interface SelectOptions extends OptionSourceProps {
  /** Labels for initial values that a paged source may not have loaded. */
  initialOptions?: readonly Option[];
  placeholder?: string;
  icon?: IconName;
  clearable?: boolean;
  disabled?: boolean;
  /** Shown in the picker when there is nothing to choose from. */
  emptyMessage?: string;
}

interface SelectInputProps extends FieldFrameProps, SelectOptions {
  values: readonly string[];
  onChange: (values: string[]) => void;
  multiple?: boolean;
}

function describeSelection(
  values: readonly string[],
  options: readonly Option[],
): string {
  const labels = values
    .slice(0, MAX_LISTED_LABELS)
    .flatMap(
      (value) => options.find((option) => option.value === value)?.label ?? [],
    );
  const unlistedCount = values.length - labels.length;
  if (unlistedCount === 0) return labels.join(', ');
  return labels.length === 0
    ? `${unlistedCount} chosen`
    : `${labels.join(', ')} and ${unlistedCount} more`;
}

/** A select outside a form. */
export function SelectInput({
  values,
  onChange,
  multiple,
  options,
  optionsQuery,
  initialOptions = [],
  placeholder = 'Choose',
  clearable,
  emptyMessage,
  ...buttonProps
}: SelectInputProps): ReactNode {
  const picker = useDisclosure();
  // Kept for their labels, which the next search removes from a paged source.
  const [pickedOptions, setPickedOptions] = useState<Option[]>([]);

  function selectOption(option: Option): void {
    setPickedOptions([...pickedOptions, option]);
    if (!multiple) onChange([option.value]);
    else if (values.includes(option.value))
      onChange(values.filter((value) => value !== option.value));
    else onChange([...values, option.value]);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        valueText={describeSelection(values, [
          ...listLoadedOptions(options),
          ...pickedOptions,
          ...initialOptions,
        ])}
        placeholder={placeholder}
        onPress={picker.open}
        onClear={clearable ? () => onChange([]) : undefined}
      />
      {picker.isOpen && (
        <OptionPicker
          title={buttonProps.label}
          options={options}
          optionsQuery={optionsQuery}
          selectedValues={values}
          multiple={multiple}
          emptyMessage={emptyMessage}
          onSelect={selectOption}
          onClose={picker.close}
        />
      )}
    </>
  );
}

/** Holds one option's value, or null once cleared. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & SelectOptions): ReactNode {
  const { value, onChange, error } = useField(control, name);
  return (
    <SelectInput
      {...inputProps}
      values={value ? [value] : []}
      onChange={([selectedValue]) => onChange(selectedValue ?? null)}
      error={error}
    />
  );
}

/** Holds an array of option values. */
export function MultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & SelectOptions): ReactNode {
  const { value, onChange, error } = useField(control, name);
  return (
    <SelectInput
      multiple
      {...inputProps}
      values={value ?? []}
      onChange={onChange}
      error={error}
    />
  );
}
