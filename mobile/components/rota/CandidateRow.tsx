import type { Candidate } from '@rotaloom/core/contract/shifts';
import type { IneligibilityReason } from '@rotaloom/core/rules/eligibility';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  Text,
  TrailingRow,
  type BadgeProps,
} from '@/components/common';
import { CallButton } from '@/components/people/CallButton';
import { formatHours } from '@/utils/format';

const REASON_BADGES: Record<IneligibilityReason, BadgeProps> = {
  inactive: { label: 'Not joined', tone: 'neutral' },
  job: { label: 'Job', tone: 'neutral' },
  location: { label: 'Location', tone: 'neutral' },
  overlap: { label: 'Overlap', tone: 'neutral' },
  compliance: { label: 'Compliance', tone: 'danger' },
  barred: { label: 'Barred', tone: 'danger' },
  time_off: { label: 'Time off', tone: 'neutral' },
  hours: { label: 'Hours', tone: 'warning' },
};

interface CandidateRowProps {
  candidate: Candidate;
  /** The button's label for an eligible person. */
  assignLabel: string;
  isPending: boolean;
  disabled: boolean;
  onSelect: () => void;
}

function getActionLabel(
  { eligible, canOverride, canBorrow }: Candidate,
  assignLabel: string,
): string | null {
  if (eligible) return assignLabel;
  if (canOverride) return 'Override';
  return canBorrow ? 'Borrow' : null;
}

export function CandidateRow({
  candidate,
  assignLabel,
  isPending,
  disabled,
  onSelect,
}: CandidateRowProps): ReactNode {
  const {
    displayName,
    eligible,
    reasons,
    explanations,
    weekHours,
    causesOvertime,
    phone,
  } = candidate;
  const actionLabel = getActionLabel(candidate, assignLabel);

  const reasonBadges = reasons.map((reason) => (
    <Badge key={reason} {...REASON_BADGES[reason]} />
  ));
  const trailing = actionLabel ? (
    <View className="flex-row items-center gap-1">
      <CallButton displayName={displayName} phone={phone} />
      <Button
        size="small"
        variant={eligible ? 'tinted' : 'secondary'}
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${displayName}`}
        loading={isPending}
        disabled={disabled}
        onPress={onSelect}
      />
    </View>
  ) : (
    <View className="gap-1">{reasonBadges}</View>
  );

  return (
    <View
      testID="candidate"
      className="min-h-[60px] flex-row items-center gap-3 border-b border-border py-2"
    >
      <Avatar name={displayName} />
      <TrailingRow className="flex-1" trailing={trailing}>
        <Text variant="label">{displayName}</Text>
        {eligible && (
          <Text variant="caption" color="muted">
            {formatHours(weekHours)} that week{phone ? `\n${phone}` : ''}
          </Text>
        )}
        {eligible && causesOvertime && (
          <Text variant="caption" color="warning">
            Would go into overtime
          </Text>
        )}
        {explanations.map((explanation) => (
          <Text
            key={explanation}
            variant="caption"
            color={eligible ? 'warning' : 'muted'}
          >
            {explanation}
          </Text>
        ))}
        {!eligible && actionLabel && (
          <View className="pt-1">{reasonBadges}</View>
        )}
      </TrailingRow>
    </View>
  );
}
