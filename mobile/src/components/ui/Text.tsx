import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { typography } from '@/theme';

const COLOR_CLASS_NAMES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  info: 'text-info',
  warning: 'text-warning',
  danger: 'text-danger',
  onPrimary: 'text-on-primary',
};

export type TextColor = keyof typeof COLOR_CLASS_NAMES;
export type TextVariant = keyof typeof typography;

// Display sizes are already large, so they scale less than body text, as the system's own do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  title: 1.5,
  tabLabel: 1.2,
};
const DEFAULT_MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      className={mergeClassNames(COLOR_CLASS_NAMES[color], className)}
      // NativeWind appends to a style array in place, and React Compiler reuses it between renders.
      style={StyleSheet.flatten([typography[variant], style])}
      {...textProps}
    />
  );
}
