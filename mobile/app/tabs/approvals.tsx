import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { PillTabs, Screen } from '@/components/common';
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
  const isFocused = useIsFocused();
  const firstPendingTab = TABS.find((tab) => counts?.[tab.value]);
  const activeTab =
    TABS.find((tab) => tab.value === requestedTab) ??
    firstPendingTab ??
    TABS[0];

  // Stored in the route, so that emptying one queue does not switch to the next during a double tap.
  useEffect(() => {
    if (isFocused && !requestedTab && firstPendingTab)
      setParams<'Approvals'>({ tab: firstPendingTab.value });
  }, [isFocused, requestedTab, firstPendingTab, setParams]);

  return (
    <Screen
      title="Approvals"
      width="full"
      scroll={false}
      toolbar={
        <PillTabs
          wrap
          options={TABS.map(({ value, label }) => ({
            value,
            label,
            count: counts?.[value],
          }))}
          value={activeTab.value}
          onChange={(tab) => setParams<'Approvals'>({ tab })}
        />
      }
    >
      <activeTab.List />
    </Screen>
  );
}
