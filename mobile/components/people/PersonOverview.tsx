import type { Member } from '@rotaloom/core/contract/members';
import { getLocalDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import {
  Avatar,
  ButtonRow,
  Card,
  DetailRow,
  FormCard,
} from '@/components/common';
import { useMembership } from '@/hooks';
import { formatDate } from '@/utils/format';
import {
  InvitationCard,
  RemovedCard,
  SendInvitationButton,
} from './MemberAccessActions';
import { MemberBadges } from './MemberBadges';
import { RemoveMemberButton } from './RemoveMemberButton';
import { WorkSummary } from './WorkSummary';

function ContactCard({ member }: { member: Member }): ReactNode {
  const { timeZone } = useMembership();
  const { displayName, email, phone, joinedAt, removedAt } = member;
  const formatDay = (instant: string): string =>
    formatDate(getLocalDate(instant, timeZone));
  return (
    <Card leading={<Avatar name={displayName} size="large" />}>
      <MemberBadges member={member} />
      {email !== null && <DetailRow icon="mail" text={email} />}
      {phone !== null && <DetailRow icon="phone" text={phone} />}
      {joinedAt !== null && (
        <DetailRow icon="calendar" text={`Joined ${formatDay(joinedAt)}`} />
      )}
      {removedAt !== null && (
        <DetailRow icon="user-x" text={`Left ${formatDay(removedAt)}`} />
      )}
    </Card>
  );
}

export function PersonOverview({ member }: { member: Member }): ReactNode {
  const { memberId: viewerId, role } = useMembership();
  const { id, status } = member;
  return (
    <>
      <ContactCard member={member} />
      {status === 'invited' && <InvitationCard member={member} />}
      {status === 'removed' && <RemovedCard member={member} />}
      <WorkSummary member={member} />
      {role === 'admin' && status !== 'removed' && (
        <FormCard title="Access">
          <ButtonRow>
            {status === 'active' && id !== viewerId && (
              <SendInvitationButton member={member} />
            )}
            <RemoveMemberButton member={member} />
          </ButtonRow>
        </FormCard>
      )}
    </>
  );
}
