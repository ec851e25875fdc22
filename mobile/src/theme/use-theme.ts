import { useColorScheme } from 'react-native';

import { colorsByScheme } from './tokens';

/** Returns the active colours, for props that cannot take a class name. */
export function useTheme() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: colorsByScheme[scheme] } as const;
}
