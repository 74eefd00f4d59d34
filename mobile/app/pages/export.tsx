import {
  exportEndpoints,
  type SpreadsheetFormat,
} from '@rotaloom/core/contract/exports';
import { useState, type ReactNode } from 'react';
import {
  MenuGroup,
  MenuRow,
  PillTabs,
  Screen,
  type PillOption,
} from '@/components/common';
import { FullExportCard } from '@/components/exports/ArchiveCards';
import { DownloadRow } from '@/components/exports/DownloadRow';
import { ShiftExportSheet } from '@/components/exports/ShiftExportSheet';
import { useDisclosure, useHasAccess } from '@/hooks';

const FORMAT_OPTIONS: PillOption<SpreadsheetFormat>[] = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];

export function ExportScreen(): ReactNode {
  const isAdmin = useHasAccess('admin');
  const [format, setFormat] = useState<SpreadsheetFormat>('xlsx');
  const shiftSheet = useDisclosure();
  const input = { query: { format } };

  return (
    <Screen
      title="Export"
      width="narrow"
      toolbar={
        <PillTabs
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
      }
    >
      <MenuGroup>
        <DownloadRow
          endpoint={exportEndpoints.members}
          input={input}
          icon="users"
          title="People"
          subtitle="Details, jobs and expiry dates"
        />
        <MenuRow
          icon="calendar"
          tone="accent"
          title="Rotas"
          subtitle="Shifts between two dates"
          onPress={shiftSheet.open}
        />
        <DownloadRow
          endpoint={exportEndpoints.compliance}
          input={input}
          icon="shield"
          tone="success"
          title="Compliance"
          subtitle="Each check and its approval"
        />
        {isAdmin && (
          <DownloadRow
            endpoint={exportEndpoints.audit}
            input={input}
            icon="list"
            tone="warning"
            title="Audit trail"
            subtitle="Who did what, and when"
          />
        )}
        {isAdmin && (
          <DownloadRow
            endpoint={exportEndpoints.locations}
            input={input}
            icon="map-pin"
            title="Locations"
            subtitle="Names and addresses"
          />
        )}
        {isAdmin && (
          <DownloadRow
            endpoint={exportEndpoints.jobs}
            input={input}
            icon="briefcase"
            tone="accent"
            title="Jobs"
            subtitle="The structure and its pay rates"
          />
        )}
      </MenuGroup>
      {isAdmin && <FullExportCard />}
      {shiftSheet.isOpen && (
        <ShiftExportSheet format={format} onClose={shiftSheet.close} />
      )}
    </Screen>
  );
}
