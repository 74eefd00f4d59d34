import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import type { DockedPanelProps } from './DockedPanel';

/** Takes the focus on opening, closes on Escape, and returns the focus to its trigger. */
export function DockedPanel({
  label,
  onClose,
  children,
}: DockedPanelProps): ReactNode {
  const panelRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const trigger = document.activeElement;
    panelRef.current?.focus();
    return () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && trigger instanceof HTMLElement) trigger.focus();
    };
  }, []);

  function closeOnEscape({ key, currentTarget }: KeyboardEvent): void {
    // React also delivers the events of a nested modal, whose portal is outside the panel.
    if (key === 'Escape' && currentTarget.contains(document.activeElement))
      onClose();
  }

  return (
    <div
      ref={panelRef}
      role="dialog"
      aria-label={label}
      tabIndex={-1}
      // Captured, because react-native-web's TextInput stops key events from bubbling.
      onKeyDownCapture={closeOnEscape}
      className="flex flex-col"
    >
      {children}
    </div>
  );
}
