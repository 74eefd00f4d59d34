import {
  COVER_ISSUES,
  coverEndpoints,
  type CoverIssue,
  type CoverScope,
} from '@rotaloom/core/contract/cover';
import { useState, type ReactNode } from 'react';
import { DateRangePill } from '@/components/audit/DateRangePill';
import {
  Button,
  FilterPill,
  PagedList,
  PillRow,
  PillTabs,
  Screen,
} from '@/components/common';
import { CoverCard, CoverRow } from '@/components/cover/CoverCard';
import { LocationFilter } from '@/components/locations/LocationFilter';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import { TimeOffSheet } from '@/components/timeOff/TimeOffSheet';
import {
  useApiQuery,
  useAppNavigation,
  useDisclosure,
  useIsExtraWide,
  usePagedQuery,
  useRouteParams,
} from '@/hooks';
import { useJobPicker } from '@/hooks/usePickers';
import { formatDayHeading } from '@/utils/format';

const ISSUE_LABELS: Record<CoverIssue, string> = {
  vacancy: 'Open places',
  dropout: 'Drop-outs',
  overdue: 'No answer',
  at_risk: 'At risk',
};

export function CoverBoardScreen(): ReactNode {
  const { setParams } = useAppNavigation();
  const params = useRouteParams<'CoverBoard'>();
  const issue = COVER_ISSUES.find((value) => value === params?.issue);
  const [scope, setScope] = useState<CoverScope>({});
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const sickCallSheet = useDisclosure();
  const jobPicker = useJobPicker();
  const shifts = usePagedQuery(coverEndpoints.list, {
    query: { ...scope, issue },
  });
  const { data: counts } = useApiQuery(
    coverEndpoints.countIssues,
    { query: scope },
    { keepPrevious: true },
  );
  const ShiftItem = useIsExtraWide() ? CoverRow : CoverCard;
  const isFiltered = [issue, ...Object.values(scope)].some(Boolean);

  function clearFilters(): void {
    setScope({});
    setParams<'CoverBoard'>({ issue: undefined });
  }

  return (
    <Screen
      title="Cover board"
      scroll={false}
      action={
        <Button
          label="Sick call"
          icon="thermometer"
          variant="tinted"
          size="small"
          onPress={sickCallSheet.open}
        />
      }
      toolbar={
        <PillTabs
          options={[
            { value: 'all', label: 'All' },
            ...COVER_ISSUES.map((value) => ({
              value,
              label: ISSUE_LABELS[value],
              count: counts?.[value],
            })),
          ]}
          value={issue ?? 'all'}
          onChange={(value) => setParams<'CoverBoard'>({ issue: value })}
        />
      }
    >
      <PagedList
        query={shifts}
        header={
          <PillRow>
            <DateRangePill
              from={scope.from}
              to={scope.to}
              onChange={(dates) => setScope({ ...scope, ...dates })}
            />
            <LocationFilter
              locationId={scope.locationId}
              onChange={(locationId) => setScope({ ...scope, locationId })}
            />
            <FilterPill
              label="Job"
              allLabel="All jobs"
              {...jobPicker}
              value={scope.jobId}
              onChange={(jobId) => setScope({ ...scope, jobId })}
            />
          </PillRow>
        }
        getKey={({ id }) => id}
        getSectionTitle={({ date, timeZone }) =>
          formatDayHeading(date, timeZone)
        }
        renderItem={(shift) => (
          <ShiftItem
            shift={shift}
            onOpen={() => setSelectedShiftId(shift.id)}
          />
        )}
        empty={
          isFiltered
            ? {
                icon: 'check-circle',
                title: 'Nothing here',
                message: 'No shift that matches these filters needs you.',
                action: { label: 'Clear filters', onPress: clearFilters },
              }
            : {
                icon: 'check-circle',
                title: 'No cover needed',
                message:
                  'Open places, drop-outs, unanswered offers and bookings at risk show here as they happen.',
              }
        }
      />
      {selectedShiftId && (
        <ShiftSheet
          shiftId={selectedShiftId}
          onClose={() => setSelectedShiftId(undefined)}
        />
      )}
      {sickCallSheet.isOpen && <TimeOffSheet onClose={sickCallSheet.close} />}
    </Screen>
  );
}
