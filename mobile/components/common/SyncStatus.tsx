import {
  getLocalClockTime,
  getLocalDate,
  toInstant,
  type Instant,
} from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLastUpdated } from '@/contexts/LastUpdatedContext';
import { useQueue } from '@/contexts/QueueContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQueuedActions } from '@/hooks/useQueuedAction';
import type { QueuedAction } from '@/services/actionQueue';
import { joinClasses } from '@/utils/classNames';
import { formatDateTime, getDeviceTimeZone, getToday } from '@/utils/format';
import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';

const STALLED_MESSAGE =
  'The server keeps failing on this. Anything you did after it is waiting.';

function FailedActionNotice({ action }: { action: QueuedAction }): ReactNode {
  const queue = useQueue();
  const isStalled = action.status === 'stalled';
  return (
    <Notice
      tone="danger"
      title={`${action.label} didn’t go through`}
      message={`${action.description}. ${action.errorMessage ?? STALLED_MESSAGE}`}
    >
      <ButtonRow>
        <Button
          label={isStalled ? 'Discard' : 'Dismiss'}
          variant="secondary"
          size="small"
          onPress={() => void queue.discard(action)}
        />
        {isStalled && (
          <Button
            label="Retry"
            size="small"
            onPress={() => void queue.retry(action)}
          />
        )}
      </ButtonRow>
    </Notice>
  );
}

function formatUpdateTime(instant: Instant): string {
  const timeZone = getDeviceTimeZone();
  return getLocalDate(instant, timeZone) === getToday(timeZone)
    ? getLocalClockTime(instant, timeZone)
    : formatDateTime(instant, timeZone);
}

function OfflineNotice({ unsentCount }: { unsentCount: number }): ReactNode {
  const lastUpdatedMs = useLastUpdated();
  const parts = ['Offline'];
  if (lastUpdatedMs)
    parts.push(`last updated ${formatUpdateTime(toInstant(lastUpdatedMs))}`);
  if (unsentCount > 0)
    parts.push(`${describeCount(unsentCount, 'action')} to send`);
  return <Notice tone="warning" icon="wifi-off" message={parts.join(' · ')} />;
}

/** The offline notice, and the oldest queued action that failed. */
export function SyncStatus({ className }: { className: string }): ReactNode {
  const isOnline = useIsOnline();
  const actions = useQueuedActions();
  const failedAction = actions.find(({ status }) => status !== 'pending');
  if (isOnline && !failedAction) return null;
  return (
    <View aria-live="polite" className={joinClasses('gap-2 pt-3', className)}>
      {!isOnline && (
        <OfflineNotice
          unsentCount={
            actions.filter(({ status }) => status !== 'rejected').length
          }
        />
      )}
      {failedAction && <FailedActionNotice action={failedAction} />}
    </View>
  );
}
