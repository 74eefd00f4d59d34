import type { ReactNode } from 'react';
import { IconButton } from '@/components/common';
import { Sheet } from '@/components/modals';
import { useDisclosure } from '@/hooks';
import {
  SpreadsheetRows,
  type ExportEndpoint,
  type SpreadsheetSource,
} from './SpreadsheetRows';

/** For the header of a list that can be exported but not imported. */
export function ExportButton<E extends ExportEndpoint>({
  label,
  ...source
}: SpreadsheetSource<E> & { label: string }): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="download" label={label} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <SpreadsheetRows {...source} />
        </Sheet>
      )}
    </>
  );
}
