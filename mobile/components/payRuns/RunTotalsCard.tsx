import type { RunTotals } from '@rotaloom/core/contract/payRuns';
import {
  compareMoney,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from '@rotaloom/core/rules/money';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider, Text, ValueRow } from '@/components/common';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { formatHours } from '@/utils/format';
import { RUN_TEXT } from './runText';

interface RunTotalsCardProps {
  kind: RunKind;
  totals: RunTotals;
  actions?: ReactNode;
}

export function RunTotalsCard({
  kind,
  totals,
  actions,
}: RunTotalsCardProps): ReactNode {
  const formatAmount = useFormatMoney();
  const extras = [
    { label: 'Overtime', amount: totals.overtime },
    { label: 'Adjustments to earlier runs', amount: totals.adjustments },
    { label: 'Holiday pay', amount: totals.holidayPay },
  ].filter(({ amount }) => compareMoney(amount, ZERO_MONEY) !== 0);
  const baseAmount = subtractMoney(
    totals.total,
    sumMoney(extras.map(({ amount }) => amount)),
  );

  return (
    <Card tone="success" actions={actions}>
      <View accessible>
        <Text variant="display">{formatAmount(totals.total)}</Text>
        <Text color="muted">
          {`${describeCount(totals.accountCount, RUN_TEXT[kind].accountName)} · ${formatHours(totals.paidMinutes / 60)}`}
        </Text>
      </View>
      {extras.length > 0 && (
        <View className="gap-2 pt-1">
          <Divider />
          <ValueRow label="Hours worked" value={formatAmount(baseAmount)} />
          {extras.map(({ label, amount }) => (
            <ValueRow key={label} label={label} value={formatAmount(amount)} />
          ))}
        </View>
      )}
    </Card>
  );
}
