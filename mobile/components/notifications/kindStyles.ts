import {
  NOTIFICATION_KINDS,
  type NotificationCategory,
  type NotificationKind,
} from '@rotaloom/core/contract/notificationKinds';
import type { IconName, Tone } from '@/components/common';

interface CategoryStyle {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_STYLES: Record<NotificationCategory, CategoryStyle> = {
  offers: {
    label: 'Shift offers',
    description: 'New shifts to answer',
    icon: 'calendar',
    tone: 'info',
  },
  changes: {
    label: 'Shift changes',
    description: 'New times and cancellations',
    icon: 'edit-3',
    tone: 'warning',
  },
  reminders: {
    label: 'Reminders',
    description: 'Before each shift',
    icon: 'clock',
    tone: 'info',
  },
  openShifts: {
    label: 'Open shifts',
    description: 'Extra work you can take',
    icon: 'zap',
    tone: 'accent',
  },
  swaps: {
    label: 'Swaps',
    description: 'Offers and their outcome',
    icon: 'repeat',
    tone: 'accent',
  },
  documents: {
    label: 'Documents',
    description: 'Decisions and expiry',
    icon: 'file-text',
    tone: 'success',
  },
  timeOff: {
    label: 'Time off',
    description: 'Answers to your requests',
    icon: 'sun',
    tone: 'warning',
  },
  pay: {
    label: 'Hours and pay',
    description: 'Timesheets and payroll',
    icon: 'credit-card',
    tone: 'success',
  },
  team: {
    label: 'Your team',
    description: 'Drop-outs and approvals',
    icon: 'users',
    tone: 'warning',
  },
};

interface KindStyle {
  title: string;
  icon: IconName;
  tone: Tone;
}

const KIND_STYLE_OVERRIDES: Partial<
  Record<NotificationKind, Partial<KindStyle>>
> = {
  shift_cancelled: { icon: 'x-circle', tone: 'danger' },
  shift_declined: { icon: 'user-x', tone: 'danger' },
  shift_claimed: { icon: 'zap', tone: 'accent' },
  no_show_recorded: { icon: 'user-x', tone: 'danger' },
  booking_at_risk: { icon: 'alert-triangle', tone: 'danger' },
  shift_swapped: { icon: 'repeat', tone: 'accent' },
  swap_pending_approval: { icon: 'repeat', tone: 'accent' },
  document_requested: { tone: 'warning' },
  document_expiring: { tone: 'warning' },
  document_rejected: { tone: 'danger' },
  document_expired: { tone: 'danger' },
  document_submitted: { icon: 'file-text', tone: 'success' },
  time_off_requested: { icon: 'sun' },
};

export function isNotificationKind(kind: string): kind is NotificationKind {
  return Object.keys(NOTIFICATION_KINDS).includes(kind);
}

export function getKindStyle(kind: string): KindStyle {
  // A newer server can send a kind that this build does not know.
  if (!isNotificationKind(kind))
    return { title: 'Notification', icon: 'bell', tone: 'info' };
  const { title, category } = NOTIFICATION_KINDS[kind];
  const { icon, tone } = CATEGORY_STYLES[category];
  return { title, icon, tone, ...KIND_STYLE_OVERRIDES[kind] };
}
