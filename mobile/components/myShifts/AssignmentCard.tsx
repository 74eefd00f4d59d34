import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/common';
import { describeSwap } from '@/components/swaps/swapText';
import { useMembership } from '@/hooks';
import { useLiveSwap } from '@/hooks/useSwaps';
import { useAssignmentBadge } from './badges';
import { OfferButtons, useNeedsResponse } from './OfferButtons';
import { ShiftSummaryCard } from './ShiftSummaryCard';

interface AssignmentCardProps {
  assignment: AssignmentWithShift;
  showDate?: boolean;
  selected?: boolean;
  onPress: () => void;
}

/** One of the user's own shifts. An offer has Decline and Accept. */
export function AssignmentCard({
  assignment,
  ...cardProps
}: AssignmentCardProps): ReactNode {
  const { memberId } = useMembership();
  const badge = useAssignmentBadge(assignment);
  const needsResponse = useNeedsResponse(assignment);
  const liveSwap = useLiveSwap(assignment.id);
  return (
    <ShiftSummaryCard
      {...cardProps}
      shift={assignment.shift}
      terms={assignment}
      badge={badge}
      actions={needsResponse && <OfferButtons assignment={assignment} />}
    >
      {liveSwap && (
        <DetailRow
          icon="repeat"
          tone="accent"
          text={describeSwap(liveSwap, memberId)}
        />
      )}
    </ShiftSummaryCard>
  );
}
