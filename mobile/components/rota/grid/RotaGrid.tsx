import { listWeekDates, type PlainDate } from '@rotaloom/core/rules/time';
import { FlashList } from '@shopify/flash-list';
import { use, useRef, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Animated,
  Platform,
  View,
  type ScrollView,
} from 'react-native';
import { Divider } from '@/components/common';
import { ContentLayoutContext } from '@/components/common/contentLayout';
import { useRefreshControl } from '@/components/common/useRefreshControl';
import { useFontScale, useIsWide } from '@/hooks';
import { getToday } from '@/utils/format';
import { DayHeaderRow } from './DayHeaderRow';
import { DragPreview } from './DragPreview';
import { getDayWidth } from './dayWidth';
import { GridContext, type GridSettings } from './GridContext';
import type { GridRow } from './gridRows';
import { MAX_LABEL_SCALE } from './PinnedCell';
import { RotaGridRow } from './RotaGridRow';
import { useShiftDrag, type ShiftDrop } from './useShiftDrag';

const MIN_DAY_WIDTH = 98;
const NARROW_LABEL_WIDTH = 92;
const WIDE_LABEL_WIDTH = 112;
/** Points rendered beyond each end of the viewport. The default is 500 in a browser, for rows far cheaper than these. */
const DRAW_DISTANCE = 60;

interface RotaGridProps extends Pick<
  GridSettings,
  'timeZone' | 'selectedShiftId' | 'onOpenShift' | 'onAddShift'
> {
  rows: readonly GridRow[];
  weekStart: PlainDate;
  /** Fills the cell above the label column. */
  corner: ReactNode;
  /** Follows the last row, and stays in view while the days scroll. */
  footer: ReactNode;
  onDropShift: (drop: ShiftDrop) => void;
  onRefresh: () => Promise<unknown>;
}

/** The week under a fixed day row and label column. Only the rows on screen are rendered. */
export function RotaGrid({
  rows,
  weekStart,
  corner,
  footer,
  onDropShift,
  onRefresh,
  ...settings
}: RotaGridProps): ReactNode {
  const isWide = useIsWide();
  const { bottomPadding } = use(ContentLayoutContext);
  const refreshControl = useRefreshControl(onRefresh);
  const drag = useShiftDrag(onDropShift);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledToToday = useRef(false);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [viewportWidth, setViewportWidth] = useState(0);

  const fontScale = useFontScale();
  const labelWidth =
    (isWide ? WIDE_LABEL_WIDTH : NARROW_LABEL_WIDTH) *
    Math.min(fontScale, MAX_LABEL_SCALE);
  const dayWidth = getDayWidth(
    viewportWidth - labelWidth,
    MIN_DAY_WIDTH * fontScale,
  );
  const today = getToday(settings.timeZone);

  function scrollToToday(): void {
    if (hasScrolledToToday.current) return;
    // `dayWidth` is provisional until the viewport is measured.
    hasScrolledToToday.current = viewportWidth > 0;
    const dayIndex = Math.max(0, listWeekDates(weekStart).indexOf(today));
    scrollViewRef.current?.scrollTo({
      x: dayIndex * dayWidth,
      animated: false,
    });
  }

  return (
    <GridContext
      value={{ ...settings, labelWidth, scrollX, drag, showsNames: isWide }}
    >
      <View
        onPointerMove={drag.trackPointer}
        onPointerUp={drag.endDrag}
        onPointerLeave={drag.endDrag}
        className="mt-2 flex-1 overflow-hidden border-t border-border bg-card web:select-none wide:mx-5 wide:mb-5 wide:mt-3 wide:rounded-xl wide:border"
      >
        {/* Not in a PinnedCell: until the user has scrolled, Pressable measures one at its unmoved position. */}
        <View
          className="absolute left-0 top-0 z-10 min-h-[52px] justify-center py-2 pl-2.5 pr-1"
          style={{ width: labelWidth }}
        >
          {/* The system's spinner is centred on the whole week, which can be off screen. */}
          {refreshControl?.props.refreshing ? <ActivityIndicator /> : corner}
        </View>
        <Animated.ScrollView
          ref={scrollViewRef}
          horizontal
          bounces={false}
          scrollEventThrottle={1}
          onLayout={({ nativeEvent }) =>
            setViewportWidth(nativeEvent.layout.width)
          }
          onContentSizeChange={scrollToToday}
          onScroll={Animated.event(
            [{ nativeEvent: { contentOffset: { x: scrollX } } }],
            { useNativeDriver: Platform.OS !== 'web' },
          )}
        >
          <View style={{ width: labelWidth + 7 * dayWidth }}>
            <DayHeaderRow weekStart={weekStart} today={today} />
            <FlashList
              data={rows}
              drawDistance={DRAW_DISTANCE}
              keyExtractor={(row) => row.key}
              renderItem={({ item }) => <RotaGridRow row={item} />}
              contentContainerStyle={{
                paddingBottom: isWide ? 0 : bottomPadding,
              }}
              maintainVisibleContentPosition={{ disabled: true }}
              ListFooterComponent={
                <>
                  <Divider />
                  <Animated.View
                    style={{
                      width: viewportWidth,
                      transform: [{ translateX: scrollX }],
                    }}
                  >
                    {footer}
                  </Animated.View>
                </>
              }
              refreshControl={refreshControl}
            />
          </View>
        </Animated.ScrollView>
        {drag.draggedShift && <DragPreview shift={drag.draggedShift} />}
      </View>
    </GridContext>
  );
}
