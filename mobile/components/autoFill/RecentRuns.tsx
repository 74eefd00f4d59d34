import {
  autoFillEndpoints,
  type AutoFill,
} from '@rotaloom/core/contract/autoFills';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import {
  Badge,
  MenuGroup,
  MenuRow,
  type BadgeProps,
} from '@/components/common';
import { useAppNavigation, useMembership, usePagedQuery } from '@/hooks';
import { formatDateTime } from '@/utils/format';

const MAX_VISIBLE_COUNT = 5;

const STATUS_BADGES: Record<AutoFill['status'], BadgeProps> = {
  running: { label: 'Running', tone: 'warning' },
  ready: { label: 'Ready', tone: 'info' },
  applied: { label: 'Applied', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Discarded', tone: 'neutral' },
  undone: { label: 'Undone', tone: 'neutral' },
};

export function RecentRuns({ weekStart }: { weekStart: PlainDate }): ReactNode {
  const { timeZone } = useMembership();
  const { navigate } = useAppNavigation();
  const { items } = usePagedQuery(autoFillEndpoints.list, {
    query: { weekStart },
  });
  if (items.length === 0) return null;
  return (
    <MenuGroup title="Your plans for this week">
      {items
        .slice(0, MAX_VISIBLE_COUNT)
        .map(({ id, createdAt, locationIds, status }) => (
          <MenuRow
            key={id}
            title={describeCount(locationIds.length, 'location')}
            subtitle={formatDateTime(createdAt, timeZone)}
            value={<Badge {...STATUS_BADGES[status]} />}
            onPress={() => navigate('AutoFillRun', { autoFillId: id })}
          />
        ))}
    </MenuGroup>
  );
}
