import type { ImportResult, RowOutcome } from '@rotaloom/core/contract/imports';
import type { Tone } from '@/components/common';
import type { RowEntry } from './RowList';

export type OutcomeStatus = RowOutcome['status'];

interface OutcomeGroup {
  title: string;
  tone: Tone;
  entries: RowEntry[];
  totalCount: number;
}

const OUTCOME_STYLES: Record<
  OutcomeStatus,
  Pick<OutcomeGroup, 'title' | 'tone'>
> = {
  created: { title: 'New', tone: 'success' },
  updated: { title: 'Changed', tone: 'info' },
  unchanged: { title: 'Unchanged', tone: 'neutral' },
};

export function getOutcomeGroup(
  result: ImportResult,
  status: OutcomeStatus,
): OutcomeGroup {
  return {
    ...OUTCOME_STYLES[status],
    totalCount: result[status],
    entries: result.outcomes
      .filter((outcome) => outcome.status === status)
      .map(({ row, title, details }) => ({
        row,
        title,
        message: details.join('\n'),
      })),
  };
}
