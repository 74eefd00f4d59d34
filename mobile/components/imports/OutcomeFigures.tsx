import type { ImportResult } from '@rotaloom/core/contract/imports';
import { useState, type ReactNode } from 'react';
import { Figure, Grid } from '@/components/common';
import { getOutcomeGroup, type OutcomeStatus } from './outcomes';
import { RowListSheet } from './RowList';

const STATUSES: OutcomeStatus[] = ['created', 'updated', 'unchanged'];

export function OutcomeFigures({
  result,
}: {
  result: ImportResult;
}): ReactNode {
  const [openStatus, setOpenStatus] = useState<OutcomeStatus | null>(null);
  return (
    <>
      <Grid columns={3}>
        {STATUSES.map((status) => {
          const { title, tone, totalCount } = getOutcomeGroup(result, status);
          return (
            <Figure
              key={status}
              label={title}
              tone={tone}
              value={totalCount}
              onPress={totalCount > 0 ? () => setOpenStatus(status) : undefined}
            />
          );
        })}
      </Grid>
      {openStatus && (
        <RowListSheet
          {...getOutcomeGroup(result, openStatus)}
          onClose={() => setOpenStatus(null)}
        />
      )}
    </>
  );
}
