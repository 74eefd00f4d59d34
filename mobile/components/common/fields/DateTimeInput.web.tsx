import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/utils/classNames';
import type { DateTimeInputProps } from './DateTimeInput';
import { FieldFrame, getInputBoxClasses } from './FieldFrame';

// Without a maximum, browsers accept a six-digit year.
const DEFAULT_MAX_DATE = '2200-12-31';

/** The browser's own date and time inputs, which use the API's value formats. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  minDate,
  maxDate = DEFAULT_MAX_DATE,
  label,
  hint,
  error,
}: DateTimeInputProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        className={joinClasses(
          getInputBoxClasses(error),
          'web:focus-within:border-info',
        )}
      >
        <input
          type={mode}
          aria-label={label}
          aria-invalid={error !== undefined}
          value={value}
          min={minDate}
          max={mode === 'date' ? maxDate : undefined}
          onChange={(event) => onChange(event.target.value)}
          className="min-h-11 w-full min-w-0 bg-transparent px-3 text-base text-foreground"
        />
      </View>
    </FieldFrame>
  );
}
