import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ModalWindowProps extends PropsWithChildren {
  label: string;
  visible: boolean;
  /** Called for Escape and Android's back button. */
  onClose: () => void;
}

/** A transparent surface over the whole window, system bars included. */
export function ModalWindow({
  label,
  visible,
  onClose,
  children,
}: ModalWindowProps): ReactNode {
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
