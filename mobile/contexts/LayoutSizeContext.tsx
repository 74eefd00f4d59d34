import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useWindowDimensions, type ScaledSize } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

/** Returns the function that releases the lock. */
type AcquireLock = () => () => void;

const LayoutSizeContext = createContext<ScaledSize | null>(null);
const LayoutLockContext = createContext<AcquireLock | null>(null);

/** Provides the size that breakpoints use: the window's, or its last one while locked. */
export function LayoutSizeProvider({ children }: PropsWithChildren): ReactNode {
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState(windowSize);
  const [lockCount, setLockCount] = useState(0);
  if (lockCount === 0 && layoutSize !== windowSize) setLayoutSize(windowSize);

  const acquireLock = useCallback<AcquireLock>(() => {
    setLockCount((count) => count + 1);
    return () => setLockCount((count) => count - 1);
  }, []);

  return (
    <LayoutLockContext value={acquireLock}>
      <LayoutSizeContext value={layoutSize}>{children}</LayoutSizeContext>
    </LayoutLockContext>
  );
}

export function useLayoutSize(): ScaledSize {
  return useRequiredContext(LayoutSizeContext, 'LayoutSizeProvider');
}

/** Keeps the enclosing provider's size unchanged while `isLocked`. */
export function useLayoutLock(isLocked: boolean): void {
  const acquireLock = useRequiredContext(
    LayoutLockContext,
    'LayoutSizeProvider',
  );
  useEffect(() => {
    if (isLocked) return acquireLock();
  }, [isLocked, acquireLock]);
}
