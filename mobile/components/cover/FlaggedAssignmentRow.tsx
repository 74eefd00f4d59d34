import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import {
  coverEndpoints,
  MIN_NUDGE_INTERVAL_MINUTES,
  type FlaggedAssignment,
} from '@rotaloom/core/contract/cover';
import { getElapsedMinutes } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Text, TrailingRow } from '@/components/common';
import { CallButton } from '@/components/people/CallButton';
import { UnassignDialog } from '@/components/rota/AssigneeActions';
import { useApiMutation, useDisclosure, useNow } from '@/hooks';
import { describeAssignmentIssue } from './coverText';

function NudgeButton({
  assignment: { id, displayName, nudgedAt },
}: {
  assignment: FlaggedAssignment;
}): ReactNode {
  const now = useNow();
  const nudge = useApiMutation(coverEndpoints.nudge, {
    successMessage: `Reminder sent to ${displayName}`,
  });
  const wasRecentlyNudged =
    nudgedAt !== null &&
    getElapsedMinutes({ start: nudgedAt, end: now }) <
      MIN_NUDGE_INTERVAL_MINUTES;
  const label = wasRecentlyNudged ? 'Nudged' : 'Nudge';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${displayName}`}
      variant="tinted"
      size="small"
      disabled={wasRecentlyNudged}
      loading={nudge.isPending}
      onPress={() => nudge.mutate({ params: { id } })}
    />
  );
}

function ReleaseButton({
  assignment: { id, displayName },
}: {
  assignment: FlaggedAssignment;
}): ReactNode {
  const dialog = useDisclosure();
  const cancel = useApiMutation(assignmentEndpoints.cancel);
  return (
    <>
      <Button
        label="Take off"
        accessibilityLabel={`Take off ${displayName}`}
        variant="dangerTinted"
        size="small"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <UnassignDialog
          displayName={displayName}
          onConfirm={() => cancel.mutateAsync({ params: { id }, body: {} })}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

export function FlaggedAssignmentRow({
  assignment,
}: {
  assignment: FlaggedAssignment;
}): ReactNode {
  const isDropout = assignment.issue === 'dropout';
  const actions = !isDropout && (
    <View className="flex-row items-center">
      <CallButton {...assignment} />
      {assignment.unqualifiedReason ? (
        <ReleaseButton assignment={assignment} />
      ) : (
        <NudgeButton assignment={assignment} />
      )}
    </View>
  );
  return (
    <View className="flex-row items-center gap-2 border-t border-border pb-1 pt-3 wide:mt-1">
      <Avatar name={assignment.displayName} size="small" />
      <TrailingRow className="flex-1" trailing={actions}>
        <Text variant="label">{assignment.displayName}</Text>
        <Text variant="caption" color={isDropout ? 'danger' : 'warning'}>
          {describeAssignmentIssue(assignment)}
        </Text>
      </TrailingRow>
    </View>
  );
}
