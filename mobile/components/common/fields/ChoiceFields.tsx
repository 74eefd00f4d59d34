import { WEEKDAYS } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useField, type FieldProps } from '@/hooks/useField';
import { useIsLargeText } from '@/hooks/useFontScale';
import { joinClasses } from '@/utils/classNames';
import { formatWeekday } from '@/utils/format';
import { FormError } from '../Notice';
import { Pill, type PillOption } from '../Pills';
import { Text } from '../Text';
import { Switch } from '../Toggles';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { value, onChange, error } = useField(control, name);
  return (
    <View className="gap-1.5">
      <Switch
        label={label}
        hint={hint}
        value={Boolean(value)}
        onChange={onChange}
      />
      <FormError message={error} />
    </View>
  );
}

/** One of a few options, shown as pills. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & {
  options: readonly PillOption<string | number>[];
}): ReactNode {
  const { value, onChange, error } = useField(control, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => (
          <Pill
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Holds a sorted array of weekdays, 1 (Monday) to 7. With `single` it holds one. */
export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  single,
}: FieldProps<Values, Output> & { single?: boolean }): ReactNode {
  const { value, onChange, error } = useField(control, name);
  const isLargeText = useIsLargeText();
  const selectedWeekdays: number[] = value ?? [];

  function toggleWeekday(weekday: number): void {
    onChange(
      selectedWeekdays.includes(weekday)
        ? selectedWeekdays.filter((other) => other !== weekday)
        : [...selectedWeekdays, weekday].sort(),
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        role={single ? 'radiogroup' : 'group'}
        aria-label={label}
        className="-mx-0.5 flex-row flex-wrap"
      >
        {WEEKDAYS.map((weekday) => {
          const isSelected = selectedWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role={single ? 'radio' : 'checkbox'}
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday)}
              onPress={() =>
                single ? onChange([weekday]) : toggleWeekday(weekday)
              }
              className={joinClasses(
                'rounded-lg p-0.5',
                isLargeText ? 'w-1/4' : 'flex-1',
              )}
            >
              <View
                className={joinClasses(
                  'min-h-11 items-center justify-center rounded-lg',
                  isSelected ? 'bg-primary' : 'bg-inset',
                )}
              >
                <Text
                  weight="medium"
                  color={isSelected ? 'on-primary' : 'foreground'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {formatWeekday(weekday, 'weekdayShort')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
