import Clock from 'lucide-react-native/icons/clock';
import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, DateTile, FieldError, IconText, Notice, Stepper } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import {
  countNights,
  formatDate,
  formatNights,
  formatWeekdayDate,
  type CalendarDate,
} from '@/lib/dates';
import { formatDeadline, getHoursUntil } from '@/lib/instants';
import type { PinDetails } from '@/services/geo';

import { DatesSheet } from './DatesSheet';
import { findDatesError, PARTY_LIMITS, type RequestFormControl } from './request-form';

const DEADLINE_WARNING_HOURS = 6;
// Below this window width, the night count would wrap the check-out label.
const MIN_WIDTH_FOR_NIGHT_COUNT = 375;

interface StayCardProps {
  control: RequestFormControl;
  pinDetails: PinDetails;
}

function Deadline({ checkIn, pinDetails }: { checkIn: CalendarDate; pinDetails: PinDetails }) {
  const { t } = useTranslation('requestForm');
  const now = useNow();
  const { earliest_check_in, earliest_expires_at } = pinDetails;
  // Any later check-in is a day or more away.
  const isSoon =
    checkIn === earliest_check_in &&
    getHoursUntil(earliest_expires_at, now) < DEADLINE_WARNING_HOURS;

  return isSoon ? (
    <Notice
      tone="warning"
      icon={Clock}
      title={formatDeadline(earliest_expires_at, now)}
      message={t('dates.deadlineWarning')}
    />
  ) : (
    <IconText icon={Clock} text={t('dates.deadline', { date: formatDate(checkIn) })} />
  );
}

function DatesField({ control, pinDetails }: StayCardProps) {
  const { t } = useTranslation(['requestForm', 'common']);
  const { field, fieldState } = useController({ control, name: 'dates' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isNightCountVisible = useWindowDimensions().width >= MIN_WIDTH_FOR_NIGHT_COUNT;
  const { start, end } = field.value;
  // Complete dates are checked at once, since moving the pin or midnight can invalidate them.
  const error = (end && findDatesError(field.value, pinDetails)) ?? fieldState.error?.message;

  function openSheet() {
    setIsSheetVisible(true);
  }

  // Send focuses the first invalid field, which may be scrolled out of view.
  useImperativeHandle(field.ref, () => ({ focus: openSheet }));

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <DateTile
          label={t('common:checkIn')}
          value={start ? formatWeekdayDate(start) : t('dates.add')}
          valueColor={start ? 'foreground' : 'accent'}
          onPress={openSheet}
        />
        <DateTile
          label={
            start && end && isNightCountVisible
              ? t('dates.checkOutWithNights', { nights: formatNights(countNights(start, end)) })
              : t('common:checkOut')
          }
          value={end ? formatWeekdayDate(end) : t('dates.add')}
          valueColor={end ? 'foreground' : 'accent'}
          onPress={openSheet}
        />
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        start && <Deadline checkIn={start} pinDetails={pinDetails} />
      )}
      <DatesSheet
        visible={isSheetVisible}
        dates={field.value}
        pinDetails={pinDetails}
        onChange={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

function PartyField({
  control,
  name,
}: {
  control: RequestFormControl;
  name: 'adults' | 'children';
}) {
  const { t } = useTranslation('requestForm');
  const { field } = useController({ control, name });
  return (
    <Stepper
      label={t(`details.${name}`)}
      hint={t(`details.${name}Hint`)}
      value={field.value}
      onChange={field.onChange}
      {...PARTY_LIMITS[name]}
    />
  );
}

export function StayCard({ control, pinDetails }: StayCardProps) {
  return (
    <Card className="gap-3">
      <DatesField control={control} pinDetails={pinDetails} />
      <PartyField control={control} name="adults" />
      <PartyField control={control} name="children" />
    </Card>
  );
}
