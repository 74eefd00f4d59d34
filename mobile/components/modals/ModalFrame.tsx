import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from '@/components/common/ToastOutlet';
import {
  LayoutSizeProvider,
  useLayoutLock,
} from '@/contexts/LayoutSizeContext';
import { joinClasses } from '@/utils/classNames';
import { ModalWindow } from './ModalWindow';

interface ModalFrameProps extends PropsWithChildren {
  label: string;
  /** Called for the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Positions the content. */
  className: string;
}

/** Render a second modal among the first's children. On iOS a sibling waits until the first closes. */
export function ModalFrame({
  label,
  onClose,
  className,
  children,
}: ModalFrameProps): ReactNode {
  // A link or the browser's Back button can change the route while a modal is open.
  const isRouteFocused = useIsFocused();
  // Crossing a breakpoint can unmount the component that owns this modal, and its input with it.
  useLayoutLock(isRouteFocused);
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow label={label} visible={isRouteFocused} onClose={onClose}>
      {/* A responder instead of a Pressable, so that the backdrop never takes keyboard focus. */}
      <View
        aria-hidden
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        className="flex-1"
      >
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className={joinClasses('flex-1', className)}
        >
          <LayoutSizeProvider>{children}</LayoutSizeProvider>
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </ModalWindow>
  );
}
