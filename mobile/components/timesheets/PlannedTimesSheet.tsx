import {
  timesheetEndpoints,
  type BulkApproval,
  type WeekScope,
} from '@rotaloom/core/contract/timesheets';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Checkbox,
  Notice,
  PagedList,
  TrailingRow,
} from '@/components/common';
import { Sheet } from '@/components/modals';
import { useApiMutation, usePagedQuery } from '@/hooks';
import { formatDate, formatTimeRange } from '@/utils/format';
import { NoShowButton } from './TimesheetActions';

interface PlannedTimesSheetProps {
  scope: WeekScope;
  onApproved: (result: BulkApproval) => void;
  onClose: () => void;
}

/** Approves only the rows that have been loaded, so nothing is paid that was never listed. */
export function PlannedTimesSheet({
  scope,
  onApproved,
  onClose,
}: PlannedTimesSheetProps): ReactNode {
  const timesheets = usePagedQuery(timesheetEndpoints.list, {
    query: { ...scope, status: 'planned' },
  });
  const approvePlanned = useApiMutation(timesheetEndpoints.approvePlanned);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const hasRows = timesheets.items.length > 0;
  const timesheetIds = timesheets.items
    .map(({ id }) => id)
    .filter((id) => !excludedIds.includes(id));

  function setIncluded(id: string, isIncluded: boolean): void {
    setExcludedIds(
      isIncluded
        ? excludedIds.filter((other) => other !== id)
        : [...excludedIds, id],
    );
  }

  return (
    <Sheet
      title="Approve planned times"
      scroll={false}
      onClose={onClose}
      footer={
        hasRows && (
          <Button
            label={`Approve ${describeCount(timesheetIds.length, 'timesheet')}`}
            disabled={timesheetIds.length === 0}
            loading={approvePlanned.isPending}
            onPress={() =>
              approvePlanned.mutate(
                { body: { timesheetIds } },
                { onSuccess: onApproved },
              )
            }
          />
        )
      }
    >
      <PagedList
        query={timesheets}
        dense
        header={
          hasRows && (
            <Notice
              tone="warning"
              message="Nothing was clocked or entered for these shifts. Untick anyone you are not sure turned up."
            />
          )
        }
        getKey={({ id }) => id}
        getSectionTitle={({ date }) => formatDate(date, 'heading')}
        renderItem={(timesheet) => (
          <TrailingRow
            className="py-1.5"
            trailing={<NoShowButton timesheet={timesheet} compact />}
          >
            <Checkbox
              label={timesheet.displayName}
              hint={`${formatTimeRange(timesheet, timesheet.timeZone)} · ${timesheet.locationName}`}
              value={!excludedIds.includes(timesheet.id)}
              onChange={(isIncluded) => setIncluded(timesheet.id, isIncluded)}
            />
          </TrailingRow>
        )}
        empty={{
          icon: 'check-circle',
          title: 'None left',
          message: 'Every shift here has recorded or approved times.',
        }}
      />
    </Sheet>
  );
}
