import { useIsFocused } from '@react-navigation/native';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryView, Screen } from '@/components/common';
import { NoLocationState } from '@/components/locations/NoLocationState';
import { RotaBuilder } from '@/components/rota/RotaBuilder';
import {
  RotaUndoContext,
  type UndoableChange,
} from '@/components/rota/RotaUndoContext';
import { ShiftSheet } from '@/components/rota/ShiftSheet';
import { useAllPages, useIsExtraWide } from '@/hooks';
import { useRotaSelection } from '@/hooks/useRotaSelection';

export function RotaScreen(): ReactNode {
  const isExtraWide = useIsExtraWide();
  const isFocused = useIsFocused();
  const locations = useAllPages(locationEndpoints.list, {});
  const selection = useRotaSelection(locations.data ?? []);
  const [lastChange, setLastChange] = useState<UndoableChange>();
  // Another screen, such as Auto-fill, can change the draft, and then this change is no longer the last.
  if (!isFocused && lastChange) setLastChange(undefined);

  if (!locations.data || !selection) {
    return (
      <Screen title="Rota" width="full">
        <QueryView query={locations}>
          {(items) => items.length === 0 && <NoLocationState />}
        </QueryView>
      </Screen>
    );
  }

  const { shiftId, selectShift } = selection;
  return (
    <RotaUndoContext value={setLastChange}>
      <View className="flex-1 flex-row">
        <RotaBuilder
          locations={locations.data}
          selection={selection}
          lastChange={lastChange}
          onUndone={() => setLastChange(undefined)}
        />
        {shiftId ? (
          <ShiftSheet
            key={shiftId}
            shiftId={shiftId}
            docked={isExtraWide}
            onClose={() => selectShift(undefined)}
          />
        ) : null}
      </View>
    </RotaUndoContext>
  );
}
