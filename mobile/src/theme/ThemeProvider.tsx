import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useTheme } from './use-theme';

/** Gives the navigators the app's colours, so that no default white shows during a transition. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const { colors, scheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.foreground,
      border: colors.border,
      notification: colors.primary,
    },
  };
  return <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>;
}
