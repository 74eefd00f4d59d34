import { isLiveSwapStatus } from '@rotaloom/core/rules/swaps';
import type { ReactNode } from 'react';
import { Figure, Grid, PagedList, PillTabs, Screen } from '@/components/common';
import { OpenShiftOffer } from '@/components/openShifts/OpenShiftOffer';
import { SwapCard } from '@/components/swaps/SwapCard';
import { useAppNavigation, useRouteParams } from '@/hooks';
import { useBoard, type BoardEntry } from '@/hooks/useBoard';
import { useSwaps } from '@/hooks/useSwaps';
import { formatDayHeading } from '@/utils/format';

function renderEntry(entry: BoardEntry): ReactNode {
  return entry.kind === 'openShift' ? (
    <OpenShiftOffer shift={entry.shift} />
  ) : (
    <SwapCard swap={entry.swap} showDate={entry.kind === 'incomingSwap'} />
  );
}

function AvailableShifts(): ReactNode {
  const {
    entries,
    openShiftCount = 0,
    boardSwapCount = 0,
    incomingSwapCount,
  } = useBoard();
  return (
    <PagedList
      query={entries}
      getKey={({ id }) => id}
      getSectionTitle={({ kind, shift }) =>
        kind === 'incomingSwap'
          ? 'Offered to you'
          : formatDayHeading(shift.date, shift.timeZone)
      }
      header={
        entries.hasData &&
        entries.items.length > 0 && (
          <Grid columns={3}>
            <Figure
              value={openShiftCount}
              label="Open shifts"
              singularLabel="Open shift"
              tone="accent"
            />
            <Figure
              value={boardSwapCount}
              label="Swaps"
              singularLabel="Swap"
              tone="accent"
            />
            <Figure value={incomingSwapCount} label="To answer" tone="info" />
          </Grid>
        )
      }
      renderItem={renderEntry}
      empty={{
        icon: 'repeat',
        title: 'Nothing to pick up',
        message:
          'Open shifts and colleagues’ swaps that you can work will show here.',
      }}
    />
  );
}

function OwnSwaps(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <PagedList
      query={useSwaps('mine')}
      getKey={({ id }) => id}
      getSectionTitle={({ status }) =>
        isLiveSwapStatus(status) ? 'In progress' : 'Earlier'
      }
      renderItem={(swap) => <SwapCard swap={swap} showDate />}
      empty={{
        icon: 'repeat',
        title: 'No swaps yet',
        message: 'To hand a shift to a colleague, open it and choose Swap.',
        action: { label: 'See my shifts', onPress: () => navigate('Shifts') },
      }}
    />
  );
}

export function BoardScreen(): ReactNode {
  const { setParams } = useAppNavigation();
  const tab = useRouteParams<'Board'>()?.tab === 'mine' ? 'mine' : 'available';
  const liveSwaps = useSwaps('mine').items.filter(({ status }) =>
    isLiveSwapStatus(status),
  );
  return (
    <Screen
      title="Board"
      width="narrow"
      scroll={false}
      toolbar={
        <PillTabs
          options={[
            { value: 'available', label: 'Available' },
            { value: 'mine', label: 'My swaps', count: liveSwaps.length },
          ]}
          value={tab}
          onChange={(value) => setParams<'Board'>({ tab: value })}
        />
      }
    >
      {tab === 'mine' ? <OwnSwaps /> : <AvailableShifts />}
    </Screen>
  );
}
