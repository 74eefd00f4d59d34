import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_DURATION_MS = 100;

let hasModalJustUnmounted = false;

function recordUnmount(): void {
  hasModalJustUnmounted = true;
  // React runs one commit's cleanups and effects synchronously, so the flag lasts for that commit.
  void Promise.resolve().then(() => {
    hasModalJustUnmounted = false;
  });
}

function runAfterDismissal(
  callback: () => void,
): ReturnType<typeof setTimeout> | undefined {
  if (hasModalJustUnmounted) return setTimeout(callback, DISMISSAL_DURATION_MS);
  callback();
  return undefined;
}

/** iOS ignores a modal that is presented while another is being dismissed, as when one sheet replaces another. */
export function useIsPresentable(): boolean {
  const [isPresentable, setIsPresentable] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const timer = runAfterDismissal(() => setIsPresentable(true));
    return () => {
      clearTimeout(timer);
      recordUnmount();
    };
  }, []);

  return isPresentable;
}
