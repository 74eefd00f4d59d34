import {
  RUN_ENDPOINTS_BY_KIND,
  type RunAccount,
} from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import { getLocalDate } from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Icon,
  PagedList,
  QueryView,
  Screen,
  SearchBox,
  Text,
  Touchable,
  TrailingRow,
} from '@/components/common';
import {
  useApiQuery,
  useDebouncedValue,
  useMembership,
  usePagedQuery,
} from '@/hooks';
import {
  formatDate,
  formatDateRange,
  formatHours,
  formatMoney,
} from '@/utils/format';
import { AccountLinesSheet } from './AccountLinesSheet';
import { RunDownloadButton } from './RunDownloadButton';
import { RUN_TEXT } from './runText';
import { RunTotalsCard } from './RunTotalsCard';

const MAX_ACCOUNTS_WITHOUT_SEARCH = 10;

interface RunDetailsProps {
  kind: RunKind;
  runId: string;
}

export function RunDetails({ kind, runId }: RunDetailsProps): ReactNode {
  const text = RUN_TEXT[kind];
  const endpoints = RUN_ENDPOINTS_BY_KIND[kind];
  const { timeZone, currency } = useMembership();
  const runQuery = useApiQuery(endpoints.get, { params: { id: runId } });
  const [search, setSearch] = useState('');
  const q = useDebouncedValue(search);
  const accounts = usePagedQuery(
    endpoints.listAccounts,
    { params: { id: runId }, query: { q } },
    { keepPrevious: true },
  );
  const [openAccount, setOpenAccount] = useState<RunAccount>();
  const run = runQuery.data;

  function renderAccount(account: RunAccount): ReactNode {
    const reference = account.reference ?? `No ${text.referenceName}`;
    return (
      <View className="flex-row items-center gap-3 border-b border-border">
        <Touchable
          onPress={() => setOpenAccount(account)}
          className="flex-1 flex-row items-center gap-3 py-2.5"
        >
          {kind === 'pay' && <Avatar name={account.name} />}
          <TrailingRow
            className="flex-1"
            trailing={
              <Text variant="label">
                {formatMoney(account.total, currency)}
              </Text>
            }
          >
            <Text variant="label">{account.name}</Text>
            <Text
              variant="caption"
              color="muted"
            >{`${reference} · ${formatHours(account.paidMinutes / 60)}`}</Text>
          </TrailingRow>
          <Icon name="chevron-right" size={16} color="muted" />
        </Touchable>
        {kind === 'charge' && (
          <RunDownloadButton kind={kind} runId={runId} client={account} />
        )}
      </View>
    );
  }

  return (
    <Screen
      title={run ? `${text.runName} ${run.number}` : text.runName}
      subtitle={
        run &&
        `${formatDateRange(run.from, run.to)} · made ${formatDate(getLocalDate(run.createdAt, timeZone), 'medium')}`
      }
      width="narrow"
      scroll={false}
    >
      <QueryView scrollsError query={runQuery}>
        {(totals) => (
          <PagedList
            query={accounts}
            dense
            header={
              <>
                <RunTotalsCard
                  kind={kind}
                  totals={totals}
                  actions={<RunDownloadButton kind={kind} runId={runId} />}
                />
                {totals.accountCount > MAX_ACCOUNTS_WITHOUT_SEARCH && (
                  <SearchBox
                    label={`Search ${text.accountsTitle.toLowerCase()}`}
                    value={search}
                    onChange={setSearch}
                  />
                )}
              </>
            }
            getKey={({ id }) => id}
            getSectionTitle={() => text.accountsTitle}
            renderItem={renderAccount}
            empty={{
              icon: 'search',
              title: 'No matches',
              message: `Try another name or ${text.referenceName}.`,
            }}
          />
        )}
      </QueryView>
      {openAccount && (
        <AccountLinesSheet
          kind={kind}
          runId={runId}
          account={openAccount}
          onClose={() => setOpenAccount(undefined)}
        />
      )}
    </Screen>
  );
}
