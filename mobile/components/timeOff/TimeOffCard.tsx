import type { TimeOff } from '@rotaloom/core/contract/timeOff';
import { countDaysBetween } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card, DetailRow, RowCard } from '@/components/common';
import { ReasonQuote } from '@/components/documents/ReasonQuote';
import { useMembership } from '@/hooks';
import { formatDateRange, getToday } from '@/utils/format';
import { KIND_STYLES, STATUS_BADGES } from './timeOffText';

interface TimeOffCardProps extends PropsWithChildren {
  timeOff: TimeOff;
  /** For a list of several people, all with the same status. */
  showMember?: boolean;
  actions: ReactNode;
}

export function TimeOffCard({
  timeOff,
  showMember,
  actions,
  children,
}: TimeOffCardProps): ReactNode {
  const { timeZone } = useMembership();
  const { displayName, from, to, note, reason } = timeOff;
  const { icon, ...kindBadge } = KIND_STYLES[timeOff.kind];
  const statusBadge = STATUS_BADGES[timeOff.status];
  const year = to.slice(0, 4);
  const dates =
    formatDateRange(from, to) +
    (getToday(timeZone).startsWith(year) ? '' : ` ${year}`);
  const length = describeCount(countDaysBetween(from, to) + 1, 'day');
  const Container = showMember ? RowCard : Card;
  return (
    <Container
      testID="time-off"
      tone={statusBadge.tone}
      title={showMember ? displayName : dates}
      badge={showMember ? kindBadge : statusBadge}
      actions={actions}
    >
      {showMember ? (
        <DetailRow icon="calendar" text={`${dates} · ${length}`} />
      ) : (
        <DetailRow icon={icon} text={`${kindBadge.label} · ${length}`} />
      )}
      <>
        {note && <DetailRow icon="message-square" text={note} />}
        <ReasonQuote reason={reason} />
        {children}
      </>
    </Container>
  );
}
