import { useIsFocused } from '@react-navigation/native';
import {
  isManagedShiftDetail,
  shiftEndpoints,
  type ManagedShiftDetail,
} from '@rotaloom/core/contract/shifts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  DetailRow,
  EmptyState,
  PillTabs,
  QueryView,
  TrailingRow,
  type PillOption,
} from '@/components/common';
import { Sheet } from '@/components/modals';
import { useApiQuery, useIsLargeText, useIsPhoneLandscape } from '@/hooks';
import { hasErrorStatus } from '@/services/apiErrors';
import { formatDate, formatTimeRange } from '@/utils/format';
import { AssignTab } from './AssignTab';
import { ShiftActions, ShiftDetailsTab } from './ShiftDetailsTab';
import { countVacancies, getShiftBadge } from './shiftStatus';

type ShiftTab = 'assign' | 'details';

const TABS: PillOption<ShiftTab>[] = [
  { value: 'assign', label: 'Assign' },
  { value: 'details', label: 'Details' },
];

interface ShiftSheetProps {
  shiftId: string;
  /** Defaults to Assign for a shift with a vacancy. */
  initialTab?: ShiftTab;
  /** Sits beside the grid instead of covering it. */
  docked?: boolean;
  onClose: () => void;
}

/** Requests to pick from are under Details. */
function getDefaultTab(shift: ManagedShiftDetail): ShiftTab {
  const acceptsClaims =
    shift.rotaStatus === 'published' && shift.open === 'manager_picks';
  return countVacancies(shift) > 0 && !acceptsClaims ? 'assign' : 'details';
}

function ShiftHeading({ shift }: { shift: ManagedShiftDetail }): ReactNode {
  return (
    <View className="-mt-1 gap-1">
      <DetailRow
        icon="clock"
        text={`${formatDate(shift.date, 'heading')}, ${formatTimeRange(shift, shift.timeZone)}`}
      />
      <TrailingRow trailing={<Badge {...getShiftBadge(shift)} />}>
        <DetailRow icon="map-pin" text={shift.locationName} />
      </TrailingRow>
    </View>
  );
}

/** Everything a manager does with one shift. */
export function ShiftSheet({
  shiftId,
  initialTab,
  docked,
  onClose,
}: ShiftSheetProps): ReactNode {
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const isPhoneLandscape = useIsPhoneLandscape();
  // A fixed heading would otherwise leave the tab too little height.
  const isHeadingFixed = !isLargeText && !isPhoneLandscape;
  const query = useApiQuery(shiftEndpoints.get, { params: { id: shiftId } });
  const isRemoved = hasErrorStatus(query.error, 404);
  const shift =
    query.data && !isRemoved && isManagedShiftDetail(query.data)
      ? query.data
      : undefined;
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const tab =
    shift && !shift.cancelled
      ? (selectedTab ?? getDefaultTab(shift))
      : 'details';
  // Fixed once the data is fresh, so that filling the last vacancy does not switch the tab.
  if (shift && !selectedTab && !query.isFetching) setSelectedTab(tab);

  function renderFooter(): ReactNode {
    if (!shift || shift.cancelled) return null;
    if (tab === 'details')
      return <ShiftActions shift={shift} onRemoved={onClose} />;
    return (
      countVacancies(shift) === 0 && <Button label="Done" onPress={onClose} />
    );
  }

  function renderTab(): ReactNode {
    if (!shift)
      return (
        <EmptyState
          icon="slash"
          title="Not available"
          message="You do not manage this location."
        />
      );
    const header = !isHeadingFixed && <ShiftHeading shift={shift} />;
    return tab === 'assign' ? (
      <AssignTab shift={shift} header={header} />
    ) : (
      <ShiftDetailsTab shift={shift} header={header} />
    );
  }

  // A modal would otherwise cover a page that was opened from it.
  if (!isFocused) return null;
  return (
    <Sheet
      title={shift?.jobName ?? 'Shift'}
      docked={docked}
      // Full height while loading too, so that the sheet does not jump.
      scroll={tab !== 'assign' && !query.isPending}
      onClose={onClose}
      toolbar={
        shift && (
          <>
            {isHeadingFixed && <ShiftHeading shift={shift} />}
            {!shift.cancelled && (
              <PillTabs options={TABS} value={tab} onChange={setSelectedTab} />
            )}
          </>
        )
      }
      footer={renderFooter()}
    >
      <QueryView query={query}>{renderTab}</QueryView>
    </Sheet>
  );
}
