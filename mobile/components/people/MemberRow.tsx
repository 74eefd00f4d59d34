import type { Member } from '@rotaloom/core/contract/members';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Text, TONE_CLASSES, Touchable } from '@/components/common';
import { CheckMark } from '@/components/common/Toggles';
import { COMPLIANCE_BADGES } from '@/components/documents/documentText';
import { joinClasses } from '@/utils/classNames';
import { MemberBadges, STATUS_BADGES } from './MemberBadges';

interface MemberRowProps {
  member: Member;
  /** Its detail is open beside the list. */
  isOpen?: boolean;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function MemberRow({
  member,
  isOpen,
  isChecked,
  disabled,
  onPress,
}: MemberRowProps): ReactNode {
  const { tone } =
    member.status === 'active'
      ? COMPLIANCE_BADGES[member.complianceStatus]
      : STATUS_BADGES[member.status];
  const summary = [member.jobs, member.locations]
    .filter((records) => records.length > 0)
    .map((records) => records.map(({ name }) => name).join(', '))
    .join(' · ');

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      className={joinClasses(
        'mb-2 flex-row items-center gap-3 rounded-xl border border-l-4 bg-card p-3',
        isOpen || isChecked ? 'border-info' : 'border-border',
        TONE_CLASSES[tone].edge,
        disabled && 'opacity-50',
      )}
    >
      {isChecked === undefined ? (
        <Avatar name={member.displayName} />
      ) : (
        <View className="w-10 items-center">
          <CheckMark checked={isChecked} />
        </View>
      )}
      <View className="flex-1 gap-1">
        <View>
          <Text variant="title" numberOfLines={2}>
            {member.displayName}
          </Text>
          <Text color="muted" numberOfLines={1}>
            {summary || member.email}
          </Text>
        </View>
        <MemberBadges member={member} />
      </View>
    </Touchable>
  );
}
