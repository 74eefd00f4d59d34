import {
  shiftEndpoints,
  type Candidate,
  type ManagedShiftDetail,
} from '@rotaloom/core/contract/shifts';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { useState, type ReactNode } from 'react';
import { Notice, PagedList, SearchBox, Switch } from '@/components/common';
import { useDebouncedValue, useNow, usePagedQuery, useToast } from '@/hooks';
import { useShiftEditing, type AssignOptions } from '@/hooks/useShiftEditing';
import { AssigneeList } from './AssigneeList';
import { CandidateDialog } from './CandidateDialog';
import { CandidateRow } from './CandidateRow';
import { countVacancies } from './shiftStatus';

export function AssignTab({
  shift,
  header,
}: {
  shift: ManagedShiftDetail;
  header: ReactNode;
}): ReactNode {
  const { showError } = useToast();
  const { assignMember } = useShiftEditing();
  const [search, setSearch] = useState('');
  const [isAgreed, setIsAgreed] = useState(false);
  const [pendingMemberIds, setPendingMemberIds] = useState<string[]>([]);
  const [dialogCandidate, setDialogCandidate] = useState<Candidate>();
  const candidates = usePagedQuery(
    shiftEndpoints.listCandidates,
    { params: { id: shift.id }, query: { q: useDebouncedValue(search) } },
    { keepPrevious: true },
  );
  const isPublished = shift.rotaStatus === 'published';
  const isRecording = shift.end <= useNow() && isPublished;
  const isFull = countVacancies(shift) === 0;
  const bookingLabel = isAgreed ? 'Book' : 'Assign';

  async function assignCandidate(
    candidate: Candidate,
    options?: AssignOptions,
  ): Promise<void> {
    setPendingMemberIds((ids) => [...ids, candidate.memberId]);
    try {
      await assignMember(shift, candidate, {
        accept: isAgreed || isRecording,
        ...options,
      });
    } finally {
      setPendingMemberIds((ids) =>
        ids.filter((id) => id !== candidate.memberId),
      );
    }
  }

  function selectCandidate(candidate: Candidate): void {
    if (candidate.eligible && !isRecording)
      assignCandidate(candidate).catch(showError);
    else setDialogCandidate(candidate);
  }

  return (
    <>
      <PagedList
        dense
        query={candidates}
        getKey={(candidate) => candidate.memberId}
        getSectionTitle={(candidate) =>
          candidate.eligible ? 'Eligible' : 'Not eligible'
        }
        header={
          <>
            {header}
            <AssigneeList
              title="On this shift"
              shift={shift}
              assignments={shift.assignments.filter(isActiveAssignment)}
            />
            {isFull && (
              <Notice tone="success" message="Every place is filled." />
            )}
            <SearchBox
              label="Search people"
              value={search}
              onChange={setSearch}
            />
            {isPublished && !isRecording && !isFull && (
              <Switch
                label="Agreed by phone"
                hint="Book them without waiting for an answer."
                value={isAgreed}
                onChange={setIsAgreed}
              />
            )}
          </>
        }
        renderItem={(candidate) => (
          <CandidateRow
            candidate={candidate}
            assignLabel={isRecording ? 'Record' : bookingLabel}
            isPending={pendingMemberIds.includes(candidate.memberId)}
            disabled={isFull}
            onSelect={() => selectCandidate(candidate)}
          />
        )}
        empty={
          search
            ? {
                icon: 'search',
                title: 'No matches',
                message: 'Check the spelling, or try fewer letters.',
              }
            : {
                icon: 'users',
                title: 'Nobody else to assign',
                message: 'An Admin can invite more people from the People tab.',
              }
        }
      />
      {dialogCandidate && (
        <CandidateDialog
          shift={shift}
          candidate={dialogCandidate}
          isRecording={isRecording}
          onAssign={(options) => assignCandidate(dialogCandidate, options)}
          onClose={() => setDialogCandidate(undefined)}
        />
      )}
    </>
  );
}
