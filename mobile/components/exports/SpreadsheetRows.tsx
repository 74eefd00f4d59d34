import type {
  exportEndpoints,
  SpreadsheetFormat,
} from '@rotaloom/core/contract/exports';
import type { ReactNode } from 'react';
import { MenuGroup } from '@/components/common';
import type { ApiInput } from '@/services/apiClient';
import { DownloadRow } from './DownloadRow';

export type ExportEndpoint =
  (typeof exportEndpoints)[keyof typeof exportEndpoints];

export interface SpreadsheetSource<E extends ExportEndpoint> {
  endpoint: E;
  getInput: (format: SpreadsheetFormat) => ApiInput<NoInfer<E>>;
}

/** One row for each format of an export. */
export function SpreadsheetRows<E extends ExportEndpoint>({
  endpoint,
  getInput,
}: SpreadsheetSource<E>): ReactNode {
  return (
    <MenuGroup>
      <DownloadRow
        endpoint={endpoint}
        input={getInput('xlsx')}
        title="Export to Excel"
        subtitle="For reading and editing"
        icon="grid"
        tone="success"
      />
      <DownloadRow
        endpoint={endpoint}
        input={getInput('csv')}
        title="Export to CSV"
        subtitle="For other software"
        icon="file-text"
        tone="neutral"
      />
    </MenuGroup>
  );
}
