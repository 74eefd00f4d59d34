import { timeOffEndpoints } from '@rotaloom/core/contract/timeOff';
import { useState, type ReactNode } from 'react';
import { Button, QueryView, Section, Text } from '@/components/common';
import { useAllPages, useDisclosure } from '@/hooks';
import {
  CancelTimeOffButton,
  useCanCancelTimeOff,
} from './CancelTimeOffButton';
import { TimeOffCard } from './TimeOffCard';
import { TimeOffSheet } from './TimeOffSheet';

const COLLAPSED_COUNT = 3;

/** A section of a person's detail, for those who manage them. */
export function MemberTimeOff({ memberId }: { memberId: string }): ReactNode {
  const query = useAllPages(timeOffEndpoints.list, { query: { memberId } });
  const sheet = useDisclosure();
  const canCancel = useCanCancelTimeOff();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section
      title="Time off"
      action={{ label: 'Record time off', onPress: sheet.open }}
    >
      <QueryView query={query}>
        {(records) => (
          <>
            {records.length === 0 && (
              <Text color="muted">No holiday or sick leave recorded.</Text>
            )}
            {(isExpanded ? records : records.slice(0, COLLAPSED_COUNT)).map(
              (timeOff) => (
                <TimeOffCard
                  key={timeOff.id}
                  timeOff={timeOff}
                  actions={
                    timeOff.status === 'approved' &&
                    canCancel(timeOff) && (
                      <CancelTimeOffButton timeOff={timeOff} />
                    )
                  }
                />
              ),
            )}
            {!isExpanded && records.length > COLLAPSED_COUNT && (
              <Button
                label={`Show all ${records.length}`}
                variant="plain"
                onPress={() => setIsExpanded(true)}
              />
            )}
          </>
        )}
      </QueryView>
      {sheet.isOpen && (
        <TimeOffSheet memberId={memberId} onClose={sheet.close} />
      )}
    </Section>
  );
}
