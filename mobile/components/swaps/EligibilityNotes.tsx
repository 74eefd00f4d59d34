import type { ReactNode } from 'react';
import { DetailRow } from '@/components/common';

/** What a manager should know about a person before giving them a shift. */
export function EligibilityNotes({
  reasons,
  warnings,
}: {
  reasons: string[];
  warnings: string[];
}): ReactNode {
  return (
    <>
      {reasons.map((text) => (
        <DetailRow key={text} icon="x-circle" tone="danger" text={text} />
      ))}
      {warnings.map((text) => (
        <DetailRow
          key={text}
          icon="alert-triangle"
          tone="warning"
          text={text}
        />
      ))}
    </>
  );
}
