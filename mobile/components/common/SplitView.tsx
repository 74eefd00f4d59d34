import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenKindContext } from '@/contexts/ScreenKindContext';
import { useIsWide } from '@/hooks/useIsWide';
import { EmptyState, type EmptyStateProps } from './States';

interface SplitViewProps {
  list: ReactNode;
  /** A `<Screen>` here has no back button. */
  detail: ReactNode;
  /** Shown while there is no `detail`. */
  placeholder: EmptyStateProps;
}

/** A list beside its detail in a wide window. In a narrow one only the list shows. */
export function SplitView({
  list,
  detail,
  placeholder,
}: SplitViewProps): ReactNode {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row bg-page">
      <View
        className={
          isWide
            ? 'w-[42%] min-w-[340px] max-w-[480px] border-r border-border'
            : 'flex-1'
        }
      >
        {list}
      </View>
      {isWide && (
        <View className="flex-1">
          <ScreenKindContext value="pane">
            {detail || (
              <View className="flex-1 justify-center">
                <EmptyState {...placeholder} />
              </View>
            )}
          </ScreenKindContext>
        </View>
      )}
    </View>
  );
}
