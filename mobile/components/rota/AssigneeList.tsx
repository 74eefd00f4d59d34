import type {
  Assignee,
  ManagedShiftDetail,
} from '@rotaloom/core/contract/shifts';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { getLocalClockTime } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Badge,
  Text,
  Touchable,
  TrailingRow,
} from '@/components/common';
import { CallButton } from '@/components/people/CallButton';
import { useAppNavigation, useNow } from '@/hooks';
import { formatTimeRange } from '@/utils/format';
import {
  AcceptForButton,
  UnassignButton,
  type AssigneeProps,
} from './AssigneeActions';
import { describeRisk, getAssignmentBadge, isAtRisk } from './shiftStatus';

function ClockStatus({
  shift: { start, end, timeZone },
  assignment: { clockedInAt, clockedOutAt },
}: AssigneeProps): ReactNode {
  const now = useNow();
  if (clockedInAt) {
    return (
      <Text variant="caption" color="success">
        {clockedOutAt
          ? `Clocked ${formatTimeRange({ start: clockedInAt, end: clockedOutAt }, timeZone)}`
          : `Clocked in at ${getLocalClockTime(clockedInAt, timeZone)}`}
      </Text>
    );
  }
  const isInProgress = start <= now && now < end;
  return (
    isInProgress && (
      <Text variant="caption" color="warning">
        Has not clocked in
      </Text>
    )
  );
}

function AssigneeRow({ shift, assignment }: AssigneeProps): ReactNode {
  const {
    displayName,
    phone,
    status,
    reason,
    overrideReason,
    atRiskTypeNames,
    unqualifiedReason,
  } = assignment;
  const { navigate } = useAppNavigation();
  const isActive = isActiveAssignment(assignment);
  const actions = isActive && (
    <View className="-mx-2.5 flex-row">
      {status !== 'accepted' && shift.rotaStatus === 'published' && (
        <AcceptForButton shift={shift} assignment={assignment} />
      )}
      <CallButton displayName={displayName} phone={phone} />
      <UnassignButton shift={shift} assignment={assignment} />
    </View>
  );
  return (
    <TrailingRow className="min-h-14 py-1.5" trailing={actions}>
      <Touchable
        className="min-h-11 flex-row items-center gap-3"
        onPress={() =>
          navigate('PersonDetail', { memberId: assignment.memberId })
        }
      >
        <Avatar name={displayName} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{displayName}</Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
            <Badge {...getAssignmentBadge(assignment)} />
            {isActive && phone ? (
              <Text variant="caption" color="muted">
                {phone}
              </Text>
            ) : null}
          </View>
          {status === 'accepted' && (
            <ClockStatus shift={shift} assignment={assignment} />
          )}
          {isAtRisk(assignment) && (
            <Text variant="caption" color="danger">
              {describeRisk(unqualifiedReason, atRiskTypeNames)}
            </Text>
          )}
          {overrideReason ? (
            <Text variant="caption" color="warning">
              Override: {overrideReason}
            </Text>
          ) : null}
          {reason ? (
            <Text variant="caption" color="muted">
              {reason}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </TrailingRow>
  );
}

/** Renders nothing without `assignments`. */
export function AssigneeList({
  title,
  shift,
  assignments,
}: {
  title: string;
  shift: ManagedShiftDetail;
  assignments: readonly Assignee[];
}): ReactNode {
  if (assignments.length === 0) return null;
  return (
    <View>
      <Text
        variant="overline"
        color="muted"
        role="heading"
        aria-level={3}
        className="pb-1"
      >
        {title}
      </Text>
      {assignments.map((assignment) => (
        <AssigneeRow
          key={assignment.id}
          shift={shift}
          assignment={assignment}
        />
      ))}
    </View>
  );
}
