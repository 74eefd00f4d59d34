import type { Timesheet } from '@rotaloom/core/contract/timesheets';
import { getLocalClockTime } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Card,
  DetailRow,
  Grid,
  Text,
  TONE_CLASSES,
  Touchable,
} from '@/components/common';
import { useIsExtraWide } from '@/hooks';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { joinClasses } from '@/utils/classNames';
import { formatDuration, formatTimeRange } from '@/utils/format';
import {
  describeSource,
  formatVariance,
  getPlannedPeriod,
  STATUS_BADGES,
} from './labels';
import { ApproveButton, isAwaitingApproval } from './TimesheetActions';

interface TimesheetListItemProps {
  timesheet: Timesheet;
  onPress: () => void;
}

interface CellProps {
  caption: string;
  value: string;
  isHighlighted?: boolean;
}

function Cell({ caption, value, isHighlighted }: CellProps): ReactNode {
  return (
    <View>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      <Text variant="label" color={isHighlighted ? 'warning' : 'foreground'}>
        {value}
      </Text>
    </View>
  );
}

function PlannedCell({ timesheet }: { timesheet: Timesheet }): ReactNode {
  return (
    <Cell
      caption="Planned"
      value={formatTimeRange(getPlannedPeriod(timesheet), timesheet.timeZone)}
    />
  );
}

function WorkedCell({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { timeZone, source, status, start } = timesheet;
  if (source === 'planned')
    return <Cell caption="Worked" value="Not recorded" />;
  const workedTimes =
    status === 'in_progress'
      ? `From ${getLocalClockTime(start, timeZone)}`
      : formatTimeRange(timesheet, timeZone);
  return (
    <Cell
      caption={describeSource(timesheet)}
      value={workedTimes}
      isHighlighted={status === 'differing'}
    />
  );
}

function PayCell({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const formatAmount = useFormatMoney();
  const variance = formatVariance(timesheet);
  const paidTime = formatDuration(timesheet.paidMinutes);
  return (
    <Cell
      caption={variance ? `${paidTime} (${variance})` : paidTime}
      value={formatAmount(timesheet.pay)}
    />
  );
}

function QueryRow({ queryText }: Pick<Timesheet, 'queryText'>): ReactNode {
  return queryText ? (
    <DetailRow icon="help-circle" tone="danger" text={queryText} />
  ) : null;
}

function TimesheetTableRow({
  timesheet,
  onPress,
}: TimesheetListItemProps): ReactNode {
  const badge = STATUS_BADGES[timesheet.status];
  return (
    <View
      className={joinClasses(
        '-mb-1 flex-row items-center rounded-xl border border-l-4 border-border bg-card pr-2',
        TONE_CLASSES[badge.tone].edge,
      )}
    >
      <Touchable
        onPress={onPress}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 rounded-xl px-4 py-2"
      >
        <View className="flex-[2]">
          <Text variant="label">{timesheet.displayName}</Text>
          <Text
            variant="caption"
            color="muted"
          >{`${timesheet.locationName} · ${timesheet.jobName}`}</Text>
          <QueryRow queryText={timesheet.queryText} />
        </View>
        <View className="flex-[3]">
          <Grid columns={3}>
            <PlannedCell timesheet={timesheet} />
            <WorkedCell timesheet={timesheet} />
            <PayCell timesheet={timesheet} />
          </Grid>
        </View>
        <View className="w-24 flex-row">
          <Badge {...badge} />
        </View>
      </Touchable>
      <View className="min-w-24">
        {isAwaitingApproval(timesheet) && (
          <ApproveButton timesheet={timesheet} compact />
        )}
      </View>
    </View>
  );
}

function TimesheetCard({
  timesheet,
  onPress,
}: TimesheetListItemProps): ReactNode {
  const badge = STATUS_BADGES[timesheet.status];
  return (
    <Card
      tone={badge.tone}
      title={timesheet.displayName}
      badge={badge}
      onPress={onPress}
      actions={
        <Grid columns={2}>
          <PayCell timesheet={timesheet} />
          {isAwaitingApproval(timesheet) && (
            <ApproveButton timesheet={timesheet} compact />
          )}
        </Grid>
      }
    >
      <DetailRow
        icon="map-pin"
        text={`${timesheet.locationName} · ${timesheet.jobName}`}
      />
      <QueryRow queryText={timesheet.queryText} />
      <View className="pt-1">
        <Grid columns={2}>
          <PlannedCell timesheet={timesheet} />
          <WorkedCell timesheet={timesheet} />
        </Grid>
      </View>
    </Card>
  );
}

/** A card on a phone, and a row of aligned columns in an extra-wide window. */
export function TimesheetListItem(props: TimesheetListItemProps): ReactNode {
  return useIsExtraWide() ? (
    <TimesheetTableRow {...props} />
  ) : (
    <TimesheetCard {...props} />
  );
}
