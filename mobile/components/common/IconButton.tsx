import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/theme/tokens';
import { joinClasses } from '@/utils/classNames';
import { CountBadge } from './Badge';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconAction extends Action {
  icon: IconName;
}

interface IconButtonProps extends IconAction {
  filled?: boolean;
  color?: ColorToken;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled,
  color,
  count = 0,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={joinClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        filled && 'bg-inset',
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} color={color} />
      <View className="absolute right-0 top-0">
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

/** Pass it as a `<Screen>`'s `floating`, which keeps content clear of it. */
export function FloatingButton({
  icon,
  label,
  onPress,
}: IconAction): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="h-14 w-14 items-center justify-center rounded-full bg-primary shadow-lg"
    >
      <Icon name={icon} size={26} color="on-primary" />
    </Touchable>
  );
}
