import {
  timesheetEndpoints,
  type Timesheet,
} from '@rotaloom/core/contract/timesheets';
import { canManageLocation } from '@rotaloom/core/rules/permissions';
import { getLocalClockTime } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  DetailRow,
  Divider,
  Notice,
  QueryView,
  ValueRow,
} from '@/components/common';
import { Sheet } from '@/components/modals';
import { useApiQuery, useMembership } from '@/hooks';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { formatDate, formatDuration } from '@/utils/format';
import {
  describeSource,
  formatVariance,
  formatWorkPeriod,
  getOwnBadge,
  getPayrollBadge,
  getPlannedPeriod,
  STATUS_BADGES,
} from './labels';
import { PayLines } from './PayLines';
import {
  ManagerTimesheetActions,
  OwnTimesheetActions,
} from './TimesheetActions';

function TimesCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { timeZone, source, clockedInAt, clockedOutAt } = timesheet;
  const variance = formatVariance(timesheet);
  const paidTime = formatDuration(timesheet.paidMinutes);
  const isClockOverridden = source !== 'clocked';
  return (
    <Card title="Hours">
      <ValueRow
        label="Planned"
        value={formatWorkPeriod(getPlannedPeriod(timesheet), timeZone)}
      />
      {isClockOverridden && clockedInAt && (
        <ValueRow
          label="Clocked in"
          value={getLocalClockTime(clockedInAt, timeZone)}
        />
      )}
      {isClockOverridden && clockedOutAt && (
        <ValueRow
          label="Clocked out"
          value={getLocalClockTime(clockedOutAt, timeZone)}
        />
      )}
      {source !== 'planned' && (
        <ValueRow
          label="Worked"
          value={formatWorkPeriod(timesheet, timeZone)}
        />
      )}
      <ValueRow label="Recorded as" value={describeSource(timesheet)} />
      <ValueRow
        label="Paid time"
        value={variance ? `${paidTime} (${variance})` : paidTime}
      />
    </Card>
  );
}

function PayCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const formatAmount = useFormatMoney();
  const { lines, pay, charge, margin } = timesheet;
  return (
    <Card title="Pay" badge={getPayrollBadge(timesheet)}>
      <View className="gap-2">
        <PayLines lines={lines} />
        <Divider />
        <ValueRow label="Total" value={formatAmount(pay)} strong />
        {charge && (
          <ValueRow label="Charge to client" value={formatAmount(charge)} />
        )}
        {margin && <ValueRow label="Margin" value={formatAmount(margin)} />}
        <DetailRow icon="info" text="Before any overtime and holiday pay" />
      </View>
    </Card>
  );
}

function useIsManaged({ locationId }: Timesheet): boolean {
  return canManageLocation(useMembership(), locationId);
}

export function TimesheetDetails({
  timesheet,
}: {
  timesheet: Timesheet;
}): ReactNode {
  const { status, source, clockedOutAt, queryText, managerNote } = timesheet;
  const lacksClockOut =
    source === 'clocked' && !clockedOutAt && status !== 'in_progress';
  const badge = useIsManaged(timesheet)
    ? STATUS_BADGES[status]
    : getOwnBadge(timesheet);
  return (
    <View className="gap-3">
      <Card tone={badge.tone} title={timesheet.displayName} badge={badge}>
        <DetailRow
          icon="calendar"
          text={formatDate(timesheet.date, 'heading')}
        />
        <DetailRow
          icon="map-pin"
          text={`${timesheet.locationName} · ${timesheet.jobName}`}
        />
      </Card>
      {queryText && (
        <Notice
          tone="danger"
          icon="help-circle"
          title="Query"
          message={queryText}
        />
      )}
      {managerNote && (
        <Notice
          tone="info"
          icon="message-square"
          title="Manager’s note"
          message={managerNote}
        />
      )}
      {status === 'planned' && (
        <Notice
          tone="warning"
          message="Nothing was clocked or entered, so these are the planned times."
        />
      )}
      {status === 'in_progress' && (
        <Notice
          tone="info"
          message="This shift is still on, so the hours and pay assume its planned end."
        />
      )}
      {lacksClockOut && (
        <Notice
          tone="warning"
          message="There is no clock-out, so the planned end is used."
        />
      )}
      <TimesCard timesheet={timesheet} />
      <PayCard timesheet={timesheet} />
    </View>
  );
}

interface TimesheetFooterProps {
  timesheet: Timesheet;
  /** Called after a manager approves it or marks a no-show. */
  onDone: () => void;
}

export function TimesheetFooter({
  timesheet,
  onDone,
}: TimesheetFooterProps): ReactNode {
  return useIsManaged(timesheet) ? (
    <ManagerTimesheetActions timesheet={timesheet} onDone={onDone} />
  ) : (
    <OwnTimesheetActions timesheet={timesheet} />
  );
}

export function TimesheetSheet({
  timesheetId,
  onClose,
}: {
  timesheetId: string;
  onClose: () => void;
}): ReactNode {
  const query = useApiQuery(timesheetEndpoints.get, {
    params: { id: timesheetId },
  });
  return (
    <Sheet
      title="Timesheet"
      footer={
        query.data && (
          <TimesheetFooter timesheet={query.data} onDone={onClose} />
        )
      }
      onClose={onClose}
    >
      <QueryView query={query}>
        {(timesheet) => <TimesheetDetails timesheet={timesheet} />}
      </QueryView>
    </Sheet>
  );
}
