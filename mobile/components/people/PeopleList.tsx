import {
  memberEndpoints,
  type Member,
  type MemberQuery,
} from '@rotaloom/core/contract/members';
import { canManageMember } from '@rotaloom/core/rules/permissions';
import { useState, type ReactNode } from 'react';
import {
  Button,
  IconButton,
  PagedList,
  Screen,
  SearchBox,
} from '@/components/common';
import { TransferButton } from '@/components/exports/TransferButton';
import {
  useAppNavigation,
  useDebouncedValue,
  useDefaultSelection,
  useMembership,
  usePagedQuery,
} from '@/hooks';
import { toggleItem } from '@/utils/toggleItem';
import { AddTeamCard } from './AddTeamCard';
import { BulkActions } from './BulkActions';
import { MemberFilterPills } from './MemberFilterPills';
import { MemberRow } from './MemberRow';
import { describePeople } from './peopleText';
import { SelectionBar } from './SelectionBar';
import { UnsentInvitationsCard } from './UnsentInvitationsCard';

interface PeopleListProps {
  openMemberId: string | undefined;
  onOpenMember: (memberId: string) => void;
}

export function PeopleList({
  openMemberId,
  onOpenMember,
}: PeopleListProps): ReactNode {
  const membership = useMembership();
  const { navigate } = useAppNavigation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<MemberQuery>({});
  // Null outside selection mode.
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const query = { ...filters, q: useDebouncedValue(search) };
  const members = usePagedQuery(
    memberEndpoints.list,
    { query },
    { keepPrevious: true },
  );
  useDefaultSelection(openMemberId, members.items[0]?.id, onOpenMember);
  const isFiltered = Object.values(query).some(Boolean);
  const isOnlyMember =
    membership.role === 'admin' &&
    !isFiltered &&
    members.total === 1 &&
    members.items[0]?.id === membership.memberId;

  function clearFilters(): void {
    setSearch('');
    setFilters({});
  }

  function renderMember(member: Member): ReactNode {
    if (!checkedIds)
      return (
        <MemberRow
          member={member}
          isOpen={member.id === openMemberId}
          onPress={() => onOpenMember(member.id)}
        />
      );
    return (
      <MemberRow
        member={member}
        isChecked={checkedIds.includes(member.id)}
        disabled={
          member.status === 'removed' || !canManageMember(membership, member)
        }
        onPress={() => setCheckedIds(toggleItem(checkedIds, member.id))}
      />
    );
  }

  function renderActions(): ReactNode {
    if (checkedIds)
      return (
        <Button
          label="Done"
          variant="tinted"
          size="small"
          onPress={() => setCheckedIds(null)}
        />
      );
    return (
      <>
        <IconButton
          icon="check-square"
          label="Select people"
          onPress={() => setCheckedIds([])}
        />
        <TransferButton kind="members" />
        {membership.role === 'admin' && (
          <Button
            label="Invite"
            size="small"
            onPress={() => navigate('InvitePerson')}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title="People"
      subtitle={
        members.total === undefined ? undefined : describePeople(members.total)
      }
      scroll={false}
      action={renderActions()}
      toolbar={
        <>
          <SearchBox
            label="Search people"
            value={search}
            onChange={setSearch}
          />
          <MemberFilterPills filters={filters} onChange={setFilters} />
          {checkedIds && (
            <SelectionBar
              query={query}
              checkedIds={checkedIds}
              onChange={setCheckedIds}
            />
          )}
        </>
      }
      footer={checkedIds && <BulkActions memberIds={checkedIds} />}
    >
      <PagedList
        dense
        query={members}
        getKey={({ id }) => id}
        renderItem={renderMember}
        header={
          !checkedIds &&
          (isOnlyMember ? <AddTeamCard /> : <UnsentInvitationsCard />)
        }
        empty={{
          icon: 'search',
          title: 'Nobody found',
          message:
            'Search by name, e-mail address, phone number or payroll ID.',
          action: { label: 'Show everyone', onPress: clearFilters },
        }}
      />
    </Screen>
  );
}
