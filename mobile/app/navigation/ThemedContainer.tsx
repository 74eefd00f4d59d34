import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '@/hooks';
import type { Linking } from './linking';

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · Rotaloom` : 'Rotaloom';
}

export function ThemedContainer(
  props: NavigationContainerProps & { linking?: Linking },
): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
      {...props}
    />
  );
}
