/** From this window width the tabs become a side rail and sheets become side panels. */
export const WIDE_BREAKPOINT = 900;
export const GUTTER = 20;

// Each tone has three colours: solid (edges, icons), tint (fills) and text (on a tint or card).
const light = {
  page: '#f9fafb',
  card: '#ffffff',
  inset: '#f3f4f6',
  border: '#e5e7eb',
  'border-strong': '#d1d5db',
  foreground: '#111827',
  muted: '#6b7280',
  'muted-inset': '#4b5563',
  primary: '#2563eb',
  destructive: '#dc2626',
  'on-primary': '#ffffff',
  scrim: '#11182766',
  info: '#2563eb',
  'info-tint': '#dfe9fc',
  'info-text': '#1d4ed8',
  success: '#10b981',
  'success-tint': '#ddf5ec',
  'success-text': '#047857',
  warning: '#f59e0b',
  'warning-tint': '#fef1dc',
  'warning-text': '#92400e',
  danger: '#ef4444',
  'danger-tint': '#fde4e4',
  'danger-text': '#b91c1c',
  accent: '#8b5cf6',
  'accent-tint': '#efe8fe',
  'accent-text': '#6d28d9',
  neutral: '#9ca3af',
  'neutral-tint': '#f1f2f4',
  'neutral-text': '#4b5563',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...light,
  page: '#111827',
  card: '#1f2937',
  inset: '#374151',
  border: '#374151',
  'border-strong': '#4b5563',
  foreground: '#f9fafb',
  muted: '#9ca3af',
  'muted-inset': '#d1d5db',
  scrim: '#00000099',
  info: '#3b82f6',
  'info-tint': '#1d3054',
  'info-text': '#60a5fa',
  'success-tint': '#1c4043',
  'success-text': '#6ee7b7',
  'warning-tint': '#413c30',
  'warning-text': '#fcd34d',
  'danger-tint': '#432e39',
  'danger-text': '#fca5a5',
  'accent-tint': '#34335d',
  'accent-text': '#c4b5fd',
  'neutral-tint': '#333c4a',
  'neutral-text': '#d1d5db',
};

export const PALETTES = { light, dark };
