import { isHourlyLine, type PriceLine } from '@rotaloom/core/rules/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, TrailingRow } from '@/components/common';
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
    <View key={index} accessible>
      <TrailingRow
        alignTop
        trailing={<Text variant="label">{formatAmount(line.amount)}</Text>}
      >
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
      </TrailingRow>
    </View>
  ));
}
