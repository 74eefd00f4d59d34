import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { joinClasses } from '@/utils/classNames';

// react-native-web handles Space for buttons only, but checkboxes, switches and tabs need it too.
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  event.currentTarget.click();
}

/** A `Pressable` with the button role and the kit's pressed and hover feedback. */
export function Touchable({
  role = 'button',
  className,
  ...props
}: PressableProps): ReactNode {
  const keyboardProps =
    Platform.OS === 'web' && role !== 'button'
      ? { onKeyDown: clickOnSpace }
      : {};
  return (
    <Pressable
      role={role}
      className={joinClasses(
        'active:opacity-60',
        !props.disabled && 'web:hover:brightness-[0.97]',
        className,
      )}
      {...keyboardProps}
      {...props}
    />
  );
}
