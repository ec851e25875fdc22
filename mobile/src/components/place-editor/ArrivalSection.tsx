import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FormTextField, SectionHeader, TimeField } from '@/components/ui';

import { MAX_TEXT_LENGTH, type SectionProps } from './place-form';

/** Returns each half hour from `firstHour`:00 to `lastHour`:30, in the API's format. */
function listHalfHours(firstHour: number, lastHour: number): string[] {
  return Array.from({ length: (lastHour - firstHour + 1) * 2 }, (_, index) => {
    const hour = String(firstHour + Math.floor(index / 2)).padStart(2, '0');
    return `${hour}:${index % 2 === 0 ? '00' : '30'}:00`;
  });
}

const TIMES = { check_in_time: listHalfHours(8, 21), check_out_time: listHalfHours(6, 17) };

interface PlaceTimeFieldProps extends SectionProps {
  name: keyof typeof TIMES;
  label: string;
}

function PlaceTimeField({ control, name, label }: PlaceTimeFieldProps) {
  const { field } = useController({ control, name });
  return (
    <TimeField label={label} times={TIMES[name]} value={field.value} onChange={field.onChange} />
  );
}

export function ArrivalSection({ control }: SectionProps) {
  const { t } = useTranslation('places');
  return (
    <>
      <SectionHeader title={t('arrival.title')} />
      <Card className="gap-4">
        <View className="flex-row flex-wrap items-end gap-3">
          <PlaceTimeField control={control} name="check_in_time" label={t('arrival.checkIn')} />
          <PlaceTimeField control={control} name="check_out_time" label={t('arrival.checkOut')} />
        </View>
        <FormTextField
          control={control}
          name="arrival_instructions"
          label={t('arrival.instructions')}
          placeholder={t('arrival.instructionsPlaceholder')}
          hint={t('arrival.instructionsHint')}
          surface="inset"
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
      </Card>
    </>
  );
}
