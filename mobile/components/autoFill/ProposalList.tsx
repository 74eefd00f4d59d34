import {
  autoFillEndpoints,
  type Proposal,
} from '@rotaloom/core/contract/autoFills';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  PagedList,
  SearchBox,
  Text,
  TrailingRow,
} from '@/components/common';
import {
  useApiMutation,
  useDebouncedValue,
  useIsExtraWide,
  usePagedQuery,
} from '@/hooks';
import { joinClasses } from '@/utils/classNames';
import { formatDate, formatInterval, formatTimeRange } from '@/utils/format';

function ProposalRow({
  runId,
  proposal,
}: {
  runId: string;
  proposal: Proposal;
}): ReactNode {
  const { shiftId, memberId, displayName, dropped, timeZone } = proposal;
  const update = useApiMutation(autoFillEndpoints.updateProposal);
  const hasColumns = useIsExtraWide();
  const detailVariant = hasColumns ? 'body' : 'caption';
  const columnClassName = hasColumns ? 'flex-1' : undefined;
  const actionLabel = dropped ? 'Put back' : 'Drop';
  return (
    <View
      testID="proposal"
      className="flex-row items-center gap-3 border-b border-border py-2"
    >
      <Avatar name={displayName} />
      <TrailingRow
        className="flex-1"
        trailing={
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${displayName}, ${formatInterval(proposal, timeZone)}`}
            variant={dropped ? 'tinted' : 'secondary'}
            size="small"
            className="wide:min-w-24"
            disabled={update.isPending}
            onPress={() =>
              update.mutate({
                params: { id: runId },
                body: { shiftId, memberId, dropped: !dropped },
              })
            }
          />
        }
      >
        <View
          className={hasColumns ? 'flex-row items-center gap-3' : undefined}
        >
          <Text
            variant="label"
            color={dropped ? 'muted' : 'foreground'}
            className={joinClasses(columnClassName, dropped && 'line-through')}
          >
            {displayName}
          </Text>
          <Text
            variant={detailVariant}
            color="muted"
            className={columnClassName}
          >{`${formatTimeRange(proposal, timeZone)} · ${proposal.jobName}`}</Text>
          <Text
            variant={detailVariant}
            color="muted"
            className={columnClassName}
          >
            {proposal.locationName}
          </Text>
        </View>
      </TrailingRow>
    </View>
  );
}

export function ProposalList({
  runId,
  header,
}: {
  runId: string;
  header: ReactNode;
}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText);
  const proposals = usePagedQuery(
    autoFillEndpoints.listProposals,
    { params: { id: runId }, query: { q, includeDropped: true } },
    { keepPrevious: true },
  );
  return (
    <PagedList
      query={proposals}
      dense
      header={
        <>
          {header}
          <SearchBox
            label="Search people, jobs or locations"
            value={searchText}
            onChange={setSearchText}
          />
        </>
      }
      getKey={({ shiftId, memberId }) => `${shiftId} ${memberId}`}
      getSectionTitle={({ date }) => formatDate(date, 'heading')}
      renderItem={(proposal) => (
        <ProposalRow runId={runId} proposal={proposal} />
      )}
      empty={{
        icon: 'search',
        title: 'No proposals',
        message: q
          ? 'Nothing in the plan matches that search.'
          : 'Nobody can take these places. “Left empty” says why.',
      }}
    />
  );
}
