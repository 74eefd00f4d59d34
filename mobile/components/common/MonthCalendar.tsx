import {
  addDays,
  getMonthStart,
  getWeekStart,
  listWeekDates,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/utils/classNames';
import { formatDate } from '@/utils/format';
import { IconButton } from './IconButton';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

// Six rows hold any month, and a constant height keeps the arrows still.
const WEEK_ROW_COUNT = 6;
const MAX_TEXT_SCALE = 1.4;

interface MonthCalendarProps {
  weekStart: PlainDate;
  today: PlainDate;
  onSelect: (weekStart: PlainDate) => void;
}

/** A month in which each row selects its week. */
export function MonthCalendar({
  weekStart,
  today,
  onSelect,
}: MonthCalendarProps): ReactNode {
  const [monthStart, setMonthStart] = useState(getMonthStart(weekStart));
  const rowStarts = Array.from({ length: WEEK_ROW_COUNT }, (_, rowIndex) =>
    addDays(getWeekStart(monthStart), rowIndex * 7),
  );

  function getDayColor(date: PlainDate): TextColor {
    if (date === today) return 'on-primary';
    if (getWeekStart(date) === weekStart) return 'info';
    return getMonthStart(date) === monthStart ? 'foreground' : 'muted';
  }

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <Text
          variant="title"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, 31)))}
        />
      </View>
      <View aria-hidden className="flex-row py-2">
        {listWeekDates(weekStart).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      {rowStarts.map((rowStart) => (
        <Touchable
          key={rowStart}
          aria-label={`Week of ${formatDate(rowStart)}`}
          onPress={() => onSelect(rowStart)}
          className={joinClasses(
            'min-h-11 flex-row items-center justify-around rounded-full',
            rowStart === weekStart ? 'bg-info-tint' : 'bg-card',
          )}
        >
          {listWeekDates(rowStart).map((date) => (
            <View
              key={date}
              className={joinClasses(
                'h-8 w-8 items-center justify-center rounded-full',
                date === today ? 'bg-primary' : 'bg-transparent',
              )}
            >
              <Text
                weight="medium"
                color={getDayColor(date)}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
              >
                {Number(date.slice(8))}
              </Text>
            </View>
          ))}
        </Touchable>
      ))}
    </View>
  );
}
