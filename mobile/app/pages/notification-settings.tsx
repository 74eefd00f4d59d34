import {
  notificationEndpoints,
  type NotificationPreference,
} from '@rotaloom/core/contract/notifications';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  MenuGroup,
  MenuRow,
  Notice,
  QueryView,
  Screen,
  Switch,
  Text,
} from '@/components/common';
import { CATEGORY_STYLES } from '@/components/notifications/kindStyles';
import {
  useApiMutation,
  useApiQuery,
  useHasAccess,
  useMembership,
} from '@/hooks';
import { usePushRegistration } from '@/hooks/usePushRegistration';

const CHANNELS = [
  { channel: 'push', channelLabel: 'Push' },
  { channel: 'mail', channelLabel: 'E-mail' },
] as const;

function PreferenceRow({
  preference,
}: {
  preference: NotificationPreference;
}): ReactNode {
  const { category } = preference;
  const { label, description } = CATEGORY_STYLES[category];
  const update = useApiMutation(notificationEndpoints.updatePreference);
  const pendingChange = update.isPending ? update.variables?.body : undefined;

  return (
    <MenuRow
      title={label}
      subtitle={description}
      trailing={CHANNELS.map(({ channel, channelLabel }) => (
        <View key={channel} className="w-[52px] items-center">
          <Switch
            hideLabel
            label={`${label}: ${channelLabel}`}
            value={pendingChange?.[channel] ?? preference[channel]}
            onChange={(value) =>
              update.mutate({ body: { category, [channel]: value } })
            }
          />
        </View>
      ))}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { name } = useMembership();
  const isManager = useHasAccess('manager');
  const isPushUnavailable = usePushRegistration() === 'unavailable';
  const query = useApiQuery(notificationEndpoints.getPreferences, {});

  return (
    <Screen
      title="Notification settings"
      width="narrow"
      onRefresh={query.refetch}
    >
      <Text color="muted">
        Choose how {name} reaches you. Your Notifications list always shows
        everything.
      </Text>
      {isPushUnavailable && (
        <Notice
          tone="info"
          icon="bell-off"
          message="Push isn’t available on this device, so keep e-mail on for anything you can’t miss."
        />
      )}
      <QueryView query={query}>
        {({ preferences }) => (
          <MenuGroup>
            <View
              aria-hidden
              className="flex-row justify-end gap-3 px-4 py-2.5"
            >
              {CHANNELS.map(({ channelLabel }) => (
                <Text
                  key={channelLabel}
                  variant="overline"
                  color="muted"
                  maxFontSizeMultiplier={1.1}
                  className="w-[52px] text-center"
                >
                  {channelLabel}
                </Text>
              ))}
            </View>
            {preferences
              .filter(({ category }) => isManager || category !== 'team')
              .map((preference) => (
                <PreferenceRow
                  key={preference.category}
                  preference={preference}
                />
              ))}
          </MenuGroup>
        )}
      </QueryView>
    </Screen>
  );
}
