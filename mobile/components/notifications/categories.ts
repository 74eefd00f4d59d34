import type { NotificationCategory } from '@rotaloom/core/contract/notificationKinds';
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
