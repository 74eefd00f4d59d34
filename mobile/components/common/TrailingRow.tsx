import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useFontScale';
import { joinClasses } from '@/utils/classNames';

interface TrailingRowProps extends PropsWithChildren {
  /** A badge, a value or buttons. */
  trailing: ReactNode;
  /** Aligns `trailing` with the first line of `children` instead of their centre. */
  alignTop?: boolean;
  className?: string;
}

/** Puts `trailing` beside `children`, or below them when large text would leave too little width. */
export function TrailingRow({
  trailing,
  alignTop,
  className,
  children,
}: TrailingRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const rowClassName = alignTop
    ? 'flex-row items-start gap-2'
    : 'flex-row items-center gap-3';
  return (
    <View
      className={joinClasses(isStacked ? 'gap-1' : rowClassName, className)}
    >
      <View className={isStacked ? undefined : 'flex-1'}>{children}</View>
      {trailing ? (
        <View className={isStacked ? 'items-start' : 'max-w-[70%] items-end'}>
          {trailing}
        </View>
      ) : null}
    </View>
  );
}
