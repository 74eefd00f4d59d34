import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import {
  canManageMember,
  listEditableFields,
} from '@rotaloom/core/rules/permissions';
import { getLocalDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import {
  Avatar,
  Button,
  Card,
  DetailRow,
  IconButton,
  Screen,
  Section,
} from '@/components/common';
import { AuditHistory } from '@/components/audit/AuditHistory';
import { QueryScreen } from '@/components/common/QueryScreen';
import { MemberDocuments } from '@/components/documents/MemberDocuments';
import { ComplianceSheetButton } from '@/components/exports/ComplianceSheetButton';
import { useApiQuery, useDisclosure, useMembership } from '@/hooks';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { formatDate } from '@/utils/format';
import { EditMemberSheet } from './EditMemberSheet';
import {
  InvitationCard,
  RemovedCard,
  RemoveMemberButton,
  SendInvitationButton,
} from './MemberAccessActions';
import { MemberBadges } from './MemberBadges';
import { MemberShifts } from './MemberShifts';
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

function PersonScreen({
  member,
  onRefresh,
}: {
  member: Member;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { memberId: viewerId, role, locationIds } = useMembership();
  const startCall = usePhoneCall();
  const editSheet = useDisclosure();
  const viewer = { id: viewerId, role, locationIds };
  const { id: memberId, phone } = member;
  const isRemoved = member.status === 'removed';
  const editableFields = isRemoved ? [] : listEditableFields(viewer, member);
  const canOpenRecords = isRemoved
    ? role === 'admin'
    : canManageMember(viewer, member);

  return (
    <Screen
      title={member.displayName}
      width="narrow"
      onRefresh={onRefresh}
      action={
        <>
          {phone !== null && (
            <IconButton
              icon="phone"
              label={`Call ${member.displayName}`}
              onPress={() => startCall(phone)}
            />
          )}
          {editableFields.length > 0 && (
            <Button
              label="Edit"
              variant="tinted"
              size="small"
              onPress={editSheet.open}
            />
          )}
        </>
      }
    >
      <ContactCard member={member} />
      {member.status === 'invited' && <InvitationCard member={member} />}
      {isRemoved && <RemovedCard member={member} />}
      <WorkSummary member={member} />
      {canOpenRecords && (
        <>
          <MemberDocuments memberId={memberId} />
          <ComplianceSheetButton memberId={memberId} />
        </>
      )}
      <MemberShifts memberId={memberId} />
      {canOpenRecords && <AuditHistory memberId={memberId} />}
      {role === 'admin' && !isRemoved && (
        <Section title="Access">
          {member.status === 'active' && memberId !== viewerId && (
            <SendInvitationButton member={member} />
          )}
          <RemoveMemberButton member={member} />
        </Section>
      )}
      {editSheet.isOpen && (
        <EditMemberSheet
          member={member}
          editableFields={editableFields}
          onClose={editSheet.close}
        />
      )}
    </Screen>
  );
}

export function PersonDetail({ memberId }: { memberId: string }): ReactNode {
  const member = useApiQuery(memberEndpoints.get, { params: { id: memberId } });
  return (
    <QueryScreen title="Person" query={member}>
      {(data) => <PersonScreen member={data} onRefresh={member.refetch} />}
    </QueryScreen>
  );
}
