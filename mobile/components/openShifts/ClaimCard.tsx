import {
  openShiftEndpoints,
  type PendingClaim,
} from '@rotaloom/core/contract/openShifts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Button, ButtonRow, Card, Text } from '@/components/common';
import { EligibilityNotes } from '@/components/swaps/EligibilityNotes';
import { useApiMutation } from '@/hooks';
import { formatHours } from '@/utils/format';

interface ClaimCardProps {
  claim: PendingClaim;
  /** For a list that covers several shifts. */
  showShift?: boolean;
}

/** One person's request for an open shift, for a manager to decide. */
export function ClaimCard({
  claim: { id, displayName, shift, weekHours, reasons, warnings },
  showShift,
}: ClaimCardProps): ReactNode {
  const approveClaim = useApiMutation(openShiftEndpoints.approveClaim, {
    successMessage: `${displayName} is booked`,
  });
  const rejectClaim = useApiMutation(openShiftEndpoints.rejectClaim, {
    successMessage: 'Request turned down',
  });
  return (
    <Card tone="accent">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="min-w-[220px] flex-[4] flex-row gap-3">
          <Avatar name={displayName} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{displayName}</Text>
            {showShift && (
              <Text color="muted">{`${shift.jobName} · ${shift.locationName}`}</Text>
            )}
            <Text color="muted">{`${formatHours(weekHours)} already that week`}</Text>
            <EligibilityNotes reasons={reasons} warnings={warnings} />
          </View>
        </View>
        <View className="min-w-[248px] flex-1">
          <ButtonRow>
            <Button
              label="Reject"
              accessibilityLabel={`Reject ${displayName}`}
              variant="secondary"
              size="small"
              disabled={approveClaim.isPending}
              loading={rejectClaim.isPending}
              onPress={() => rejectClaim.mutate({ params: { id } })}
            />
            <Button
              label="Give shift"
              accessibilityLabel={`Give shift to ${displayName}`}
              size="small"
              disabled={reasons.length > 0 || rejectClaim.isPending}
              loading={approveClaim.isPending}
              onPress={() => approveClaim.mutate({ params: { id } })}
            />
          </ButtonRow>
        </View>
      </View>
    </Card>
  );
}
