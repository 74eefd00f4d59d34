import type { CoverShift } from '@rotaloom/core/contract/cover';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow, Card, DetailRow } from '@/components/common';
import { useOpenShift } from '@/components/openShifts/useOpenShift';
import { useApiQuery, useAppNavigation, useNow } from '@/hooks';
import { formatTimeRange } from '@/utils/format';
import { describeHeadline, getIssueBadge, getUrgencyBadge } from './coverText';
import { FlaggedAssignmentRow } from './FlaggedAssignmentRow';

interface CoverCardProps {
  shift: CoverShift;
  /** For Home: a headline, the day, and how many people are eligible. */
  prominent?: boolean;
  onOpen: () => void;
}

function EligibleCountRow({ shift }: { shift: CoverShift }): ReactNode {
  const { data } = useApiQuery(shiftEndpoints.listCandidates, {
    params: { id: shift.id },
    query: { eligibleOnly: true },
  });
  const vacancies = describeCount(shift.vacancyCount, 'open place');
  return (
    <DetailRow
      icon="users"
      text={
        data
          ? `${vacancies} · ${data.total || 'nobody'} eligible and free`
          : vacancies
      }
    />
  );
}

function VacancyButtons({ shift, onOpen }: CoverCardProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { setOpenMode, isPending } = useOpenShift(shift.id);
  const { locationId, weekStart, rotaStatus, open } = shift;
  return (
    <View className="wide:w-80">
      <ButtonRow>
        {rotaStatus === 'draft' && (
          <Button
            label="Open rota"
            variant="secondary"
            size="small"
            onPress={() => navigate('Rota', { locationId, weekStart })}
          />
        )}
        {rotaStatus === 'published' && open === 'no' && (
          <Button
            label="Post to board"
            variant="secondary"
            size="small"
            loading={isPending}
            onPress={() => setOpenMode('first_come')}
          />
        )}
        {rotaStatus === 'published' && open !== 'no' && (
          <Button
            label="Take off board"
            variant="secondary"
            size="small"
            loading={isPending}
            onPress={() => setOpenMode('no')}
          />
        )}
        <Button label="Assign" size="small" onPress={onOpen} />
      </ButtonRow>
    </View>
  );
}

export function CoverCard({
  shift,
  prominent,
  onOpen,
}: CoverCardProps): ReactNode {
  const now = useNow();
  const issueBadge = getIssueBadge(shift);
  const badge = prominent ? getUrgencyBadge(shift, now) : issueBadge;
  const hasVacancy = shift.vacancyCount > 0;
  const isDraft = shift.rotaStatus === 'draft';
  return (
    <Card
      testID="cover-shift"
      tone={badge.tone}
      title={
        prominent
          ? describeHeadline(shift, now)
          : formatTimeRange(shift, shift.timeZone)
      }
      badge={badge}
      onPress={onOpen}
      actions={
        <>
          {shift.flaggedAssignments.map((assignment) => (
            <FlaggedAssignmentRow key={assignment.id} assignment={assignment} />
          ))}
          {hasVacancy && <VacancyButtons shift={shift} onOpen={onOpen} />}
        </>
      }
    >
      <DetailRow
        icon="map-pin"
        text={`${shift.locationName} · ${shift.jobName}`}
      />
      {hasVacancy && prominent && <EligibleCountRow shift={shift} />}
      {isDraft && (
        <DetailRow
          icon="eye-off"
          tone="warning"
          text="This rota is not published yet"
        />
      )}
      {hasVacancy && !isDraft && shift.open !== 'no' && (
        <DetailRow
          icon="radio"
          tone="accent"
          text={
            shift.open === 'first_come'
              ? 'On the board, first come'
              : 'On the board, you pick'
          }
        />
      )}
    </Card>
  );
}
