import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentLayoutContext } from '@/components/common/contentLayout';
import { Entrance } from '@/components/common/Entrance';
import { IconButton } from '@/components/common/IconButton';
import { InputScrollView } from '@/components/common/InputScrollView';
import { Text } from '@/components/common/Text';
import { GUTTER, WIDE_BREAKPOINT } from '@/theme/tokens';
import { joinClasses } from '@/utils/classNames';
import { DockedPanel } from './DockedPanel';
import { ModalFrame } from './ModalFrame';

const SIDE_PANEL_STYLE: ViewStyle = { width: 420, flex: 1 };
const CONTENT_LAYOUT = {
  width: 'full',
  topPadding: 8,
  bottomPadding: GUTTER,
} as const;

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays under the title. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a list. The sheet then takes the full height. */
  scroll?: boolean;
  /** Renders in place as a column, so that the screen beside it stays usable. */
  docked?: boolean;
  onClose: () => void;
}

/** Rises from the bottom on a phone and is a side panel in a wide window. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  toolbar,
  footer,
  scroll = true,
  docked,
  onClose,
  children,
}: SheetProps): ReactNode {
  // Fixed at mount, because changing the frame on rotation would discard the children's input.
  const [isDocked] = useState(docked);
  // Not `useIsWide`, which is locked while this sheet is open.
  const isWide = useWindowDimensions().width >= WIDE_BREAKPOINT || isDocked;
  const insets = useSafeAreaInsets();
  const bottomSheetStyle: ViewStyle = {
    width: '100%',
    maxWidth: 640,
    marginTop: insets.top + GUTTER,
    flexShrink: 1,
    flexGrow: scroll ? 0 : 1,
  };

  const panel = (
    <View
      className={joinClasses(
        'shrink grow bg-card',
        isWide ? 'border-l border-border' : 'rounded-t-2xl',
      )}
      style={{
        paddingTop: isWide ? insets.top : 0,
        paddingRight: isWide ? insets.right : 0,
        paddingBottom: insets.bottom,
      }}
    >
      <View className="flex-row items-start gap-2 pl-5 pr-2.5 pt-3">
        <View className="flex-1 pt-2">
          <Text
            variant="header"
            role="heading"
            aria-level={2}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              color="muted"
              maxFontSizeMultiplier={1.4}
              numberOfLines={3}
              className="pb-1.5"
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon="x" label="Close" color="muted" onPress={onClose} />
      </View>
      {toolbar ? (
        <View className="gap-2 border-b border-border px-5 py-2">
          {toolbar}
        </View>
      ) : null}
      <ContentLayoutContext value={CONTENT_LAYOUT}>
        {scroll ? (
          <InputScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4 px-5 pb-5 pt-3"
          >
            {children}
          </InputScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </ContentLayoutContext>
      {footer ? (
        <View className="gap-2 border-t border-border px-5 py-3">{footer}</View>
      ) : null}
    </View>
  );

  if (isDocked)
    return (
      <DockedPanel label={title} onClose={onClose}>
        <View className="w-[380px] flex-1">{panel}</View>
      </DockedPanel>
    );

  return (
    <ModalFrame
      label={title}
      onClose={onClose}
      className={isWide ? 'items-end' : 'items-center justify-end'}
    >
      <Entrance
        from={isWide ? 'right' : 'bottom'}
        style={isWide ? SIDE_PANEL_STYLE : bottomSheetStyle}
      >
        {panel}
      </Entrance>
    </ModalFrame>
  );
}
