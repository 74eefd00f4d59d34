import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useRequiredContext } from './useRequiredContext';

/** An unmounted `Modal` gets no `onDismiss`. Without animation, dismissal takes a few frames. */
const DISMISSAL_DURATION_MS = 100;

/** Calls `present` once every earlier modal is dismissed. Call the result when the modal closes. */
type EnqueueModal = (present: () => void) => () => void;

const ModalQueueContext = createContext<EnqueueModal | null>(null);

function createModalQueue(): EnqueueModal {
  let queue: (() => void)[] = [];
  return (present) => {
    queue.push(present);
    if (queue.length === 1) present();
    return () => {
      setTimeout(() => {
        queue = queue.filter((other) => other !== present);
        queue[0]?.();
      }, DISMISSAL_DURATION_MS);
    };
  };
}

/** iOS ignores a modal that is presented while another is open or being dismissed. */
export function ModalQueueProvider({ children }: PropsWithChildren): ReactNode {
  const [enqueueModal] = useState(createModalQueue);
  return <ModalQueueContext value={enqueueModal}>{children}</ModalQueueContext>;
}

export function useModalQueue(): EnqueueModal {
  return useRequiredContext(ModalQueueContext, 'ModalQueueProvider');
}
