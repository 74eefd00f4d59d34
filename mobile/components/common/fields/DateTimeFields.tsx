import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '@/hooks/useField';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';

/** Holds `YYYY-MM-DD`, or an empty string. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> &
  Pick<DateTimeInputProps, 'minDate' | 'maxDate' | 'clearable'>): ReactNode {
  const { value, onChange, error } = useField(control, name);
  return (
    <DateTimeInput
      mode="date"
      {...inputProps}
      value={value ?? ''}
      onChange={onChange}
      error={error}
    />
  );
}

/** Holds `HH:mm`, or an empty string. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> &
  Pick<DateTimeInputProps, 'clearable'>): ReactNode {
  const { value, onChange, error } = useField(control, name);
  return (
    <DateTimeInput
      mode="time"
      {...inputProps}
      value={value ?? ''}
      onChange={onChange}
      error={error}
    />
  );
}
