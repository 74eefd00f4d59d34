import {
  RUN_ENDPOINTS_BY_KIND,
  type RunAccount,
  type RunLine,
} from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList, ValueRow } from '@/components/common';
import { Sheet } from '@/components/modals';
import { PayLines } from '@/components/timesheets/PayLines';
import { usePagedQuery } from '@/hooks';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { formatDate } from '@/utils/format';

interface AccountLinesSheetProps {
  kind: RunKind;
  runId: string;
  account: RunAccount;
  onClose: () => void;
}

function describeShift(
  kind: RunKind,
  { date, locationName, memberName }: RunLine,
): string {
  if (!date) return 'Whole run';
  const shiftText = `${formatDate(date, 'short')} · ${locationName}`;
  return kind === 'charge' ? `${memberName} · ${shiftText}` : shiftText;
}

export function AccountLinesSheet({
  kind,
  runId,
  account,
  onClose,
}: AccountLinesSheetProps): ReactNode {
  const formatAmount = useFormatMoney();
  const lines = usePagedQuery(RUN_ENDPOINTS_BY_KIND[kind].listLines, {
    params: { id: runId },
    query: kind === 'pay' ? { memberId: account.id } : { clientId: account.id },
  });
  return (
    <Sheet
      title={account.name}
      scroll={false}
      footer={
        <ValueRow label="Total" value={formatAmount(account.total)} strong />
      }
      onClose={onClose}
    >
      <PagedList
        query={lines}
        dense
        focusable
        getKey={({ sequence }) => String(sequence)}
        getSectionTitle={(line) => describeShift(kind, line)}
        renderItem={(line) => (
          <View className="py-1">
            <PayLines lines={[line]} />
          </View>
        )}
        empty={{
          icon: 'list',
          title: 'No lines',
          message: 'This run holds nothing for them.',
        }}
      />
    </Sheet>
  );
}
