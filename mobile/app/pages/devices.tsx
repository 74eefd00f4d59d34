import { authEndpoints, type Session } from '@rotaloom/core/contract/auth';
import { getLocalDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  DetailRow,
  QueryView,
  Screen,
  Text,
} from '@/components/common';
import { useAllPages, useApiMutation } from '@/hooks';
import { formatDate, getDeviceTimeZone } from '@/utils/format';

function DeviceCard({ session }: { session: Session }): ReactNode {
  const { id, current, createdAt, lastUsedAt } = session;
  const deviceName = session.deviceName ?? 'Unnamed device';
  const revoke = useApiMutation(authEndpoints.revokeSession, {
    successMessage: `${deviceName} is signed out`,
  });
  const timeZone = getDeviceTimeZone();

  return (
    <Card
      title={deviceName}
      tone={current ? 'success' : 'neutral'}
      badge={current ? { label: 'This device', tone: 'success' } : undefined}
      actions={
        !current && (
          <Button
            label="Sign out"
            accessibilityLabel={`Sign out ${deviceName}`}
            variant="secondary"
            loading={revoke.isPending}
            onPress={() => revoke.mutate({ params: { id } })}
          />
        )
      }
    >
      <DetailRow
        icon="clock"
        text={`Last used ${formatDate(getLocalDate(lastUsedAt, timeZone))}`}
      />
      <DetailRow
        icon="log-in"
        text={`Signed in ${formatDate(getLocalDate(createdAt, timeZone))}`}
      />
    </Card>
  );
}

export function DevicesScreen(): ReactNode {
  const query = useAllPages(authEndpoints.listSessions, {});
  return (
    <Screen title="Signed-in devices" width="narrow" onRefresh={query.refetch}>
      <Text color="muted">
        Sign out of any device you have lost or don’t recognise. It will need a
        new code from your e-mail to get back in.
      </Text>
      <QueryView query={query}>
        {(sessions) =>
          sessions.map((session) => (
            <DeviceCard key={session.id} session={session} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
