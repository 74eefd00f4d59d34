import {
  timeOffEndpoints,
  type TimeOff,
} from '@rotaloom/core/contract/timeOff';
import type { PlainDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { PagedList, Screen } from '@/components/common';
import {
  CancelTimeOffButton,
  useCanCancelTimeOff,
} from '@/components/timeOff/CancelTimeOffButton';
import { TimeOffCard } from '@/components/timeOff/TimeOffCard';
import { TimeOffSheet } from '@/components/timeOff/TimeOffSheet';
import { useDisclosure, useMembership, usePagedQuery } from '@/hooks';
import { getToday } from '@/utils/format';

const VIEW_TEXTS = {
  member: {
    title: 'My time off',
    createLabel: 'Ask for time off',
    startedHeading: 'Now and earlier',
    empty: {
      title: 'No time off yet',
      message:
        'Once your manager approves it, nobody can book you on those days.',
    },
  },
  team: {
    title: 'Time off',
    createLabel: 'Record time off',
    startedHeading: 'Away today',
    empty: {
      title: 'Nobody is away',
      message:
        'When someone calls in sick, record it here to free their shifts.',
    },
  },
};

/** `records` are latest first. Those that have not started are returned soonest first. */
function reverseUpcoming(records: TimeOff[], today: PlainDate): TimeOff[] {
  return [
    ...records.filter(({ from }) => from > today).reverse(),
    ...records.filter(({ from }) => from <= today),
  ];
}

function TimeOffListScreen({
  view,
}: {
  view: keyof typeof VIEW_TEXTS;
}): ReactNode {
  const { title, createLabel, startedHeading, empty } = VIEW_TEXTS[view];
  const { memberId, timeZone } = useMembership();
  const records = usePagedQuery(timeOffEndpoints.list, { query: { view } });
  const sheet = useDisclosure();
  const createAction = { label: createLabel, onPress: sheet.open };
  const canCancel = useCanCancelTimeOff();
  const isTeam = view === 'team';
  const today = getToday(timeZone);
  const items = isTeam ? records.items : reverseUpcoming(records.items, today);
  return (
    <Screen
      title={title}
      width={isTeam ? 'regular' : 'narrow'}
      scroll={false}
      addAction={records.items.length > 0 ? createAction : undefined}
    >
      <PagedList
        query={{ ...records, items }}
        getKey={({ id }) => id}
        getSectionTitle={({ from }) =>
          from > today ? 'Coming up' : startedHeading
        }
        renderItem={(timeOff) => (
          <TimeOffCard
            timeOff={timeOff}
            showMember={isTeam}
            actions={
              canCancel(timeOff) && <CancelTimeOffButton timeOff={timeOff} />
            }
          />
        )}
        empty={{ icon: 'sun', ...empty, action: createAction }}
      />
      {sheet.isOpen && (
        <TimeOffSheet
          memberId={isTeam ? undefined : memberId}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}

export function MyTimeOffScreen(): ReactNode {
  return <TimeOffListScreen view="member" />;
}

export function TeamTimeOffScreen(): ReactNode {
  return <TimeOffListScreen view="team" />;
}
