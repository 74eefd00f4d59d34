import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import { useState, type ReactNode } from 'react';
import {
  Avatar,
  MenuGroup,
  MenuRow,
  PagedList,
  SearchBox,
  Text,
} from '@/components/common';
import { Sheet } from '@/components/modals';
import {
  useDebouncedValue,
  useMembership,
  usePagedQuery,
  useQueuedAction,
} from '@/hooks';
import { formatShiftTime } from '@/utils/shiftText';
import { OfferRow } from './OfferRow';

interface SwapSheetProps {
  assignment: AssignmentWithShift;
  onClose: () => void;
}

export function SwapSheet({
  assignment: { id: assignmentId, shift },
  onClose,
}: SwapSheetProps): ReactNode {
  const { swapNeedsApproval } = useMembership();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const colleagues = usePagedQuery(
    shiftEndpoints.listCandidates,
    { params: { id: shift.id }, query: { q: searchQuery, eligibleOnly: true } },
    { keepPrevious: true },
  );
  const createSwap = useQueuedAction(swapEndpoints.create);
  const description = formatShiftTime(shift);

  function offerShift(toMemberId?: string): void {
    onClose();
    createSwap(
      { body: { assignmentId, toMemberId } },
      { recordId: assignmentId, label: 'Swap', description },
    );
  }

  return (
    <Sheet
      title="Swap this shift"
      subtitle={description}
      scroll={false}
      onClose={onClose}
    >
      <PagedList
        dense
        query={colleagues}
        getKey={({ memberId }) => memberId}
        header={
          <>
            <MenuGroup>
              <MenuRow
                icon="repeat"
                tone="accent"
                title="Post to the board"
                subtitle="Any colleague who can work it may take it"
                actionIcon="send"
                onPress={() => offerShift()}
              />
            </MenuGroup>
            <Text color="muted">
              {`The shift stays yours until someone takes it${swapNeedsApproval ? ' and a manager approves' : ''}.`}
            </Text>
            <Text variant="overline" color="muted" className="mt-3">
              Or offer it to a colleague
            </Text>
            <SearchBox
              label="Search colleagues"
              value={searchText}
              onChange={setSearchText}
            />
          </>
        }
        renderItem={({ memberId, displayName }) => (
          <OfferRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            accessibilityLabel={`Offer to ${displayName}`}
            onOffer={() => offerShift(memberId)}
          />
        )}
        empty={{
          icon: 'users',
          title: searchQuery ? 'No match' : 'Nobody is free',
          message:
            'Only colleagues who can work this shift are listed. You can still post it to the board.',
        }}
      />
    </Sheet>
  );
}
