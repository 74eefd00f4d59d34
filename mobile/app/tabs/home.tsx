import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, IconButton, Screen } from '@/components/common';
import { ManagerOverview } from '@/components/home/ManagerOverview';
import { Shortcuts } from '@/components/home/Shortcuts';
import { UpcomingWeeks } from '@/components/home/UpcomingWeeks';
import { WorkerOverview } from '@/components/home/WorkerOverview';
import { LatestNotifications } from '@/components/notifications/LatestNotifications';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { SetupCard } from '@/components/organisation/SetupCard';
import { HomeClock } from '@/components/timesheets/HomeClock';
import { useAppNavigation, useHasAccess, useMembership } from '@/hooks';

export function HomeScreen(): ReactNode {
  const { name } = useMembership();
  const { navigate } = useAppNavigation();
  const isManager = useHasAccess('manager');
  const queryClient = useQueryClient();
  return (
    <Screen
      title={name}
      width="full"
      leading={<Avatar square name={name} />}
      onTitlePress={() => navigate('Organisations')}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      action={
        <View className="-mr-2 flex-row">
          <IconButton
            icon="user"
            label="Your profile"
            onPress={() => navigate('Profile')}
          />
          <NotificationBell />
        </View>
      }
    >
      <View className="gap-3 wide:flex-row wide:items-start wide:gap-8">
        <View className="gap-3 wide:flex-[3]">
          <HomeClock />
          <SetupCard />
          {isManager ? <ManagerOverview /> : <WorkerOverview />}
        </View>
        <View className="gap-3 wide:-mt-3 wide:flex-[2]">
          <Shortcuts />
          {isManager && <UpcomingWeeks />}
          <LatestNotifications />
        </View>
      </View>
    </Screen>
  );
}
