import type { AssignmentQuery } from '@rotaloom/core/contract/assignments';
import { useState, type ReactNode } from 'react';
import {
  IconButton,
  PagedList,
  PillTabs,
  Screen,
  SplitView,
  type EmptyStateProps,
} from '@/components/common';
import { AcceptAllButton } from '@/components/myShifts/AcceptAllButton';
import { AssignmentCard } from '@/components/myShifts/AssignmentCard';
import { ShiftDetailView } from '@/components/myShifts/ShiftDetailView';
import { useAppNavigation, useIsWide } from '@/hooks';
import { useMyAssignments } from '@/hooks/useMyAssignments';
import { formatDayHeading } from '@/utils/format';

type Period = AssignmentQuery['when'];

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function MyShiftsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const isWide = useIsWide();
  const [period, setPeriod] = useState<Period>('upcoming');
  const [pressedShiftId, setPressedShiftId] = useState<string>();
  const assignments = useMyAssignments(period);
  const selectedShiftId = pressedShiftId ?? assignments.items[0]?.shiftId;

  const emptyStates: Record<Period, EmptyStateProps> = {
    upcoming: {
      icon: 'calendar',
      title: 'No shifts coming up',
      message:
        'Shifts you are offered will show here. There may be some to pick up on the board.',
      action: { label: 'See the board', onPress: () => navigate('Board') },
    },
    past: {
      icon: 'clock',
      title: 'No past shifts',
      message: 'A shift moves here once it has ended.',
    },
  };

  function selectPeriod(value: Period): void {
    setPeriod(value);
    setPressedShiftId(undefined);
  }

  function openShift(shiftId: string): void {
    if (isWide) setPressedShiftId(shiftId);
    else navigate('ShiftDetail', { shiftId });
  }

  return (
    <SplitView
      list={
        <Screen
          title="My shifts"
          action={
            <IconButton
              icon="link"
              label="Add to my calendar"
              onPress={() => navigate('CalendarFeed')}
            />
          }
          scroll={false}
          toolbar={
            <PillTabs
              options={PERIOD_OPTIONS}
              value={period}
              onChange={selectPeriod}
            />
          }
        >
          <PagedList
            key={period}
            query={assignments}
            header={period === 'upcoming' && <AcceptAllButton />}
            getKey={({ id }) => id}
            getSectionTitle={({ shift }) =>
              formatDayHeading(shift.date, shift.timeZone)
            }
            renderItem={(assignment) => (
              <AssignmentCard
                assignment={assignment}
                selected={isWide && assignment.shiftId === selectedShiftId}
                onPress={() => openShift(assignment.shiftId)}
              />
            )}
            empty={emptyStates[period]}
          />
        </Screen>
      }
      detail={
        selectedShiftId && (
          <ShiftDetailView key={selectedShiftId} shiftId={selectedShiftId} />
        )
      }
      placeholder={{
        icon: 'calendar',
        title: 'Pay, notes and colleagues',
        message: 'The selected shift shows here.',
      }}
    />
  );
}
