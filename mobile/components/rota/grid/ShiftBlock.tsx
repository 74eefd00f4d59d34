import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import type { ManagedAssignment } from '@rotaloom/core/contract/shiftRecords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, TONE_CLASSES, Touchable } from '@/components/common';
import { joinClasses } from '@/utils/classNames';
import { formatDate, formatTimeRange } from '@/utils/format';
import { getAssignmentBadge, getShiftBadge, isAtRisk } from '../shiftStatus';
import { abbreviateName } from './abbreviateName';
import { useGridSettings } from './GridContext';
import type { GridEntry } from './gridRows';

const MAX_NAME_LINES = 5;

function listEntryAssignments(entry: GridEntry): ManagedAssignment[] {
  if (entry.kind === 'assignment') return [entry.assignment];
  return entry.kind === 'shift'
    ? entry.shift.assignments.filter(isActiveAssignment)
    : [];
}

function limitNames(names: string[]): string[] {
  if (names.length <= MAX_NAME_LINES) return names;
  return [
    ...names.slice(0, MAX_NAME_LINES - 1),
    `and ${names.length - MAX_NAME_LINES + 1} more`,
  ];
}

export function ShiftBlock({ entry }: { entry: GridEntry }): ReactNode {
  const { timeZone, showsNames, selectedShiftId, drag, onOpenShift } =
    useGridSettings();
  const { kind, shift } = entry;
  const { label, tone } =
    kind === 'assignment'
      ? getAssignmentBadge(entry.assignment)
      : getShiftBadge(shift);
  const assignments = listEntryAssignments(entry);
  const hasRisk = assignments.some(isAtRisk);
  const names = showsNames
    ? assignments.map(({ displayName }) => displayName)
    : [];
  // An open shift's panel narrows the day columns.
  const nameLines = selectedShiftId ? names.map(abbreviateName) : names;
  const timeRange = formatTimeRange(shift, timeZone);
  const description = [
    timeRange,
    label,
    shift.jobName,
    formatDate(shift.date, 'heading'),
    ...limitNames(names),
  ];

  return (
    <Touchable
      aria-label={[
        ...description,
        ...(hasRisk ? ['document at risk'] : []),
      ].join(', ')}
      onPress={() => onOpenShift(shift.id)}
      onPointerDown={
        kind === 'shift' ? (event) => drag.beginDrag(shift, event) : undefined
      }
      className={joinClasses(
        'min-h-11 justify-center rounded-md border-l-[3px] py-1 pl-1.5 pr-0.5',
        TONE_CLASSES[tone].tint,
        TONE_CLASSES[tone].edge,
        drag.draggedShift?.id === shift.id && 'opacity-40',
      )}
    >
      <Text
        variant="caption"
        weight="bold"
        color={tone}
        numberOfLines={1}
        className={shift.cancelled ? 'line-through' : undefined}
      >
        {timeRange}
      </Text>
      <Text variant="caption" color={tone} numberOfLines={1}>
        {label}
      </Text>
      {(kind === 'shift' ? limitNames(nameLines) : [shift.jobName]).map(
        (line, index) => (
          <Text key={index} variant="caption" numberOfLines={1}>
            {line}
          </Text>
        ),
      )}
      {hasRisk && (
        <View className="my-0.5 flex-row items-center gap-1 self-start rounded bg-danger-tint px-1">
          <Icon name="alert-triangle" size={11} color="danger-text" />
          <Text variant="caption" weight="medium" color="danger">
            At risk
          </Text>
        </View>
      )}
      {shift.id === selectedShiftId && (
        <View className="absolute inset-0 -left-[3px] rounded-md border-2 border-info" />
      )}
    </Touchable>
  );
}
