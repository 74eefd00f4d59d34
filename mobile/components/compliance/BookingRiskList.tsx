import {
  complianceEndpoints,
  type BookingRisk,
  type ComplianceScope,
} from '@rotaloom/core/contract/compliance';
import { getLocalDate, getWeekStart } from '@rotaloom/core/rules/time';
import { describeList } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import {
  Button,
  ButtonRow,
  DetailRow,
  PagedList,
  RowCard,
} from '@/components/common';
import { useAppNavigation, usePagedQuery } from '@/hooks';
import { formatDayHeading, formatTimeRange } from '@/utils/format';

function BookingRiskCard({ risk }: { risk: BookingRisk }): ReactNode {
  const { navigate } = useAppNavigation();
  const { memberId, locationId, shiftId, timeZone } = risk;
  const weekStart = getWeekStart(getLocalDate(risk.start, timeZone));
  return (
    <RowCard
      tone="danger"
      title={risk.memberName}
      actions={
        <ButtonRow>
          <Button
            label="View person"
            variant="secondary"
            size="small"
            onPress={() => navigate('PersonDetail', { memberId })}
          />
          <Button
            label="View shift"
            variant="tinted"
            size="small"
            onPress={() => navigate('Rota', { locationId, weekStart, shiftId })}
          />
        </ButtonRow>
      }
    >
      <DetailRow
        icon="alert-circle"
        tone="danger"
        text={`No valid ${describeList(risk.typeNames)}`}
      />
      <>
        <DetailRow icon="clock" text={formatTimeRange(risk, timeZone)} />
        <DetailRow
          icon="map-pin"
          text={`${risk.locationName} · ${risk.jobName}`}
        />
      </>
    </RowCard>
  );
}

export function BookingRiskList({
  scope,
  header,
}: {
  scope: ComplianceScope;
  header: ReactNode;
}): ReactNode {
  const risks = usePagedQuery(complianceEndpoints.listBookingRisks, {
    query: scope,
  });
  return (
    <PagedList
      query={risks}
      getKey={({ assignmentId }) => assignmentId}
      getSectionTitle={({ start, timeZone }) =>
        formatDayHeading(getLocalDate(start, timeZone), timeZone)
      }
      renderItem={(risk) => <BookingRiskCard risk={risk} />}
      header={header}
      empty={{
        icon: 'shield',
        title: 'No shifts at risk',
        message:
          scope.typeId || scope.locationId
            ? 'None match these filters. Clear them to check every shift.'
            : 'Everyone who is booked has valid documents on the day.',
      }}
    />
  );
}
