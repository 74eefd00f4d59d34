import {
  addDays,
  getWeekStart,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/modals/Dialog';
import { useMembership } from '@/contexts/MembershipContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatWeek, getToday } from '@/utils/format';
import { Button, ButtonRow } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MonthCalendar } from './MonthCalendar';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekSwitcherProps {
  weekStart: PlainDate;
  onChange: (weekStart: PlainDate) => void;
  /** Determines today's date. Defaults to the organisation's zone. */
  timeZone?: string;
}

export function WeekSwitcher({
  weekStart,
  onChange,
  timeZone,
}: WeekSwitcherProps): ReactNode {
  const membership = useMembership();
  const calendar = useDisclosure();
  const today = getToday(timeZone ?? membership.timeZone);
  const year = addDays(weekStart, 6).slice(0, 4);
  const label = today.startsWith(year)
    ? formatWeek(weekStart)
    : `${formatWeek(weekStart)} ${year}`;

  function selectWeek(selectedWeekStart: PlainDate): void {
    calendar.close();
    onChange(selectedWeekStart);
  }

  return (
    <View className="min-w-[280px] flex-row items-center rounded-lg bg-inset">
      <IconButton
        icon="chevron-left"
        label="Previous week"
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <Touchable
        aria-label={`${label}, choose a week`}
        onPress={calendar.open}
        className="min-h-11 shrink grow flex-row items-center justify-center gap-2"
      >
        <Icon name="calendar" size={18} />
        <Text
          variant="title"
          weight="medium"
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next week"
        onPress={() => onChange(addDays(weekStart, 7))}
      />
      {calendar.isOpen && (
        <Dialog
          title="Choose a week"
          onClose={calendar.close}
          footer={
            <ButtonRow>
              <Button
                label="Cancel"
                variant="secondary"
                onPress={calendar.close}
              />
              <Button
                label="Go to today"
                variant="tinted"
                onPress={() => selectWeek(getWeekStart(today))}
              />
            </ButtonRow>
          }
        >
          <MonthCalendar
            weekStart={weekStart}
            today={today}
            onSelect={selectWeek}
          />
        </Dialog>
      )}
    </View>
  );
}
