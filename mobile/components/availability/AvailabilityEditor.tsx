import type { Member } from '@rotaloom/core/contract/members';
import { WEEKDAYS } from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  MenuGroup,
  MenuRow,
  type BadgeProps,
} from '@/components/common';
import { formatWeekday } from '@/utils/format';
import { toDayForm, type DayForm } from './dayAvailability';
import { DayAvailabilitySheet } from './DayAvailabilitySheet';

const MODE_BADGES: Record<DayForm['mode'], BadgeProps> = {
  available: { label: 'Any time', tone: 'success' },
  partial: { label: 'Part of it', tone: 'warning' },
  unavailable: { label: 'Not at all', tone: 'neutral' },
};

function describePeriods(periods: DayForm['periods']): string {
  return `Not ${periods.map(({ start, end }) => `${start}–${end}`).join(' or ')}`;
}

/** For the user's own record, or a member whom they manage. */
export function AvailabilityEditor({ member }: { member: Member }): ReactNode {
  const [editedWeekday, setEditedWeekday] = useState<number>();
  return (
    <>
      <MenuGroup>
        {WEEKDAYS.map((weekday) => {
          const { mode, periods } = toDayForm(member.unavailable, weekday);
          return (
            <MenuRow
              key={weekday}
              title={formatWeekday(weekday)}
              subtitle={
                mode === 'partial' ? describePeriods(periods) : undefined
              }
              value={<Badge {...MODE_BADGES[mode]} />}
              onPress={() => setEditedWeekday(weekday)}
            />
          );
        })}
      </MenuGroup>
      {editedWeekday !== undefined && (
        <DayAvailabilitySheet
          member={member}
          weekday={editedWeekday}
          onClose={() => setEditedWeekday(undefined)}
        />
      )}
    </>
  );
}
