import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import {
  coverEndpoints,
  type ExpiredOfferQuery,
} from '@rotaloom/core/contract/cover';
import { describeCount, describeList } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { Button, Card, MenuGroup, MenuRow, Text } from '@/components/common';
import { ReasonDialog } from '@/components/modals';
import { SkippedDialog, type Outcome } from '@/components/rota/SkippedDialog';
import { useApiMutation, useApiQuery, useDisclosure, useToast } from '@/hooks';
import { formatShiftTime } from '@/utils/shiftText';

interface ExpiredOffersProps {
  scope: ExpiredOfferQuery;
  onSelectShift: (shiftId: string) => void;
}

function RecordAllButton({
  assignmentIds,
}: {
  assignmentIds: string[];
}): ReactNode {
  const dialog = useDisclosure();
  const { showToast } = useToast();
  const [outcome, setOutcome] = useState<Outcome>();
  const acceptMany = useApiMutation(assignmentEndpoints.acceptMany);

  async function recordWork(reason: string): Promise<void> {
    const { acceptedCount, skipped } = await acceptMany.mutateAsync({
      body: { assignmentIds, reason },
    });
    const title = `${describeCount(acceptedCount, 'timesheet')} added`;
    if (skipped.length > 0)
      setOutcome({ title, message: 'These could not be recorded:', skipped });
    else showToast(title);
  }

  return (
    <>
      <Button
        label="Record all as worked"
        variant="tinted"
        className="wide:self-start"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ReasonDialog
          title="Record that everyone listed worked?"
          message={`This adds ${describeCount(assignmentIds.length, 'timesheet')} for you to approve, and each person is told.`}
          hint="Kept in the audit trail."
          confirmLabel="Record"
          onConfirm={recordWork}
          onClose={dialog.close}
        />
      )}
      {outcome && !dialog.isOpen && (
        <SkippedDialog {...outcome} onClose={() => setOutcome(undefined)} />
      )}
    </>
  );
}

/** Lists the first page only: a shift leaves the list once its offers are recorded or withdrawn. */
export function ExpiredOffers({
  scope,
  onSelectShift,
}: ExpiredOffersProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { data } = useApiQuery(coverEndpoints.listExpiredOffers, {
    query: scope,
  });
  if (!data?.total) return null;
  return (
    <>
      <Card
        tone="warning"
        title={`${describeCount(data.total, 'shift')} ended with no answer`}
        actions={
          <Button
            label={isExpanded ? 'Hide the list' : 'Check who worked'}
            variant="secondary"
            size="small"
            className="wide:self-start"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      >
        <Text color="muted">
          Anyone who worked without accepting is not paid until you record it.
        </Text>
      </Card>
      {isExpanded && (
        <MenuGroup>
          {data.items.map((shift) => (
            <MenuRow
              key={shift.id}
              title={describeList(shift.displayNames)}
              subtitle={`${formatShiftTime(shift)} · ${shift.locationName}`}
              onPress={() => onSelectShift(shift.id)}
            />
          ))}
        </MenuGroup>
      )}
      {isExpanded && (
        <RecordAllButton
          assignmentIds={data.items.flatMap((shift) => shift.assignmentIds)}
        />
      )}
    </>
  );
}
