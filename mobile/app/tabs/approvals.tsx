import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill, Screen } from '@/components/common';
import { DocumentApprovals } from '@/components/documents/DocumentApprovals';
import { ClaimApprovals } from '@/components/openShifts/ClaimApprovals';
import { SwapApprovals } from '@/components/swaps/SwapApprovals';
import { TimeOffApprovals } from '@/components/timeOff/TimeOffApprovals';
import { useAppNavigation, useRouteParams } from '@/hooks';
import { useDashboard } from '@/hooks/useDashboard';

const TABS = [
  { value: 'swaps', label: 'Swaps', List: SwapApprovals },
  { value: 'documents', label: 'Documents', List: DocumentApprovals },
  { value: 'timeOff', label: 'Time off', List: TimeOffApprovals },
  { value: 'requests', label: 'Shift requests', List: ClaimApprovals },
] as const;

export function ApprovalsScreen(): ReactNode {
  const { setParams } = useAppNavigation();
  const requestedTab = useRouteParams<'Approvals'>()?.tab;
  const counts = useDashboard().data?.approvalCounts;
  const activeTab = TABS.find((tab) => tab.value === requestedTab) ?? TABS[0];
  return (
    <Screen
      title="Approvals"
      width="full"
      scroll={false}
      toolbar={
        // These wrap instead of scrolling, so that no waiting count is off screen on a phone.
        <View role="tablist" className="flex-row flex-wrap gap-x-2">
          {TABS.map(({ value, label }) => (
            <Pill
              key={value}
              role="tab"
              label={label}
              count={counts?.[value]}
              selected={value === activeTab.value}
              onPress={() => setParams<'Approvals'>({ tab: value })}
            />
          ))}
        </View>
      }
    >
      <activeTab.List />
    </Screen>
  );
}
