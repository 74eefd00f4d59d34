import type { Member } from '@rotaloom/core/contract/members';
import type { MemberStatus } from '@rotaloom/core/rules/permissions';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/common';
import { ComplianceBadge } from '@/components/documents/ComplianceBadge';

export const STATUS_BADGES: Record<MemberStatus, BadgeProps> = {
  invited: { label: 'Invited', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  removed: { label: 'Removed', tone: 'neutral' },
};

export function MemberBadges({
  member: { role, status, complianceStatus },
}: {
  member: Member;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        label={ROLE_LABELS[role]}
        tone={role === 'worker' ? 'neutral' : 'info'}
      />
      {status !== 'active' && <Badge {...STATUS_BADGES[status]} />}
      {status !== 'removed' && <ComplianceBadge status={complianceStatus} />}
    </View>
  );
}
