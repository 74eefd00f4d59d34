import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from '@/components/common/Entrance';
import { InputScrollView } from '@/components/common/InputScrollView';
import { Text } from '@/components/common/Text';
import { ModalFrame } from './ModalFrame';

export interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  footer: ReactNode;
  onClose: () => void;
}

/** A centred modal. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  footer,
  onClose,
  children,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame
      label={title}
      onClose={onClose}
      className="items-center justify-center p-4"
    >
      <Entrance
        from="center"
        style={{
          width: '100%',
          maxWidth: 420,
          flexShrink: 1,
          marginTop: insets.top,
          marginBottom: insets.bottom,
        }}
      >
        <View className="shrink rounded-2xl border border-border bg-card">
          <InputScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="gap-3 px-5 pb-2 pt-5"
          >
            <Text variant="header" role="heading" aria-level={2}>
              {title}
            </Text>
            {message ? (
              <Text variant="lead" color="muted">
                {message}
              </Text>
            ) : null}
            {children}
          </InputScrollView>
          <View className="gap-2 px-5 pb-5 pt-3">{footer}</View>
        </View>
      </Entrance>
    </ModalFrame>
  );
}
