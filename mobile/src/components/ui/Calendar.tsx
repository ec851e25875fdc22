import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import CalendarPicker from 'react-native-calendar-picker';

import {
  formatFullDate,
  formatMonth,
  getMonthStart,
  toCalendarDate,
  toLocalNoon,
  type CalendarDate,
  type DateRange,
} from '@/lib/dates';
import { fonts, haptics, spacing, typography, useTheme, type Tone } from '@/theme';

import { getDayStyle } from './calendar-day-style';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DAYS_PER_WEEK = 7;
// The library draws a day 50 units wide, so this scale makes a week fill the given width.
const SCALE_FACTOR = 50 * DAYS_PER_WEEK;
const SIX_WEEK_GRID_HEIGHT = 312;

interface CalendarProps {
  minDate: CalendarDate;
  maxDate: CalendarDate;
  range?: DateRange;
  onSelectDate: (date: CalendarDate) => void;
  getDayTone?: (date: CalendarDate) => Tone | undefined;
  isDateDisabled?: (date: CalendarDate) => boolean;
  /** A day of the first month shown. Defaults to the start of `range`, then to `minDate`. */
  initialDate?: CalendarDate;
  onMonthChange?: (monthStart: CalendarDate) => void;
  /** Reserves six weeks, so that a sheet keeps its height from month to month. */
  fixedHeight?: boolean;
}

/** A controlled month calendar: it reports each tapped day and draws the `range` it is given. */
export function Calendar({
  minDate,
  maxDate,
  range,
  onSelectDate,
  getDayTone,
  isDateDisabled,
  initialDate,
  onMonthChange,
  fixedHeight = true,
}: CalendarProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const pickerRef = useRef<CalendarPicker>(null);
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * spacing.screenMargin);
  const [month, setMonth] = useState(() => getMonthStart(initialDate ?? range?.start ?? minDate));

  function changeMonth(monthOffset: number) {
    const nextMonth = getMonthStart(month, monthOffset);
    setMonth(nextMonth);
    onMonthChange?.(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth));
  }

  function selectDay(day: Date) {
    const date = toCalendarDate(day);
    // The picker keeps a selection of its own, which would be drawn over `range`.
    pickerRef.current?.resetSelections();
    haptics.select();
    AccessibilityInfo.announceForAccessibility(formatFullDate(date));
    onSelectDate(date);
  }

  function getPickerDayStyle(day: Date) {
    const date = toCalendarDate(day);
    const cellWidth = width / DAYS_PER_WEEK;
    return getDayStyle({ date, range, tone: getDayTone?.(date), cellWidth, colors });
  }

  return (
    <View
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="subheading" className="flex-1">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          disabled={month <= getMonthStart(minDate)}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          disabled={month >= getMonthStart(maxDate)}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View style={{ minHeight: fixedHeight ? SIX_WEEK_GRID_HEIGHT : 0 }}>
        <CalendarPicker
          ref={pickerRef}
          startFromMonday
          weekdays={t('calendar.weekdaysFromMonday').split(' ')}
          width={width}
          height={width}
          scaleFactor={SCALE_FACTOR}
          initialDate={toLocalNoon(month)}
          minDate={toLocalNoon(minDate)}
          maxDate={toLocalNoon(maxDate)}
          disabledDates={(day) => isDateDisabled?.(toCalendarDate(day)) ?? false}
          onDateChange={selectDay}
          customDatesStyles={getPickerDayStyle}
          // The library's header has unlabelled buttons and opens month and year lists.
          headerWrapperStyle={{ display: 'none' }}
          dayLabelsWrapper={{ borderTopWidth: 0, borderBottomWidth: 0 }}
          customDayHeaderStyles={() => ({
            textStyle: { ...typography.tabLabel, color: colors.muted },
          })}
          textStyle={{
            fontFamily: fonts.medium,
            fontSize: typography.body.fontSize,
            color: colors.foreground,
          }}
          disabledDatesTextStyle={{
            fontSize: typography.body.fontSize,
            color: colors.muted,
            textDecorationLine: 'line-through',
          }}
          selectedDayColor="transparent"
          todayBackgroundColor="transparent"
          todayTextStyle={{ textDecorationLine: 'underline' }}
        />
      </View>
    </View>
  );
}
