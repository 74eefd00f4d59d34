import {
  organisationEndpoints,
  REOPEN_WINDOW_DAYS,
  type Membership,
} from '@rotaloom/core/contract/organisations';
import { addDays, getLocalDate } from '@rotaloom/core/rules/time';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type { ReactNode } from 'react';
import {
  Avatar,
  Button,
  Card,
  Icon,
  Text,
  type BadgeProps,
} from '@/components/common';
import { isAccessible } from '@/contexts/OrganisationsContext';
import { useApiMutation } from '@/hooks';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useOpenOrganisation } from '@/hooks/useOpenOrganisation';
import { formatDate } from '@/utils/format';

interface MembershipCardProps {
  membership: Membership;
  isCurrent: boolean;
}

function getBadge({
  membership,
  isCurrent,
}: MembershipCardProps): BadgeProps | undefined {
  if (membership.closedAt) return { label: 'Closed', tone: 'danger' };
  if (membership.status === 'invited')
    return { label: 'Invited', tone: 'warning' };
  return isCurrent ? { label: 'Current', tone: 'success' } : undefined;
}

export function MembershipCard({
  membership,
  isCurrent,
}: MembershipCardProps): ReactNode {
  const { id, name, role, closedAt, timeZone } = membership;
  const isLargeText = useIsLargeText();
  const openOrganisation = useOpenOrganisation();
  const activation = useApiMutation(
    closedAt ? organisationEndpoints.reopen : organisationEndpoints.join,
  );
  const activationLabel = closedAt ? 'Reopen' : 'Join';
  const badge = getBadge({ membership, isCurrent });
  const canOpen = isAccessible(membership);

  return (
    <Card
      title={name}
      tone={badge?.tone ?? 'info'}
      badge={badge}
      leading={<Avatar name={name} square />}
      trailing={!isLargeText && <Icon name="chevron-right" color="muted" />}
      onPress={canOpen ? () => openOrganisation(id) : undefined}
      actions={
        !canOpen && (
          <Button
            label={activationLabel}
            accessibilityLabel={`${activationLabel} ${name}`}
            loading={activation.isPending}
            onPress={() =>
              activation.mutate(
                { params: { id } },
                { onSuccess: () => openOrganisation(id) },
              )
            }
          />
        )
      }
    >
      <Text color="muted" className="-mt-1.5">
        {ROLE_LABELS[role]}
        {closedAt &&
          ` · reopen before ${formatDate(addDays(getLocalDate(closedAt, timeZone), REOPEN_WINDOW_DAYS))}`}
      </Text>
    </Card>
  );
}
