import type { CoverShift } from '@rotaloom/core/contract/cover';
import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, DetailRow, Text, Touchable } from '@/components/common';
import { useApiQuery, useNow } from '@/hooks';
import { formatTimeRange } from '@/utils/format';
import { describeHeadline, getIssueBadge, getUrgencyBadge } from './coverText';
import { FlaggedAssignmentRow } from './FlaggedAssignmentRow';
import { VacancyButtons } from './VacancyButtons';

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
        data ? `${vacancies} · ${data.total || 'nobody'} eligible` : vacancies
      }
    />
  );
}

function ShiftDetails({ shift }: { shift: CoverShift }): ReactNode {
  const isDraft = shift.rotaStatus === 'draft';
  return (
    <>
      <DetailRow
        icon="map-pin"
        text={`${shift.locationName} · ${shift.jobName}`}
      />
      {isDraft && (
        <DetailRow
          icon="eye-off"
          tone="warning"
          text="This rota is not published yet"
        />
      )}
      {!isDraft && shift.vacancyCount > 0 && shift.open !== 'no' && (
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
    </>
  );
}

function FlaggedAssignments({ shift }: { shift: CoverShift }): ReactNode {
  return shift.flaggedAssignments.map((assignment) => (
    <FlaggedAssignmentRow key={assignment.id} assignment={assignment} />
  ));
}

export function CoverCard({
  shift,
  prominent,
  onOpen,
}: CoverCardProps): ReactNode {
  const now = useNow();
  const badge = prominent ? getUrgencyBadge(shift, now) : getIssueBadge(shift);
  const hasVacancy = shift.vacancyCount > 0;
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
          <FlaggedAssignments shift={shift} />
          {hasVacancy && <VacancyButtons shift={shift} onAssign={onOpen} />}
        </>
      }
    >
      <ShiftDetails shift={shift} />
      {hasVacancy && prominent && <EligibleCountRow shift={shift} />}
    </Card>
  );
}

/** The card as one line, for an extra-wide window. */
export function CoverRow({
  shift,
  onOpen,
}: Omit<CoverCardProps, 'prominent'>): ReactNode {
  const badge = getIssueBadge(shift);
  return (
    <Card testID="cover-shift" tone={badge.tone}>
      <View className="-my-1 flex-row items-center gap-4">
        <Touchable
          onPress={() => onOpen()}
          className="min-h-11 flex-1 flex-row items-center gap-4"
        >
          <Text variant="title">{formatTimeRange(shift, shift.timeZone)}</Text>
          <View className="flex-1 gap-1">
            <ShiftDetails shift={shift} />
          </View>
          <Badge {...badge} />
        </Touchable>
        {shift.vacancyCount > 0 && (
          <View>
            <VacancyButtons shift={shift} onAssign={onOpen} />
          </View>
        )}
      </View>
      <FlaggedAssignments shift={shift} />
    </Card>
  );
}
