import { auditEndpoints, type AuditEntry } from '@rotaloom/core/contract/audit';
import { getLocalClockTime, getLocalDate } from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  ErrorState,
  LoadingState,
  MenuGroup,
  Section,
  Text,
} from '@/components/common';
import { useMembership, usePagedQuery } from '@/hooks';
import { formatDate } from '@/utils/format';
import { AuditEntryRow } from './AuditEntryRow';

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 20;

type AuditHistoryProps = { shiftId: string } | { memberId: string };

/** The History section of a shift or a person, for their managers. */
export function AuditHistory(subject: AuditHistoryProps): ReactNode {
  const { timeZone } = useMembership();
  const isShift = 'shiftId' in subject;
  const entries = usePagedQuery(
    isShift ? auditEndpoints.listForShift : auditEndpoints.listForMember,
    {
      params: { id: isShift ? subject.shiftId : subject.memberId },
    },
  );
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);

  function showMoreEntries(): void {
    const nextCount = visibleCount + ENTRY_COUNT_STEP;
    setVisibleCount(nextCount);
    if (nextCount > entries.items.length) entries.loadMore();
  }

  function renderEntry(entry: AuditEntry): ReactNode {
    const date = formatDate(getLocalDate(entry.createdAt, timeZone), 'medium');
    return (
      <View key={entry.id} className="px-4">
        <AuditEntryRow
          entry={entry}
          timeText={`${date}, ${getLocalClockTime(entry.createdAt, timeZone)}`}
        />
      </View>
    );
  }

  function renderContent(): ReactNode {
    if (entries.isPending) return <LoadingState />;
    if (!entries.hasData)
      return <ErrorState error={entries.error} onRetry={entries.refetch} />;
    if (entries.items.length === 0)
      return <Text color="muted">Nothing has been recorded yet.</Text>;
    return (
      <MenuGroup>
        {entries.items.slice(0, visibleCount).map(renderEntry)}
      </MenuGroup>
    );
  }

  return (
    <Section title="History">
      {renderContent()}
      {(entries.hasMore || entries.items.length > visibleCount) && (
        <Button
          label="Show earlier"
          variant="plain"
          loading={entries.isLoadingMore}
          onPress={showMoreEntries}
        />
      )}
    </Section>
  );
}
