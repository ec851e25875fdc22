import { withOpacity, type ThemeColors } from '@/theme';

export function getCircleStyle(colors: ThemeColors) {
  return { fill: withOpacity(colors.highlight, 0.16), stroke: colors.highlight, strokeWidth: 2 };
}
