import { coverEndpoints } from '@rotaloom/core/contract/cover';
import { weekOverviewEndpoints } from '@rotaloom/core/contract/weekOverview';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { Button, Card, Icon, QueryView, Text } from '@/components/common';
import { CoverCard } from '@/components/cover/CoverCard';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import { useApiQuery, useAppNavigation, useIsWide, useNow } from '@/hooks';

const MAX_VISIBLE_COUNT = 3;
const URGENT_WINDOW_MS = 12 * HOUR_MS;
// Time alone makes an offer overdue, and no live event announces that.
const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

function EmptyCoverCard(): ReactNode {
  const { navigate } = useAppNavigation();
  const { data } = useApiQuery(weekOverviewEndpoints.listUpcoming, {});
  if (data?.weeks.length === 0) {
    return (
      <Card
        tone="info"
        title="No shifts planned"
        actions={
          <Button
            label="Add shifts"
            variant="tinted"
            onPress={() => navigate('Rota')}
          />
        }
      >
        <Text color="muted">
          The rota is empty for this week and the next two.
        </Text>
      </Card>
    );
  }
  return (
    <Card
      tone="success"
      title="No cover needed"
      leading={<Icon name="check-circle" size={22} color="success" />}
    >
      <Text color="muted">
        Open places and drop-outs show here as they happen.
      </Text>
    </Card>
  );
}

/** The top of the cover board. A phone shows the first shift, and more only if they are urgent. */
export function UrgentCover(): ReactNode {
  const { navigate } = useAppNavigation();
  const isWide = useIsWide();
  const urgentUntil = addMilliseconds(useNow(), URGENT_WINDOW_MS);
  const query = useApiQuery(
    coverEndpoints.list,
    {},
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const visibleShifts = (query.data?.items ?? [])
    .slice(0, MAX_VISIBLE_COUNT)
    .filter(
      (shift, index) => isWide || index === 0 || shift.start < urgentUntil,
    );
  const hiddenCount = (query.data?.total ?? 0) - visibleShifts.length;

  return (
    <QueryView query={query}>
      {() => (
        <>
          {visibleShifts.map((shift) => (
            <CoverCard
              key={shift.id}
              shift={shift}
              prominent
              onOpen={() => setSelectedShiftId(shift.id)}
            />
          ))}
          {visibleShifts.length === 0 && <EmptyCoverCard />}
          {hiddenCount > 0 && (
            <Button
              label={`${describeCount(hiddenCount, 'more shift')} on the cover board`}
              variant="tinted"
              size="small"
              onPress={() => navigate('CoverBoard')}
            />
          )}
          {selectedShiftId && (
            <ShiftSheet
              shiftId={selectedShiftId}
              onClose={() => setSelectedShiftId(undefined)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
