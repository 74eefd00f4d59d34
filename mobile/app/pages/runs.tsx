import { RUN_ENDPOINTS_BY_KIND } from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import {
  Card,
  DetailRow,
  PagedList,
  Screen,
  SplitView,
  Text,
} from '@/components/common';
import { NewRunSheet } from '@/components/payRuns/NewRunSheet';
import { RunDetails } from '@/components/payRuns/RunDetails';
import { RUN_TEXT } from '@/components/payRuns/runText';
import {
  useAppNavigation,
  useDisclosure,
  useIsWide,
  usePagedQuery,
  useRouteParams,
} from '@/hooks';
import { useFormatMoney } from '@/hooks/useFormatMoney';
import { formatDate, formatDateRange, formatHours } from '@/utils/format';

function RunsScreen({ kind }: { kind: RunKind }): ReactNode {
  const text = RUN_TEXT[kind];
  const runs = usePagedQuery(RUN_ENDPOINTS_BY_KIND[kind].list, {});
  const newRunSheet = useDisclosure();
  const isWide = useIsWide();
  const { navigate } = useAppNavigation();
  const formatAmount = useFormatMoney();
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = isWide ? (chosenId ?? runs.items[0]?.id) : undefined;

  function openRun(runId: string): void {
    newRunSheet.close();
    if (isWide) setChosenId(runId);
    else navigate(kind === 'pay' ? 'PayRun' : 'ChargeRun', { runId });
  }

  return (
    <SplitView
      list={
        <Screen
          title={text.listTitle}
          scroll={false}
          addAction={{ label: text.newTitle, onPress: newRunSheet.open }}
        >
          <PagedList
            query={runs}
            getKey={({ id }) => id}
            getSectionTitle={({ to }) => formatDate(to, 'monthYear')}
            renderItem={(run) => (
              <Card
                tone="success"
                title={formatDateRange(run.from, run.to)}
                trailing={
                  <Text variant="title">{formatAmount(run.total)}</Text>
                }
                selected={run.id === selectedId}
                onPress={() => openRun(run.id)}
              >
                <DetailRow icon="lock" text={`${text.runName} ${run.number}`} />
                <DetailRow
                  icon="users"
                  text={`${describeCount(run.accountCount, text.accountName)} · ${formatHours(run.paidMinutes / 60)}`}
                />
              </Card>
            )}
            empty={{
              ...text.empty,
              action: { label: text.newTitle, onPress: newRunSheet.open },
            }}
          />
          {newRunSheet.isOpen && (
            <NewRunSheet
              kind={kind}
              onCreated={openRun}
              onClose={newRunSheet.close}
            />
          )}
        </Screen>
      }
      detail={
        selectedId && (
          <RunDetails key={selectedId} kind={kind} runId={selectedId} />
        )
      }
      placeholder={{
        icon: 'download',
        title: 'Totals and files',
        message: 'A run’s totals and files show here.',
      }}
    />
  );
}

export function PayRunsScreen(): ReactNode {
  return <RunsScreen kind="pay" />;
}

export function ChargeRunsScreen(): ReactNode {
  return <RunsScreen kind="charge" />;
}

export function PayRunScreen(): ReactNode {
  return <RunDetails kind="pay" runId={useRouteParams<'PayRun'>().runId} />;
}

export function ChargeRunScreen(): ReactNode {
  return (
    <RunDetails kind="charge" runId={useRouteParams<'ChargeRun'>().runId} />
  );
}
