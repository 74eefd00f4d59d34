import type { AuditCategory } from '@rotaloom/core/audit/categories';
import type { IconName, Tone } from '@/components/common';

export const CATEGORY_STYLES: Record<
  AuditCategory,
  { label: string; icon: IconName; tone: Tone }
> = {
  shifts: { label: 'Shifts', icon: 'calendar', tone: 'info' },
  swaps: { label: 'Swaps', icon: 'repeat', tone: 'accent' },
  documents: { label: 'Documents', icon: 'file-text', tone: 'success' },
  people: { label: 'People', icon: 'user', tone: 'warning' },
  pay: { label: 'Pay', icon: 'credit-card', tone: 'info' },
  settings: { label: 'Settings', icon: 'settings', tone: 'neutral' },
};
