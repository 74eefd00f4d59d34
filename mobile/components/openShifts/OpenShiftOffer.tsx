import {
  openShiftEndpoints,
  type OpenShift,
} from '@rotaloom/core/contract/openShifts';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { Button, DetailRow, type BadgeProps } from '@/components/common';
import { usePendingBadge } from '@/components/myShifts/badges';
import { ShiftSummaryCard } from '@/components/myShifts/ShiftSummaryCard';
import { useQueuedAction } from '@/hooks';
import { formatShiftTime, toSeenTerms } from '@/utils/shiftText';

function ClaimButton({ shift }: { shift: OpenShift }): ReactNode {
  const claimShift = useQueuedAction(openShiftEndpoints.claim);
  const withdrawClaim = useQueuedAction(openShiftEndpoints.withdrawClaim);
  const { id, claimId, rate } = shift;
  const summary = { recordId: id, description: formatShiftTime(shift) };
  const isFirstCome = shift.open === 'first_come';

  if (claimId)
    return (
      <Button
        label="Withdraw request"
        variant="secondary"
        onPress={() =>
          withdrawClaim(
            { params: { id: claimId } },
            { ...summary, label: 'Withdraw' },
          )
        }
      />
    );
  return (
    <Button
      label={isFirstCome ? 'Take' : 'Ask for this shift'}
      variant={isFirstCome ? 'primary' : 'tinted'}
      onPress={() =>
        claimShift(
          { params: { id }, body: { seen: toSeenTerms(shift, rate) } },
          isFirstCome
            ? {
                ...summary,
                label: 'Take',
                successMessage: 'The shift is yours',
              }
            : { ...summary, label: 'Request' },
        )
      }
    />
  );
}

/** An open shift on a worker's Board. */
export function OpenShiftOffer({ shift }: { shift: OpenShift }): ReactNode {
  const pendingBadge = usePendingBadge(shift.id);
  const badge: BadgeProps = shift.claimId
    ? { label: 'Requested', tone: 'warning' }
    : { label: 'Open shift', tone: 'accent' };
  const allocation =
    shift.open === 'first_come' ? 'first come, first served' : 'manager picks';
  return (
    <ShiftSummaryCard
      shift={shift}
      terms={shift}
      badge={pendingBadge ?? badge}
      actions={!pendingBadge && <ClaimButton shift={shift} />}
    >
      <DetailRow
        icon="users"
        text={`${describeCount(shift.vacancyCount, 'place')} · ${allocation}`}
      />
      {shift.notes ? <DetailRow icon="file-text" text={shift.notes} /> : null}
    </ShiftSummaryCard>
  );
}
