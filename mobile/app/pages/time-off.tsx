import { timeOffEndpoints } from '@rotaloom/core/contract/timeOff';
import type { ReactNode } from 'react';
import { FloatingButton, PagedList, Screen } from '@/components/common';
import { CancelTimeOffButton } from '@/components/timeOff/CancelTimeOffButton';
import { TimeOffCard } from '@/components/timeOff/TimeOffCard';
import { TimeOffSheet } from '@/components/timeOff/TimeOffSheet';
import { useDisclosure, useMembership, usePagedQuery } from '@/hooks';
import { getToday } from '@/utils/format';

export function MyTimeOffScreen(): ReactNode {
  const { memberId, timeZone } = useMembership();
  const records = usePagedQuery(timeOffEndpoints.list, {});
  const sheet = useDisclosure();
  const createAction = { label: 'Ask for time off', onPress: sheet.open };
  return (
    <Screen
      title="My time off"
      width="narrow"
      scroll={false}
      floating={
        records.items.length > 0 && (
          <FloatingButton icon="plus" {...createAction} />
        )
      }
    >
      <PagedList
        query={records}
        getKey={({ id }) => id}
        getSectionTitle={({ from }) =>
          from > getToday(timeZone) ? 'Coming up' : 'Now and earlier'
        }
        renderItem={(timeOff) => (
          <TimeOffCard timeOff={timeOff}>
            <CancelTimeOffButton timeOff={timeOff} />
          </TimeOffCard>
        )}
        empty={{
          icon: 'sun',
          title: 'No time off yet',
          message:
            'Once your manager approves it, nobody can book you on those days.',
          action: createAction,
        }}
      />
      {sheet.isOpen && (
        <TimeOffSheet memberId={memberId} onClose={sheet.close} />
      )}
    </Screen>
  );
}

export function TeamTimeOffScreen(): ReactNode {
  const { timeZone } = useMembership();
  const records = usePagedQuery(timeOffEndpoints.list, {
    query: { view: 'team' },
  });
  const sheet = useDisclosure();
  const createAction = { label: 'Record time off', onPress: sheet.open };
  return (
    <Screen
      title="Time off"
      width="narrow"
      scroll={false}
      floating={
        records.items.length > 0 && (
          <FloatingButton icon="plus" {...createAction} />
        )
      }
    >
      <PagedList
        query={records}
        getKey={({ id }) => id}
        getSectionTitle={({ from }) =>
          from > getToday(timeZone) ? 'Coming up' : 'Away today'
        }
        renderItem={(timeOff) => (
          <TimeOffCard timeOff={timeOff} showMember>
            <CancelTimeOffButton timeOff={timeOff} />
          </TimeOffCard>
        )}
        empty={{
          icon: 'sun',
          title: 'Nobody is away',
          message:
            'When someone calls in sick, record it here to free their shifts.',
          action: createAction,
        }}
      />
      {sheet.isOpen && <TimeOffSheet onClose={sheet.close} />}
    </Screen>
  );
}
