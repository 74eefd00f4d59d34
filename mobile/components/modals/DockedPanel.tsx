import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

export interface DockedPanelProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** A dialog that leaves the screen beside it usable. */
export function DockedPanel({
  label,
  onClose,
  children,
}: DockedPanelProps): ReactNode {
  return (
    <View role="dialog" aria-label={label} onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
}
