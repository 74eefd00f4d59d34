import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '@/services/apiErrors';
import { playHaptic } from '@/services/haptics';
import { useRequiredContext } from './useRequiredContext';

interface ToastOptions {
  tone?: 'success' | 'warning' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

interface Toast extends ToastOptions {
  message: string;
}

interface ToastActions {
  showToast: (message: string, options?: ToastOptions) => void;
  showError: (error: unknown) => void;
  dismissToast: () => void;
}

interface ToastState {
  toast: Toast | null;
  activeOutletId: string | undefined;
  registerOutlet: (outletId: string) => () => void;
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const ToastActionsContext = createContext<ToastActions | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return undefined;
    const hasShortTimeout = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      () => setToast(null),
      hasShortTimeout ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<ToastActions>(() => {
    function showToast(
      message: string,
      { tone = 'success', action }: ToastOptions = {},
    ): void {
      setToast({ message, tone, action });
      AccessibilityInfo.announceForAccessibility(message);
      playHaptic(tone === 'danger' ? 'error' : 'success');
    }
    return {
      showToast,
      showError: (error) => showToast(describeError(error), { tone: 'danger' }),
      dismissToast: () => setToast(null),
    };
  }, []);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext
        value={{ toast, activeOutletId: outletIds.at(-1), registerOutlet }}
      >
        {children}
      </ToastStateContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

/** A native modal covers the root view, so each has an outlet and only the topmost gets the toast. */
export function useOutletToast(): Toast | null {
  const { toast, activeOutletId, registerOutlet } = useRequiredContext(
    ToastStateContext,
    'ToastProvider',
  );
  const outletId = useId();
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  return outletId === activeOutletId ? toast : null;
}
