import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/utils/classNames';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <View className="gap-1.5">
      <Text weight="medium">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getInputBoxClasses(
  error: string | undefined,
  isFocused = false,
): string {
  const validBorder = isFocused ? 'border-info' : 'border-border-strong';
  return joinClasses(
    'min-h-12 flex-row items-center rounded-lg border bg-card web:focus-within:ring-2 web:focus-within:ring-info-tint',
    error ? 'border-danger' : validBorder,
  );
}

interface PickerButtonProps extends FieldFrameProps {
  valueText: string;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
  disabled?: boolean;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  hint,
  error,
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  disabled,
}: PickerButtonProps): ReactNode {
  const isClearable = onClear !== undefined && valueText !== '' && !disabled;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        className={joinClasses(
          getInputBoxClasses(error),
          disabled && 'opacity-50',
        )}
      >
        <Touchable
          aria-label={`${label}: ${valueText || placeholder}`}
          onPress={() => onPress()}
          disabled={disabled}
          className="min-h-11 flex-1 flex-row items-center gap-2 self-stretch rounded-lg px-3 py-2"
        >
          {icon && <Icon name={icon} size={18} color="muted" />}
          <Text
            variant="lead"
            color={valueText ? 'foreground' : 'muted'}
            numberOfLines={2}
            className="flex-1"
          >
            {valueText || placeholder}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={18} color="muted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="x"
            label={`Clear ${label}`}
            color="muted"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}
