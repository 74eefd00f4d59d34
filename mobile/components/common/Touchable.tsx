import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { joinClasses } from '@/utils/classNames';

/** A `Pressable` with the button role and the kit's pressed and hover feedback. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={joinClasses(
        'active:opacity-60',
        !props.disabled && 'web:hover:brightness-[0.97]',
        className,
      )}
      {...props}
    />
  );
}
