import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal } from 'react-native';

export interface ModalWindowProps extends PropsWithChildren {
  label: string;
  visible: boolean;
  /** Called for Escape and Android's back button. */
  onClose: () => void;
}

const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(
  null,
);

/** A transparent surface over the whole window, system bars included. */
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
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // react-native-web removes a covered modal's role but leaves it in the accessibility tree.
      aria-hidden={isCovered}
      onRequestClose={() => onClose()}
    >
      <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
    </Modal>
  );
}
