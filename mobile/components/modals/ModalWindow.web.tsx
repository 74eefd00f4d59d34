import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalWindowProps } from './ModalWindow';

type SetIsCovered = (isCovered: boolean) => void;

const SetCoveredContext = createContext<SetIsCovered | null>(null);

/** Hides itself from screen readers under a nested modal. react-native-web removes only its role. */
export function ModalWindow({
  label,
  visible,
  onClose,
  children,
}: ModalWindowProps): ReactNode {
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(SetCoveredContext);

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      visible={visible}
      transparent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={() => onClose()}
    >
      <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
    </Modal>
  );
}
