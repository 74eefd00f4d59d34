import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import type { Interval } from '@rotaloom/core/rules/time';
import { Text } from '@/components/common';
import { formatTimeRange } from '@/utils/format';
import { useGridSettings } from './GridContext';

/** Follows the pointer while `shift` is dragged. */
export function DragPreview({ shift }: { shift: Interval }): ReactNode {
  const { drag, timeZone } = useGridSettings();
  const overlayRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState<{
    left: number;
    top: number;
  }>();
  useLayoutEffect(() => {
    overlayRef.current?.measureInWindow((x, y) =>
      setWindowOffset({ left: -x, top: -y }),
    );
  }, []);

  return (
    <View
      ref={overlayRef}
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0"
    >
      {windowOffset && (
        <Animated.View
          style={{
            position: 'absolute',
            ...windowOffset,
            transform: drag.pointerPosition.getTranslateTransform(),
          }}
        >
          <View className="m-3 rounded-lg bg-primary px-3 py-2 shadow-lg">
            <Text variant="label" color="on-primary">
              {drag.isCopy ? 'Copy' : 'Move'} {formatTimeRange(shift, timeZone)}
            </Text>
            {!drag.isCopy && (
              <Text variant="caption" color="on-primary">
                Hold Alt to copy
              </Text>
            )}
          </View>
        </Animated.View>
      )}
    </View>
  );
}
