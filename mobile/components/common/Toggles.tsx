import type { ReactNode } from 'react';
import { Switch as NativeSwitch, Platform, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { joinClasses } from '@/utils/classNames';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function ToggleLabel({
  label,
  hint,
}: Pick<ToggleProps, 'label' | 'hint'>): ReactNode {
  return (
    <View className="shrink grow">
      <Text variant="lead">{label}</Text>
      {hint ? <Text color="muted">{hint}</Text> : null}
    </View>
  );
}

export function Switch({
  label,
  hint,
  hideLabel,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={joinClasses(
        'min-h-11 flex-row items-center gap-3',
        disabled && 'opacity-50',
      )}
    >
      {!hideLabel && <ToggleLabel label={label} hint={hint} />}
      {Platform.OS === 'web' ? (
        <View
          className={joinClasses(
            'w-11 rounded-full p-0.5',
            value ? 'items-end bg-primary' : 'items-start bg-neutral',
          )}
        >
          <View className="h-[22px] w-[22px] rounded-full bg-on-primary" />
        </View>
      ) : (
        <View aria-hidden pointerEvents="none">
          <NativeSwitch
            value={value}
            trackColor={{ true: colors.primary, false: colors.neutral }}
            thumbColor={colors['on-primary']}
          />
        </View>
      )}
    </Touchable>
  );
}

export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  return (
    <View
      className={joinClasses(
        'h-[22px] w-[22px] items-center justify-center rounded-md border-2',
        checked ? 'border-primary bg-primary' : 'border-neutral bg-transparent',
      )}
    >
      {checked && <Icon name="check" size={16} color="on-primary" />}
    </View>
  );
}

export function Checkbox({
  label,
  hint,
  hideLabel,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={joinClasses(
        'min-h-11 min-w-11 flex-row items-center gap-3',
        hideLabel && 'justify-center',
        disabled && 'opacity-50',
      )}
    >
      <CheckMark checked={value} />
      {!hideLabel && <ToggleLabel label={label} hint={hint} />}
    </Touchable>
  );
}
