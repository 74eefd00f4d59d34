import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control that contains it carries the accessible label. */
export function Icon({
  name,
  size = 20,
  color = 'foreground',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
