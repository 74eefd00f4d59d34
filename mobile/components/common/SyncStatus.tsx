import {
  getLocalClockTime,
  getLocalDate,
  toInstant,
} from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useQueue } from '@/contexts/QueueContext';
import { useRouteStatus } from '@/contexts/RouteStatusContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQueuedActions } from '@/hooks/useQueuedAction';
import type { QueuedAction } from '@/services/actionQueue';
import { joinClasses } from '@/utils/classNames';
import { formatDateTime, getDeviceTimeZone, getToday } from '@/utils/format';
import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';
import { useRetryAction } from './useRetryAction';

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

function formatUpdateTime(updatedAtMs: number): string {
  const instant = toInstant(updatedAtMs);
  const timeZone = getDeviceTimeZone();
  return getLocalDate(instant, timeZone) === getToday(timeZone)
    ? getLocalClockTime(instant, timeZone)
    : formatDateTime(instant, timeZone);
}

function OfflineNotice({ unsentCount }: { unsentCount: number }): ReactNode {
  const { lastUpdatedMs } = useRouteStatus();
  const parts = ['Offline'];
  if (lastUpdatedMs)
    parts.push(`last updated ${formatUpdateTime(lastUpdatedMs)}`);
  if (unsentCount > 0)
    parts.push(`${describeCount(unsentCount, 'action')} to send`);
  return <Notice tone="warning" icon="wifi-off" message={parts.join(' · ')} />;
}

function FailedQueryNotice(): ReactNode {
  const { lastUpdatedMs, silentFailure } = useRouteStatus();
  const retryAction = useRetryAction();
  const message =
    silentFailure === 'refetch' && lastUpdatedMs
      ? `Couldn’t refresh · last updated ${formatUpdateTime(lastUpdatedMs)}`
      : 'Some of this didn’t load';
  return <Notice tone="warning" message={message} action={retryAction} />;
}

/** Why the screen's data may be stale or incomplete, and the oldest queued action that failed. */
export function SyncStatus({ className }: { className: string }): ReactNode {
  const isOnline = useIsOnline();
  const actions = useQueuedActions();
  const failedAction = actions.find(({ status }) => status !== 'pending');
  const { silentFailure } = useRouteStatus();
  if (isOnline && !silentFailure && !failedAction) return null;
  return (
    // With large text the notices can be taller than the screen.
    <ScrollView
      className="max-h-[55%] shrink-0 grow-0"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View aria-live="polite" className={joinClasses('gap-2 pt-3', className)}>
        {!isOnline && (
          <OfflineNotice
            unsentCount={
              actions.filter(({ status }) => status !== 'rejected').length
            }
          />
        )}
        {isOnline && silentFailure && <FailedQueryNotice />}
        {failedAction && <FailedActionNotice action={failedAction} />}
      </View>
    </ScrollView>
  );
}
