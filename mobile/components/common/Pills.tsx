import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useIsWide } from '@/hooks/useIsWide';
import { joinClasses } from '@/utils/classNames';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps extends Action {
  selected?: boolean;
  /** Follows the label: `chevron-down` for a pill that opens a picker. */
  icon?: IconName;
  count?: number;
  role?: 'button' | 'tab' | 'radio';
  accessibilityLabel?: string;
}

export function Pill({
  label,
  onPress,
  selected = false,
  icon,
  count,
  role = 'button',
  accessibilityLabel,
}: PillProps): ReactNode {
  const color = selected ? 'on-primary' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' ? selected : undefined}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center rounded-full"
    >
      <View
        className={joinClasses(
          'min-h-9 flex-row items-center gap-1.5 rounded-full px-4',
          selected ? 'bg-primary' : 'bg-inset',
        )}
      >
        <Text
          weight="medium"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {count ? (
          <Text weight="bold" color={color}>
            {count}
          </Text>
        ) : null}
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls sideways, across the gutters, when it overflows. */
function ScrollingRow({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

/** Scrolls sideways on a phone. It wraps in a wide window, because a mouse wheel does not scroll sideways. */
export function PillRow({ children }: PropsWithChildren): ReactNode {
  return useIsWide() ? (
    <View className="flex-row flex-wrap gap-x-2">{children}</View>
  ) : (
    <ScrollingRow>{children}</ScrollingRow>
  );
}

/** An overflowing row scrolls its selected tab to this distance from the left gutter. */
const SELECTED_TAB_INSET = 100;

export interface PillOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface PillTabsProps<Value> {
  options: readonly PillOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** Wraps instead of scrolling, so that no count is off screen. Ignored for large text. */
  wrap?: boolean;
}

export function PillTabs<Value extends string | number>({
  options,
  value,
  onChange,
  wrap,
}: PillTabsProps<Value>): ReactNode {
  const isWrapped = !useIsLargeText() && wrap;
  const rowRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    rowRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_TAB_INSET),
    });
  }, [selectedOffset]);

  const tabs = (
    <View
      role="tablist"
      className={joinClasses('flex-row gap-x-2', isWrapped && 'flex-wrap')}
    >
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((current) => ({ ...current, [option.value]: layout.x }))
          }
        >
          <Pill
            role="tab"
            label={option.label}
            count={option.count}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
  return isWrapped ? tabs : <ScrollingRow ref={rowRef}>{tabs}</ScrollingRow>;
}
