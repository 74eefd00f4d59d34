import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useField, type FieldProps } from '@/hooks/useField';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';
import { IconButton } from '../IconButton';
import { FieldFrame, getInputBoxClasses } from './FieldFrame';

interface StepperFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  min: number;
  max: number;
  step?: number;
}

/** Holds a non-negative integer, which can also be typed. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  min,
  max,
  step = 1,
}: StepperFieldProps<Values, Output>): ReactNode {
  const { value, onChange, onBlur, ref, error } = useField(control, name, {
    isFocusable: true,
  });
  const count = Number(value ?? min);

  function stepBy(delta: number): void {
    onChange(Math.min(Math.max(count + delta, min), max));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className={getInputBoxClasses(error)}>
        <IconButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={count <= min}
          onPress={() => stepBy(-step)}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={6}
          value={String(count)}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
          onBlur={onBlur}
          className="min-h-11 min-w-0 flex-1 text-[16px] font-semibold text-foreground"
          style={{ textAlign: 'center' }}
        />
        <IconButton
          icon="plus"
          label={`Increase ${label}`}
          disabled={count >= max}
          onPress={() => stepBy(step)}
        />
      </View>
    </FieldFrame>
  );
}
