import type { TextStyle, ViewStyle } from 'react-native';

import type { CalendarDate, DateRange } from '@/lib/dates';
import { fonts, radii, spacing, tones, type ThemeColors, type Tone } from '@/theme';

interface DayStyleOptions {
  date: CalendarDate;
  range?: DateRange;
  tone?: Tone;
  cellWidth: number;
  colors: ThemeColors;
}

interface DayStyle {
  containerStyle: ViewStyle;
  style: ViewStyle;
  textStyle?: TextStyle;
  allowDisabled: boolean;
}

const CELL_HEIGHT = spacing.touchTarget;
const ROW_GAP = 2;

function getRangeBandStyle({ date, range, colors }: DayStyleOptions): ViewStyle {
  if (!range?.start || !range.end || date < range.start || date > range.end) return {};
  const startRadius = date === range.start ? radii.pill : 0;
  const endRadius = date === range.end ? radii.pill : 0;
  return {
    backgroundColor: colors.accentTint,
    borderTopLeftRadius: startRadius,
    borderBottomLeftRadius: startRadius,
    borderTopRightRadius: endRadius,
    borderBottomRightRadius: endRadius,
  };
}

function getDayColors({ date, range, tone, colors }: DayStyleOptions) {
  if (date === range?.start || date === range?.end) {
    return { fill: colors.primary, text: colors.onPrimary };
  }
  if (tone) return { fill: colors[tones[tone].tint], text: colors[tones[tone].color] };
  return undefined;
}

/** Returns one day's entry for the calendar picker's `customDatesStyles`. */
export function getDayStyle(options: DayStyleOptions): DayStyle {
  const dayColors = getDayColors(options);
  return {
    allowDisabled: true,
    containerStyle: { height: CELL_HEIGHT, marginBottom: ROW_GAP, ...getRangeBandStyle(options) },
    // The library applies its own smaller width and height after this style, so set the minimums.
    style: {
      minWidth: Math.min(options.cellWidth, CELL_HEIGHT + ROW_GAP),
      minHeight: CELL_HEIGHT,
      backgroundColor: dayColors?.fill,
    },
    textStyle: dayColors && {
      color: dayColors.text,
      fontFamily: fonts.bold,
      // Neutral is close to the card's colour, so a line marks such a day as well.
      textDecorationLine: options.tone === 'neutral' ? 'line-through' : 'none',
    },
  };
}
