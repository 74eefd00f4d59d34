import { createContext, use } from 'react';

export interface UndoableChange {
  rotaId: string;
  /** Completes "Undo …", as in "adding 3 shifts". */
  description: string;
  undo: () => Promise<unknown>;
}

type ChangeRecorder = (change: UndoableChange) => void;

/** Only the Rota tab offers Undo. Elsewhere a recorded change is dropped. */
export const RotaUndoContext = createContext<ChangeRecorder>(() => {});

export function useChangeRecorder(): ChangeRecorder {
  return use(RotaUndoContext);
}
