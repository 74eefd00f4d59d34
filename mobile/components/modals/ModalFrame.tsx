import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { ToastOutlet } from '@/components/common/ToastOutlet';
import { joinClasses } from '@/utils/classNames';
import { useIsPresentable } from './useIsPresentable';

interface ModalFrameProps extends PropsWithChildren {
  label: string;
  /** Called for the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Positions the content. */
  className: string;
}

/** iOS presents a second modal only from inside the first, so render it among the first's children. */
export function ModalFrame({
  label,
  onClose,
  className,
  children,
}: ModalFrameProps): ReactNode {
  // A link or the browser's Back button can change the route while a modal is open.
  const isRouteFocused = useIsFocused();
  const isPresentable = useIsPresentable();
  return (
    <Modal
      visible={isRouteFocused && isPresentable}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      {/* A responder instead of a Pressable, so that the backdrop never takes keyboard focus. */}
      <View
        aria-hidden
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className="flex-1"
      >
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className={joinClasses('flex-1', className)}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}
