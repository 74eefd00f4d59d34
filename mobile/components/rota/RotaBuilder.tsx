import type { Location } from '@rotaloom/core/contract/locations';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  IconButton,
  QueryView,
  Screen,
  WeekSwitcher,
} from '@/components/common';
import { ActionSheet, OptionPicker, type Option } from '@/components/modals';
import {
  useIsLargeText,
  useIsPhoneLandscape,
  useIsWide,
  useToast,
} from '@/hooks';
import { useRotaFill } from '@/hooks/useRotaFill';
import { useRotaQuery } from '@/hooks/useRotaQuery';
import type { RotaSelection } from '@/hooks/useRotaSelection';
import { PublishButton } from './PublishButton';
import { RotaModal, type OpenRotaModal } from './RotaModal';
import { RotaTotals } from './RotaTotals';
import type { UndoableChange } from './RotaUndoContext';
import { RotaWeekGrid } from './RotaWeekGrid';
import { SkippedDialog, type Outcome } from './SkippedDialog';
import { UndoButton } from './UndoButton';
import { useRotaActions } from './useRotaActions';

interface RotaBuilderProps {
  locations: readonly Location[];
  selection: RotaSelection;
  lastChange: UndoableChange | undefined;
  onUndone: () => void;
}

function listLocationOptions(locations: readonly Location[]): Option[] {
  return [...locations]
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map(({ id, name, addressText, archived }) => ({
      value: id,
      label: name,
      description: archived ? 'Archived' : addressText,
    }));
}

export function RotaBuilder({
  locations,
  selection,
  lastChange,
  onUndone,
}: RotaBuilderProps): ReactNode {
  const { location, weekStart, selectWeek } = selection;
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const isPhoneLandscape = useIsPhoneLandscape();
  const { showToast } = useToast();
  const [modal, setModal] = useState<OpenRotaModal>();
  const [outcome, setOutcome] = useState<Outcome>();
  const query = useRotaQuery(location.id, weekStart);
  const rota = query.data ?? null;
  const week = { location, weekStart, rota };
  const fill = useRotaFill(week, reportOutcome);
  const actions = useRotaActions(week, (name) => setModal({ name }));
  const hasShifts = rota !== null && rota.shifts.length > 0;
  // The actions would treat a week that failed to load as empty.
  const showsActions = query.data !== undefined || !query.error;
  const closeModal = (): void => setModal(undefined);

  function reportOutcome(result: Outcome): void {
    if (result.skipped.length > 0) setOutcome(result);
    else showToast(result.title);
  }

  const actionButtons = actions
    .filter((action) => action.isPrimary)
    .map(({ title, icon, onPress }) => (
      <Button
        key={title}
        size="small"
        variant="secondary"
        label={title}
        icon={icon}
        onPress={onPress}
        className="grow"
      />
    ));

  return (
    <Screen
      title={location.name}
      onTitlePress={
        locations.length > 1 ? () => setModal({ name: 'location' }) : undefined
      }
      width="full"
      scroll={false}
      action={
        <>
          {rota?.status === 'draft' && lastChange?.rotaId === rota.id && (
            <UndoButton change={lastChange} onUndone={onUndone} />
          )}
          {isWide && showsActions && (
            <Button
              size="small"
              variant="tinted"
              icon="plus"
              label="Add shift"
              onPress={() => setModal({ name: 'add' })}
            />
          )}
          {hasShifts && (
            <PublishButton
              rota={rota}
              onPress={() => setModal({ name: 'publish' })}
            />
          )}
        </>
      }
      toolbar={
        <View className="gap-2 wide:gap-3">
          <View className="gap-2 wide:flex-row wide:flex-wrap wide:justify-between">
            <WeekSwitcher
              weekStart={weekStart}
              timeZone={location.effectiveTimeZone}
              onChange={(date) => selectWeek({ weekStart: date })}
            />
            {isWide && showsActions && (
              <View className="flex-row gap-2">
                {!isPhoneLandscape && !isLargeText && actionButtons}
                <IconButton
                  filled
                  icon="more-horizontal"
                  label="Rota actions"
                  onPress={() => setModal({ name: 'menu' })}
                />
              </View>
            )}
          </View>
          {hasShifts && !isPhoneLandscape && <RotaTotals rota={rota} />}
          {!hasShifts &&
            !isWide &&
            !isLargeText &&
            query.data !== undefined && (
              <View className="flex-row flex-wrap gap-2">{actionButtons}</View>
            )}
        </View>
      }
      addAction={
        !isWide && showsActions
          ? { label: 'Rota actions', onPress: () => setModal({ name: 'menu' }) }
          : undefined
      }
    >
      <QueryView scrollsError query={query}>
        {() => (
          <RotaWeekGrid
            week={week}
            selectedShiftId={selection.shiftId}
            onOpenShift={selection.selectShift}
            onAddShift={(cell) => setModal({ name: 'add', cell })}
            onCopyShift={(fields) => fill.addShifts([fields])}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {modal?.name === 'location' && (
        <OptionPicker
          title="Location"
          options={listLocationOptions(locations)}
          selectedValues={[location.id]}
          onSelect={({ value }) => selectWeek({ locationId: value })}
          onClose={closeModal}
        />
      )}
      {modal?.name === 'menu' && (
        <ActionSheet
          title="Rota actions"
          actions={actions}
          onClose={closeModal}
        />
      )}
      {modal && (
        <RotaModal
          modal={modal}
          week={week}
          fill={fill}
          onOutcome={reportOutcome}
          onClose={closeModal}
        />
      )}
      {outcome && !modal && (
        <SkippedDialog {...outcome} onClose={() => setOutcome(undefined)} />
      )}
    </Screen>
  );
}
