import type {
  RepricedAssignment,
  Repricing,
} from '@rotaloom/core/contract/repricing';
import {
  subtractMoney,
  ZERO_MONEY,
  type Money,
} from '@rotaloom/core/rules/money';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import {
  EmptyState,
  Figure,
  Grid,
  MenuGroup,
  MenuRow,
  Notice,
  Text,
} from '@/components/common';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { formatDate } from '@/utils/format';

export function RepricingPreview({
  repricing,
}: {
  repricing: Repricing;
}): ReactNode {
  const formatAmount = useFormatMoney();
  const { assignmentCount, belowMinimumWageCount, sample } = repricing;

  function formatDifference(before: Money, after: Money): string {
    const difference = subtractMoney(after, before);
    if (difference === ZERO_MONEY) return 'No change';
    return `${difference.startsWith('-') ? '' : '+'}${formatAmount(difference)}`;
  }

  function describeChange(assignment: RepricedAssignment): string {
    const changes = [
      {
        label: 'Pay',
        before: assignment.payBefore,
        after: assignment.payAfter,
      },
      {
        label: 'Charge',
        before: assignment.chargeBefore,
        after: assignment.chargeAfter,
      },
    ]
      .filter(({ before, after }) => before !== after)
      .map(
        ({ label, before, after }) =>
          `${label} ${formatAmount(before)} → ${formatAmount(after)}`,
      );
    return changes.join('\n') || 'New overtime multiplier or client';
  }

  if (assignmentCount === 0)
    return (
      <EmptyState
        icon="check-circle"
        title="Nothing to reprice"
        message="Every unpaid shift here already has today’s rates."
      />
    );

  return (
    <>
      <Grid columns={2}>
        <Figure
          label="Pay"
          value={formatDifference(repricing.payBefore, repricing.payAfter)}
        />
        <Figure
          label="Charges"
          value={formatDifference(
            repricing.chargeBefore,
            repricing.chargeAfter,
          )}
        />
      </Grid>
      {belowMinimumWageCount > 0 && (
        <Notice
          tone="warning"
          message={`${describeCount(belowMinimumWageCount, 'shift')} would pay less than your minimum wage.`}
        />
      )}
      <MenuGroup title="What changes">
        {sample.map((assignment) => (
          <MenuRow
            key={assignment.id}
            title={assignment.displayName}
            subtitle={`${formatDate(assignment.date, 'short')} · ${assignment.jobName}\n${describeChange(assignment)}`}
          />
        ))}
      </MenuGroup>
      {assignmentCount > sample.length && (
        <Text
          color="muted"
          className="text-center"
        >{`and ${describeCount(assignmentCount - sample.length, 'more shift')}`}</Text>
      )}
    </>
  );
}
