import { exportEndpoints } from '@rotaloom/core/contract/exports';
import type { ReactNode } from 'react';
import { DownloadButton } from './DownloadButton';

export function ComplianceSheetButton({
  memberId,
}: {
  memberId: string;
}): ReactNode {
  return (
    <DownloadButton
      endpoint={exportEndpoints.complianceSheet}
      input={{ params: { id: memberId } }}
      label="Compliance sheet (PDF)"
      variant="secondary"
    />
  );
}
