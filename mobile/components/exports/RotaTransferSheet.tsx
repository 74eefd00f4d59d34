import { exportEndpoints } from '@rotaloom/core/contract/exports';
import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { MenuGroup } from '@/components/common';
import { Sheet } from '@/components/modals';
import { formatWeek } from '@/utils/format';
import { DownloadRow } from './DownloadRow';
import { ImportRow } from './ImportRow';
import { SpreadsheetRows } from './SpreadsheetRows';

interface RotaTransferSheetProps {
  /** Undefined while the week has no rota. */
  rotaId: string | undefined;
  locationId: string;
  weekStart: PlainDate;
  onClose: () => void;
}

export function RotaTransferSheet({
  rotaId,
  locationId,
  weekStart,
  onClose,
}: RotaTransferSheetProps): ReactNode {
  return (
    <Sheet
      title="Print or export"
      subtitle={formatWeek(weekStart)}
      onClose={onClose}
    >
      {rotaId !== undefined && (
        <MenuGroup>
          <DownloadRow
            endpoint={exportEndpoints.rotaPdf}
            input={{ params: { id: rotaId } }}
            title="PDF for the wall"
            subtitle="Names and times, with no pay"
            icon="printer"
            tone="accent"
          />
        </MenuGroup>
      )}
      <SpreadsheetRows
        endpoint={exportEndpoints.shifts}
        getInput={(format) => ({
          query: {
            format,
            locationId,
            from: weekStart,
            to: addDays(weekStart, 6),
          },
        })}
      />
      <ImportRow kind="shifts" onClose={onClose} />
    </Sheet>
  );
}
