import {
  swapEndpoints,
  type PartyImpact,
  type Swap,
} from '@rotaloom/core/contract/swaps';
import { OVERTIME_THRESHOLD_MINUTES } from '@rotaloom/core/rules/overtime';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  DetailRow,
  Divider,
  Text,
  ValueRow,
} from '@/components/common';
import { ReasonDialog } from '@/components/modals';
import { useApiMutation, useDisclosure, useMembership } from '@/hooks';
import { formatHours } from '@/utils/format';
import { formatShiftTime } from '@/utils/shiftText';
import { EligibilityNotes } from './EligibilityNotes';
import { formatMoneyChange } from './swapText';
import { TradedShift } from './TradedShift';

function PartyRow({
  party,
  direction,
}: {
  party: PartyImpact;
  direction: 'From' | 'To';
}): ReactNode {
  const { displayName, hoursBefore, hoursAfter, reasons, warnings } = party;
  const gainsOvertime =
    hoursAfter > hoursBefore && hoursAfter * 60 > OVERTIME_THRESHOLD_MINUTES;
  return (
    <View className="flex-row gap-3">
      <Avatar name={displayName} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">
          <Text color="muted">{`${direction} `}</Text>
          {displayName}
        </Text>
        <Text color={gainsOvertime ? 'warning' : 'muted'}>
          {`${formatHours(hoursBefore)} → ${formatHours(hoursAfter)} that week`}
        </Text>
        <EligibilityNotes reasons={reasons} warnings={warnings} />
      </View>
    </View>
  );
}

function DecisionButtons({ swap }: { swap: Swap }): ReactNode {
  const approveSwap = useApiMutation(swapEndpoints.approve, {
    successMessage: 'Swap approved',
  });
  const rejectSwap = useApiMutation(swapEndpoints.reject, {
    successMessage: 'Swap rejected',
  });
  const reasonDialog = useDisclosure();
  const params = { id: swap.id };
  return (
    <>
      <ButtonRow>
        <Button
          label="Reject"
          variant="secondary"
          disabled={approveSwap.isPending}
          onPress={reasonDialog.open}
        />
        <Button
          label="Approve"
          loading={approveSwap.isPending}
          disabled={swap.impact?.parties.some(
            ({ reasons }) => reasons.length > 0,
          )}
          onPress={() => approveSwap.mutate({ params })}
        />
      </ButtonRow>
      {reasonDialog.isOpen && (
        <ReasonDialog
          title="Reject this swap?"
          message={`${swap.fromDisplayName} keeps ${formatShiftTime(swap.shift)}.`}
          hint="Both people will see this."
          confirmLabel="Reject swap"
          destructive
          onConfirm={(reason) =>
            rejectSwap.mutateAsync({ params, body: { reason } })
          }
          onClose={reasonDialog.close}
        />
      )}
    </>
  );
}

export function SwapApprovalCard({ swap }: { swap: Swap }): ReactNode {
  const { currency } = useMembership();
  const { shift, returnShift, impact } = swap;
  return (
    <Card
      tone="accent"
      title={formatShiftTime(shift)}
      badge={{ label: returnShift ? 'Trade' : 'Swap', tone: 'accent' }}
    >
      <View className="gap-3 wide:flex-row wide:gap-8">
        <View className="gap-1.5 wide:flex-1">
          <DetailRow icon="briefcase" text={shift.jobName} />
          <DetailRow icon="map-pin" text={shift.locationName} />
          {returnShift && (
            <TradedShift
              label={`${swap.fromDisplayName} works in return`}
              shift={returnShift}
            />
          )}
        </View>
        <View className="gap-3 wide:flex-1">
          {impact?.parties.map((party) => (
            <PartyRow
              key={party.memberId}
              party={party}
              direction={party.memberId === swap.fromMemberId ? 'From' : 'To'}
            />
          ))}
        </View>
        <View className="gap-3 wide:flex-1">
          <View className="wide:hidden">
            <Divider />
          </View>
          {impact && (
            <View className="gap-1.5">
              <ValueRow
                label="Change in cost"
                value={formatMoneyChange(impact.costChange, currency)}
              />
              <ValueRow
                label="Change in overtime"
                value={formatMoneyChange(impact.overtimeChange, currency)}
              />
            </View>
          )}
          <DecisionButtons swap={swap} />
        </View>
      </View>
    </Card>
  );
}
