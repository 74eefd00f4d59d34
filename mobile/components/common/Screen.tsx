import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenKindContext } from '@/contexts/ScreenKindContext';
import { useIsWide } from '@/hooks/useIsWide';
import { GUTTER } from '@/theme/tokens';
import { joinClasses } from '@/utils/classNames';
import { Button, type Action } from './Button';
import { ContentLayoutContext, WIDTH_CLASSES } from './contentLayout';
import { FloatingButton } from './IconButton';
import { InputScrollView } from './InputScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SyncStatus } from './SyncStatus';
import { useRefreshControl } from './useRefreshControl';

const FLOATING_BUTTON_CLEARANCE = 72;

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Stays under the header: search, pills, a week switcher. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A floating plus button on a phone, and a labelled button in a wide window's header. */
  addAction?: Action;
  /** Pass false when the child scrolls itself. It then fills the screen without a gutter. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of every screen: header, offline status, safe areas and keyboard avoidance. */
export function Screen({
  toolbar,
  footer,
  action,
  addAction,
  scroll = true,
  onRefresh,
  width = 'regular',
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const refreshControl = useRefreshControl(onRefresh);
  const kind = use(ScreenKindContext);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;

  const floatingAction = isWide ? undefined : addAction;
  const headerAction =
    isWide && addAction ? (
      <>
        {action}
        <Button size="small" icon="plus" {...addAction} />
      </>
    ) : (
      action
    );

  const topPadding = toolbar ? 8 : 16;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bottomMargin = GUTTER + (footer ? 0 : bottomInset);
  const bottomPadding =
    bottomMargin + (floatingAction ? FLOATING_BUTTON_CLEARANCE : 0);
  const layout = useMemo(
    () => ({ width, topPadding, bottomPadding }),
    [width, topPadding, bottomPadding],
  );
  const columnClassName = WIDTH_CLASSES[width];

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingLeft: isWide ? 0 : insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, for which the footer is already padded.
        keyboardVerticalOffset={-bottomInset}
        className="flex-1"
      >
        <ScreenHeader width={width} action={headerAction} {...headerProps} />
        {kind !== 'pane' && <SyncStatus className={columnClassName} />}
        {toolbar ? (
          <View className={joinClasses('gap-2 pb-1 pt-3', columnClassName)}>
            {toolbar}
          </View>
        ) : null}
        <View className="flex-1">
          <ContentLayoutContext value={layout}>
            {scroll ? (
              <InputScrollView
                refreshControl={refreshControl}
                contentContainerStyle={{
                  paddingTop: topPadding,
                  paddingBottom: bottomPadding,
                }}
              >
                <View className={joinClasses('gap-3', columnClassName)}>
                  {children}
                </View>
              </InputScrollView>
            ) : (
              children
            )}
          </ContentLayoutContext>
          {floatingAction && (
            <View className="absolute right-5" style={{ bottom: bottomMargin }}>
              <FloatingButton icon="plus" {...floatingAction} />
            </View>
          )}
        </View>
        {footer ? (
          <View
            className="border-t border-border bg-card"
            style={{ paddingBottom: bottomInset }}
          >
            <View className={columnClassName}>
              <View
                className={joinClasses(
                  'w-full gap-2 self-end py-3',
                  width === 'narrow'
                    ? 'wide:max-w-[400px]'
                    : 'wide:max-w-[600px]',
                )}
              >
                {footer}
              </View>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
