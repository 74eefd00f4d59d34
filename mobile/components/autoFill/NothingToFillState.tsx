import type { ReactNode } from 'react';
import { EmptyState } from '@/components/common';

export function NothingToFillState(): ReactNode {
  return (
    <EmptyState
      icon="check-circle"
      title="Nothing to fill"
      message="Every shift that has not started yet is full."
    />
  );
}
