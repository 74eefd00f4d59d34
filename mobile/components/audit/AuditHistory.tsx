import { auditEndpoints, type AuditEntry } from '@rotaloom/core/contract/audit';
import { getLocalClockTime, getLocalDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ExpandableList, MenuGroup, Section } from '@/components/common';
import { useMembership, usePagedQuery } from '@/hooks';
import { formatDate } from '@/utils/format';
import { AuditEntryRow } from './AuditEntryRow';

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

  return (
    <Section title="History">
      <ExpandableList
        query={entries}
        emptyMessage="Nothing has been recorded yet."
        expandLabel="Show earlier"
      >
        {(items) => <MenuGroup>{items.map(renderEntry)}</MenuGroup>}
      </ExpandableList>
    </Section>
  );
}
