import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';
import { joinClasses } from '@/utils/classNames';

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};
type Weight = keyof typeof WEIGHT_CLASSES;

const VARIANTS = {
  caption: { size: 'text-xs', weight: 'regular' },
  overline: { size: 'text-xs uppercase tracking-wide', weight: 'semibold' },
  footnote: { size: 'text-[13px] leading-[18px]', weight: 'regular' },
  body: { size: 'text-sm', weight: 'regular' },
  label: { size: 'text-sm', weight: 'semibold' },
  lead: { size: 'text-base', weight: 'regular' },
  title: { size: 'text-base', weight: 'semibold' },
  section: { size: 'text-lg', weight: 'semibold' },
  header: { size: 'text-xl', weight: 'semibold' },
  figure: { size: 'text-2xl', weight: 'bold' },
  display: { size: 'text-[28px] leading-[36px]', weight: 'bold' },
  hero: { size: 'text-[48px] leading-[56px]', weight: 'bold' },
} satisfies Record<string, { size: string; weight: Weight }>;

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  'muted-inset': 'text-muted-inset',
  'on-primary': 'text-on-primary',
  info: 'text-info-text',
  success: 'text-success-text',
  warning: 'text-warning-text',
  danger: 'text-danger-text',
  accent: 'text-accent-text',
  neutral: 'text-neutral-text',
};

/** Large variants grow less, as the systems' own titles do, so that a word still fits on a line. */
const MAX_SCALES_BY_VARIANT: Partial<Record<keyof typeof VARIANTS, number>> = {
  lead: 1.75,
  title: 1.75,
  section: 1.65,
  header: 1.5,
  figure: 1.3,
  display: 1.2,
  hero: 1.2,
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: Weight;
}

/** Set size, colour and weight with props. `className` is for layout. */
export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  className,
  ...props
}: TextProps): ReactNode {
  const style = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      className={joinClasses(
        style.size,
        WEIGHT_CLASSES[weight ?? style.weight],
        COLOR_CLASSES[color],
        className,
      )}
      {...props}
    />
  );
}
