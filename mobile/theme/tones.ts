/**
 * A status colour: `info` (blue) is offered, `success` (emerald) accepted or approved,
 * `warning` (amber) waiting or expiring, `danger` (red) rejected, expired or missing,
 * `accent` (violet) vacancies and swaps, and `neutral` (grey) drafts.
 */
export type Tone =
  'info' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

// Tailwind only generates class names that appear in full in the source.
export const TONE_CLASSES: Record<
  Tone,
  { solid: string; tint: string; edge: string }
> = {
  info: { solid: 'bg-info', tint: 'bg-info-tint', edge: 'border-l-info' },
  success: {
    solid: 'bg-success',
    tint: 'bg-success-tint',
    edge: 'border-l-success',
  },
  warning: {
    solid: 'bg-warning',
    tint: 'bg-warning-tint',
    edge: 'border-l-warning',
  },
  danger: {
    solid: 'bg-danger',
    tint: 'bg-danger-tint',
    edge: 'border-l-danger',
  },
  accent: {
    solid: 'bg-accent',
    tint: 'bg-accent-tint',
    edge: 'border-l-accent',
  },
  neutral: {
    solid: 'bg-neutral',
    tint: 'bg-neutral-tint',
    edge: 'border-l-neutral',
  },
};
