import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import type { TimesheetStatus } from '@rotaloom/core/rules/timesheets';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  PagedList,
  Pill,
  PillRow,
  Screen,
  SearchBox,
  WeekSwitcher,
  type EmptyStateProps,
} from '@/components/common';
import { PendingWeekCard } from '@/components/home/PendingHours';
import { LocationFilter } from '@/components/locations/LocationFilter';
import { PayWeekButton } from '@/components/payRuns/PayWeekButton';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import {
  countPendingTimesheets,
  countTimesheets,
} from '@/components/timesheets/counts';
import { ExpiredOffers } from '@/components/timesheets/ExpiredOffers';
import { STATUS_BADGES } from '@/components/timesheets/labels';
import { TimesheetSheet } from '@/components/timesheets/TimesheetDetails';
import { TimesheetListItem } from '@/components/timesheets/TimesheetListItem';
import { WeekApproval } from '@/components/timesheets/WeekApproval';
import {
  useApiQuery,
  useAppNavigation,
  useDebouncedValue,
  useHasAccess,
  useIsWide,
  usePagedQuery,
  useRouteParams,
} from '@/hooks';
import { useWeekParam } from '@/hooks/useWeekParam';
import { formatDate } from '@/utils/format';

/** Those that need the most attention come first. */
const STATUS_ORDER: TimesheetStatus[] = [
  'queried',
  'differing',
  'planned',
  'matching',
  'in_progress',
  'approved',
];

const EMPTY_WEEK: EmptyStateProps = {
  icon: 'clock',
  title: 'No hours this week',
  message: 'A timesheet appears here as soon as an accepted shift starts.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: 'No timesheets match',
  message: 'Try another name or filter.',
};

export function TimesheetsScreen(): ReactNode {
  const { setParams } = useAppNavigation();
  const params = useRouteParams<'Timesheets'>();
  const isWide = useIsWide();
  const isAdmin = useHasAccess('admin');
  const [locationId, setLocationId] = useState<string>();
  const [status, setStatus] = useState<TimesheetStatus>();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const q = useDebouncedValue(search);
  const weekStart = useWeekParam(params?.weekStart);
  const scope = { weekStart, locationId };
  const { data: totals } = useApiQuery(timesheetEndpoints.getTotals, {
    query: scope,
  });
  const timesheets = usePagedQuery(timesheetEndpoints.list, {
    query: { ...scope, status, q },
  });

  function showWeek(value: PlainDate): void {
    setParams<'Timesheets'>({ weekStart: value });
  }

  const previousWeekAction = {
    label: 'See the week before',
    onPress: () => showWeek(addDays(weekStart, -7)),
  };
  const clearFiltersAction = {
    label: 'Clear filters',
    onPress() {
      setStatus(undefined);
      setSearch('');
    },
  };
  const statuses = STATUS_ORDER.filter(
    (option) => option === status || countTimesheets(totals, option) > 0,
  );
  const isWeekApproved =
    !locationId &&
    countPendingTimesheets(totals) === 0 &&
    countTimesheets(totals, 'approved') > 0;
  const searchBox = (
    <SearchBox label="Search people" value={search} onChange={setSearch} />
  );

  return (
    <Screen
      title="Timesheets"
      scroll={false}
      toolbar={
        <>
          <View className="flex-row gap-3">
            <View className="flex-1">
              <WeekSwitcher weekStart={weekStart} onChange={showWeek} />
            </View>
            {isWide && <View className="flex-1">{searchBox}</View>}
          </View>
          <PillRow>
            <LocationFilter locationId={locationId} onChange={setLocationId} />
            {statuses.map((option) => (
              <Pill
                key={option}
                label={STATUS_BADGES[option].label}
                count={countTimesheets(totals, option)}
                selected={option === status}
                onPress={() =>
                  setStatus(option === status ? undefined : option)
                }
              />
            ))}
          </PillRow>
        </>
      }
    >
      <PagedList
        query={timesheets}
        header={
          <>
            {!params?.weekStart && (
              <PendingWeekCard
                title="Last week’s hours"
                weekStart={addDays(weekStart, -7)}
              />
            )}
            <ExpiredOffers scope={scope} onSelectShift={setSelectedShiftId} />
            {totals && totals.statuses.length > 0 && (
              <>
                <WeekApproval
                  key={`${weekStart} ${locationId}`}
                  scope={scope}
                  totals={totals}
                />
                {isAdmin && isWeekApproved && (
                  <PayWeekButton weekStart={weekStart} />
                )}
                {!isWide && searchBox}
              </>
            )}
          </>
        }
        getKey={({ id }) => id}
        getSectionTitle={({ date }) => formatDate(date, 'heading')}
        renderItem={(timesheet) => (
          <TimesheetListItem
            timesheet={timesheet}
            onPress={() => setOpenId(timesheet.id)}
          />
        )}
        empty={
          status || q
            ? { ...NO_MATCHES, action: clearFiltersAction }
            : { ...EMPTY_WEEK, action: previousWeekAction }
        }
      />
      {openId && (
        <TimesheetSheet
          timesheetId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {selectedShiftId && (
        <ShiftSheet
          shiftId={selectedShiftId}
          initialTab="details"
          onClose={() => setSelectedShiftId(undefined)}
        />
      )}
    </Screen>
  );
}
