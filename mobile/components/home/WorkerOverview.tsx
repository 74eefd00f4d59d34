import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  ErrorState,
  Figure,
  Grid,
  LoadingState,
  Section,
  Text,
} from '@/components/common';
import { AcceptAllButton } from '@/components/myShifts/AcceptAllButton';
import { AssignmentCard } from '@/components/myShifts/AssignmentCard';
import { SwapCard } from '@/components/swaps/SwapCard';
import { useAppNavigation, useNow } from '@/hooks';
import { useBoard } from '@/hooks/useBoard';
import { useDueDocumentCount, useMyDocuments } from '@/hooks/useDocuments';
import {
  useMyAssignments,
  usePendingOfferCount,
} from '@/hooks/useMyAssignments';
import { useIncomingSwaps } from '@/hooks/useSwaps';

const MAX_VISIBLE_COUNT = 2;

export function WorkerOverview(): ReactNode {
  const { navigate } = useAppNavigation();
  const now = useNow();
  const assignments = useMyAssignments('upcoming');
  const pendingOfferCount = usePendingOfferCount();
  const incomingSwaps = useIncomingSwaps();
  const { openShiftCount, boardSwapCount } = useBoard();
  const documents = useMyDocuments();
  const dueDocumentCount = useDueDocumentCount();
  // An offline copy can hold shifts that have since ended.
  const upcoming = assignments.items.filter(({ shift }) => shift.end > now);
  const offers = upcoming.filter(({ status }) => status === 'offered');
  const nextAssignment = upcoming.find(({ status }) => status === 'accepted');
  const needsResponse = offers.length + incomingSwaps.length > 0;

  function renderAssignment(assignment: AssignmentWithShift): ReactNode {
    return (
      <AssignmentCard
        key={assignment.id}
        assignment={assignment}
        showDate
        onPress={() => navigate('ShiftDetail', { shiftId: assignment.shiftId })}
      />
    );
  }

  function renderNextShift(): ReactNode {
    if (assignments.isPending) return <LoadingState />;
    if (!assignments.hasData)
      return (
        <ErrorState error={assignments.error} onRetry={assignments.refetch} />
      );
    if (nextAssignment) return renderAssignment(nextAssignment);
    return (
      <Card
        tone="neutral"
        title="Nothing booked yet"
        actions={
          <Button
            label="Find a shift"
            variant="tinted"
            onPress={() => navigate('Board', { tab: 'available' })}
          />
        }
      >
        <Text color="muted">The next shift that you accept shows here.</Text>
      </Card>
    );
  }

  return (
    <>
      <Grid columns={3}>
        <Figure
          value={assignments.hasData ? pendingOfferCount : '–'}
          label="New offers"
          singularLabel="New offer"
          tone="info"
          onPress={() => navigate('Shifts')}
        />
        <Figure
          value={
            openShiftCount === undefined || boardSwapCount === undefined
              ? '–'
              : openShiftCount + boardSwapCount
          }
          label="On the board"
          tone="accent"
          onPress={() => navigate('Board', { tab: 'available' })}
        />
        <Figure
          value={documents.data ? dueDocumentCount : '–'}
          label="To upload"
          tone="danger"
          onPress={() => navigate('Documents')}
        />
      </Grid>
      {(nextAssignment || !needsResponse || !assignments.hasData) && (
        <Section
          title={
            nextAssignment && nextAssignment.shift.start <= now
              ? 'On now'
              : 'Next shift'
          }
          action={{ label: 'My shifts', onPress: () => navigate('Shifts') }}
        >
          {renderNextShift()}
        </Section>
      )}
      {needsResponse && (
        <Section title="Needs your answer">
          {incomingSwaps.slice(0, MAX_VISIBLE_COUNT).map((swap) => (
            <SwapCard key={swap.id} swap={swap} showDate />
          ))}
          <AcceptAllButton />
          {offers.slice(0, MAX_VISIBLE_COUNT).map(renderAssignment)}
          {offers.length > MAX_VISIBLE_COUNT && (
            <Button
              label={`See all ${offers.length} offers`}
              variant="tinted"
              size="small"
              onPress={() => navigate('Shifts')}
            />
          )}
        </Section>
      )}
    </>
  );
}
