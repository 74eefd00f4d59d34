import { groupByKey } from '@rotaloom/core/collections';
import type { TimeOffConflict } from '@rotaloom/core/contract/timeOff';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { formatInterval } from '@/utils/format';

const MAX_LISTED_COUNT = 10;

interface ConflictNoticeProps {
  /** Precedes the number of shifts, such as "Approving frees". */
  titlePrefix: string;
  conflicts: readonly TimeOffConflict[];
}

/** Renders nothing without conflicts. */
export function ConflictNotice({
  titlePrefix,
  conflicts,
}: ConflictNoticeProps): ReactNode {
  if (conflicts.length === 0) return null;
  const conflictsByLocation = groupByKey(
    conflicts.slice(0, MAX_LISTED_COUNT),
    ({ locationName }) => locationName,
  );
  const lines = [...conflictsByLocation].flatMap(([locationName, shifts]) => [
    `At ${locationName}:`,
    ...shifts.map((shift) => `• ${formatInterval(shift, shift.timeZone)}`),
  ]);
  if (conflicts.length > MAX_LISTED_COUNT)
    lines.push(`and ${conflicts.length - MAX_LISTED_COUNT} more`);
  return (
    <Notice
      tone="warning"
      title={`${titlePrefix} ${describeCount(conflicts.length, 'shift')}`}
      message={lines.join('\n')}
    />
  );
}
