import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import type { ReactNode } from 'react';
import {
  Avatar,
  MenuGroup,
  MenuRow,
  Notice,
  QueryView,
  RetryNotice,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { LiveSwapCard } from '@/components/swaps/SwapCard';
import { ShiftHours } from '@/components/timesheets/ShiftHours';
import { useShiftDetail, type ShiftDetailData } from '@/hooks/useShiftDetail';
import { useLiveSwap } from '@/hooks/useSwaps';
import { useAssignmentBadge } from './badges';
import { BookingButtons, useCanReleaseBooking } from './BookingButtons';
import { OfferButtons, useNeedsResponse } from './OfferButtons';
import { ShiftOverview } from './ShiftOverview';

function AssignmentOverview({
  assignment,
}: {
  assignment: AssignmentWithShift;
}): ReactNode {
  const badge = useAssignmentBadge(assignment);
  const liveSwap = useLiveSwap(assignment.id);
  return (
    <>
      <ShiftOverview
        shift={assignment.shift}
        terms={assignment}
        badge={badge}
      />
      <ShiftHours assignment={assignment} />
      {assignment.reason ? (
        <Notice
          icon="message-square"
          title="Reason"
          message={assignment.reason}
        />
      ) : null}
      {liveSwap && <LiveSwapCard swap={liveSwap} />}
    </>
  );
}

function ColleagueList({
  colleagues,
}: Pick<ShiftDetailData, 'colleagues'>): ReactNode {
  if (!colleagues) return null;
  return (
    <Section title="Also on this shift">
      {colleagues.length === 0 ? (
        <Text color="muted">Nobody else is booked.</Text>
      ) : (
        <MenuGroup>
          {colleagues.map(({ displayName, jobName }, index) => (
            <MenuRow
              key={index}
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={jobName}
            />
          ))}
        </MenuGroup>
      )}
    </Section>
  );
}

/** A page on a phone, and the pane beside My shifts in a wide window. */
export function ShiftDetailView({ shiftId }: { shiftId: string }): ReactNode {
  const detail = useShiftDetail(shiftId);
  const assignment = detail.data?.assignment;
  const needsResponse = useNeedsResponse(assignment);
  const canRelease = useCanReleaseBooking(assignment);

  function renderFooter(): ReactNode {
    if (!assignment) return null;
    if (needsResponse) return <OfferButtons assignment={assignment} />;
    return canRelease && <BookingButtons assignment={assignment} />;
  }

  return (
    <Screen
      title="Shift detail"
      width="narrow"
      onRefresh={detail.refetch}
      footer={renderFooter()}
    >
      <QueryView query={detail}>
        {({ shift, terms, addressText, colleagues }) => (
          <>
            {assignment ? (
              <AssignmentOverview assignment={assignment} />
            ) : (
              <ShiftOverview shift={shift} terms={terms} />
            )}
            <MenuGroup>
              <MenuRow icon="briefcase" title={shift.jobName} />
              <MenuRow
                icon="map-pin"
                title={shift.locationName}
                subtitle={addressText}
              />
              {shift.notes ? (
                <MenuRow
                  icon="file-text"
                  title="Notes"
                  subtitle={shift.notes}
                />
              ) : null}
            </MenuGroup>
            <ColleagueList colleagues={colleagues} />
            {detail.error && addressText === undefined && (
              <RetryNotice message="Couldn’t load the address and colleagues" />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
