import {
  assignmentEndpoints,
  type BulkAcceptance,
  type MemberOffers,
} from '@rotaloom/core/contract/assignments';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Checkbox, PagedList } from '@/components/common';
import { Sheet } from '@/components/modals';
import { CallButton } from '@/components/people/CallButton';
import { useApiMutation, usePagedQuery } from '@/hooks';
import { formatDate } from '@/utils/format';
import { toggleItem } from '@/utils/toggleItem';
import type { Outcome } from './SkippedDialog';

interface AcceptOffersSheetProps {
  rotaId: string;
  onAccepted: (outcome: Outcome) => void;
  onClose: () => void;
}

/** "2 shifts: Mon, Thu" */
function describeOffers({ offers }: MemberOffers): string {
  const weekdays = offers.map(({ date }) => formatDate(date, 'weekdayShort'));
  return `${describeCount(offers.length, 'shift')}: ${weekdays.join(', ')}`;
}

function listMemberIds(members: readonly MemberOffers[]): string[] {
  return members.map(({ memberId }) => memberId);
}

/** Accepts only the rows that have been loaded, so nobody is booked who was never listed. */
export function AcceptOffersSheet({
  rotaId,
  onAccepted,
  onClose,
}: AcceptOffersSheetProps): ReactNode {
  const members = usePagedQuery(assignmentEndpoints.listUnanswered, {
    params: { id: rotaId },
  });
  const acceptMany = useApiMutation(assignmentEndpoints.acceptMany);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const selectedIds =
    chosenIds ??
    listMemberIds(members.items.filter(({ isSignedIn }) => !isSignedIn));
  const selectedMembers = members.items.filter(({ memberId }) =>
    selectedIds.includes(memberId),
  );
  const assignmentIds = selectedMembers.flatMap(({ offers }) =>
    offers.map(({ id }) => id),
  );

  function reportResult({ acceptedCount, skipped }: BulkAcceptance): void {
    onClose();
    onAccepted({
      title: `${describeCount(acceptedCount, 'shift')} accepted`,
      message: 'These could not be accepted:',
      skipped,
    });
  }

  return (
    <Sheet
      title="Accept for workers"
      subtitle="Tick those who have agreed. It is logged, and they are told."
      scroll={false}
      onClose={onClose}
      footer={
        members.items.length > 0 && (
          <Button
            label={
              assignmentIds.length > 0
                ? `Accept ${describeCount(assignmentIds.length, 'shift')}`
                : 'Accept'
            }
            disabled={assignmentIds.length === 0}
            loading={acceptMany.isPending}
            onPress={() =>
              acceptMany.mutate(
                { body: { assignmentIds } },
                { onSuccess: reportResult },
              )
            }
          />
        )
      }
    >
      <PagedList
        query={members}
        dense
        header={
          members.items.length > 1 && (
            <Checkbox
              label={`All ${members.items.length} listed`}
              value={selectedMembers.length === members.items.length}
              onChange={(isChecked) =>
                setChosenIds(isChecked ? listMemberIds(members.items) : [])
              }
            />
          )
        }
        getKey={({ memberId }) => memberId}
        getSectionTitle={({ isSignedIn }) =>
          isSignedIn ? 'Can answer in the app' : 'Not using the app'
        }
        renderItem={(member) => (
          <View className="flex-row items-center gap-3 py-1.5">
            <View className="flex-1">
              <Checkbox
                label={member.displayName}
                hint={describeOffers(member)}
                value={selectedIds.includes(member.memberId)}
                onChange={() =>
                  setChosenIds(toggleItem(selectedIds, member.memberId))
                }
              />
            </View>
            <CallButton {...member} />
          </View>
        )}
        empty={{
          icon: 'check-circle',
          title: 'Nothing to accept',
          message: 'Every coming offer this week has an answer.',
        }}
      />
    </Sheet>
  );
}
