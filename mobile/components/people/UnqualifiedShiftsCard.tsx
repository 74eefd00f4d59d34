import { coverEndpoints } from '@rotaloom/core/contract/cover';
import type { Member } from '@rotaloom/core/contract/members';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { describeRisk } from '@/components/rota/shiftStatus';
import { useApiMutation, useApiQuery, useDisclosure, useToast } from '@/hooks';
import { formatShiftTime } from '@/utils/shiftText';

const MAX_LISTED_SHIFTS = 3;

/** Renders nothing while none of the member's coming shifts has an `unqualifiedReason`. */
export function UnqualifiedShiftsCard({
  member: { id, displayName },
}: {
  member: Member;
}): ReactNode {
  const dialog = useDisclosure();
  const { showToast } = useToast();
  const { data } = useApiQuery(coverEndpoints.listUnqualifiedShifts, {
    params: { id },
  });
  const release = useApiMutation(coverEndpoints.releaseUnqualifiedShifts);
  if (!data?.total) return null;

  async function releaseShifts(): Promise<void> {
    const { releasedCount } = await release.mutateAsync({ params: { id } });
    showToast(`Taken off ${describeCount(releasedCount, 'shift')}`);
  }

  const shiftsText = describeCount(data.total, 'shift');
  return (
    <Card
      tone="warning"
      title={`Still booked for ${shiftsText}`}
      actions={
        <Button
          label={`Take off ${shiftsText}`}
          variant="dangerTinted"
          size="small"
          onPress={dialog.open}
        />
      }
    >
      {data.items.slice(0, MAX_LISTED_SHIFTS).map((shift) => (
        <View key={shift.id}>
          <Text weight="medium">{formatShiftTime(shift)}</Text>
          <Text color="muted">{`${shift.jobName} · ${shift.locationName}`}</Text>
          <Text variant="caption" color="warning">
            {describeRisk(shift.unqualifiedReason)}
          </Text>
        </View>
      ))}
      {data.total > MAX_LISTED_SHIFTS && (
        <Text color="muted">{`And ${data.total - MAX_LISTED_SHIFTS} more`}</Text>
      )}
      {dialog.isOpen && (
        <ConfirmDialog
          destructive
          title={`Take ${displayName} off ${shiftsText}?`}
          message="They are told, and each place becomes open. A shift that has started stays."
          confirmLabel="Take off"
          onConfirm={releaseShifts}
          onClose={dialog.close}
        />
      )}
    </Card>
  );
}
