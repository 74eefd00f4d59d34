import { exportEndpoints } from '@rotaloom/core/contract/exports';
import type { ImportKind } from '@rotaloom/core/contract/imports';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/common';
import { Sheet } from '@/components/modals';
import { useDisclosure, useHasAccess } from '@/hooks';
import { ImportRow } from './ImportRow';
import { SpreadsheetRows } from './SpreadsheetRows';

/** For the header of a list that can be imported and exported. */
export function TransferButton({
  kind,
}: {
  kind: Exclude<ImportKind, 'shifts'>;
}): ReactNode {
  const sheet = useDisclosure();
  const label = useHasAccess('admin') ? 'Import or export' : 'Export';
  return (
    <>
      <IconButton icon="download" label={label} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <ImportRow kind={kind} onClose={sheet.close} />
          <SpreadsheetRows
            endpoint={exportEndpoints[kind]}
            getInput={(format) => ({ query: { format } })}
          />
        </Sheet>
      )}
    </>
  );
}
