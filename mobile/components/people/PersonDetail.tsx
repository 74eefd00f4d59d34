import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import {
  canManageMember,
  listEditableFields,
} from '@rotaloom/core/rules/permissions';
import { useState, type ReactNode } from 'react';
import { AuditHistory } from '@/components/audit/AuditHistory';
import { AvailabilityEditor } from '@/components/availability/AvailabilityEditor';
import {
  Button,
  PillTabs,
  QueryScreen,
  Screen,
  Section,
} from '@/components/common';
import { MemberDocuments } from '@/components/documents/MemberDocuments';
import { MemberTimeOff } from '@/components/timeOff/MemberTimeOff';
import { useApiQuery, useDisclosure, useMembership } from '@/hooks';
import { CallButton } from './CallButton';
import { EditMemberSheet } from './EditMemberSheet';
import { MemberShifts } from './MemberShifts';
import { PersonOverview } from './PersonOverview';
import { UnqualifiedShiftsCard } from './UnqualifiedShiftsCard';

const TABS = [
  { value: 'details', label: 'Details' },
  { value: 'shifts', label: 'Shifts' },
  { value: 'documents', label: 'Documents' },
  { value: 'availability', label: 'Availability' },
  { value: 'history', label: 'History' },
] as const;

type Tab = (typeof TABS)[number]['value'];

function TabContent({ tab, member }: { tab: Tab; member: Member }): ReactNode {
  switch (tab) {
    case 'details':
      return <PersonOverview member={member} />;
    case 'shifts':
      return <MemberShifts memberId={member.id} />;
    case 'documents':
      return (
        <MemberDocuments
          memberId={member.id}
          canRequest={member.status !== 'removed'}
        />
      );
    case 'availability':
      return (
        <>
          <Section title="Weekly availability">
            <AvailabilityEditor member={member} />
          </Section>
          <MemberTimeOff memberId={member.id} />
        </>
      );
    case 'history':
      return <AuditHistory memberId={member.id} />;
  }
}

function PersonScreen({
  member,
  onRefresh,
}: {
  member: Member;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { memberId: viewerId, role, locationIds } = useMembership();
  const [tab, setTab] = useState<Tab>('details');
  const editSheet = useDisclosure();
  const viewer = { id: viewerId, role, locationIds };
  const { displayName, phone } = member;
  const isRemoved = member.status === 'removed';
  const editableFields = isRemoved ? [] : listEditableFields(viewer, member);
  const canOpenRecords = isRemoved
    ? role === 'admin'
    : canManageMember(viewer, member);
  const tabVisibility: Record<Tab, boolean> = {
    details: true,
    shifts: true,
    documents: canOpenRecords,
    availability: canOpenRecords && !isRemoved,
    history: canOpenRecords,
  };

  return (
    <Screen
      title={displayName}
      width="narrow"
      onRefresh={onRefresh}
      action={
        <>
          <CallButton displayName={displayName} phone={phone} />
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
      toolbar={
        <PillTabs
          options={TABS.filter(({ value }) => tabVisibility[value])}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {(tab === 'details' || tab === 'shifts') && (
        <UnqualifiedShiftsCard member={member} />
      )}
      <TabContent tab={tab} member={member} />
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
