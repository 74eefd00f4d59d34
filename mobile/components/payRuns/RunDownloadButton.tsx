import {
  chargeRunEndpoints,
  payRunEndpoints,
  type RunAccount,
} from '@rotaloom/core/contract/payRuns';
import type { SpreadsheetFormat } from '@rotaloom/core/contract/exports';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/common';
import { ActionSheet, type SheetAction } from '@/components/modals';
import { useDisclosure, useDownload } from '@/hooks';

interface RunDownloadButtonProps {
  kind: RunKind;
  runId: string;
  /** Limits a charge run's file to this client. */
  client?: RunAccount;
}

export function RunDownloadButton({
  kind,
  runId,
  client,
}: RunDownloadButtonProps): ReactNode {
  const menu = useDisclosure();
  const payrollFile = useDownload(payRunEndpoints.export);
  const chargeFile = useDownload(chargeRunEndpoints.export);
  const isPending = payrollFile.isPending || chargeFile.isPending;
  const params = { id: runId };
  const label =
    kind === 'pay'
      ? 'Download for payroll'
      : `Download for ${client?.name ?? 'accounts'}`;

  function downloadDetails(format: SpreadsheetFormat): void {
    if (kind === 'pay') payrollFile.download({ params, query: { format } });
    else
      chargeFile.download({ params, query: { format, clientId: client?.id } });
  }

  const actions: SheetAction[] = [
    {
      title: 'Excel',
      subtitle: 'Every line, as a workbook',
      icon: 'grid',
      tone: 'success',
      actionIcon: 'download',
      onPress: () => downloadDetails('xlsx'),
    },
    {
      title: 'CSV',
      subtitle: 'Every line, for any package',
      icon: 'file-text',
      actionIcon: 'download',
      onPress: () => downloadDetails('csv'),
    },
  ];
  const sageAction: SheetAction = {
    title: 'Sage',
    subtitle: 'Employee, payment, hours and rate',
    icon: 'credit-card',
    tone: 'accent',
    actionIcon: 'download',
    onPress: () => payrollFile.download({ params, query: { format: 'sage' } }),
  };

  return (
    <>
      {client ? (
        <IconButton
          icon="download"
          label={label}
          filled
          disabled={isPending}
          onPress={menu.open}
        />
      ) : (
        <Button
          icon="download"
          label={label}
          loading={isPending}
          onPress={menu.open}
        />
      )}
      {menu.isOpen && (
        <ActionSheet
          title={label}
          subtitle={
            kind === 'charge' && !client
              ? 'This file holds every client’s charges.'
              : undefined
          }
          actions={kind === 'pay' ? [...actions, sageAction] : actions}
          onClose={menu.close}
        />
      )}
    </>
  );
}
