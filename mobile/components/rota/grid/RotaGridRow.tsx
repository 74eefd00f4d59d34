import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/common';
import { joinClasses } from '@/utils/classNames';
import { formatDate } from '@/utils/format';
import { useGridSettings } from './GridContext';
import type { GridCell, GridRow } from './gridRows';
import { MAX_LABEL_SCALE, PinnedCell } from './PinnedCell';
import { ShiftBlock } from './ShiftBlock';

function DayCell({
  cell,
  isFirstInGroup,
}: {
  cell: GridCell;
  isFirstInGroup: boolean;
}): ReactNode {
  const { drag, onAddShift } = useGridSettings();
  const [isHovered, setIsHovered] = useState(false);
  const isDropTarget =
    isHovered && drag.draggedShift !== null && cell.group.jobId !== undefined;

  return (
    <View
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      onPointerUp={(event) => drag.dropOnCell(cell, event)}
      className={joinClasses(
        'flex-1 gap-1 border-r border-border px-1 pb-1',
        isFirstInGroup && 'pt-1',
        isDropTarget ? 'bg-info-tint' : 'bg-card',
      )}
    >
      {cell.entries.length === 0 && isFirstInGroup ? (
        <Touchable
          aria-label={`Add a shift: ${cell.group.title}, ${formatDate(cell.date, 'heading')}`}
          onPress={() => onAddShift(cell)}
          className="min-h-11 items-center justify-center rounded-md border border-dashed border-border-strong bg-card"
        >
          <Icon name="plus" size={16} color="muted" />
        </Touchable>
      ) : (
        // The space around the blocks also adds a shift. Keyboards and screen readers use the Add button.
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onAddShift(cell)}
          className="absolute inset-0"
        />
      )}
      {cell.entries.map((entry, index) => (
        <ShiftBlock key={index} entry={entry} />
      ))}
    </View>
  );
}

export function RotaGridRow({
  row: { group, isFirstInGroup, cells },
}: {
  row: GridRow;
}): ReactNode {
  return (
    <View
      className={joinClasses(
        'flex-row border-border',
        isFirstInGroup && 'border-t',
      )}
    >
      <PinnedCell>
        {isFirstInGroup && (
          <>
            <Text
              variant="label"
              color={group.caption ? 'foreground' : 'muted'}
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {group.title}
            </Text>
            {group.caption ? (
              <Text
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {group.caption}
              </Text>
            ) : null}
          </>
        )}
      </PinnedCell>
      {cells.map((cell) => (
        <DayCell key={cell.date} cell={cell} isFirstInGroup={isFirstInGroup} />
      ))}
    </View>
  );
}
