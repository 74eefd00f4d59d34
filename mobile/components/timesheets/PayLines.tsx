import { isHourlyLine, type PriceLine } from '@rotaloom/core/rules/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { formatDuration } from '@/utils/format';

interface PayLinesProps {
  lines: readonly (PriceLine & { adjustment?: boolean })[];
}

export function PayLines({ lines }: PayLinesProps): ReactNode {
  const formatAmount = useFormatMoney();

  function formatCalculation(line: PriceLine): string {
    const { minutes, rate, multiplier } = line;
    const duration = `${minutes < 0 ? '−' : ''}${formatDuration(Math.abs(minutes))}`;
    if (!isHourlyLine(line)) return duration;
    const factor = multiplier === '1' ? '' : ` × ${multiplier}`;
    const suffix = line.kind === 'overtime' ? ' extra' : '';
    return `${duration} at ${formatAmount(rate)}${factor}${suffix}`;
  }

  return lines.map((line, index) => (
    <View key={index} accessible className="flex-row gap-4">
      <View className="flex-1">
        <Text>
          {line.adjustment
            ? `Adjustment: ${line.description}`
            : line.description}
        </Text>
        {line.kind !== 'holiday' && (
          <Text variant="caption" color="muted">
            {formatCalculation(line)}
          </Text>
        )}
      </View>
      <Text variant="label">{formatAmount(line.amount)}</Text>
    </View>
  ));
}
