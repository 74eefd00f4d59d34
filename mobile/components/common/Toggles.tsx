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

function ToggleRow({
  role,
  leading,
  trailing,
  label,
  hint,
  hideLabel,
  value,
  onChange,
  disabled,
}: ToggleProps & {
  role: 'switch' | 'checkbox';
  leading?: ReactNode;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={joinClasses(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-3 rounded-lg',
        // Keeps the focus ring clear of the label.
        !hideLabel && '-mx-2 -my-1 px-2 py-1',
        disabled && 'opacity-50',
      )}
    >
      {leading}
      {!hideLabel && (
        <View className="shrink grow">
          <Text variant="lead">{label}</Text>
          {hint ? <Text color="muted">{hint}</Text> : null}
        </View>
      )}
      {trailing}
    </Touchable>
  );
}

/** react-native-web's switch is a focusable input, which cannot be nested in the row's control. */
function SwitchMark({ checked }: { checked: boolean }): ReactNode {
  const { colors } = useTheme();
  return Platform.OS === 'web' ? (
    <View
      className={joinClasses(
        'w-11 rounded-full p-0.5',
        checked ? 'items-end bg-primary' : 'items-start bg-neutral',
      )}
    >
      <View className="h-[22px] w-[22px] rounded-full bg-on-primary" />
    </View>
  ) : (
    <View aria-hidden pointerEvents="none">
      <NativeSwitch
        value={checked}
        trackColor={{ true: colors.primary, false: colors.neutral }}
        thumbColor={colors['on-primary']}
      />
    </View>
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

export function RadioMark({ checked }: { checked: boolean }): ReactNode {
  return (
    <View
      className={joinClasses(
        'h-[22px] w-[22px] rounded-full',
        checked
          ? 'border-[7px] border-primary bg-on-primary'
          : 'border-2 border-neutral bg-transparent',
      )}
    />
  );
}

export function Switch(props: ToggleProps): ReactNode {
  return (
    <ToggleRow
      {...props}
      role="switch"
      trailing={<SwitchMark checked={props.value} />}
    />
  );
}

export function Checkbox(props: ToggleProps): ReactNode {
  return (
    <ToggleRow
      {...props}
      role="checkbox"
      leading={<CheckMark checked={props.value} />}
    />
  );
}
