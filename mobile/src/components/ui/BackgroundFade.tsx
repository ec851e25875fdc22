import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTheme, withOpacity } from '@/theme';

interface BackgroundFadeProps {
  edge: 'top' | 'bottom';
  height: number;
  /** The opacity at `edge`, from which it falls to 0. */
  opacity: number;
}

/** Fades out the content that runs under the status bar or the tab bar, to keep those readable. */
export function BackgroundFade({ edge, height, opacity }: BackgroundFadeProps) {
  const { colors } = useTheme();
  const edgeColor = withOpacity(colors.background, opacity);
  const clearColor = withOpacity(colors.background, 0);
  return (
    <View className="pointer-events-none absolute inset-x-0" style={{ [edge]: 0, height }}>
      <LinearGradient
        colors={edge === 'top' ? [edgeColor, clearColor] : [clearColor, edgeColor, edgeColor]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
