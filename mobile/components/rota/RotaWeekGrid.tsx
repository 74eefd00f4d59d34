import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import type { StaffedShiftFields } from '@rotaloom/core/contract/rotas';
import {
  shiftFieldsSchema,
  type ShiftFields,
} from '@rotaloom/core/contract/shifts';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { addLocalDays } from '@rotaloom/core/rules/shiftTiming';
import { countDaysBetween } from '@rotaloom/core/rules/time';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import {
  EmptyState,
  Icon,
  QueryView,
  Text,
  Touchable,
} from '@/components/common';
import { NoJobState } from '@/components/jobs/NoJobState';
import { ConfirmDialog } from '@/components/modals';
import { useApiQuery, useMembership, usePreference, useToast } from '@/hooks';
import type { RotaWeek } from '@/hooks/useRotaQuery';
import { useShiftEditing } from '@/hooks/useShiftEditing';
import { formatDate } from '@/utils/format';
import type { GridSettings } from './grid/GridContext';
import { buildGridRows, groupByJob, groupByMember } from './grid/gridRows';
import { RotaGrid } from './grid/RotaGrid';
import type { ShiftDrop } from './grid/useShiftDrag';

type Grouping = 'job' | 'person';

interface RotaWeekGridProps extends Pick<
  GridSettings,
  'selectedShiftId' | 'onOpenShift' | 'onAddShift'
> {
  week: RotaWeek;
  onCopyShift: (fields: StaffedShiftFields) => Promise<void>;
  onRefresh: () => Promise<unknown>;
}

function getDroppedFields(
  { shift, cell }: ShiftDrop,
  timeZone: string,
): Pick<ShiftFields, 'jobId' | 'start' | 'end'> {
  const dayCount = countDaysBetween(shift.date, cell.date);
  return {
    jobId: cell.group.jobId ?? shift.jobId,
    start: addLocalDays(shift.start, dayCount, timeZone),
    end: addLocalDays(shift.end, dayCount, timeZone),
  };
}

function GroupingButton({
  grouping,
  onChange,
}: {
  grouping: Grouping;
  onChange: (grouping: Grouping) => void;
}): ReactNode {
  const otherGrouping = grouping === 'job' ? 'person' : 'job';
  const label = grouping === 'job' ? 'Jobs' : 'People';
  return (
    <Touchable
      aria-label={`${label}. View by ${otherGrouping}`}
      onPress={() => onChange(otherGrouping)}
      className="-my-2 min-h-11 grow flex-row items-center gap-1.5"
    >
      <Text variant="label" color="info">
        {label}
      </Text>
      <Icon name="repeat" size={14} color="info-text" />
    </Touchable>
  );
}

/** The grid of one week, by job or by person, with drag to move or copy. */
export function RotaWeekGrid({
  week: { location, weekStart, rota },
  onCopyShift,
  ...gridProps
}: RotaWeekGridProps): ReactNode {
  const { currency } = useMembership();
  const { showError } = useToast();
  const { updateShift } = useShiftEditing();
  const { value: grouping, setValue: setGrouping } = usePreference<Grouping>(
    'rotaGrouping',
    'job',
  );
  const [unconfirmedDrop, setUnconfirmedDrop] = useState<ShiftDrop>();
  const jobTree = useApiQuery(jobEndpoints.getTree, {});
  const jobs = jobTree.data?.jobs;
  const timeZone = location.effectiveTimeZone;

  const rows = useMemo(() => {
    const shifts = rota?.shifts ?? [];
    return buildGridRows(
      grouping === 'job'
        ? groupByJob(shifts, jobs ?? [], currency)
        : groupByMember(shifts),
      weekStart,
    );
  }, [rota, jobs, grouping, currency, weekStart]);

  function moveShift(drop: ShiftDrop): Promise<void> {
    return updateShift(drop.shift, getDroppedFields(drop, timeZone));
  }

  function handleDrop(drop: ShiftDrop): void {
    const { shift, isCopy } = drop;
    if (isCopy)
      onCopyShift({
        ...shiftFieldsSchema.parse(shift),
        ...getDroppedFields(drop, timeZone),
      }).catch(showError);
    else if (
      rota?.status === 'published' &&
      shift.assignments.some(isActiveAssignment)
    )
      setUnconfirmedDrop(drop);
    else moveShift(drop).catch(showError);
  }

  if (jobs?.length === 0)
    return (
      <ScrollView>
        <NoJobState />
      </ScrollView>
    );
  return (
    <>
      <QueryView scrollsError query={jobTree}>
        {() => (
          <RotaGrid
            {...gridProps}
            key={`${location.id} ${weekStart}`}
            rows={rows}
            weekStart={weekStart}
            timeZone={timeZone}
            corner={
              <GroupingButton grouping={grouping} onChange={setGrouping} />
            }
            footer={
              !rota?.shifts.length && (
                <EmptyState
                  icon="calendar"
                  title="No shifts this week"
                  message="Add one with a plus, copy last week or apply a template."
                />
              )
            }
            onDropShift={handleDrop}
          />
        )}
      </QueryView>
      {unconfirmedDrop && (
        <ConfirmDialog
          title="Move this shift?"
          message={`It becomes ${unconfirmedDrop.cell.group.title} on ${formatDate(unconfirmedDrop.cell.date, 'heading')}. Everyone on it is told and asked to confirm again.`}
          confirmLabel="Move"
          onConfirm={() => moveShift(unconfirmedDrop)}
          onClose={() => setUnconfirmedDrop(undefined)}
        />
      )}
    </>
  );
}
