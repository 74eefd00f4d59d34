import {
  timesheetEndpoints,
  type BulkApproval,
  type TimesheetTotals,
  type WeekScope,
} from '@rotaloom/core/contract/timesheets';
import { MATCH_TOLERANCE_MINUTES } from '@rotaloom/core/rules/timesheets';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Figure, Grid, Notice } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { useApiMutation, useDisclosure, useIsWide, useToast } from '@/hooks';
import { formatDate, formatHours, formatNumber } from '@/utils/format';
import { countPendingTimesheets, countTimesheets } from './counts';
import { PlannedTimesSheet } from './PlannedTimesSheet';

const MAX_LISTED_SKIPS = 5;

function SkippedNotice({ skipped }: Pick<BulkApproval, 'skipped'>): ReactNode {
  const lines = skipped
    .slice(0, MAX_LISTED_SKIPS)
    .map(
      ({ displayName, date, detail }) =>
        `• ${displayName}, ${formatDate(date, 'short')}: ${detail}`,
    );
  const unlistedCount = skipped.length - lines.length;
  if (unlistedCount > 0) lines.push(`and ${formatNumber(unlistedCount)} more`);
  return (
    <Notice
      tone="warning"
      title={`${describeCount(skipped.length, 'timesheet')} left out`}
      message={lines.join('\n')}
    />
  );
}

interface WeekApprovalProps {
  scope: WeekScope;
  totals: TimesheetTotals;
}

/** A week's totals and its two bulk approvals. */
export function WeekApproval({ scope, totals }: WeekApprovalProps): ReactNode {
  const matchingDialog = useDisclosure();
  const plannedSheet = useDisclosure();
  const approveMatching = useApiMutation(timesheetEndpoints.approveMatching);
  const [skipped, setSkipped] = useState<BulkApproval['skipped']>([]);
  const { showToast } = useToast();
  const isCompact = !useIsWide();
  const matchingCount = countTimesheets(totals, 'matching');
  const plannedCount = countTimesheets(totals, 'planned');
  const pendingCount = countPendingTimesheets(totals);

  function showResult(result: BulkApproval): void {
    plannedSheet.close();
    setSkipped(result.skipped);
    if (result.approvedCount > 0)
      showToast(`${describeCount(result.approvedCount, 'timesheet')} approved`);
  }

  return (
    <>
      <Grid columns={3}>
        <Figure
          compact={isCompact}
          label="Planned"
          value={formatHours(totals.plannedMinutes / 60)}
        />
        <Figure
          compact={isCompact}
          label="Worked"
          value={formatHours(totals.paidMinutes / 60)}
        />
        <Figure
          compact={isCompact}
          label="To approve"
          value={pendingCount}
          tone="warning"
        />
      </Grid>
      {matchingCount + plannedCount > 0 && (
        <View className="flex-row flex-wrap gap-2 wide:self-end">
          {plannedCount > 0 && (
            <Button
              label={`Review ${plannedCount} unclocked`}
              size="small"
              variant="tinted"
              className="grow"
              onPress={plannedSheet.open}
            />
          )}
          {matchingCount > 0 && (
            <Button
              label={`Approve ${matchingCount} matching`}
              size="small"
              className="grow"
              onPress={matchingDialog.open}
            />
          )}
        </View>
      )}
      {skipped.length > 0 && <SkippedNotice skipped={skipped} />}
      {matchingDialog.isOpen && (
        <ConfirmDialog
          title={`Approve ${describeCount(matchingCount, 'timesheet')}?`}
          message={`Their clocked or entered times are within ${MATCH_TOLERANCE_MINUTES} minutes of the plan. Pay follows the recorded times.`}
          confirmLabel="Approve"
          onConfirm={() =>
            approveMatching.mutateAsync({ body: scope }).then(showResult)
          }
          onClose={matchingDialog.close}
        />
      )}
      {plannedSheet.isOpen && (
        <PlannedTimesSheet
          scope={scope}
          onApproved={showResult}
          onClose={plannedSheet.close}
        />
      )}
    </>
  );
}
