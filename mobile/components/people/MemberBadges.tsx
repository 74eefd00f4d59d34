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

const UNSENT_INVITATION_BADGE: BadgeProps = {
  label: 'Not yet invited',
  tone: 'warning',
};

export function MemberBadges({
  member: { role, status, complianceStatus, invitationSentAt },
}: {
  member: Member;
}): ReactNode {
  const statusBadge =
    status === 'invited' && invitationSentAt === null
      ? UNSENT_INVITATION_BADGE
      : STATUS_BADGES[status];
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        label={ROLE_LABELS[role]}
        tone={role === 'worker' ? 'neutral' : 'info'}
      />
      {status !== 'active' && <Badge {...statusBadge} />}
      {status !== 'removed' && <ComplianceBadge status={complianceStatus} />}
    </View>
  );
}
