import type { DecidedTimeOff } from '@rotaloom/core/contract/timeOff';
import type { TimeOffKind, TimeOffStatus } from '@rotaloom/core/rules/timeOff';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { BadgeProps, IconName } from '@/components/common';

export const KIND_STYLES: Record<TimeOffKind, BadgeProps & { icon: IconName }> =
  {
    holiday: { label: 'Holiday', icon: 'sun', tone: 'info' },
    sick: { label: 'Sick', icon: 'thermometer', tone: 'danger' },
    other: { label: 'Other', icon: 'coffee', tone: 'neutral' },
  };

export const STATUS_BADGES: Record<TimeOffStatus, BadgeProps> = {
  pending: { label: 'Waiting', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function describeOutcome({ status, released }: DecidedTimeOff): string {
  if (status === 'pending') return 'Request sent';
  return released.length > 0
    ? `Time off approved · ${describeCount(released.length, 'shift')} freed`
    : 'Time off approved';
}
