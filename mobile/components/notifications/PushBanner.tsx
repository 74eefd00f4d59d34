import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Icon,
  IconButton,
  Text,
  TONE_CLASSES,
  Touchable,
} from '@/components/common';
import { Entrance } from '@/components/common/Entrance';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation, useMembership } from '@/hooks';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import type { PushMessage } from '@/services/pushGateway';
import { invalidateTopics } from '@/services/queryClient';
import { joinClasses } from '@/utils/classNames';
import { getKindStyle } from './kindStyles';
import { useOpenNotification } from './useOpenNotification';

const BANNER_DURATION_MS = 10_000;

/** Shows the latest push message over the current screen. */
export function PushBanner(): ReactNode {
  const { push } = useServices();
  const isRegistered = usePushRegistration() === 'registered';
  const queryClient = useQueryClient();
  const membership = useMembership();
  const insets = useSafeAreaInsets();
  const { navigate } = useAppNavigation();
  const openNotification = useOpenNotification();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    if (!isRegistered) return undefined;
    return push?.onMessage((received) => {
      setMessage(received);
      AccessibilityInfo.announceForAccessibility(received.text);
      void invalidateTopics(queryClient, ['notifications']);
    });
  }, [push, isRegistered, queryClient]);

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => setMessage(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { notificationId, organisationId, kind, refId, text } = message;
  const { title, icon, tone } = getKindStyle(kind);

  function openSubject(): void {
    setMessage(null);
    if (organisationId === membership.id)
      openNotification({ id: notificationId, kind, refId, read: false });
    else navigate('OpenNotification', { organisationId, kind, refId });
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute left-0 right-0 items-center p-3 wide:items-end"
      style={{ top: insets.top }}
    >
      <Entrance
        key={notificationId}
        from="top"
        style={{ width: '100%', maxWidth: 420 }}
      >
        <View
          role="alert"
          className={joinClasses(
            'flex-row rounded-xl border border-l-4 border-border-strong bg-card shadow-lg',
            TONE_CLASSES[tone].edge,
          )}
        >
          <Touchable
            onPress={openSubject}
            className="flex-1 flex-row gap-3 py-3 pl-3"
          >
            <Icon name={icon} color={tone} />
            <View className="flex-1">
              <Text variant="label">{title}</Text>
              <Text color="muted" numberOfLines={3}>
                {text}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon="x"
            label="Dismiss notification"
            color="muted"
            onPress={() => setMessage(null)}
          />
        </View>
      </Entrance>
    </View>
  );
}
