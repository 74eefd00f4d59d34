import { memberEndpoints } from '@rotaloom/core/contract/members';
import type { ReactNode } from 'react';
import { AvailabilityEditor } from '@/components/availability/AvailabilityEditor';
import {
  MenuGroup,
  MenuRow,
  QueryView,
  Screen,
  Text,
} from '@/components/common';
import { useApiQuery, useAppNavigation, useMembership } from '@/hooks';

export function AvailabilityScreen(): ReactNode {
  const { memberId } = useMembership();
  const { navigate } = useAppNavigation();
  const query = useApiQuery(memberEndpoints.get, { params: { id: memberId } });
  return (
    <Screen title="My availability" width="narrow" onRefresh={query.refetch}>
      <Text color="muted">
        Say when you can work in a usual week. Managers see a warning before
        they offer you a shift at any other time.
      </Text>
      <QueryView query={query}>
        {(member) => <AvailabilityEditor member={member} />}
      </QueryView>
      <MenuGroup>
        <MenuRow
          title="Away on certain dates?"
          subtitle="Ask for time off instead"
          icon="sun"
          tone="warning"
          onPress={() => navigate('MyTimeOff')}
        />
      </MenuGroup>
    </Screen>
  );
}
