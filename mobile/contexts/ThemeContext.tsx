import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import {
  createContext,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Platform, useColorScheme } from 'react-native';
import { useStoredState } from '@/hooks/useStoredState';
import { PALETTES, type Palette } from '@/theme/tokens';
import { useRequiredContext } from './useRequiredContext';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Theme {
  scheme: 'light' | 'dark';
  /** For props that take a colour value. Use classes everywhere else. */
  colors: Palette;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { value: preference, setValue: setPreference } =
    useStoredState<ThemePreference>('rotaloom/theme', 'system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useLayoutEffect(() => {
    // With class-based dark mode, NativeWind does not follow the system in a browser.
    colorScheme.set(Platform.OS === 'web' ? scheme : preference);
  }, [scheme, preference]);

  const theme = useMemo<Theme>(
    () => ({ scheme, colors: PALETTES[scheme], preference, setPreference }),
    [scheme, preference, setPreference],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
