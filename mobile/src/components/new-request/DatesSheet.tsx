import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Calendar, FieldError, Sheet, Text } from '@/components/ui';
import { countNights, formatNights, formatWeekdayDate } from '@/lib/dates';
import { formatWeekdayRange, selectRangeDate, type DateRange } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import type { PinDetails } from '@/services/geo';

import { findDatesError } from './request-form';

interface DatesSheetProps {
  visible: boolean;
  dates: DateRange;
  pinDetails: PinDetails;
  onChange: (dates: DateRange) => void;
  onClose: () => void;
}

export function DatesSheet({ visible, dates, pinDetails, onChange, onClose }: DatesSheetProps) {
  const { t } = useTranslation(['requestForm', 'common']);
  const { earliest_check_in: minDate, latest_check_in, latest_check_out } = pinDetails;
  // A restored draft can hold dates that have passed.
  const range = dates.start && dates.start < minDate ? { start: null, end: null } : dates;
  const { start, end } = range;
  const error = findDatesError(range, pinDetails);
  const status =
    start && end
      ? joinDetails(formatWeekdayRange(start, end), formatNights(countNights(start, end)))
      : t(start ? 'dates.pickCheckOut' : 'dates.pickCheckIn');

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('dates.title')}
      footer={
        <Button label={t('common:actions.done')} disabled={error !== null} onPress={onClose} />
      }
    >
      <View aria-live="polite" className="min-h-[60px] gap-1">
        <Text variant="label" color="accent">
          {status}
        </Text>
        {end !== null && error !== null ? (
          <FieldError message={error} />
        ) : (
          <Text variant="caption" color="muted">
            {t('dates.earliestReason', { date: formatWeekdayDate(minDate) })}
          </Text>
        )}
      </View>
      <Calendar
        minDate={minDate}
        maxDate={start ? latest_check_out : latest_check_in}
        initialDate={start ?? minDate}
        range={range}
        onSelectDate={(date) => onChange(selectRangeDate(range, date))}
      />
    </Sheet>
  );
}
