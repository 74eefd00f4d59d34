import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMembership } from '@/contexts/MembershipContext';
import { useField, type FieldProps } from '@/hooks/useField';
import { getCurrencySymbol } from '@/utils/format';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  Omit<InputProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { value, ...field } = useField(control, name, { isFocusable: true });
  return <Input {...inputProps} {...field} value={value ?? ''} />;
}

/** Holds a decimal string in the organisation's currency. */
export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { currency } = useMembership();
  return (
    <TextField kind="decimal" prefix={getCurrencySymbol(currency)} {...props} />
  );
}

function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

/** Holds a number, or null while it is blank. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { value, onChange, ...field } = useField(control, name, {
    isFocusable: true,
  });
  // The typed text is kept so that "37." is not rewritten as "37".
  const [typedText, setTypedText] = useState('');
  return (
    <Input
      kind="decimal"
      {...inputProps}
      {...field}
      value={
        Object.is(parseNumber(typedText), value)
          ? typedText
          : String(value ?? '')
      }
      onChange={(text) => {
        setTypedText(text);
        onChange(parseNumber(text));
      }}
    />
  );
}
